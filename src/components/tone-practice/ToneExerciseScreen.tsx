import { type ReactNode, useState } from "react";
import { v4 as createUuid } from "uuid";

import { TONE_EXERCISE_TITLES } from "@/src/components/labels";
import type { RootScreenProps } from "@/src/components/navigation/routes";
import { PlayerQueryFallback } from "@/src/components/player/PlayerQueryFallback";
import { PlayerScreen } from "@/src/components/player/PlayerScreen";
import { useToneQuestions } from "@/src/hooks/practice/useToneSession";

import { ToneSessionView } from "./ToneSessionView";

const ROUTE_EXERCISES = { TonePractice: "numbers", EarTraining: "words" } as const;

export function ToneExerciseScreen({
  route,
}: RootScreenProps<keyof typeof ROUTE_EXERCISES>): ReactNode {
  const exercise = ROUTE_EXERCISES[route.name];
  const [sessionId, setSessionId] = useState(() => createUuid());
  const query = useToneQuestions(exercise, sessionId);

  if (!query.data) {
    return (
      <PlayerScreen title={TONE_EXERCISE_TITLES[exercise]} navigationButton="close">
        <PlayerQueryFallback query={query} />
      </PlayerScreen>
    );
  }

  return (
    <ToneSessionView
      key={sessionId}
      exercise={exercise}
      sessionId={sessionId}
      questions={query.data}
      onRestart={() => setSessionId(createUuid())}
    />
  );
}
