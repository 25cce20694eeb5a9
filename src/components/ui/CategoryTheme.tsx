import type { ReactNode } from "react";

import type { Category } from "@/src/domain/content/types";
import { ThemeContext, useTheme } from "@/src/hooks/ui/useTheme";
import { createTheme } from "@/src/theme/createTheme";

type Props = { category: Category | undefined; children: ReactNode };

/** Gives `children` the category's palette as their primary colours, or the app's own for none. */
export function CategoryTheme({ category, children }: Props): ReactNode {
  const { scheme, textScale } = useTheme();
  return <ThemeContext value={createTheme(scheme, textScale, category)}>{children}</ThemeContext>;
}
