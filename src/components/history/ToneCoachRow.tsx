import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Hanzi } from "@/src/components/text/Hanzi";
import { Jyutping } from "@/src/components/text/Jyutping";
import { IconDisc } from "@/src/components/ui/IconDisc";
import { Text } from "@/src/components/ui/Text";
import { formatTimeOfDay } from "@/src/domain/history/formatHistory";
import type { ToneCoachEntry } from "@/src/domain/history/types";

import { HistoryRow, RESULT_SIZE } from "./HistoryRow";

type Props = { entry: ToneCoachEntry; onDelete(entry: ToneCoachEntry): void };

const DISCS = {
  match: { icon: "check", background: "successSoft", color: "success" },
  between: { icon: "arrows-alt-v", background: "page", color: "textMuted" },
  miss: { icon: "times", background: "dangerSoft", color: "danger" },
} as const;

type Verdict = { outcome: keyof typeof DISCS; text: string };

function describeVerdict({ targetTone, heardTone, secondHeardTone }: ToneCoachEntry): Verdict {
  if (heardTone === null) return { outcome: "miss", text: "Didn’t match any tone" };
  if (secondHeardTone === null) {
    const outcome = heardTone === targetTone ? "match" : "miss";
    return { outcome, text: `Sounded like tone ${heardTone}` };
  }
  const tones = [heardTone, secondHeardTone].sort();
  const outcome = tones.includes(targetTone) ? "between" : "miss";
  return { outcome, text: `Between tones ${tones.join("\u00A0and\u00A0")}` };
}

export function ToneCoachRow({ entry, onDelete }: Props): ReactNode {
  const { hanzi, jyutping } = entry;
  const verdict = describeVerdict(entry);
  const time = formatTimeOfDay(entry.createdAt);

  return (
    <HistoryRow
      label={`Tone Coach, ${hanzi}, ${jyutping}. ${verdict.text}, at ${time}`}
      result={<IconDisc size={RESULT_SIZE} {...DISCS[verdict.outcome]} />}
      deleteLabel={`Delete Tone Coach attempt at ${hanzi}`}
      onDelete={() => onDelete(entry)}
    >
      <View style={styles.word}>
        <Hanzi size={19}>{hanzi}</Hanzi>
        <Jyutping>{jyutping}</Jyutping>
      </View>
      <Text variant="small">{verdict.text}</Text>
      <Text variant="small" color="textMuted">
        {`Tone Coach · ${time}`}
      </Text>
    </HistoryRow>
  );
}

const styles = StyleSheet.create({
  word: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8 },
});
