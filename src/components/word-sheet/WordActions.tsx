import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AddToReviewButton } from "@/src/components/review/AddToReviewButton";
import { Button } from "@/src/components/ui/Button";
import type { Expression } from "@/src/domain/content/types";
import { createWordToken } from "@/src/domain/content/wordReading";
import { parseSyllable } from "@/src/domain/jyutping/syllable";

type Props = { expression: Expression; isLoading: boolean; onClose(): void };

export function WordActions({ expression, isLoading, onClose }: Props): ReactNode {
  const navigation = useNavigation();
  // A Word's `id` must not reach a ReaderLine, where it would be taken for a segment id.
  const { hanzi, jyutping, english, speechText } = expression;
  const word = { hanzi, jyutping, english, speechText };
  const hasToneCoach = Boolean(parseSyllable(jyutping));

  function openSpeakingPractice(): void {
    onClose();
    const line = { ...word, tokens: [createWordToken(word)] };
    navigation.navigate("SpeakingPractice", { lines: [line], initialIndex: 0 });
  }

  function openToneCoach(): void {
    onClose();
    navigation.navigate("ToneCoach", { word });
  }

  return (
    <View style={styles.buttons}>
      <AddToReviewButton
        expression={expression}
        isLoading={isLoading}
        style={hasToneCoach ? styles.fullWidth : styles.button}
      />
      <Button
        variant="secondary"
        icon="microphone"
        label="Say it"
        style={styles.button}
        onPress={openSpeakingPractice}
      />
      {hasToneCoach && (
        <Button
          variant="secondary"
          icon="wave-square"
          label="Tone Coach"
          style={styles.button}
          onPress={openToneCoach}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 10, marginTop: 4 },
  button: { flexGrow: 1, flexShrink: 1 },
  fullWidth: { width: "100%" },
});
