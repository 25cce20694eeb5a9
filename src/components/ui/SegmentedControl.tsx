import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useLayout } from "@/src/hooks/ui/useLayout";
import { useTheme } from "@/src/hooks/ui/useTheme";

import type { ChoiceGroupProps } from "./Choice";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props<Value> = ChoiceGroupProps<Value> & { label: string };

/** For use on a card or sheet. */
export function SegmentedControl<Value>({
  label,
  choices,
  selectedValue,
  onSelect,
}: Props<Value>): ReactNode {
  const { colors } = useTheme();
  const { isCompact } = useLayout();
  const selectedStyle = { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.page }]}
    >
      {choices.map((choice) => {
        const isSelected = choice.value === selectedValue;
        return (
          <Touchable
            key={choice.label}
            role="radio"
            label={choice.label}
            aria-checked={isSelected}
            style={[styles.option, !isCompact && styles.equalWidth, isSelected && selectedStyle]}
            onPress={() => onSelect(choice.value)}
          >
            <Text
              variant={isSelected ? "smallStrong" : "small"}
              color={isSelected ? "text" : "textMuted"}
              isCentered
              hasLimitedScale
            >
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", padding: 2, borderRadius: 11 },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: "28%",
    paddingHorizontal: 6,
    justifyContent: "center",
    borderRadius: 9,
    borderWidth: 1,
    borderColor: "transparent",
  },
  equalWidth: { flexBasis: 0 },
});
