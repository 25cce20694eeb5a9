import type { ReactNode } from "react";

import { ControlRow } from "@/src/components/player/ControlRow";
import { HALO_WIDTH, useRecordButtonSize } from "@/src/components/player/RecordButton";
import { DoubleTapGuard } from "@/src/components/ui/DoubleTapGuard";
import { IconDisc } from "@/src/components/ui/IconDisc";
import { Touchable } from "@/src/components/ui/Touchable";
import { PILL_RADIUS } from "@/src/theme/metrics";

export const DISC_STYLE = { margin: 2 * HALO_WIDTH, borderRadius: PILL_RADIUS };

type Props = {
  icon: string;
  label: string;
  onPress(): void;
  onListen?(): void;
};

/** Has the record controls' dimensions, so that the footer does not move between turns. */
export function TurnButton({ icon, label, onPress, onListen }: Props): ReactNode {
  return (
    <ControlRow caption={label} trailingControl={null} onListen={onListen}>
      <DoubleTapGuard contentKey={label}>
        <Touchable label={label} style={DISC_STYLE} onPress={onPress}>
          <IconDisc icon={icon} size={useRecordButtonSize()} background="onPlayer" color="player" />
        </Touchable>
      </DoubleTapGuard>
    </ControlRow>
  );
}
