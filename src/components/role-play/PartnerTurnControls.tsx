import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { View } from "react-native";

import { ControlRow } from "@/src/components/player/ControlRow";
import { useRecordButtonSize } from "@/src/components/player/RecordButton";
import { CaptionedButton } from "@/src/components/ui/CaptionedButton";
import { IconDisc } from "@/src/components/ui/IconDisc";
import type { Segment } from "@/src/domain/content/types";
import { useAudioActivity } from "@/src/hooks/audio/useAudioActivity";
import { useIsVoiceMissing } from "@/src/hooks/audio/useIsVoiceMissing";
import { useSpeakExpression } from "@/src/hooks/audio/useSpeakExpression";
import { waitForDelay } from "@/src/services/audio/waitForDelay";

import { DISC_STYLE, TurnButton } from "./TurnButton";

const TURN_GAP_MS = 400;

type Props = { line: Segment; onComplete(): void };

/** Speaks `line` on mount and completes the turn. If it does not play to its end, the learner does. */
export function PartnerTurnControls({ line, onComplete }: Props): ReactNode {
  const isVoiceMissing = useIsVoiceMissing();
  const speakExpression = useSpeakExpression();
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
      <View style={DISC_STYLE}>
        <IconDisc icon="comment-dots" size={discSize} background="playerShade" color="onPlayer" />
      </View>
    </ControlRow>
  );
}
