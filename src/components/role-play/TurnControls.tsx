import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ControlRow } from "@/src/components/player/ControlRow";
import { HALO_WIDTH, useRecordButtonSize } from "@/src/components/player/RecordButton";
import { CaptionedButton } from "@/src/components/ui/CaptionedButton";
import { DoubleTapGuard } from "@/src/components/ui/DoubleTapGuard";
import { IconDisc } from "@/src/components/ui/IconDisc";
import { Touchable } from "@/src/components/ui/Touchable";
import type { Segment } from "@/src/domain/content/types";
import { useAudioActivity } from "@/src/hooks/useAudioActivity";
import { useSpeech } from "@/src/hooks/useSpeech";
import { useIsVoiceMissing, useVoice } from "@/src/hooks/useVoice";
import { waitForDelay } from "@/src/services/audio/waitForDelay";
import { PILL_RADIUS } from "@/src/theme/metrics";

const TURN_GAP_MS = 400;

type TurnButtonProps = {
  icon: string;
  label: string;
  onPress(): void;
  onListen?(): void;
};

/** Has the record controls' dimensions, so that the footer does not move between turns. */
function TurnButton({ icon, label, onPress, onListen }: TurnButtonProps): ReactNode {
  return (
    <ControlRow caption={label} trailingControl={null} onListen={onListen}>
      <DoubleTapGuard contentKey={label}>
        <Touchable label={label} style={styles.disc} onPress={onPress}>
          <IconDisc icon={icon} size={useRecordButtonSize()} background="onPlayer" color="player" />
        </Touchable>
      </DoubleTapGuard>
    </ControlRow>
  );
}

type TurnProps = { line: Segment; onComplete(): void };

/** Speaks `line` on mount and completes the turn. If it does not play to its end, the learner does. */
export function PartnerTurnControls({ line, onComplete }: TurnProps): ReactNode {
  const isVoiceMissing = useIsVoiceMissing();
  const speakExpression = useVoice();
  const { activeKey, startActivity } = useAudioActivity<Segment>();
  const discSize = useRecordButtonSize();
  const [isAutoplaying, setIsAutoplaying] = useState(!isVoiceMissing);

  function speakLine(): void {
    void startActivity(line, async (signal) => {
      if ((await speakExpression(line, signal)) !== "completed") return false;
      await waitForDelay(TURN_GAP_MS, signal);
      return !signal.aborted;
    }).then((isCompleted) => (isCompleted ? onComplete() : setIsAutoplaying(false)));
  }

  const startAutoplay = useEffectEvent(() => {
    if (isAutoplaying) speakLine();
  });
  useEffect(() => startAutoplay(), []);

  if (!isAutoplaying && activeKey === null) {
    return (
      <TurnButton icon="arrow-right" label="Continue" onPress={onComplete} onListen={speakLine} />
    );
  }

  return (
    <ControlRow
      caption={`${line.speaker} is speaking…`}
      trailingControl={
        <CaptionedButton
          isLarge
          icon="step-forward"
          label="Skip"
          color="onPlayer"
          onPress={onComplete}
        />
      }
    >
      <View style={styles.disc}>
        <IconDisc icon="comment-dots" size={discSize} background="playerShade" color="onPlayer" />
      </View>
    </ControlRow>
  );
}

type UnscoredTurnProps = TurnProps & { isLineHidden: boolean; onReveal(): void };

/** The learner says `line`, then reveals and hears it, then continues. */
export function UnscoredTurnControls({
  line,
  isLineHidden,
  onReveal,
  onComplete,
}: UnscoredTurnProps): ReactNode {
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

const styles = StyleSheet.create({
  disc: { margin: 2 * HALO_WIDTH, borderRadius: PILL_RADIUS },
});
