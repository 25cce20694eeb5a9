import { Fragment, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Circle, Line } from "react-native-svg";

import {
  type ChartArea,
  PitchChart,
  projectPoint,
  useChartCardWidth,
} from "@/src/components/pitch/PitchChart";
import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import { TONE_CONTOURS } from "@/src/domain/jyutping/tones";
import type { TracePoint } from "@/src/domain/pitch/tracePitch";
import type { LineTone } from "@/src/domain/tone-coach/listLineTones";
import { TYPICAL_SYLLABLE_MS } from "@/src/domain/tone-coach/positionTrace";
import { TONE_STROKES } from "@/src/theme/colors";

import { STROKE_WIDTH, TraceChart } from "./TraceChart";

const PANEL_HEIGHT = 80;
const TITLE_HEIGHT = 20;
const PANEL_GAP = 10;
const MIN_SYLLABLE_WIDTH = 22;
const MAX_SYLLABLE_WIDTH = 110;
const MIN_HORIZONTAL_INSET = 2;
/** Where a tone's shape starts and ends, as fractions of its syllable's width. */
const SHAPE_OFFSETS = [0.2, 0.8];

function PanelTitle({ title, isPlaying }: { title: string; isPlaying: boolean }): ReactNode {
  return (
    <View style={styles.title}>
      <Text variant="overline" color={isPlaying ? "primary" : "textMuted"} hasLimitedScale>
        {title}
      </Text>
      {isPlaying && <Icon name="volume-up" size={13} color="primary" />}
    </View>
  );
}

function ExpectedTones({ area, lineTones }: { area: ChartArea; lineTones: LineTone[] }): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={`Tones ${lineTones.map(({ tone }) => tone).join(", ")}`}
    >
      <PitchChart area={area}>
        {lineTones.map(({ tone }, index) => {
          const color = TONE_STROKES[tone];
          const [start, end] = TONE_CONTOURS[tone].map((level, pointIndex) =>
            projectPoint(area, {
              level,
              position: (index + SHAPE_OFFSETS[pointIndex]) / lineTones.length,
            }),
          );
          return (
            <Fragment key={index}>
              <Line
                x1={start.x}
                y1={start.y}
                x2={end.x}
                y2={end.y}
                stroke={color}
                strokeWidth={STROKE_WIDTH}
              />
              <Circle cx={start.x} cy={start.y} r={STROKE_WIDTH} fill={color} />
              <Circle cx={end.x} cy={end.y} r={STROKE_WIDTH} fill={color} />
            </Fragment>
          );
        })}
      </PitchChart>
      <View
        style={[styles.syllables, { width: area.width, paddingHorizontal: area.horizontalInset }]}
      >
        {lineTones.map(({ text }, index) => (
          <Text key={index} numberOfLines={1} isCentered hasLimitedScale style={styles.syllable}>
            {text}
          </Text>
        ))}
      </View>
    </View>
  );
}

function createArea(width: number, syllableCount: number): ChartArea {
  const maxPlotWidth = syllableCount > 0 ? syllableCount * MAX_SYLLABLE_WIDTH : width;
  const horizontalInset = Math.max(MIN_HORIZONTAL_INSET, (width - maxPlotWidth) / 2);
  return { width, height: PANEL_HEIGHT, horizontalInset };
}

type Props = {
  lineTones: LineTone[];
  polylines: TracePoint[][];
  isRecording: boolean;
  isModelPlaying: boolean;
  isRecordingPlaying: boolean;
};

/**
 * A line's tone shapes above the learner's pitch. They are not overlaid, because nothing locates
 * the syllables in the recording. A long line scrolls sideways.
 */
export function LineChart({
  lineTones,
  polylines,
  isRecording,
  isModelPlaying,
  isRecordingPlaying,
}: Props): ReactNode {
  const syllableCount = lineTones.length;
  const visibleWidth = useChartCardWidth();
  const area = createArea(
    Math.max(visibleWidth, syllableCount * MIN_SYLLABLE_WIDTH),
    syllableCount,
  );
  // The learner cannot scroll while holding the record button.
  const traceArea = isRecording ? createArea(visibleWidth, syllableCount) : area;

  return (
    <View>
      {syllableCount > 0 && <PanelTitle title="The tones" isPlaying={isModelPlaying} />}
      <ScrollView
        key={isRecording ? "live" : "final"}
        horizontal
        persistentScrollbar
        bounces={false}
      >
        <View>
          {syllableCount > 0 && <ExpectedTones area={area} lineTones={lineTones} />}
          <View style={styles.tracePanel}>
            <TraceChart
              area={traceArea}
              polylines={polylines}
              minDurationMs={isRecording ? syllableCount * TYPICAL_SYLLABLE_MS : 0}
            />
          </View>
        </View>
      </ScrollView>
      <View style={styles.traceTitle}>
        <PanelTitle title="Your pitch" isPlaying={isRecordingPlaying} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: "row", alignItems: "center", gap: 6, height: TITLE_HEIGHT },
  syllables: { flexDirection: "row", marginTop: -4, marginBottom: PANEL_GAP },
  syllable: { flex: 1 },
  tracePanel: { marginTop: TITLE_HEIGHT },
  // Outside the scroll view, so that it stays in place while the panels scroll.
  traceTitle: { position: "absolute", bottom: PANEL_HEIGHT, pointerEvents: "none" },
});
