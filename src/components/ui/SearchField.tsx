import debounce from "lodash/debounce";
import { type ReactNode, useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { useTextInputAppearance } from "@/src/hooks/ui/useTextInputAppearance";
import { useTheme } from "@/src/hooks/ui/useTheme";
import { MIN_TOUCH_SIZE } from "@/src/theme/metrics";
import { MAX_CONTROL_TEXT_SCALE } from "@/src/theme/typography";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

export const SEARCH_DEBOUNCE_MS = 250;

type Props = {
  label: string;
  initialText?: string;
  /** Receives the trimmed text once typing pauses. Must keep its identity between renders. */
  onSearch(query: string): void;
  onFocusChange?(isFocused: boolean): void;
};

/** Uncontrolled, because a controlled value disrupts Chinese input methods on iOS. */
export function SearchField({ label, initialText, onSearch, onFocusChange }: Props): ReactNode {
  const { colors } = useTheme();
  const appearance = useTextInputAppearance(16, MAX_CONTROL_TEXT_SCALE);
  const inputRef = useRef<TextInput>(null);
  const [hasText, setHasText] = useState(Boolean(initialText));

  const scheduleSearch = useMemo(() => debounce(onSearch, SEARCH_DEBOUNCE_MS), [onSearch]);
  useEffect(() => () => scheduleSearch.cancel(), [scheduleSearch]);

  function handleChangeText(text: string): void {
    setHasText(text !== "");
    scheduleSearch(text.trim());
  }

  function clearText(): void {
    inputRef.current?.clear();
    handleChangeText("");
    scheduleSearch.flush();
  }

  return (
    <View style={[styles.field, { backgroundColor: colors.page }]}>
      <Icon name="search" size={15} color="textMuted" />
      <TextInput
        {...appearance}
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        defaultValue={initialText}
        placeholder="Chinese, Jyutping or English"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[appearance.style, styles.input]}
        onChangeText={handleChangeText}
        onFocus={() => onFocusChange?.(true)}
        onBlur={() => onFocusChange?.(false)}
      />
      {hasText && (
        <IconButton
          icon="times-circle"
          label="Clear search"
          size={16}
          color="textMuted"
          onPress={clearText}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: "row", alignItems: "center", paddingLeft: 14, borderRadius: 10 },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE, paddingLeft: 10, paddingVertical: 0 },
});
