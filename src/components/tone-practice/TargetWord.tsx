import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { LargeControl } from "@/src/components/player/LargeControl";
import { Hanzi } from "@/src/components/text/Hanzi";
import { Button } from "@/src/components/ui/Button";
import { IconButton } from "@/src/components/ui/IconButton";
import { Text } from "@/src/components/ui/Text";
import { useVoiceButtonProps } from "@/src/components/voice/useVoiceButtonProps";
import type { ToneWord } from "@/src/domain/content/types";
import { useLayout } from "@/src/hooks/ui/useLayout";
import { useTheme } from "@/src/hooks/ui/useTheme";
import { PILL_RADIUS } from "@/src/theme/metrics";

type Props = {
  /** Undefined until the question is answered. */
  word: ToneWord | undefined;
  onPlay(): void;
};

export function TargetWord({ word, onPlay }: Props): ReactNode {
  const { colors } = useTheme();
  const { isShort } = useLayout();
  const voiceButtonProps = useVoiceButtonProps();
  const replayProps = { icon: "volume-up", label: "Play again", onPress: onPlay };

  if (!word) {
    return (
      <>
        <LargeControl {...replayProps} />
        {!isShort && (
          <Text aria-hidden variant="smallStrong" color="onPlayer" style={styles.caption}>
            Tap to hear it again
          </Text>
        )}
      </>
    );
  }

  if (isShort) {
    return (
      <View style={styles.row}>
        <Hanzi size={40} color="onPlayer">
          {word.hanzi}
        </Hanzi>
        <View style={styles.gloss}>
          <Text variant="bodyStrong" color="onPlayer">
            {word.jyutping}
          </Text>
          <Text variant="small" color="onPlayer">
            {word.english}
          </Text>
        </View>
        <IconButton
          {...replayProps}
          {...voiceButtonProps}
          color="onPlayer"
          style={{ backgroundColor: colors.playerShade }}
        />
      </View>
    );
  }

  return (
    <>
      <Hanzi size={88} color="onPlayer">
        {word.hanzi}
      </Hanzi>
      <Text variant="heading" color="onPlayer" isCentered>
        {`${word.jyutping} · ${word.english}`}
      </Text>
      <Button
        {...replayProps}
        {...voiceButtonProps}
        variant="playerSecondary"
        style={styles.pill}
      />
    </>
  );
}

const styles = StyleSheet.create({
  caption: { marginTop: 12 },
  row: { flexDirection: "row", alignItems: "center", gap: 16, maxWidth: "100%" },
  gloss: { flexShrink: 1 },
  pill: { marginTop: 14, marginBottom: 8, borderRadius: PILL_RADIUS },
});
