import type { ReactNode } from "react";

import { AdvanceButton } from "@/src/components/player/AdvanceButton";
import { AttemptControls } from "@/src/components/recognition/AttemptControls";
import type { Segment } from "@/src/domain/content/types";
import type { LineResult } from "@/src/domain/role-play/rolePlaySession";
import { useAudioActivity } from "@/src/hooks/audio/useAudioActivity";
import { useScreenReaderEnabled } from "@/src/hooks/device/useScreenReaderEnabled";
import type { AttemptRecorder } from "@/src/hooks/recording/useAttemptRecorder";
import { waitForDelay } from "@/src/services/audio/waitForDelay";

const PERFECT_SCORE = 100;
const AUTO_ADVANCE_DELAY_MS = 1500;

type Props = {
  line: Segment;
  recorder: AttemptRecorder;
  onResult(result: LineResult): void;
  onComplete(): void;
};

export function ScoredTurnControls({ line, recorder, onResult, onComplete }: Props): ReactNode {
  const isScreenReaderEnabled = useScreenReaderEnabled();
  const { startActivity } = useAudioActivity<Segment>();

  /** The delay is an audio activity, so that listening, recording or leaving cancels it. */
  async function completeAfterDelay(): Promise<void> {
    const isCancelled = await startActivity(line, async (signal) => {
      await waitForDelay(AUTO_ADVANCE_DELAY_MS, signal);
      return signal.aborted;
    });
    if (!isCancelled) onComplete();
  }

  async function recordLine(): Promise<void> {
    const outcome = await recorder.startRecording(line);
    if (outcome.status !== "scored") return;
    onResult(outcome.result.score);
    // A perfect line leaves nothing to study, but the reply would talk over a screen reader.
    if (outcome.result.score === PERFECT_SCORE && !isScreenReaderEnabled)
      await completeAfterDelay();
  }

  function skipLine(): void {
    onResult("skipped");
    onComplete();
  }

  const advanceButton =
    recorder.outcome?.status === "scored" ? (
      <AdvanceButton label="Continue" onPress={onComplete} />
    ) : (
      <AdvanceButton label="Skip this line" onPress={skipLine} />
    );

  return (
    <>
      {!recorder.liveSpeech && advanceButton}
      <AttemptControls line={line} recorder={recorder} onStart={recordLine} />
    </>
  );
}
