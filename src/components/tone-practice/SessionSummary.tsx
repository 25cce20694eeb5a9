import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { PlayerBody, PlayerFooter } from "@/src/components/player/PlayerScreen";
import { Card } from "@/src/components/ui/Card";
import { Notice } from "@/src/components/ui/Notice";
import { RowSection } from "@/src/components/ui/RowSection";
import type { ToneAttempt } from "@/src/domain/records/types";
import type { ToneQuestion } from "@/src/domain/tone-practice/session";
import { useSpeech } from "@/src/hooks/audio/useSpeech";

import { AnswerRow } from "./AnswerRow";
import { ButtonPair } from "./ButtonPair";
import { ScoreCard } from "./ScoreCard";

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
  const primaryAction = hasSaveFailed
    ? { label: "Save again", onPress: onRetrySave }
    : { label: "Go again", onPress: onRestart };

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
          <RowSection title="Your answers">
            {attempts.map((attempt, index) => (
              <AnswerRow
                key={attempt.id}
                word={questions[index].target}
                attempt={attempt}
                onPlay={startSpeech}
              />
            ))}
          </RowSection>
        </Card>
      </PlayerBody>
      <PlayerFooter>
        <ButtonPair
          secondary={{ label: "Done", onPress: () => navigation.goBack() }}
          primary={primaryAction}
        />
      </PlayerFooter>
    </>
  );
}

const styles = StyleSheet.create({
  answers: { paddingHorizontal: 16, paddingVertical: 6 },
});
