import { useState } from "react";
import type { TextInputProps } from "react-native";

import { limitEditedText } from "@/src/domain/text/limitEditedText";

type LimitedTextInputOptions = {
  initialText: string;
  /** In code points. TextInput's own maxLength counts UTF-16 units and uncommitted IME text. */
  maxLength: number;
  onChangeText?(text: string): void;
};

type LimitedTextInput = {
  text: string;
  /** True when the last edit was cut to fit. */
  wasTruncated: boolean;
  replaceText(text: string): void;
  inputProps: Pick<TextInputProps, "value" | "defaultValue" | "onChangeText">;
};

/**
 * A controlled value disrupts Chinese input methods on iOS, so the input stays uncontrolled until
 * its text first has to be rewritten.
 */
export function useLimitedTextInput({
  initialText,
  maxLength,
  onChangeText,
}: LimitedTextInputOptions): LimitedTextInput {
  const [defaultValue] = useState(initialText);
  const [text, setText] = useState(initialText);
  const [wasTruncated, setWasTruncated] = useState(false);
  const [isControlled, setIsControlled] = useState(false);

  function applyEdit(previousText: string, editedText: string): void {
    const limitedText = limitEditedText(previousText, editedText, maxLength);
    setText(limitedText);
    setWasTruncated(limitedText !== editedText);
    if (limitedText !== editedText) setIsControlled(true);
    onChangeText?.(limitedText);
  }

  function replaceText(newText: string): void {
    setIsControlled(true);
    applyEdit("", newText);
  }

  return {
    text,
    wasTruncated,
    replaceText,
    inputProps: {
      ...(isControlled ? { value: text } : { defaultValue }),
      onChangeText: (editedText) => applyEdit(text, editedText),
    },
  };
}
