import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import type { DialogueRole, Segment } from "@/src/domain/content/types";
import { formatCount } from "@/src/domain/formatCount";
import { useTheme } from "@/src/hooks/ui/useTheme";
import { CARD_RADIUS } from "@/src/theme/metrics";

type Props = { role: DialogueRole; lines: Segment[]; isSelected: boolean; onSelect(): void };

/** The role's first lines tell the learner who they would be. */
const PREVIEW_LINE_COUNT = 2;

export function RoleOption({ role, lines, isSelected, onSelect }: Props): ReactNode {
  const { colors } = useTheme();
  const preview = lines
    .slice(0, PREVIEW_LINE_COUNT)
    .map((line) => `“${line.english}”`)
    .join(" ");

  return (
    <Touchable
      role="radio"
      label={`Speaker ${role}`}
      accessibilityHint={preview}
      aria-checked={isSelected}
      style={[styles.option, { borderColor: isSelected ? colors.primary : colors.border }]}
      onPress={onSelect}
    >
      <View style={styles.text}>
        <View style={styles.title}>
          <Text variant="bodyStrong">{`Speaker ${role}`}</Text>
          <Text variant="small" color="textMuted">
            {formatCount(lines.length, "line")}
          </Text>
        </View>
        <Text variant="small" numberOfLines={2}>
          {preview}
        </Text>
      </View>
      <Icon
        name={isSelected ? "check-circle" : "circle"}
        size={22}
        color={isSelected ? "primary" : "textMuted"}
        isOutline={!isSelected}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    padding: 12,
    borderWidth: 2,
    borderRadius: CARD_RADIUS,
  },
  text: { flex: 1, gap: 2 },
  title: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 8 },
});
