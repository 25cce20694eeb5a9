import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { CaptureFooter } from "@/src/components/pitch/CaptureFooter";
import { CaptureMessage } from "@/src/components/pitch/CaptureMessage";
import { CHART_CARD_PADDING, useChartCardWidth } from "@/src/components/pitch/PitchChart";
import { REJECTION_MESSAGES } from "@/src/components/pitch/rejectionMessages";
import { AdvanceButton } from "@/src/components/player/AdvanceButton";
import { AttemptBody } from "@/src/components/player/AttemptBody";
import { OpenSettingsButton } from "@/src/components/player/OpenSettingsButton";
import { TargetLineCard } from "@/src/components/player/TargetLineCard";
import { Button } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import { Text } from "@/src/components/ui/Text";
import { VoiceBanner } from "@/src/components/voice/VoiceBanner";
import type { ReaderLine } from "@/src/domain/content/readerLine";
import { traceLine, type TracePoint } from "@/src/domain/pitch/tracePitch";
import type { VoiceProfile } from "@/src/domain/pitch/voiceProfile";
import { listLineTones } from "@/src/domain/tone-coach/listLineTones";
import { positionLine, TYPICAL_SYLLABLE_MS } from "@/src/domain/tone-coach/positionTrace";
import { useIsVoiceMissing } from "@/src/hooks/audio/useIsVoiceMissing";
import { useSpeech } from "@/src/hooks/audio/useSpeech";
import { type CaptureState, useVoiceCapture } from "@/src/hooks/recording/useVoiceCapture";
import { useLayout } from "@/src/hooks/ui/useLayout";
import { useSettings } from "@/src/hooks/useSettings";
import type { CapturedAudio } from "@/src/services/audio/captureVoice";
import { MAX_RECORDING_MS } from "@/src/services/speaking/recordSpeech";

import { LineChart } from "./LineChart";
import { STROKE_WIDTH, TraceChart } from "./TraceChart";

const PINNED_TRACE_HEIGHT = 60;
/** A longer line pushes the chart's pitch panel out of view on a phone. */
const MAX_UNPINNED_SYLLABLE_COUNT = 20;
/** Scrolling at a slow learner's rate keeps the current syllable in view for faster ones too. */
const SLOW_SYLLABLE_MS = 600;

function estimateSpokenFraction(polylines: TracePoint[][], syllableCount: number): number {
  const durationMs = Math.min(syllableCount * SLOW_SYLLABLE_MS, MAX_RECORDING_MS);
  return positionLine(polylines, durationMs).at(-1)?.at(-1)?.position ?? 0;
}

function getPolylines(
  state: CaptureState<TracePoint[][]>,
  profile: VoiceProfile | null,
): TracePoint[][] {
  if (state.status === "recording") return traceLine(state.frames, profile);
  return state.status === "analyzed" ? state.analysis : [];
}

type Props = { lines: ReaderLine[]; lineIndex: number; onAdvance(): void };

export function LineComparison({ lines, lineIndex, onAdvance }: Props): ReactNode {
  const line = lines[lineIndex];
  const { voiceProfile } = useSettings();
  const isVoiceMissing = useIsVoiceMissing();
  const { spokenHanzi, startSpeech } = useSpeech();
  const capture = useVoiceCapture({
    maxDurationMs: MAX_RECORDING_MS,
    analyzeFrames(frames) {
      const polylines = traceLine(frames, voiceProfile);
      return polylines.length > 0 ? polylines : null;
    },
  });
  const { isShort } = useLayout();
  const chartWidth = useChartCardWidth();
  const { state, hasEnded } = capture;
  const isRecording = state.status === "recording";
  const lineTones = listLineTones(line.tokens);
  const isLongLine = lineTones.length > MAX_UNPINNED_SYLLABLE_COUNT;
  // The learner cannot scroll to the chart while recording.
  const isTracePinned = isRecording && (isShort || isLongLine);
  // The scroll offset is a fraction of the card's height, which the English would inflate.
  const cardLine = isRecording && isShort && isLongLine ? { ...line, english: undefined } : line;
  const polylines = getPolylines(state, voiceProfile);

  async function playComparison(audio: CapturedAudio): Promise<void> {
    if (!isVoiceMissing && (await startSpeech(line)) === "cancelled") return;
    await capture.playAudio(audio);
  }

  async function recordLine(): Promise<void> {
    const finalState = await capture.startCapture();
    if (finalState.status === "analyzed") await playComparison(finalState.audio);
  }

  function advanceLine(): void {
    capture.clearCapture();
    onAdvance();
  }

  const chartCard = (
    <Card style={styles.card}>
      {state.status === "rejected" && <CaptureMessage {...REJECTION_MESSAGES[state.reason]} />}
      {state.status === "rejected" && state.reason === "permissionDenied" && (
        <OpenSettingsButton variant="secondary" />
      )}
      <LineChart
        lineTones={lineTones}
        polylines={polylines}
        isRecording={isRecording}
        isModelPlaying={spokenHanzi !== null}
        isRecordingPlaying={capture.isPlaying}
      />
      {!hasEnded && (
        <Text variant="small" color="textMuted">
          Say the line, then compare the rises and falls. There’s no score.
        </Text>
      )}
      {state.status === "analyzed" && !isVoiceMissing && (
        <Button
          variant="secondary"
          icon="play"
          label="Play both"
          accessibilityHint="Plays the model voice, then your recording."
          onPress={() => playComparison(state.audio)}
        />
      )}
    </Card>
  );

  return (
    <>
      <AttemptBody
        lineIndex={lineIndex}
        currentLine={<TargetLineCard line={cardLine} />}
        feedback={
          !isTracePinned && (
            <>
              {chartCard}
              {state.status === "idle" && <VoiceBanner isOnPlayer />}
            </>
          )
        }
        visibleSection={hasEnded ? "feedback" : "line"}
        spokenFraction={isRecording ? estimateSpokenFraction(polylines, lineTones.length) : 0}
      />
      {isTracePinned && (
        <Card style={styles.pinnedCard}>
          <TraceChart
            area={{ width: chartWidth, height: PINNED_TRACE_HEIGHT, horizontalInset: STROKE_WIDTH }}
            polylines={polylines}
            minDurationMs={lineTones.length * TYPICAL_SYLLABLE_MS}
          />
        </Card>
      )}
      <CaptureFooter
        showsTimer
        capture={capture}
        stopVerb="finish"
        onStart={recordLine}
        onListen={() => startSpeech(line)}
      >
        {(lines.length > 1 || hasEnded) && (
          <AdvanceButton
            label="Next line"
            isLast={lineIndex === lines.length - 1}
            onPress={advanceLine}
          />
        )}
      </CaptureFooter>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingHorizontal: CHART_CARD_PADDING, paddingVertical: 12 },
  pinnedCard: { alignSelf: "center", marginTop: 8, paddingHorizontal: CHART_CARD_PADDING },
});
