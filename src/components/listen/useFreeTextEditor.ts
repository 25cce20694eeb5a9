import { useState } from "react";
import type { TextInputProps } from "react-native";

import { formatNumber } from "@/src/domain/formatCount";
import { appendPastedText, MAX_FREE_TEXT_LENGTH } from "@/src/domain/listen/freeText";
import { useLimitedTextInput } from "@/src/hooks/ui/useLimitedTextInput";
import { useServices } from "@/src/hooks/useServices";

const TRUNCATION_MESSAGE = `Text cut to ${formatNumber(MAX_FREE_TEXT_LENGTH)} characters.`;

export type FreeTextEditor = {
  text: string;
  isBlank: boolean;
  /** Describes the last action that failed or was cut short. The next edit resets it. */
  errorMessage: string | null;
  /** True from `clearText` until the next edit. */
  canUndoClear: boolean;
  inputProps: TextInputProps;
  replaceText(text: string): void;
  pasteText(): Promise<void>;
  clearText(): void;
  undoClear(): void;
  /** Returns false, and sets `errorMessage`, if the text is blank. */
  validateText(): boolean;
};

/** Errors and Undo are state rather than toasts, which would cover the text being typed. */
export function useFreeTextEditor(): FreeTextEditor {
  const { device } = useServices().platform;
  const [actionError, setActionError] = useState<string | null>(null);
  const [clearedText, setClearedText] = useState("");
  const { text, wasTruncated, replaceText, inputProps } = useLimitedTextInput({
    initialText: "",
    maxLength: MAX_FREE_TEXT_LENGTH,
    onChangeText() {
      setActionError(null);
      setClearedText("");
    },
  });
  const isBlank = text.trim() === "";

  async function pasteText(): Promise<void> {
    // iOS also returns an empty string when the learner refuses the paste permission.
    const pastedText = await device.readClipboardText().catch(() => "");
    if (pastedText.trim() === "") setActionError("Nothing to paste. Copy some text first.");
    else replaceText(appendPastedText(text, pastedText));
  }

  function clearText(): void {
    replaceText("");
    setClearedText(text);
  }

  function validateText(): boolean {
    if (isBlank) setActionError("Type or paste some text first.");
    return !isBlank;
  }

  return {
    text,
    isBlank,
    errorMessage: actionError ?? (wasTruncated ? TRUNCATION_MESSAGE : null),
    canUndoClear: clearedText !== "",
    inputProps,
    replaceText,
    pasteText,
    clearText,
    undoClear: () => replaceText(clearedText),
    validateText,
  };
}
