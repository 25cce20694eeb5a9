import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";

import type { Category } from "@/src/domain/content/types";

import { CATEGORY_POLYLINES } from "./categoryPolylines";

type Props = { category: Category; width: number; color: string };

/** Two paths in all: one joins the points, and one draws a round-capped dot on each. */
export function CategoryArt({ category, width, color }: Props): ReactNode {
  const polylines = CATEGORY_POLYLINES[category];
  const points = polylines.flatMap((polyline) => polyline.split(" "));
  const linePath = polylines.map((polyline) => `M${polyline}`).join("");
  const dotPath = points.map((point) => `M${point}h0.01`).join("");

  return (
    <Svg aria-hidden width={width} height={width * 0.7} viewBox="0 0 100 70">
      <Path d={linePath} fill="none" stroke={color} strokeWidth={1.3} strokeLinejoin="round" />
      <Path d={dotPath} fill="none" stroke={color} strokeWidth={3.8} strokeLinecap="round" />
    </Svg>
  );
}
