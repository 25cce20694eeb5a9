import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import Svg, { Circle, Line } from "react-native-svg";

import { PITCH_LEVELS, type Tone, TONE_CONTOURS } from "@/src/domain/jyutping/tones";
import { useTheme } from "@/src/hooks/ui/useTheme";
import { TONE_STROKES } from "@/src/theme/colors";

const DOT_RADIUS = 4.5;

type Props = { tone: Tone; width: number; height: number; showsLevels?: boolean };

/** A tone's pitch contour on the five-level scale. */
export function ToneContour({ tone, width, height, showsLevels = false }: Props): ReactNode {
  const { colors } = useTheme();
  const [startLevel, endLevel] = TONE_CONTOURS[tone];
  const levelHeight = height / PITCH_LEVELS.length;
  const getLevelY = (level: number): number => height - (level - 0.5) * levelHeight;
  const start = { x: width * 0.16, y: getLevelY(startLevel) };
  const end = { x: width * 0.84, y: getLevelY(endLevel) };
  const stroke = TONE_STROKES[tone];

  return (
    <View role="img" aria-label={`Pitch from ${startLevel} to ${endLevel}`} style={styles.chart}>
      {showsLevels && (
        <Text
          aria-hidden
          allowFontScaling={false}
          style={[styles.levels, { color: colors.textMuted, lineHeight: levelHeight }]}
        >
          {PITCH_LEVELS.join("\n")}
        </Text>
      )}
      <Svg width={width} height={height}>
        {PITCH_LEVELS.map((level) => (
          <Line
            key={level}
            x1={0}
            x2={width}
            y1={getLevelY(level)}
            y2={getLevelY(level)}
            stroke={colors.border}
          />
        ))}
        <Line
          testID="tone-contour"
          x1={start.x}
          y1={start.y}
          x2={end.x}
          y2={end.y}
          stroke={stroke}
          strokeWidth={3.5}
        />
        <Circle cx={start.x} cy={start.y} r={DOT_RADIUS} fill={stroke} />
        <Circle cx={end.x} cy={end.y} r={DOT_RADIUS} fill={stroke} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", gap: 6 },
  levels: { fontSize: 9 },
});
