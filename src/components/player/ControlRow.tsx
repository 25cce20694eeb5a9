import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CaptionedButton } from "@/src/components/ui/CaptionedButton";
import { Text } from "@/src/components/ui/Text";
import { useVoiceButtonProps } from "@/src/components/voice/useVoiceButtonProps";

type Props = {
  /** Repeats the main control's label, so screen readers skip it. */
  caption: string;
  /** Without it, "Listen" is disabled. */
  onListen?(): void;
  trailingControl: ReactNode;
  /** The main control. */
  children: ReactNode;
};

/** One large control, between "Listen" and another small one. */
export function ControlRow({ caption, onListen, trailingControl, children }: Props): ReactNode {
  return (
    <View>
      <View style={styles.buttons}>
        <View style={styles.side}>
          <CaptionedButton
            {...useVoiceButtonProps()}
            isLarge
            icon="volume-up"
            label="Listen"
            color="onPlayer"
            disabled={!onListen}
            onPress={onListen}
          />
        </View>
        {children}
        <View style={styles.side}>{trailingControl}</View>
      </View>
      <Text aria-hidden variant="smallStrong" color="onPlayer" isCentered hasLimitedScale>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", alignItems: "center" },
  side: { flex: 1 },
});
