import { type ReactNode, useEffect, useEffectEvent, useState } from "react";

import { GuardedPlayerFooter, PlayerBody } from "@/src/components/player/PlayerScreen";
import { Button } from "@/src/components/ui/Button";
import { TextButton } from "@/src/components/ui/TextButton";
import type { Expression } from "@/src/domain/content/types";
import { selectPrompt } from "@/src/domain/review/selectPrompt";
import type { ReviewStep } from "@/src/domain/review/session";
import type { ReviewRating } from "@/src/domain/review/types";
import { useSpeech } from "@/src/hooks/audio/useSpeech";
import { useSettings } from "@/src/hooks/useSettings";
import type { PlaybackOutcome } from "@/src/platform/audio/AudioPlayer";

import { AnswerCards } from "./AnswerCards";
import { QuestionPrompt } from "./QuestionPrompt";
import { RatingButtons } from "./RatingButtons";

type Props = {
  step: ReviewStep;
  isVoiceAvailable: boolean;
  onSpeechEnd(outcome: PlaybackOutcome): void;
  onFinishIntroduction(): void;
  onRate(rating: ReviewRating): void;
};

/** Mount one for each step. */
export function ReviewStepView({
  step,
  isVoiceAvailable,
  onSpeechEnd,
  onFinishIntroduction,
  onRate,
}: Props): ReactNode {
  const { reviewPrompt } = useSettings();
  const { startSpeech } = useSpeech();
  const isIntroduction = step.kind === "introduction";
  const [isRevealed, setIsRevealed] = useState(isIntroduction);
  const [isTextRequested, setIsTextRequested] = useState(false);
  const prompt = selectPrompt(reviewPrompt, step.word, isVoiceAvailable && !isTextRequested);

  function playExpression(expression: Expression): void {
    void startSpeech(expression).then(onSpeechEnd);
  }

  const autoplayWord = useEffectEvent((isAnswerVisible: boolean) => {
    if (isAnswerVisible ? isVoiceAvailable : prompt === "sound") playExpression(step.word);
  });
  useEffect(() => autoplayWord(isRevealed), [isRevealed]);

  return (
    <>
      <PlayerBody>
        {isRevealed ? (
          <AnswerCards step={step} onListen={playExpression} />
        ) : (
          <QuestionPrompt
            word={step.word}
            prompt={prompt}
            onListen={() => playExpression(step.word)}
            onShowText={() => setIsTextRequested(true)}
          />
        )}
      </PlayerBody>
      <GuardedPlayerFooter key={isRevealed ? "answer" : "question"}>
        {isIntroduction && (
          <>
            <TextButton
              label="I already know this"
              color="onPlayer"
              onPress={() => onRate("easy")}
            />
            <Button variant="playerPrimary" label="Next" onPress={onFinishIntroduction} />
          </>
        )}
        {!isIntroduction && isRevealed && <RatingButtons card={step.card} onRate={onRate} />}
        {!isRevealed && (
          <Button variant="playerPrimary" label="Show answer" onPress={() => setIsRevealed(true)} />
        )}
      </GuardedPlayerFooter>
    </>
  );
}
