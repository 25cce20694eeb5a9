import "react-native-get-random-values";

import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { ErrorBoundary } from "@/src/components/startup/ErrorBoundary";
import { FailureScreen } from "@/src/components/startup/FailureScreen";
import { LaunchScreen } from "@/src/components/startup/LaunchScreen";
import { ThemeProvider } from "@/src/components/ui/ThemeProvider";
import type { AppPlatform } from "@/src/platform/AppPlatform";

import { AppProviders } from "./AppProviders";
import { AppShell } from "./AppShell";
import { useStartup } from "./useStartup";

void SplashScreen.preventAutoHideAsync();

export function App({ platform }: { platform: AppPlatform }): ReactNode {
  const { startup, retryStartup } = useStartup(platform);

  useEffect(() => {
    if (startup.status !== "pending") SplashScreen.hide();
  }, [startup.status]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider theme="system" textScale={1}>
          <StatusBar style="auto" />
          {startup.status === "pending" && <LaunchScreen />}
          {startup.status === "failed" && (
            <FailureScreen
              title="Hoi Hau couldn’t start"
              message="Nothing has been deleted. Check that your phone has some free space."
              onRetry={retryStartup}
            />
          )}
          {startup.status === "ready" && (
            <AppProviders services={startup.services} settings={startup.settings}>
              <ErrorBoundary>
                <AppShell />
              </ErrorBoundary>
            </AppProviders>
          )}
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
