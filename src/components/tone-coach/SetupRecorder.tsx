import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { CaptureFooter } from "@/src/components/pitch/CaptureFooter";
import { CaptureMessage } from "@/src/components/pitch/CaptureMessage";
import { REJECTION_MESSAGES } from "@/src/components/pitch/rejectionMessages";
import { AdvanceButton } from "@/src/components/player/AdvanceButton";
import { PlayerBody } from "@/src/components/player/PlayerScreen";
import { Card } from "@/src/components/ui/Card";
import type { PitchFrame } from "@/src/domain/pitch/createPitchTracker";
import { extractSyllable } from "@/src/domain/pitch/extractSyllable";
import { MAX_WORD_CAPTURE_MS } from "@/src/domain/tone-coach/assessTone";
import { SETUP_WORDS } from "@/src/domain/tone-coach/setupWords";
import { useAutoplayedSpeech } from "@/src/hooks/audio/useAutoplayedSpeech";
import { useVoiceCapture } from "@/src/hooks/recording/useVoiceCapture";
import { useServices } from "@/src/hooks/useServices";

import { SetupChecklist } from "./SetupChecklist";
import { WordHeading } from "./WordHeading";

const INSTRUCTION = {
  title: "Use your normal voice",
  message: "A wrong tone is fine here.",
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
      <PlayerBody key={recordings.length}>
        <View style={styles.content}>
          <WordHeading word={word} />
          <Card style={styles.card}>
            <SetupChecklist recordings={recordings} />
            <CaptureMessage
              {...(rejectionReason ? REJECTION_MESSAGES[rejectionReason] : INSTRUCTION)}
            />
          </Card>
        </View>
      </PlayerBody>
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
  content: { gap: 12, marginVertical: "auto" },
  card: { gap: 14, padding: 16 },
});
