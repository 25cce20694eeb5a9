import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/src/components/ui/Badge";
import { Divider } from "@/src/components/ui/Divider";
import { TextButton } from "@/src/components/ui/TextButton";

export type LineAction =
  "reveal" | "select" | "play" | "repeat" | "stop" | "practise" | "showLarge" | "listWords";

export type LineStatus = { isPlaying: boolean; isRepeating: boolean; isPausedAfterLine: boolean };

type ActionButton = { name: LineAction; label: string; icon: string };

/** Also the custom actions that a screen reader offers on every line. */
export const LINE_ACTION_BUTTONS: ActionButton[] = [
  { name: "practise", label: "Practise speaking", icon: "microphone" },
  { name: "repeat", label: "Repeat", icon: "redo" },
  { name: "showLarge", label: "Show large", icon: "expand" },
];

const STOP_BUTTON: ActionButton = { name: "stop", label: "Stop", icon: "stop" };

type Props = { status: LineStatus; onAction(action: LineAction): void };

export function LineActions({ status, onAction }: Props): ReactNode {
  const buttons = LINE_ACTION_BUTTONS.map((button) =>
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
            label={label}
            icon={icon}
            style={styles.button}
            onPress={() => onAction(name)}
          />
        ))}
      </View>
      {status.isPausedAfterLine && (
        <View style={styles.prompt}>
          <Badge text="Your turn: say it back" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { paddingHorizontal: 12 },
  buttons: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-evenly" },
  button: { paddingHorizontal: 4 },
  // Straddles the divider, so that the card keeps its height.
  prompt: { position: "absolute", top: -11, alignSelf: "center" },
});
