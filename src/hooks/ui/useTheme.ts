import { createContext } from "react";

import { useRequiredContext } from "@/src/hooks/useRequiredContext";
import type { Theme } from "@/src/theme/createTheme";

export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, "ThemeContext");
}
