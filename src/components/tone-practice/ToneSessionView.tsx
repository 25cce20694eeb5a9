import noop from "lodash/noop";
import { type ReactNode, useState } from "react";

import { TONE_EXERCISE_TITLES } from "@/src/components/labels";
import { PlayerScreen } from "@/src/components/player/PlayerScreen";
import { useIsVoiceMissing } from "@/src/hooks/audio/useIsVoiceMissing";
import { type ToneSessionOptions, useToneSession } from "@/src/hooks/practice/useToneSession";
import { ToastContext, useToast } from "@/src/hooks/ui/useToast";

import { DiscardGuard } from "./DiscardGuard";
import { QuestionView } from "./QuestionView";
import { SessionSummary } from "./SessionSummary";
import { VoiceUnavailable } from "./VoiceUnavailable";

type Props = ToneSessionOptions & { onRestart(): void };

export function ToneSessionView({ exercise, sessionId, questions, onRestart }: Props): ReactNode {
  const { questionIndex, attempts, hasSaveFailed, answerQuestion, showNextQuestion, retrySave } =
    useToneSession({ exercise, sessionId, questions });
  const showToast = useToast();
  const isVoiceMissing = useIsVoiceMissing();
  // Android also lists voices whose data is not downloaded.
  const [hasVoiceFailed, setHasVoiceFailed] = useState(false);

  const question = questions.at(questionIndex);
  const attempt = attempts.at(questionIndex);
  const isInProgress = attempts.length > 0 && attempts.length < questions.length;
  const isBlocked = !attempt && (isVoiceMissing || hasVoiceFailed);

  return (
    <PlayerScreen
      title={
        question && !isBlocked
          ? `Question ${questionIndex + 1} of ${questions.length}`
          : TONE_EXERCISE_TITLES[exercise]
      }
      navigationButton="close"
      progress={question && attempts.length / questions.length}
    >
      {question && isBlocked && <VoiceUnavailable onRetry={() => setHasVoiceFailed(false)} />}
      {question && !isBlocked && (
        // Until the question is answered, VoiceUnavailable reports a voice failure.
        <ToastContext value={attempt ? showToast : noop}>
          <QuestionView
            key={questionIndex}
            exercise={exercise}
            question={question}
            attempt={attempt}
            isLast={questionIndex === questions.length - 1}
            onAnswer={answerQuestion}
            onNext={showNextQuestion}
            onVoiceFailure={() => setHasVoiceFailed(true)}
          />
        </ToastContext>
      )}
      {!question && (
        <SessionSummary
          questions={questions}
          attempts={attempts}
          hasSaveFailed={hasSaveFailed}
          onRetrySave={retrySave}
          onRestart={onRestart}
        />
      )}
      <DiscardGuard isEnabled={isInProgress || hasSaveFailed} />
    </PlayerScreen>
  );
}
