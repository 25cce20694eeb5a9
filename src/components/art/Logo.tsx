import type { ReactNode } from "react";
import Svg, { G, Path } from "react-native-svg";

import { useTheme } from "@/src/hooks/ui/useTheme";
import { TONE_STROKES } from "@/src/theme/colors";

/** A speech bubble shaped like 口, holding the contours of hoi1 and hau2. */
export function Logo({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Path
        d="M8 9H56V47H30L17 58V47H8Z"
        fill="none"
        stroke={colors.text}
        strokeWidth={4.5}
        strokeLinejoin="round"
      />
      <G stroke={TONE_STROKES[1]} strokeLinecap="round">
        <Path d="M18 21H29" strokeWidth={3.4} />
        <Path d="M18 21h0.01M29 21h0.01" strokeWidth={5.8} />
      </G>
      <G stroke={TONE_STROKES[2]} strokeLinecap="round">
        <Path d="M35 36L46 21" strokeWidth={3.4} />
        <Path d="M35 36h0.01M46 21h0.01" strokeWidth={5.8} />
      </G>
    </Svg>
  );
}
