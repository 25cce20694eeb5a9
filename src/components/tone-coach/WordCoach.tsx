import clamp from "lodash/clamp";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CaptureFooter } from "@/src/components/pitch/CaptureFooter";
import { CaptureMessage } from "@/src/components/pitch/CaptureMessage";
import { CHART_CARD_PADDING, useChartCardWidth } from "@/src/components/pitch/PitchChart";
import { AdvanceButton } from "@/src/components/player/AdvanceButton";
import { PlayerBody } from "@/src/components/player/PlayerScreen";
import { Card } from "@/src/components/ui/Card";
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
import { useLayout } from "@/src/hooks/ui/useLayout";
import { useServices } from "@/src/hooks/useServices";

import { describeCapture } from "./describeCapture";
import { RepeatSetupButton } from "./RepeatSetupButton";
import { SyllableChart } from "./SyllableChart";
import { WordHeading } from "./WordHeading";

/** The height of everything in the safe area except the chart. */
const RESERVED_HEIGHTS = { short: 460, tall: 540 };
const CHART_HEIGHT_LIMITS = [96, 290] as const;

/** On a phone in landscape, no height is free, so the chart shares a row with the message. */
function useChartLayout(): { width: number; height: number; isInRow: boolean } {
  const { top, bottom } = useSafeAreaInsets();
  const cardWidth = useChartCardWidth();
  const reservedHeight = RESERVED_HEIGHTS[useLayout().isShort ? "short" : "tall"];
  const freeHeight = useWindowDimensions().height - top - bottom - reservedHeight;
  const isInRow = freeHeight < 0;
  return {
    width: isInRow ? cardWidth / 2 : cardWidth,
    height: clamp(freeHeight, ...CHART_HEIGHT_LIMITS),
    isInRow,
  };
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
  const { isInRow, ...chartSize } = useChartLayout();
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
      <PlayerBody key={wordIndex}>
        <WordHeading word={word} />
        <Card style={[styles.card, isInRow && styles.row]}>
          <SyllableChart tone={word.tone} points={getChartPoints(state, profile)} {...chartSize} />
          <View style={isInRow && styles.message}>
            <CaptureMessage {...describeCapture(state, word.tone)} />
            {state.status === "analyzed" && state.analysis.verdict.tones.length === 0 && (
              <RepeatSetupButton color="primary" style={styles.setupButton} />
            )}
          </View>
        </Card>
      </PlayerBody>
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
  card: { gap: 4, paddingHorizontal: CHART_CARD_PADDING, paddingTop: 4, paddingBottom: 12 },
  row: { flexDirection: "row", alignItems: "center", gap: 16 },
  message: { flex: 1 },
  setupButton: { alignSelf: "flex-start", marginLeft: -8, marginBottom: -10 },
});
