import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { CaptureFooter } from "@/src/components/pitch/CaptureFooter";
import { CaptureMessage } from "@/src/components/pitch/CaptureMessage";
import { REJECTION_MESSAGES } from "@/src/components/pitch/rejectionMessages";
import { AdvanceButton } from "@/src/components/player/AdvanceButton";
import { AttemptBody } from "@/src/components/player/AttemptBody";
import { Card } from "@/src/components/ui/Card";
import { VoiceBanner } from "@/src/components/voice/VoiceBanner";
import type { PitchFrame } from "@/src/domain/pitch/createPitchTracker";
import { extractSyllable } from "@/src/domain/pitch/extractSyllable";
import { MAX_WORD_CAPTURE_MS } from "@/src/domain/tone-coach/assessTone";
import { SETUP_WORDS } from "@/src/domain/tone-coach/setupWords";
import { useAutoplayedSpeech } from "@/src/hooks/audio/useAutoplayedSpeech";
import { useVoiceCapture } from "@/src/hooks/recording/useVoiceCapture";
import { useServices } from "@/src/hooks/useServices";

import { WordChecklist } from "./WordChecklist";
import { WordHeading } from "./WordHeading";

const INSTRUCTION = {
  title: "Use your everyday voice",
  message: "It’s fine to get the tone wrong.",
  isAnnounced: false,
};

type Props = {
  /** Receives one recording for each of `SETUP_WORDS`. A skipped word's has no frames. */
  onFinish(recordings: PitchFrame[][]): void;
};

export function SetupRecorder({ onFinish }: Props): ReactNode {
  const { device } = useServices().platform;
  const [recordings, setRecordings] = useState<PitchFrame[][]>([]);
  const word = SETUP_WORDS[recordings.length];
  const speakWord = useAutoplayedSpeech(word);
  const capture = useVoiceCapture({
    maxDurationMs: MAX_WORD_CAPTURE_MS,
    analyzeFrames: (frames) => (extractSyllable(frames) ? frames : null),
  });
  const rejectionReason = capture.state.status === "rejected" ? capture.state.reason : null;

  function advanceWord(frames: PitchFrame[]): void {
    const newRecordings = [...recordings, frames];
    capture.clearCapture();
    if (newRecordings.length === SETUP_WORDS.length) onFinish(newRecordings);
    else setRecordings(newRecordings);
  }

  async function recordWord(): Promise<void> {
    const finalState = await capture.startCapture();
    if (finalState.status !== "analyzed") return;
    device.playHaptic("success");
    advanceWord(finalState.analysis);
  }

  return (
    <>
      <AttemptBody
        lineIndex={recordings.length}
        previousLines={<View style={styles.spacer} />}
        currentLine={<WordHeading word={word} />}
        feedback={
          <>
            <Card style={styles.card}>
              <WordChecklist
                words={SETUP_WORDS}
                checkedWords={SETUP_WORDS.filter((_, index) => recordings.at(index)?.length)}
                checkedLabel="recorded"
                currentWord={word}
              />
              <CaptureMessage
                {...(rejectionReason ? REJECTION_MESSAGES[rejectionReason] : INSTRUCTION)}
              />
            </Card>
            <VoiceBanner isOnPlayer />
          </>
        }
        visibleSection={rejectionReason ? "feedback" : "line"}
      />
      <CaptureFooter
        capture={capture}
        stopVerb="finish"
        offersPlayback={false}
        onStart={recordWord}
        onListen={speakWord}
      >
        {/* A low tone can be all creak, which has no pitch however often it is repeated. */}
        {rejectionReason === "noVoice" && (
          <AdvanceButton label="Skip this one" onPress={() => advanceWord([])} />
        )}
      </CaptureFooter>
    </>
  );
}

const styles = StyleSheet.create({
  spacer: { flexGrow: 1 },
  card: { gap: 14, padding: 16 },
});
