import { type ReactNode, useEffect, useEffectEvent } from "react";

import { LineList } from "@/src/components/reader/LineList";
import { PlaybackBar } from "@/src/components/reader/PlaybackBar";
import { ReaderToolbar } from "@/src/components/reader/ReaderToolbar";
import { CaptionedButton } from "@/src/components/ui/CaptionedButton";
import type { ReaderLine } from "@/src/domain/content/readerLine";
import { useIsVoiceMissing } from "@/src/hooks/audio/useIsVoiceMissing";
import { useLinePlayer } from "@/src/hooks/audio/useLinePlayer";

const HINT = "Readings are automatic and can be wrong.\nTap a word to see others.";

type Props = {
  lines: ReaderLine[];
  onEdit(): void;
  /** Shown above the lines. */
  children: ReactNode;
};

/** Starts Play all when it mounts, if there is a voice. */
export function TextReader({ lines, onEdit, children }: Props): ReactNode {
  const player = useLinePlayer({ lines });
  const isVoiceMissing = useIsVoiceMissing();

  const startAutoplay = useEffectEvent(() => {
    if (!isVoiceMissing) player.playAll();
  });
  useEffect(() => startAutoplay(), []);

  return (
    <>
      <LineList
        lines={lines}
        player={player}
        header={
          <>
            {children}
            <ReaderToolbar hint={HINT} />
          </>
        }
      />
      <PlaybackBar player={player}>
        <CaptionedButton icon="pen" label="Edit text" onPress={onEdit} />
      </PlaybackBar>
    </>
  );
}
