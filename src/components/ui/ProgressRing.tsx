import type { ReactNode } from "react";
import { CircularProgress } from "react-native-circular-progress";

import { useTheme } from "@/src/hooks/ui/useTheme";
import type { ColorName } from "@/src/theme/colors";

type Props = { percentage: number; size: number; color?: ColorName; children: ReactNode };

export function ProgressRing({ percentage, size, color = "primary", children }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <CircularProgress
      size={size}
      width={Math.round(size * 0.09)}
      fill={percentage}
      rotation={0}
      lineCap="round"
      tintColor={colors[color]}
      backgroundColor={colors.border}
    >
      {() => <>{children}</>}
    </CircularProgress>
  );
}
