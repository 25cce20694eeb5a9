import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Hanzi } from "@/src/components/text/Hanzi";
import { Jyutping } from "@/src/components/text/Jyutping";
import { Card } from "@/src/components/ui/Card";
import { RowSection } from "@/src/components/ui/RowSection";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import { SpeakerIcon } from "@/src/components/voice/SpeakerIcon";
import type { ToneWord } from "@/src/domain/content/types";
import { useSpeech } from "@/src/hooks/audio/useSpeech";

import { ResultIcon } from "./ResultIcon";

/** `mistakeText` is null for a correct word. */
type WordResult = { word: ToneWord; mistakeText: string | null };

type Props = { title: string; results: WordResult[] };

/** The words of a finished exercise. A tap speaks one. */
export function WordResultList({ title, results }: Props): ReactNode {
  const { startSpeech } = useSpeech();

  return (
    <Card style={styles.card}>
      <RowSection title={title}>
        {results.map(({ word, mistakeText }, index) => (
          <Touchable
            key={index}
            testID="summary-answer"
            label={`${word.hanzi}, ${word.jyutping}, ${word.english}. ${mistakeText ?? "Correct"}`}
            style={styles.row}
            onPress={() => startSpeech(word)}
          >
            <ResultIcon isCorrect={mistakeText === null} />
            <Hanzi size={24}>{word.hanzi}</Hanzi>
            <View style={styles.text}>
              <View style={styles.gloss}>
                <Jyutping>{word.jyutping}</Jyutping>
                <Text variant="small" color="textMuted">
                  {word.english}
                </Text>
              </View>
              {mistakeText !== null && <Text variant="caption">{mistakeText}</Text>}
            </View>
            <SpeakerIcon />
          </Touchable>
        ))}
      </RowSection>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 16, paddingVertical: 6 },
  row: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 6 },
  text: { flex: 1 },
  gloss: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
});
