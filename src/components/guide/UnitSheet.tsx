import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ExpressionRow } from "@/src/components/text/ExpressionRow";
import { Divider } from "@/src/components/ui/Divider";
import { Sheet } from "@/src/components/ui/Sheet";
import { Text } from "@/src/components/ui/Text";
import { SpeakerIcon } from "@/src/components/voice/SpeakerIcon";
import type { JyutpingUnit } from "@/src/domain/content/types";
import { useUnitSpeech } from "@/src/hooks/audio/useUnitSpeech";
import { useLayout } from "@/src/hooks/ui/useLayout";

type Props = { unit: JyutpingUnit; onClose(): void };

export function UnitSheet({ unit, onClose }: Props): ReactNode {
  const speakUnit = useUnitSpeech();
  const { isCompact } = useLayout();

  return (
    <Sheet onClose={onClose}>
      <View style={!isCompact && styles.headerRow}>
        <Text role="heading" variant="display" style={styles.symbol}>
          {unit.symbol}
        </Text>
        <View style={styles.description}>
          <Text variant="overline" color="primary">
            {unit.kind}
          </Text>
          <Text>{unit.hint}</Text>
        </View>
      </View>
      <View>
        {unit.examples.map((example) => (
          <Fragment key={example.hanzi}>
            <Divider />
            <ExpressionRow
              expression={example}
              trailing={<SpeakerIcon />}
              onPress={() => speakUnit(unit, example)}
            />
          </Fragment>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  headerRow: { flexDirection: "row", alignItems: "center", gap: 16 },
  symbol: { minWidth: 44, flexShrink: 0 },
  description: { flexShrink: 1 },
});
