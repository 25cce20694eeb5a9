import FontAwesome5 from "@expo/vector-icons/FontAwesome5";
import type { ReactNode } from "react";

import { useTheme } from "@/src/hooks/ui/useTheme";
import type { ColorName } from "@/src/theme/colors";

type Props = {
  /** A FontAwesome 5 Free name. */
  name: string;
  size?: number;
  color?: ColorName;
  isOutline?: boolean;
};

export function Icon({ name, size = 18, color = "text", isOutline = false }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <FontAwesome5 aria-hidden name={name} size={size} color={colors[color]} solid={!isOutline} />
  );
}
