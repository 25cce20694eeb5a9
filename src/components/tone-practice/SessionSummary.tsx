import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { PlayerBody, PlayerFooter } from "@/src/components/player/PlayerScreen";
import { Notice } from "@/src/components/ui/Notice";
import type { ToneAttempt } from "@/src/domain/records/types";
import { countCorrectAnswers } from "@/src/domain/tone-practice/accuracy";
import type { ToneQuestion } from "@/src/domain/tone-practice/session";
import { useAnnouncement } from "@/src/hooks/ui/useAnnouncement";

import { ButtonPair } from "./ButtonPair";
import { ScoreCard } from "./ScoreCard";
import { WordResultList } from "./WordResultList";

const SAVE_FAILURE_TITLE = "Not saved yet";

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
  useAnnouncement(hasSaveFailed ? SAVE_FAILURE_TITLE : null);
  const results = attempts.map(({ correct, chosenTone }, index) => ({
    word: questions[index].target,
    mistakeText: correct ? null : `You chose tone ${chosenTone}`,
  }));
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
            title={SAVE_FAILURE_TITLE}
            message="Your phone may be full. Free some space and save again before you leave."
          />
        )}
        <ScoreCard correctCount={countCorrectAnswers(attempts)} totalCount={attempts.length} />
        <WordResultList title="Your answers" results={results} />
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
