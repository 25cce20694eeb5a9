import { createContext } from "react";

import type { Theme } from "@/src/theme/createTheme";

import { useRequiredContext } from "./useRequiredContext";

export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, "ThemeContext");
}
