import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CaptionedButton } from "@/src/components/ui/CaptionedButton";
import { Text } from "@/src/components/ui/Text";
import { useVoiceButtonProps } from "@/src/components/voice/useVoiceButtonProps";
import { useScreenReaderEnabled } from "@/src/hooks/useScreenReaderEnabled";

import { RecordButton } from "./RecordButton";

type Props = {
  isRecording: boolean;
  /** Completes "Hold to …", as in "record" or "try again". */
  startVerb: string;
  onStart(): void;
  /** Also called on release after the recording has ended by itself. */
  onStop(): void;
  onListen(): void;
  /** Without it, "My recording" is disabled. */
  onPlayRecording?(): void;
};

function getInstruction(isRecording: boolean, isToggle: boolean, startVerb: string): string {
  if (isRecording) return isToggle ? "Tap to check" : "Release to check";
  return `${isToggle ? "Tap" : "Hold"} to ${startVerb}`;
}

/** Listen, record and play back: the footer of every screen that records. */
export function RecordControls({
  isRecording,
  startVerb,
  onStart,
  onStop,
  onListen,
  onPlayRecording,
}: Props): ReactNode {
  const isToggle = useScreenReaderEnabled();
  const instruction = getInstruction(isRecording, isToggle, startVerb);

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
            disabled={isRecording}
            onPress={onListen}
          />
        </View>
        <RecordButton
          label={instruction}
          isRecording={isRecording}
          isToggle={isToggle}
          onStart={onStart}
          onStop={onStop}
        />
        <View style={styles.side}>
          <CaptionedButton
            isLarge
            icon="play"
            label="My recording"
            color="onPlayer"
            disabled={isRecording || !onPlayRecording}
            onPress={onPlayRecording}
          />
        </View>
      </View>
      <Text aria-hidden variant="smallStrong" color="onPlayer" isCentered hasLimitedScale>
        {instruction}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", alignItems: "center" },
  side: { flex: 1 },
});
