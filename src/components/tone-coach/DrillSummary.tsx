import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { FractionRing } from "@/src/components/player/FractionRing";
import {
  GuardedPlayerFooter,
  PlayerBody,
  PlayerScreen,
} from "@/src/components/player/PlayerScreen";
import { Button } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import { Text } from "@/src/components/ui/Text";
import type { ToneWord } from "@/src/domain/content/types";
import { useAnnouncement } from "@/src/hooks/ui/useAnnouncement";

import { WordChecklist } from "./WordChecklist";

type Props = { words: ToneWord[]; matchedWords: ToneWord[]; onRestart(): void };

export function DrillSummary({ words, matchedWords, onRestart }: Props): ReactNode {
  const navigation = useNavigation();
  const result = `${matchedWords.length} of ${words.length} words in the right tone`;
  useAnnouncement(result);

  return (
    <PlayerScreen title="Tone Coach">
      <PlayerBody>
        <Card style={styles.card}>
          <View style={styles.result}>
            <FractionRing correctCount={matchedWords.length} totalCount={words.length} />
            <Text role="heading" variant="heading" isCentered>
              {result}
            </Text>
          </View>
          <WordChecklist words={words} checkedWords={matchedWords} checkedLabel="matched" />
        </Card>
      </PlayerBody>
      <GuardedPlayerFooter>
        <Button variant="playerSecondary" label="More words" onPress={onRestart} />
        <Button
          variant="playerPrimary"
          label="Choose a drill"
          onPress={() => navigation.goBack()}
        />
      </GuardedPlayerFooter>
    </PlayerScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: 20, marginVertical: "auto", padding: 16, paddingTop: 24 },
  result: { alignItems: "center", gap: 14 },
});
