import { type ReactNode, useState } from "react";

import type { RootScreenProps } from "@/src/components/navigation/routes";
import { PlayerMessage } from "@/src/components/player/PlayerMessage";
import { PlayerQueryFallback } from "@/src/components/player/PlayerQueryFallback";
import { PlayerBody, PlayerFooter, PlayerScreen } from "@/src/components/player/PlayerScreen";
import { Button } from "@/src/components/ui/Button";
import { IconButton } from "@/src/components/ui/IconButton";
import { formatCount } from "@/src/domain/formatCount";
import {
  countRemainingWords,
  getSessionProgress,
  summarizeSession,
} from "@/src/domain/review/session";
import type { ReviewEntry } from "@/src/domain/review/types";
import { useIsVoiceMissing } from "@/src/hooks/audio/useIsVoiceMissing";
import { useReviewSession, useSessionEntries } from "@/src/hooks/practice/useReviewSession";

import { ReviewStepView } from "./ReviewStepView";
import { ReviewSummary } from "./ReviewSummary";

function ActiveSession({ entries }: { entries: ReviewEntry[] }): ReactNode {
  const { session, finishIntroduction, rateWord, undoStep } = useReviewSession(entries);
  const isVoiceMissing = useIsVoiceMissing();
  // A listed voice can still fail. The session then runs without sound until a tap plays some.
  const [hasVoiceFailed, setHasVoiceFailed] = useState(false);
  const step = session.remainingSteps.at(0);

  return (
    <PlayerScreen
      title={
        step ? `${formatCount(countRemainingWords(session), "word")} to go` : "Review complete"
      }
      navigationButton="close"
      progress={getSessionProgress(session)}
      actions={
        session.previous && (
          <IconButton icon="undo" label="Undo last answer" color="onPlayer" onPress={undoStep} />
        )
      }
    >
      {step ? (
        <ReviewStepView
          key={session.completedStepCount}
          step={step}
          isVoiceAvailable={!isVoiceMissing && !hasVoiceFailed}
          onSpeechEnd={(outcome) => setHasVoiceFailed(outcome === "failed")}
          onFinishIntroduction={finishIntroduction}
          onRate={rateWord}
        />
      ) : (
        <ReviewSummary {...summarizeSession(session)} />
      )}
    </PlayerScreen>
  );
}

export function ReviewSessionScreen({
  navigation,
  route,
}: RootScreenProps<"ReviewSession">): ReactNode {
  const query = useSessionEntries(route.params?.wordIds);
  if (query.data?.length) return <ActiveSession entries={query.data} />;

  return (
    <PlayerScreen title="Review" navigationButton="close">
      {query.data ? (
        <>
          <PlayerBody>
            <PlayerMessage
              icon="check"
              title="All caught up"
              message="No words are due right now."
            />
          </PlayerBody>
          <PlayerFooter>
            <Button variant="playerPrimary" label="Done" onPress={() => navigation.goBack()} />
          </PlayerFooter>
        </>
      ) : (
        <PlayerQueryFallback query={query} />
      )}
    </PlayerScreen>
  );
}
