import { type ReactNode, useEffect, useEffectEvent } from "react";

import { Button } from "@/src/components/ui/Button";
import type { ToneWord } from "@/src/domain/content/types";
import type { Tone } from "@/src/domain/jyutping/tones";
import type { ToneAttempt, ToneExercise } from "@/src/domain/records/types";
import type { ToneQuestion } from "@/src/domain/tone-practice/session";
import { useSpeech } from "@/src/hooks/audio/useSpeech";

import { ChoiceGrid } from "./ChoiceGrid";
import { QuestionHeading } from "./QuestionHeading";
import { QuestionLayout } from "./QuestionLayout";
import { TargetWord } from "./TargetWord";

type Props = {
  exercise: ToneExercise;
  question: ToneQuestion;
  attempt: ToneAttempt | undefined;
  isLast: boolean;
  onAnswer(chosenTone: Tone): void;
  onNext(): void;
  onVoiceFailure(): void;
};

/** Plays the question when it mounts. Mount one for each question. */
export function QuestionView({
  exercise,
  question,
  attempt,
  isLast,
  onAnswer,
  onNext,
  onVoiceFailure,
}: Props): ReactNode {
  const targetSpeech = useSpeech();
  // A separate hook, so that playing the target highlights no choice.
  const choiceSpeech = useSpeech();

  async function playTarget(): Promise<void> {
    const outcome = await targetSpeech.startSpeech(question.target);
    if (outcome === "failed" && !attempt) onVoiceFailure();
  }

  const autoplayTarget = useEffectEvent(playTarget);
  useEffect(() => void autoplayTarget(), []);

  function handlePressChoice(choice: ToneWord): void {
    if (attempt) void choiceSpeech.startSpeech(choice);
    else onAnswer(choice.tone);
  }

  return (
    <QuestionLayout
      prompt={<TargetWord word={attempt && question.target} onPlay={playTarget} />}
      footer={
        <Button label={isLast ? "See results" : "Next"} disabled={!attempt} onPress={onNext} />
      }
    >
      <QuestionHeading exercise={exercise} attempt={attempt} />
      <ChoiceGrid
        exercise={exercise}
        choices={question.choices}
        attempt={attempt}
        spokenHanzi={choiceSpeech.spokenHanzi}
        onPressChoice={handlePressChoice}
      />
    </QuestionLayout>
  );
}
