import { type ReactNode, useState } from "react";

import type { Segment } from "@/src/domain/content/types";
import { useIsVoiceMissing } from "@/src/hooks/audio/useIsVoiceMissing";
import { useSpeech } from "@/src/hooks/audio/useSpeech";

import { TurnButton } from "./TurnButton";

type Props = { line: Segment; isLineHidden: boolean; onReveal(): void; onComplete(): void };

/** The learner says `line`, then reveals and hears it, then continues. */
export function UnscoredTurnControls({
  line,
  isLineHidden,
  onReveal,
  onComplete,
}: Props): ReactNode {
  const isVoiceMissing = useIsVoiceMissing();
  const { startSpeech } = useSpeech();
  const [hasChecked, setHasChecked] = useState(false);

  function checkLine(): void {
    setHasChecked(true);
    onReveal();
    if (!isVoiceMissing) void startSpeech(line);
  }

  if (isLineHidden)
    return <TurnButton icon="eye" label="Say it, then reveal it" onPress={checkLine} />;
  if (!hasChecked && !isVoiceMissing) {
    return <TurnButton icon="play" label="Say it, then hear it" onPress={checkLine} />;
  }
  return (
    <TurnButton
      icon="arrow-right"
      label="Continue"
      onPress={onComplete}
      onListen={() => startSpeech(line)}
    />
  );
}
