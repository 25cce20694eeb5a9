import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { TextButton } from "@/src/components/ui/TextButton";
import { useToast } from "@/src/hooks/ui/useToast";
import { useServices } from "@/src/hooks/useServices";

import { getLicenseUrl, LICENSE_NAMES, type LicenseId } from "./licenses";

export function LicenseLink({ licenseId }: { licenseId: LicenseId }): ReactNode {
  const { device } = useServices().platform;
  const showToast = useToast();

  function openLicense(): void {
    device
      .openUrl(getLicenseUrl(licenseId))
      .catch(() =>
        showToast({ message: "Couldn’t open a browser. The licence is at spdx.org/licenses." }),
      );
  }

  return (
    <TextButton
      role="link"
      label={LICENSE_NAMES[licenseId]}
      accessibilityHint="Opens the licence in your browser"
      icon="external-link-alt"
      style={styles.link}
      onPress={openLicense}
    />
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    marginLeft: -8,
    marginTop: -6,
    marginBottom: -12,
    paddingVertical: 10,
  },
});
