import type { ReactNode } from "react";

import { Chip } from "@/src/components/ui/Chip";
import { getJyutpingToggleChanges } from "@/src/domain/settings/settings";
import { useSettings, useUpdateSettings } from "@/src/hooks/useSettings";

export function JyutpingToggle(): ReactNode {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <Chip
      role="switch"
      text={settings.romanizationMode === "onTap" ? "Jyutping on tap" : "Jyutping"}
      isChecked={settings.romanizationMode !== "hidden"}
      onPress={() => updateSettings(getJyutpingToggleChanges(settings))}
    />
  );
}

export function EnglishToggle(): ReactNode {
  const { showsEnglish } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <Chip
      role="switch"
      text="English"
      isChecked={showsEnglish}
      onPress={() => updateSettings({ showsEnglish: !showsEnglish })}
    />
  );
}
