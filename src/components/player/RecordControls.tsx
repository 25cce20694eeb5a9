import type { ReactNode } from "react";

import { CaptionedButton } from "@/src/components/ui/CaptionedButton";
import { useScreenReaderEnabled } from "@/src/hooks/device/useScreenReaderEnabled";

import { ControlRow } from "./ControlRow";
import { RecordButton } from "./RecordButton";

const STOPPING_LABELS = { check: "Checking…", finish: "Finishing…" };

export type RecordControlsProps = {
  isRecording: boolean;
  /** True while a stopped recording awaits its result. */
  isChecking?: boolean;
  /** Completes "Hold to …", as in "record" or "try again". */
  startVerb: string;
  /** Completes "Release to …". */
  stopVerb?: keyof typeof STOPPING_LABELS;
  onStart(): void;
  /** Also called on release after the recording has ended by itself. */
  onStop(): void;
  onListen(): void;
  /** False hides "My recording". */
  offersPlayback?: boolean;
  /** Without it, "My recording" is disabled. */
  onPlayRecording?(): void;
};

/** Listen, record and play back: the footer of every screen that records. */
export function RecordControls({
  isRecording,
  isChecking = false,
  startVerb,
  stopVerb = "check",
  onStart,
  onStop,
  onListen,
  offersPlayback = true,
  onPlayRecording,
}: RecordControlsProps): ReactNode {
  const isToggle = useScreenReaderEnabled();
  const startInstruction = `${isToggle ? "Tap" : "Hold"} to ${startVerb}`;
  const stopInstruction = `${isToggle ? "Tap" : "Release"} to ${stopVerb}`;
  const activeInstruction = isRecording ? stopInstruction : startInstruction;
  const instruction = isChecking ? STOPPING_LABELS[stopVerb] : activeInstruction;

  return (
    <ControlRow
      caption={instruction}
      onListen={isRecording ? undefined : onListen}
      trailingControl={
        offersPlayback && (
          <CaptionedButton
            isLarge
            icon="play"
            label="My recording"
            color="onPlayer"
            disabled={isRecording || !onPlayRecording}
            onPress={onPlayRecording}
          />
        )
      }
    >
      <RecordButton
        label={instruction}
        isRecording={isRecording}
        isBusy={isChecking}
        isToggle={isToggle}
        onStart={onStart}
        onStop={onStop}
      />
    </ControlRow>
  );
}
