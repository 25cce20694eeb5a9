import type { ReactNode } from "react";

import { Button } from "@/src/components/ui/Button";
import { useOpenAppSettings } from "@/src/hooks/device/useOpenAppSettings";

type Props = { variant?: "playerPrimary" | "secondary" };

export function OpenSettingsButton({ variant = "playerPrimary" }: Props): ReactNode {
  const openSettings = useOpenAppSettings();
  return <Button variant={variant} icon="cog" label="Open Settings" onPress={openSettings} />;
}
