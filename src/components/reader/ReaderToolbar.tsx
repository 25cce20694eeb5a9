import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/src/components/ui/Chip";
import { Text } from "@/src/components/ui/Text";
import { getJyutpingToggleChanges } from "@/src/domain/settings/settings";
import { useSettings, useUpdateSettings } from "@/src/hooks/useSettings";

type Props = {
  hint: string;
  hasEnglishToggle?: boolean;
  /** Chips that follow the toggles. */
  children?: ReactNode;
};

export function ReaderToolbar({ hint, hasEnglishToggle, children }: Props): ReactNode {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const { romanizationMode, showsEnglish } = settings;

  return (
    <View style={styles.toolbar}>
      <Chip
        role="switch"
        text={romanizationMode === "onTap" ? "Jyutping on tap" : "Jyutping"}
        isChecked={romanizationMode !== "hidden"}
        onPress={() => updateSettings(getJyutpingToggleChanges(settings))}
      />
      {hasEnglishToggle && (
        <Chip
          role="switch"
          text="English"
          isChecked={showsEnglish}
          onPress={() => updateSettings({ showsEnglish: !showsEnglish })}
        />
      )}
      {children}
      <Text variant="caption" color="textMuted" hasLimitedScale style={styles.hint}>
        {romanizationMode === "onTap" ? `Tap a line for its Jyutping.\n${hint}` : hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8 },
  hint: { flexGrow: 1, flexShrink: 1, paddingVertical: 4 },
});
