import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import Svg, { Line, Polyline } from "react-native-svg";

import { PITCH_LEVELS } from "@/src/domain/jyutping/tones";
import type { ChartPoint } from "@/src/domain/tone-coach/positionTrace";
import { useTheme } from "@/src/hooks/ui/useTheme";
import { MAX_PLAYER_WIDTH, PAGE_MARGIN } from "@/src/theme/metrics";

export const CHART_CARD_PADDING = 16;

export type ChartArea = {
  width: number;
  height: number;
  /** The distance from each side to positions 0 and 1. */
  horizontalInset: number;
};

/** Leaves room for the stroke of a trace that overshoots the scale by half a level. */
const VERTICAL_INSET = 6;

/** The content width of a card in a PlayerBody. */
export function useChartCardWidth(): number {
  const columnWidth = Math.min(useWindowDimensions().width, MAX_PLAYER_WIDTH);
  return columnWidth - 2 * (PAGE_MARGIN + CHART_CARD_PADDING);
}

export function getLevelHeight({ height }: ChartArea): number {
  return (height - 2 * VERTICAL_INSET) / PITCH_LEVELS.length;
}

export function projectPoint(
  area: ChartArea,
  { position, level }: ChartPoint,
): { x: number; y: number } {
  return {
    x: area.horizontalInset + position * (area.width - 2 * area.horizontalInset),
    y: area.height - VERTICAL_INSET - (level - 0.5) * getLevelHeight(area),
  };
}

/** The five-level scale, under the SVG elements in `children`. */
export function PitchChart({
  area,
  children,
}: {
  area: ChartArea;
  children: ReactNode;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={area.width} height={area.height}>
      {PITCH_LEVELS.map((level) => {
        const { y } = projectPoint(area, { position: 0, level });
        return <Line key={level} x1={0} x2={area.width} y1={y} y2={y} stroke={colors.border} />;
      })}
      {children}
    </Svg>
  );
}

type TraceProps = { area: ChartArea; points: ChartPoint[]; strokeWidth: number };

/** One voiced stretch of the learner's pitch. */
export function PitchTrace({ area, points, strokeWidth }: TraceProps): ReactNode {
  const { colors } = useTheme();
  const coordinates = points
    .map((point) => projectPoint(area, point))
    .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`);

  return (
    <Polyline
      testID="pitch-trace"
      points={coordinates.join(" ")}
      fill="none"
      stroke={colors.text}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
