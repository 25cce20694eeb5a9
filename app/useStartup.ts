import FontAwesome5 from "@expo/vector-icons/FontAwesome5";
import hanziFont from "@expo-google-fonts/noto-sans-hk/400Regular/NotoSansHK_400Regular.ttf";
import { loadAsync as loadFonts } from "expo-font";
import { useEffect, useState } from "react";

import type { AppPlatform } from "@/src/platform/AppPlatform";
import { startServices, type StartupResult } from "@/src/services/startServices";
import { HANZI_FONT_FAMILY } from "@/src/theme/typography";

type Startup = { status: "pending" } | { status: "failed" } | ({ status: "ready" } & StartupResult);

async function runStartup(platform: AppPlatform): Promise<Startup> {
  try {
    await loadFonts({ ...FontAwesome5.font, [HANZI_FONT_FAMILY]: hanziFont });
    return { status: "ready", ...(await startServices(platform)) };
  } catch (error) {
    console.warn("Start-up failed.", error);
    return { status: "failed" };
  }
}

export function useStartup(platform: AppPlatform): { startup: Startup; retryStartup(): void } {
  const [startup, setStartup] = useState<Startup>({ status: "pending" });
  const isPending = startup.status === "pending";

  useEffect(() => {
    if (isPending) void runStartup(platform).then(setStartup);
  }, [isPending, platform]);

  return { startup, retryStartup: () => setStartup({ status: "pending" }) };
}
