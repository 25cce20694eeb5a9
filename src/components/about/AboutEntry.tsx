import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/src/components/ui/Text";

import { LicenseLink } from "./LicenseLink";
import type { LicenseId } from "./licenses";

export type AboutEntryProps = { title: string; description: string; licenseId?: LicenseId };

/** A titled paragraph inside a SettingsGroup. */
export function AboutEntry({ title, description, licenseId }: AboutEntryProps): ReactNode {
  return (
    <View style={styles.entry}>
      <View accessible style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="small" color="textMuted">
          {description}
        </Text>
      </View>
      {licenseId && <LicenseLink licenseId={licenseId} />}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { paddingHorizontal: 16, paddingVertical: 14 },
  text: { gap: 2 },
});
