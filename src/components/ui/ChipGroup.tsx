import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { PAGE_MARGIN } from "@/src/theme/metrics";

import { Chip } from "./Chip";
import type { ChoiceGroupProps } from "./Choice";

/** A full-width row of choices that scrolls sideways when they do not fit. */
export function ChipGroup<Value>({
  choices,
  selectedValue,
  onSelect,
}: ChoiceGroupProps<Value>): ReactNode {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {choices.map(({ value, label }) => (
        <Chip
          key={label}
          role="radio"
          text={label}
          isChecked={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 8, paddingHorizontal: PAGE_MARGIN },
});
