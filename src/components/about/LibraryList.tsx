import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { SettingsGroup, SettingsRow } from "@/src/components/ui/SettingsRow";
import { Text } from "@/src/components/ui/Text";

import { LIBRARY_GROUPS } from "./libraries";
import { LicenseLink } from "./LicenseLink";

export function LibraryList(): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleGroups = isExpanded ? LIBRARY_GROUPS : [];

  return (
    <SettingsGroup>
      <SettingsRow
        title="Open-source libraries"
        icon={isExpanded ? "chevron-up" : "chevron-down"}
        iconColor="textMuted"
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {visibleGroups.map(({ licenseId, packageNames }) => (
        <View key={licenseId} style={styles.group}>
          <LicenseLink licenseId={licenseId} />
          <Text variant="small" color="textMuted">
            {packageNames.join(", ")}
          </Text>
        </View>
      ))}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6, padding: 16, paddingTop: 8 },
});
