import Slider from "@react-native-community/slider";
import clamp from "lodash/clamp";
import { type ReactNode, useRef, useState } from "react";
import { type AccessibilityActionEvent, StyleSheet, View } from "react-native";

import { RubyText } from "@/src/components/text/RubyText";
import { Text } from "@/src/components/ui/Text";
import { createWordToken } from "@/src/domain/content/wordReading";
import { MAX_TEXT_SCALE, MIN_TEXT_SCALE } from "@/src/domain/settings/settings";
import { ThemeContext, useTheme } from "@/src/hooks/ui/useTheme";
import { MIN_TOUCH_SIZE } from "@/src/theme/metrics";

import { SAMPLE_GREETING } from "./sampleGreeting";

type Props = { textScale: number; onChange(textScale: number): void };

/** The slider counts whole percentages, because iOS reports its value as a 32-bit float. */
function toPercentage(textScale: number): number {
  return Math.round(textScale * 100);
}

function toTextScale(percentage: number): number {
  return clamp(Math.round(percentage) / 100, MIN_TEXT_SCALE, MAX_TEXT_SCALE);
}

const PERCENTAGE_STEP = 5;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

function Preview({ textScale }: { textScale: number }): ReactNode {
  return (
    <ThemeContext value={{ ...useTheme(), textScale }}>
      <RubyText tokens={[createWordToken(SAMPLE_GREETING)]} hanziSize={22} />
    </ThemeContext>
  );
}

/** During a drag only the preview changes: resizing the page would move the slider under the finger. */
export function TextSizeSetting({ textScale, onChange }: Props): ReactNode {
  const { colors } = useTheme();
  const [draggedScale, setDraggedScale] = useState<number | null>(null);
  const isDraggingRef = useRef(false);
  const percentage = toPercentage(textScale);

  function applyPercentage(newPercentage: number): void {
    isDraggingRef.current = false;
    setDraggedScale(null);
    onChange(toTextScale(newPercentage));
  }

  function handleValueChange(newPercentage: number): void {
    // A hardware keyboard changes the value without starting or completing a drag.
    if (isDraggingRef.current) setDraggedScale(toTextScale(newPercentage));
    else applyPercentage(newPercentage);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === "increment" ? 1 : -1;
    applyPercentage(percentage + direction * PERCENTAGE_STEP);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="Text size"
      aria-valuetext={`${percentage}%`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      style={styles.setting}
      onAccessibilityAction={handleAccessibilityAction}
    >
      <View aria-hidden style={styles.row}>
        <View style={styles.label}>
          <Text variant="bodyStrong">Text size</Text>
          <Text variant="small" color="textMuted">
            {`${toPercentage(draggedScale ?? textScale)}%`}
          </Text>
        </View>
        <View>
          {/* Reserves the space of the largest preview. */}
          <View style={styles.spacer}>
            <Preview textScale={MAX_TEXT_SCALE} />
          </View>
          <View testID="text-size-preview" style={[StyleSheet.absoluteFill, styles.preview]}>
            <Preview textScale={draggedScale ?? textScale} />
          </View>
        </View>
      </View>
      <View aria-hidden style={styles.row}>
        <Text variant="caption" hasLimitedScale>
          A
        </Text>
        <Slider
          testID="text-size-slider"
          tapToSeek
          minimumValue={toPercentage(MIN_TEXT_SCALE)}
          maximumValue={toPercentage(MAX_TEXT_SCALE)}
          step={PERCENTAGE_STEP}
          value={percentage}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.primary}
          style={styles.slider}
          onSlidingStart={() => {
            isDraggingRef.current = true;
          }}
          onValueChange={handleValueChange}
          onSlidingComplete={applyPercentage}
        />
        <Text variant="title" hasLimitedScale style={styles.largeLetter}>
          A
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  setting: { marginBottom: -8 },
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  label: { flex: 1 },
  spacer: { opacity: 0, paddingLeft: 2 },
  preview: { alignItems: "flex-end", justifyContent: "center" },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
  largeLetter: { fontWeight: "400" },
});
