import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactNode, useEffect } from "react";

import { SheetHost } from "@/src/components/ui/SheetHost";
import { VoiceHelpSheet } from "@/src/components/voice/VoiceHelpSheet";
import { useAudioLifecycle } from "@/src/hooks/audio/useAudioLifecycle";
import { useContentRefresh } from "@/src/hooks/content/useContentUpdate";
import { useTheme } from "@/src/hooks/ui/useTheme";
import type { Theme } from "@/src/theme/createTheme";

import { RootNavigator } from "./RootNavigator";

function createNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  return {
    dark: scheme === "dark",
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.page,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}

export function AppShell(): ReactNode {
  const theme = useTheme();
  useAudioLifecycle();
  useContentRefresh();

  // The native window shows behind screens while they rotate or slide.
  useEffect(() => void setBackgroundColorAsync(theme.colors.page), [theme.colors.page]);

  return (
    <SheetHost>
      <StatusBar style={theme.scheme === "dark" ? "light" : "dark"} />
      <NavigationContainer theme={createNavigationTheme(theme)} documentTitle={{ enabled: false }}>
        <RootNavigator />
      </NavigationContainer>
      <VoiceHelpSheet />
    </SheetHost>
  );
}
