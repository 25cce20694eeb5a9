import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { Button } from "@/src/components/ui/Button";
import { LetterDisc } from "@/src/components/ui/LetterDisc";
import { Sheet } from "@/src/components/ui/Sheet";
import { Text } from "@/src/components/ui/Text";
import { useAppDispatch, useAppSelector } from "@/src/hooks/useAppStore";
import { closeVoiceHelp } from "@/src/state/voiceSlice";

const IOS_HELP = {
  steps: [
    "Open your phone’s Settings, then Accessibility.",
    "Tap Spoken Content (Read & Speak on newer iPhones), then Voices.",
    "Choose Chinese, then Cantonese, and download a voice such as Sinji.",
    "Come back to Hoi Hau.",
  ],
  tip: "Hearing Mandarin? In the same Voices list, set the spoken language for Chinese to Cantonese.",
};

const ANDROID_HELP = {
  steps: [
    "Open your phone’s Settings and search for “Text-to-speech”.",
    "Set the preferred engine to Google’s. Samsung’s and others often have no Cantonese.",
    "Tap the cog beside it, then Install voice data, and download Cantonese (Hong Kong).",
    "Come back to Hoi Hau.",
  ],
  tip: "If you changed the engine, or it’s still silent, close Hoi Hau completely and open it again.",
};

export function VoiceHelpSheet(): ReactNode {
  const dispatch = useAppDispatch();
  const isOpen = useAppSelector((state) => state.voice.isHelpOpen);
  if (!isOpen) return null;

  const { steps, tip } = Platform.OS === "ios" ? IOS_HELP : ANDROID_HELP;
  const closeSheet = (): void => void dispatch(closeVoiceHelp());

  return (
    <Sheet onClose={closeSheet}>
      <Text role="heading" variant="heading">
        Install a Cantonese voice
      </Text>
      <Text variant="small" color="textMuted">
        Your phone’s own voice reads the lessons. It’s free, and works offline once installed.
      </Text>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <LetterDisc text={String(index + 1)} />
          <Text style={styles.stepText}>{step}</Text>
        </View>
      ))}
      <Text variant="small" color="textMuted">
        {tip}
      </Text>
      <Button label="Got it" onPress={closeSheet} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: "row", alignItems: "flex-start", gap: 12 },
  stepText: { flex: 1, paddingTop: 3 },
});
