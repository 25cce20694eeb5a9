import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Hanzi } from "@/src/components/text/Hanzi";
import { Text } from "@/src/components/ui/Text";
import type { ComparedCharacter } from "@/src/domain/scoring/scoreAttempt";
import { useLayout } from "@/src/hooks/ui/useLayout";
import { useTheme } from "@/src/hooks/ui/useTheme";

const LEGEND = [
  { kind: "missing", text: "Dashed characters weren’t heard." },
  { kind: "extra", text: "Crossed-out characters aren’t in the line." },
];

function describeCharacter(compared: ComparedCharacter): string {
  switch (compared.kind) {
    case "match":
      return compared.character;
    case "substitution":
      return ` (${compared.character} instead of ${compared.targetCharacter}) `;
    default:
      return ` (${compared.kind} ${compared.character}) `;
  }
}

function CharacterTile({ kind, character }: ComparedCharacter): ReactNode {
  const { colors } = useTheme();
  const { isCompact } = useLayout();
  const color = kind === "match" ? "success" : "danger";
  const kindStyle =
    kind === "missing"
      ? [styles.missing, { borderColor: colors.danger }]
      : { backgroundColor: colors[`${color}Soft`] };

  return (
    <View
      testID={`character-${kind}`}
      style={[styles.tile, isCompact && styles.compactTile, kindStyle]}
    >
      <Hanzi size={isCompact ? 19 : 26} color={color} style={kind === "extra" && styles.extra}>
        {character}
      </Hanzi>
      {kind === "substitution" && (
        <View style={[styles.underline, { backgroundColor: colors.danger }]} />
      )}
    </View>
  );
}

export function CharacterComparison({
  comparison,
}: {
  comparison: ComparedCharacter[];
}): ReactNode {
  const legend = LEGEND.filter(({ kind }) => comparison.some((compared) => compared.kind === kind));

  return (
    <View
      accessible
      aria-label={`We heard: ${comparison.map(describeCharacter).join("")}`}
      accessibilityLanguage="zh-HK"
      style={styles.section}
    >
      <Text variant="overline" color="textMuted" hasLimitedScale>
        We heard
      </Text>
      <View style={styles.tiles}>
        {comparison.map((compared, index) => (
          <CharacterTile key={index} {...compared} />
        ))}
      </View>
      {legend.length > 0 && (
        <Text variant="caption" color="textMuted">
          {legend.map(({ text }) => text).join(" ")}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: 4 },
  tile: {
    alignItems: "center",
    minWidth: 43,
    paddingHorizontal: 2,
    paddingVertical: 3,
    borderRadius: 8,
    overflow: "hidden",
  },
  compactTile: { minWidth: 34 },
  missing: { borderWidth: 1, borderStyle: "dashed", paddingHorizontal: 1, paddingVertical: 2 },
  extra: { textDecorationLine: "line-through" },
  underline: { position: "absolute", left: 0, right: 0, bottom: 0, height: 3 },
});
