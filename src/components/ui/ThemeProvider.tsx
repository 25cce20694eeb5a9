import type { ReactNode } from "react";
import { useColorScheme } from "react-native";

import type { Settings } from "@/src/domain/settings/settings";
import { ThemeContext } from "@/src/hooks/ui/useTheme";
import { createTheme } from "@/src/theme/createTheme";

type Props = Pick<Settings, "theme" | "textScale"> & { children: ReactNode };

export function ThemeProvider({ theme, textScale, children }: Props): ReactNode {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = theme === "system" ? systemScheme : theme;
  return <ThemeContext value={createTheme(scheme, textScale)}>{children}</ThemeContext>;
}
