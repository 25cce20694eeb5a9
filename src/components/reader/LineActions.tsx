import compact from "lodash/compact";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Divider } from "@/src/components/ui/Divider";
import { TextButton } from "@/src/components/ui/TextButton";
import { useVoiceButtonProps } from "@/src/components/voice/useVoiceButtonProps";
import { isPracticable, type ReaderLine } from "@/src/domain/content/readerLine";
import { isSpeakable } from "@/src/domain/content/speechText";
import { useLayout } from "@/src/hooks/ui/useLayout";

export type LineAction =
  "reveal" | "select" | "play" | "repeat" | "stop" | "practise" | "showLarge" | "listWords";

export type LineStatus = { isPlaying: boolean; isRepeating: boolean };

type ActionButton = { name: LineAction; label: string; icon: string };

const PRACTISE_BUTTON: ActionButton = {
  name: "practise",
  label: "Practise speaking",
  icon: "microphone",
};
const REPEAT_BUTTON: ActionButton = { name: "repeat", label: "Repeat", icon: "redo" };
const SHOW_LARGE_BUTTON: ActionButton = { name: "showLarge", label: "Show large", icon: "expand" };
const STOP_BUTTON: ActionButton = { name: "stop", label: "Stop", icon: "stop" };

/** Also the custom actions that a screen reader offers on the line. */
export function listActionButtons(line: ReaderLine): ActionButton[] {
  return compact([
    isPracticable(line) && PRACTISE_BUTTON,
    isSpeakable(line) && REPEAT_BUTTON,
    SHOW_LARGE_BUTTON,
  ]);
}

type Props = { line: ReaderLine; status: LineStatus; onAction(action: LineAction): void };

export function LineActions({ line, status, onAction }: Props): ReactNode {
  const { isCompact } = useLayout();
  const voiceButtonProps = useVoiceButtonProps();
  const buttons = listActionButtons(line).map((button) =>
    button.name === "repeat" && status.isRepeating ? STOP_BUTTON : button,
  );

  return (
    <View>
      <View style={styles.divider}>
        <Divider />
      </View>
      <View style={styles.buttons}>
        {buttons.map(({ name, label, icon }) => (
          <TextButton
            key={name}
            {...(name === "repeat" && voiceButtonProps)}
            label={label}
            icon={icon}
            style={[styles.button, isCompact && name === "practise" && styles.fullWidth]}
            onPress={() => onAction(name)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { paddingHorizontal: 12 },
  buttons: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-evenly" },
  button: { paddingHorizontal: 4 },
  // Otherwise Stop, being shorter than Repeat, would move up a row.
  fullWidth: { width: "100%" },
});
