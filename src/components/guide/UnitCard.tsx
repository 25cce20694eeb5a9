import upperFirst from "lodash/upperFirst";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { TouchableCard } from "@/src/components/ui/Card";
import { Icon } from "@/src/components/ui/Icon";
import type { JyutpingUnit } from "@/src/domain/content/types";
import { TONE_NAMES } from "@/src/domain/jyutping/tones";
import { useTheme } from "@/src/hooks/ui/useTheme";
import { TONE_STROKES } from "@/src/theme/colors";

type Props = {
  unit: JyutpingUnit;
  isHeard: boolean;
  isSelected: boolean;
  onPlay(): void;
  onShowExamples(): void;
  children: ReactNode;
};

function describeUnit({ kind, symbol, toneNumber }: JyutpingUnit): string {
  return toneNumber
    ? `Tone ${toneNumber}, ${TONE_NAMES[toneNumber]}`
    : `${upperFirst(kind)} ${symbol}`;
}

export function UnitCard({
  unit,
  isHeard,
  isSelected,
  onPlay,
  onShowExamples,
  children,
}: Props): ReactNode {
  const { colors } = useTheme();
  const selectionColor = unit.toneNumber ? TONE_STROKES[unit.toneNumber] : colors.primary;

  return (
    <TouchableCard
      label={`${describeUnit(unit)}${isHeard ? ", heard" : ""}`}
      accessibilityHint={unit.hint}
      accessibilityActions={[{ name: "showExamples", label: "More examples" }]}
      style={[styles.card, isSelected && { borderColor: selectionColor }]}
      onAccessibilityAction={onShowExamples}
      onPress={onPlay}
      onLongPress={onShowExamples}
    >
      {children}
      {isHeard && (
        <View style={styles.check}>
          <Icon name="check" size={10} color="success" />
        </View>
      )}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: "center", borderWidth: 2, borderColor: "transparent" },
  check: { position: "absolute", top: 6, right: 6 },
});
