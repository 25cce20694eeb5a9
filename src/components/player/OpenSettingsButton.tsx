import type { ReactNode } from "react";

import { Button } from "@/src/components/ui/Button";
import { useOpenAppSettings } from "@/src/hooks/device/useOpenAppSettings";

export function OpenSettingsButton(): ReactNode {
  const openSettings = useOpenAppSettings();
  return <Button variant="playerPrimary" icon="cog" label="Open Settings" onPress={openSettings} />;
}
