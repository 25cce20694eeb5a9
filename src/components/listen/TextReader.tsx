import { type ReactNode, useEffect, useEffectEvent } from "react";
import { StyleSheet, View } from "react-native";

import { JyutpingToggle } from "@/src/components/reader/DisplayToggles";
import { LineList } from "@/src/components/reader/LineList";
import { PlaybackBar } from "@/src/components/reader/PlaybackBar";
import { CaptionedButton } from "@/src/components/ui/CaptionedButton";
import { Text } from "@/src/components/ui/Text";
import type { ReaderLine } from "@/src/domain/content/expressions";
import { useLinePlayer } from "@/src/hooks/audio/useLinePlayer";
import { useIsVoiceMissing } from "@/src/hooks/audio/useVoice";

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
            <View style={styles.header}>
              <JyutpingToggle />
              <Text variant="caption" color="textMuted" hasLimitedScale style={styles.caption}>
                Readings are automatic and can be wrong. Tap a word to see others.
              </Text>
            </View>
          </>
        }
      />
      <PlaybackBar player={player}>
        <CaptionedButton icon="pen" label="Edit text" onPress={onEdit} />
      </PlaybackBar>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 12 },
  caption: { flexGrow: 1, flexBasis: 140 },
});
