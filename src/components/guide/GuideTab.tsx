import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { Button } from "@/src/components/ui/Button";
import { Grid } from "@/src/components/ui/Grid";
import { QueryFallback } from "@/src/components/ui/QueryFallback";
import { ScrollPage } from "@/src/components/ui/ScrollPage";
import { Text } from "@/src/components/ui/Text";
import { VoiceBanner } from "@/src/components/voice/VoiceBanner";
import type { JyutpingUnit, JyutpingUnitKind } from "@/src/domain/content/types";
import { useUnitSpeech } from "@/src/hooks/audio/useUnitSpeech";
import { useJyutpingUnits } from "@/src/hooks/content/useJyutpingUnits";
import { useHeardUnitIds } from "@/src/hooks/records/useProgress";
import { useColumnCount, useLayout } from "@/src/hooks/ui/useLayout";
import { MAX_READING_WIDTH } from "@/src/theme/metrics";

import { ToneRow } from "./ToneRow";
import { UnitCard } from "./UnitCard";
import { UnitCell } from "./UnitCell";
import { UnitSheet } from "./UnitSheet";

const MIN_CARD_WIDTH = 88;
/** Rows of four group the initials by place of articulation: b p m f, d t n l, g k ng h. */
const MAX_COLUMN_COUNTS: Record<JyutpingUnitKind, number> = { initial: 4, final: 7, tone: 1 };

const INTRODUCTIONS: Record<JyutpingUnitKind, string> = {
  initial: "An initial starts a syllable: the “n” of nei5.",
  final: "A final ends a syllable: the “ei” of nei5.",
  tone: "A tone is a syllable’s pitch: the “5” of nei5.",
};

export function GuideTab({ kind }: { kind: JyutpingUnitKind }): ReactNode {
  const navigation = useNavigation();
  const unitsQuery = useJyutpingUnits();
  const heardUnitIds = useHeardUnitIds();
  const speakUnit = useUnitSpeech();
  const { isCompact } = useLayout();
  const columnCount = Math.min(
    useColumnCount(MIN_CARD_WIDTH, MAX_READING_WIDTH),
    MAX_COLUMN_COUNTS[kind],
  );
  const [selectedUnitId, setSelectedUnitId] = useState<string | null>(null);
  const [sheetUnit, setSheetUnit] = useState<JyutpingUnit | null>(null);

  if (!unitsQuery.data) return <QueryFallback query={unitsQuery} />;
  const units = unitsQuery.data.filter((unit) => unit.kind === kind);

  return (
    <ScrollPage>
      <VoiceBanner />
      <Text variant={isCompact ? "caption" : "small"} color="textMuted">
        {`${INTRODUCTIONS[kind]}${isCompact ? " " : "\n"}Tap to listen. Hold for more examples.`}
      </Text>
      <Grid columnCount={columnCount} gap={8}>
        {units.map((unit) => (
          <UnitCard
            key={unit.id}
            unit={unit}
            isHeard={heardUnitIds?.has(unit.id) ?? false}
            isSelected={unit.id === selectedUnitId}
            onPlay={() => {
              setSelectedUnitId(unit.id);
              void speakUnit(unit);
            }}
            onShowExamples={() => setSheetUnit(unit)}
          >
            {unit.toneNumber ? (
              <ToneRow tone={unit.toneNumber} example={unit.examples[0]} />
            ) : (
              <UnitCell unit={unit} />
            )}
          </UnitCard>
        ))}
      </Grid>
      <Button
        label="Tone Practice"
        variant={kind === "tone" ? "primary" : "secondary"}
        onPress={() => navigation.navigate("TonePractice")}
      />
      {sheetUnit && <UnitSheet unit={sheetUnit} onClose={() => setSheetUnit(null)} />}
    </ScrollPage>
  );
}
