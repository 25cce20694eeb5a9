import clamp from "lodash/clamp";
import meanBy from "lodash/meanBy";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Circle, Line } from "react-native-svg";

import {
  getLevelHeight,
  PitchChart,
  PitchTrace,
  projectPoint,
} from "@/src/components/pitch/PitchChart";
import { Text } from "@/src/components/ui/Text";
import { PITCH_LEVELS, type Tone, TONE_CONTOURS } from "@/src/domain/jyutping/tones";
import { interpolateValues } from "@/src/domain/pitch/pitchMath";
import type { ChartPoint } from "@/src/domain/tone-coach/positionTrace";
import { useTheme } from "@/src/hooks/ui/useTheme";
import { TONE_STROKES } from "@/src/theme/colors";

const AXIS_WIDTH = 20;
/** Leaves room for "You" to the right of a finished trace. */
const HORIZONTAL_INSET = 40;
const TRACE_LABEL_OFFSET = 31;
const BAND_WIDTH_IN_LEVELS = 0.7;
const DOT_RADIUS = 6;
const LABEL_WIDTH = 60;
const LABEL_HEIGHT = 20;
/** Left of the middle, where a trace with the wrong slope crosses the band. */
const TARGET_LABEL_POSITION = 0.3;
/** The range of positions that the label covers on a phone. */
const TARGET_LABEL_SPAN = 0.3;

type LabelProps = { x: number; y: number; color: string; children: string };

/** Centres `children` on a point of the chart. */
function ChartLabel({ x, y, color, children }: LabelProps): ReactNode {
  return (
    <View style={[styles.label, { left: x - LABEL_WIDTH / 2, top: y - LABEL_HEIGHT / 2 }]}>
      <Text variant="caption" hasLimitedScale style={[styles.labelText, { color }]}>
        {children}
      </Text>
    </View>
  );
}

function describeChart(tone: Tone, points: ChartPoint[]): string {
  const target = `Target pitch: from ${TONE_CONTOURS[tone].join(" to ")}`;
  if (points.length === 0) return target;
  const levels = [points[0], points[points.length - 1]].map(({ level }) =>
    clamp(Math.round(level), 1, 5),
  );
  return `${target}. Your pitch: from ${levels.join(" to ")}`;
}

/** "Target" takes the side of the band that the trace leaves free. Tone 1 has no room above. */
function isTargetLabelBelow(tone: Tone, points: ChartPoint[]): boolean {
  const meanError = meanBy(
    points.filter(
      ({ position }) => Math.abs(position - TARGET_LABEL_POSITION) < TARGET_LABEL_SPAN / 2,
    ),
    ({ level, position }) => level - interpolateValues(TONE_CONTOURS[tone], position),
  );
  return tone === 1 || meanError > BAND_WIDTH_IN_LEVELS / 2;
}

type Props = { tone: Tone; points: ChartPoint[]; width: number; height: number };

/** The learner's contour over the target band of `tone`. */
export function SyllableChart({ tone, points, width, height }: Props): ReactNode {
  const { colors, toneColors } = useTheme();
  const area = { width: width - AXIS_WIDTH, height, horizontalInset: HORIZONTAL_INSET };
  const [start, labelAnchor, end] = [0, TARGET_LABEL_POSITION, 1].map((position) =>
    projectPoint(area, { position, level: interpolateValues(TONE_CONTOURS[tone], position) }),
  );
  const targetLine = { x1: start.x, y1: start.y, x2: end.x, y2: end.y, stroke: TONE_STROKES[tone] };
  const bandWidth = BAND_WIDTH_IN_LEVELS * getLevelHeight(area);
  const slope = Math.abs(end.y - start.y) / (end.x - start.x);
  const labelDistance = (bandWidth + LABEL_HEIGHT + slope * LABEL_WIDTH) / 2;
  const lastPoint = points.at(-1);
  const traceEnd = lastPoint && projectPoint(area, lastPoint);

  return (
    <View accessible role="img" aria-label={describeChart(tone, points)} style={styles.row}>
      <View style={styles.axis}>
        {PITCH_LEVELS.map((level) => (
          <View key={level} style={[styles.level, { height: getLevelHeight(area) }]}>
            <Text variant="caption" color="textMuted" hasLimitedScale>
              {level}
            </Text>
          </View>
        ))}
      </View>
      <View>
        <PitchChart area={area}>
          <Line
            {...targetLine}
            strokeWidth={bandWidth}
            strokeOpacity={0.25}
            strokeLinecap="round"
          />
          <Line {...targetLine} strokeWidth={2} strokeDasharray="2 6" strokeLinecap="round" />
          {traceEnd && (
            <>
              <PitchTrace area={area} points={points} strokeWidth={4} />
              <Circle cx={traceEnd.x} cy={traceEnd.y} r={DOT_RADIUS} fill={colors.text} />
            </>
          )}
        </PitchChart>
        <ChartLabel
          x={labelAnchor.x}
          y={labelAnchor.y + (isTargetLabelBelow(tone, points) ? labelDistance : -labelDistance)}
          color={toneColors[tone]}
        >
          Target
        </ChartLabel>
        {traceEnd && (
          <ChartLabel x={traceEnd.x + TRACE_LABEL_OFFSET} y={traceEnd.y} color={colors.text}>
            You
          </ChartLabel>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  axis: { justifyContent: "center", width: AXIS_WIDTH },
  level: { justifyContent: "center" },
  label: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    width: LABEL_WIDTH,
    height: LABEL_HEIGHT,
  },
  labelText: { fontWeight: "700" },
});
