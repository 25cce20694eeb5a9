import clamp from "lodash/clamp";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CaptureFooter } from "@/src/components/pitch/CaptureFooter";
import { CaptureMessage } from "@/src/components/pitch/CaptureMessage";
import { CHART_CARD_PADDING } from "@/src/components/pitch/PitchChart";
import { AdvanceButton } from "@/src/components/player/AdvanceButton";
import { AttemptBody } from "@/src/components/player/AttemptBody";
import { Card } from "@/src/components/ui/Card";
import { VoiceBanner } from "@/src/components/voice/VoiceBanner";
import type { ToneWord } from "@/src/domain/content/types";
import { traceSyllable } from "@/src/domain/pitch/tracePitch";
import type { VoiceProfile } from "@/src/domain/pitch/voiceProfile";
import {
  assessTone,
  MAX_WORD_CAPTURE_MS,
  type ToneAssessment,
} from "@/src/domain/tone-coach/assessTone";
import { type ChartPoint, positionLiveSyllable } from "@/src/domain/tone-coach/positionTrace";
import { useAutoplayedSpeech } from "@/src/hooks/audio/useAutoplayedSpeech";
import { useSaveToneVerdict } from "@/src/hooks/practice/useSaveToneVerdict";
import { type CaptureState, useVoiceCapture } from "@/src/hooks/recording/useVoiceCapture";
import { useServices } from "@/src/hooks/useServices";

import { describeCapture } from "./describeCapture";
import { RepeatSetupButton } from "./RepeatSetupButton";
import { SyllableChart } from "./SyllableChart";
import { WordHeading } from "./WordHeading";

/** The height of everything in the safe area except the chart. */
const RESERVED_HEIGHT = 540;
const CHART_HEIGHT_LIMITS = [128, 270] as const;

function useChartHeight(): number {
  const { top, bottom } = useSafeAreaInsets();
  const freeHeight = useWindowDimensions().height - top - bottom - RESERVED_HEIGHT;
  return clamp(freeHeight, ...CHART_HEIGHT_LIMITS);
}

function getChartPoints(state: CaptureState<ToneAssessment>, profile: VoiceProfile): ChartPoint[] {
  if (state.status === "recording")
    return positionLiveSyllable(traceSyllable(state.frames, profile));
  return state.status === "analyzed" ? state.analysis.points : [];
}

type Props = {
  words: ToneWord[];
  wordIndex: number;
  profile: VoiceProfile;
  /** Called for each attempt in the right tone. */
  onMatch(): void;
  onAdvance(): void;
};

export function WordCoach({ words, wordIndex, profile, onMatch, onAdvance }: Props): ReactNode {
  const word = words[wordIndex];
  const { device } = useServices().platform;
  const chartHeight = useChartHeight();
  const speakWord = useAutoplayedSpeech(word);
  const saveVerdict = useSaveToneVerdict(profile);
  const capture = useVoiceCapture({
    maxDurationMs: MAX_WORD_CAPTURE_MS,
    analyzeFrames: (frames) => assessTone(frames, word, profile),
  });
  const { state, hasEnded } = capture;

  async function recordWord(): Promise<void> {
    const finalState = await capture.startCapture();
    if (finalState.status !== "analyzed") return;
    const { verdict, advice } = finalState.analysis;
    saveVerdict(word, verdict);
    device.playHaptic(advice === null ? "success" : "tap");
    if (advice === null) onMatch();
  }

  function advanceWord(): void {
    capture.clearCapture();
    onAdvance();
  }

  return (
    <>
      <AttemptBody
        lineIndex={wordIndex}
        currentLine={<WordHeading word={word} />}
        feedback={
          <>
            <Card style={styles.card}>
              <SyllableChart
                tone={word.tone}
                points={getChartPoints(state, profile)}
                height={chartHeight}
              />
              <CaptureMessage {...describeCapture(state, word.tone)} />
              {state.status === "analyzed" && state.analysis.verdict.tones.length === 0 && (
                <RepeatSetupButton color="primary" style={styles.setupButton} />
              )}
            </Card>
            <VoiceBanner isOnPlayer />
          </>
        }
        visibleSection={hasEnded ? "feedback" : "line"}
      />
      <CaptureFooter capture={capture} onStart={recordWord} onListen={speakWord}>
        {(words.length > 1 || hasEnded) && (
          <AdvanceButton
            label="Next word"
            isLast={wordIndex === words.length - 1}
            onPress={advanceWord}
          />
        )}
      </CaptureFooter>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: CHART_CARD_PADDING, paddingTop: 4, paddingBottom: 14 },
  setupButton: { alignSelf: "flex-start", marginLeft: -8, marginBottom: -10 },
});
