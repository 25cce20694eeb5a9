import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/src/components/ui/Card";
import type { Choice } from "@/src/components/ui/Choice";
import { ChoiceSetting } from "@/src/components/ui/ChoiceSetting";
import { Text } from "@/src/components/ui/Text";
import type { Settings } from "@/src/domain/settings/settings";
import { useIsVoiceMissing } from "@/src/hooks/audio/useIsVoiceMissing";
import { useSettings, useUpdateSettings } from "@/src/hooks/useSettings";

const PROMPT_CHOICES: Choice<Settings["reviewPrompt"]>[] = [
  { value: "sound", label: "Sound" },
  { value: "characters", label: "Characters" },
  { value: "english", label: "English" },
];

const DESCRIPTIONS = {
  sound: "Hear a word, then recall what it means.",
  characters: "No Jyutping. Best if you speak some Cantonese.",
  english: "See the meaning, then say it in Cantonese.",
};

export function PromptChoiceCard(): ReactNode {
  const { reviewPrompt } = useSettings();
  const updateSettings = useUpdateSettings();
  const isVoiceMissing = useIsVoiceMissing();

  return (
    <Card style={styles.card}>
      <ChoiceSetting
        label="Test me with"
        choices={PROMPT_CHOICES}
        selectedValue={reviewPrompt}
        onSelect={(prompt) => updateSettings({ reviewPrompt: prompt })}
      />
      <Text variant="small" color="textMuted">
        {reviewPrompt === "sound" && isVoiceMissing
          ? "With no Cantonese voice, you’ll read each word."
          : DESCRIPTIONS[reviewPrompt]}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, padding: 16 },
});
