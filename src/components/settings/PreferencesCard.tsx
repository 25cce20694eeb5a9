import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SPEECH_RATE_CHOICES } from "@/src/components/labels";
import { Card } from "@/src/components/ui/Card";
import type { Choice } from "@/src/components/ui/Choice";
import { ChoiceSetting } from "@/src/components/ui/ChoiceSetting";
import {
  getRomanizationModeChanges,
  type RomanizationMode,
  type Settings,
} from "@/src/domain/settings/settings";
import { useSettings, useUpdateSettings } from "@/src/hooks/useSettings";

import { TextSizeSetting } from "./TextSizeSetting";

const ROMANIZATION_CHOICES: Choice<RomanizationMode>[] = [
  { value: "always", label: "Always" },
  { value: "onTap", label: "On tap" },
  { value: "hidden", label: "Hidden" },
];

const THEME_CHOICES: Choice<Settings["theme"]>[] = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
];

export function PreferencesCard(): ReactNode {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <Card style={styles.card}>
      <ChoiceSetting
        label="Show Jyutping"
        choices={ROMANIZATION_CHOICES}
        selectedValue={settings.romanizationMode}
        onSelect={(mode) => updateSettings(getRomanizationModeChanges(mode))}
      />
      <ChoiceSetting
        label="Speech speed"
        choices={SPEECH_RATE_CHOICES}
        selectedValue={settings.speechRate}
        onSelect={(speechRate) => updateSettings({ speechRate })}
      />
      <ChoiceSetting
        label="Theme"
        choices={THEME_CHOICES}
        selectedValue={settings.theme}
        onSelect={(theme) => updateSettings({ theme })}
      />
      <TextSizeSetting
        textScale={settings.textScale}
        onChange={(textScale) => updateSettings({ textScale })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, padding: 16 },
});
