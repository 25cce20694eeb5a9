import type { ReactNode } from "react";

import { RecordControls } from "@/src/components/player/RecordControls";
import type { ReaderLine } from "@/src/domain/content/readerLine";
import { useRecordingPlayback } from "@/src/hooks/audio/useRecordingPlayback";
import { useSpeech } from "@/src/hooks/audio/useSpeech";
import type { AttemptRecorder } from "@/src/hooks/recording/useAttemptRecorder";

type Props = { line: ReaderLine; recorder: AttemptRecorder; onStart(): void };

export function AttemptControls({ line, recorder, onStart }: Props): ReactNode {
  const { outcome, liveSpeech, isChecking, stopRecording } = recorder;
  const { startSpeech } = useSpeech();
  const playback = useRecordingPlayback(
    outcome?.status === "scored" ? outcome.attempt.audioUri : null,
  );

  return (
    <RecordControls
      isRecording={liveSpeech !== null}
      isChecking={isChecking}
      startVerb={outcome ? "try again" : "record"}
      onStart={onStart}
      onStop={stopRecording}
      onListen={() => startSpeech(line)}
      onPlayRecording={playback.canPlay ? playback.startPlayback : undefined}
    />
  );
}
