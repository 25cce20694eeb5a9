import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { PlayerBody, PlayerFooter } from "@/src/components/player/PlayerScreen";
import { Button } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import { Notice } from "@/src/components/ui/Notice";
import { WordSection } from "@/src/components/word-sheet/WordSection";
import type { ToneAttempt } from "@/src/domain/records/types";
import type { ToneQuestion } from "@/src/domain/tone-practice/session";
import { useHasElapsed } from "@/src/hooks/useHasElapsed";
import { useSpeech } from "@/src/hooks/useSpeech";

import { AnswerRow } from "./AnswerRow";
import { ButtonPair } from "./ButtonPair";
import { ScoreCard } from "./ScoreCard";

/** The buttons would receive the second press of a double tap on "See results" or "Save again". */
export const DOUBLE_TAP_INTERVAL_MS = 400;

type Props = {
  questions: ToneQuestion[];
  attempts: ToneAttempt[];
  hasSaveFailed: boolean;
  onRetrySave(): void;
  onRestart(): void;
};

export function SessionSummary({
  questions,
  attempts,
  hasSaveFailed,
  onRetrySave,
  onRestart,
}: Props): ReactNode {
  const navigation = useNavigation();
  const { startSpeech } = useSpeech();
  const acceptsPresses = useHasElapsed(DOUBLE_TAP_INTERVAL_MS);

  return (
    <>
      <PlayerBody>
        {hasSaveFailed && (
          <Notice
            isOnPlayer
            icon="exclamation-circle"
            color="danger"
            title="Not saved yet"
            message="Your phone may be full. Free some space and save again before you leave."
          />
        )}
        <ScoreCard attempts={attempts} />
        <Card style={styles.answers}>
          <WordSection title="Your answers">
            {attempts.map((attempt, index) => (
              <AnswerRow
                key={attempt.id}
                word={questions[index].target}
                attempt={attempt}
                onPlay={startSpeech}
              />
            ))}
          </WordSection>
        </Card>
      </PlayerBody>
      <PlayerFooter>
        <View style={!acceptsPresses && styles.inert}>
          <ButtonPair
            secondary={{ label: "Done", onPress: () => navigation.goBack() }}
            primary={
              hasSaveFailed
                ? { label: "Save again", onPress: onRetrySave }
                : { label: "Go again", onPress: onRestart }
            }
          />
        </View>
      </PlayerFooter>
    </>
  );
}

const styles = StyleSheet.create({
  answers: { paddingHorizontal: 16, paddingVertical: 6 },
  inert: { pointerEvents: "none" },
});
