import { useEffect, useState } from "react";

import { useServices } from "@/src/hooks/useServices";

export function useScreenReaderEnabled(): boolean {
  const { device } = useServices().platform;
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => device.observeScreenReader(setIsEnabled), [device]);

  return isEnabled;
}
