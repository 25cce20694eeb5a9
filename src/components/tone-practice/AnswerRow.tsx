import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Hanzi } from "@/src/components/text/Hanzi";
import { Jyutping } from "@/src/components/text/Jyutping";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import { SpeakerIcon } from "@/src/components/voice/SpeakerIcon";
import type { ToneWord } from "@/src/domain/content/types";
import type { ToneAttempt } from "@/src/domain/records/types";

import { ResultIcon } from "./ResultIcon";

type Props = { word: ToneWord; attempt: ToneAttempt; onPlay(word: ToneWord): void };

export function AnswerRow({ word, attempt, onPlay }: Props): ReactNode {
  const { hanzi, jyutping, english } = word;
  const result = attempt.correct ? "Correct" : `You chose tone ${attempt.chosenTone}`;

  return (
    <Touchable
      testID="summary-answer"
      label={`${hanzi}, ${jyutping}, ${english}. ${result}`}
      style={styles.row}
      onPress={() => onPlay(word)}
    >
      <ResultIcon isCorrect={attempt.correct} />
      <Hanzi size={24}>{hanzi}</Hanzi>
      <View style={styles.text}>
        <Text variant="small" color="textMuted">
          <Jyutping>{jyutping}</Jyutping>
          {` · ${english}`}
        </Text>
        {!attempt.correct && <Text variant="caption">{result}</Text>}
      </View>
      <SpeakerIcon />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 6 },
  text: { flex: 1 },
});
