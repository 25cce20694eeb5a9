import type { ReactNode } from "react";

import { type ChartArea, PitchChart, PitchTrace } from "@/src/components/pitch/PitchChart";
import type { TracePoint } from "@/src/domain/pitch/tracePitch";
import { positionLine } from "@/src/domain/tone-coach/positionTrace";

export const STROKE_WIDTH = 3;

type Props = {
  area: ChartArea;
  polylines: TracePoint[][];
  /** Shorter speech does not fill the width. */
  minDurationMs: number;
};

/** The learner's pitch over a whole line. */
export function TraceChart({ area, polylines, minDurationMs }: Props): ReactNode {
  return (
    <PitchChart area={area}>
      {positionLine(polylines, minDurationMs).map((points, index) => (
        <PitchTrace key={index} area={area} points={points} strokeWidth={STROKE_WIDTH} />
      ))}
    </PitchChart>
  );
}
