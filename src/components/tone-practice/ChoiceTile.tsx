import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable } from "@/src/components/ui/Touchable";
import type { ToneWord } from "@/src/domain/content/types";
import type { Tone } from "@/src/domain/jyutping/tones";
import type { ToneAttempt } from "@/src/domain/records/types";
import { useTheme } from "@/src/hooks/ui/useTheme";
import { CARD_RADIUS, PILL_RADIUS } from "@/src/theme/metrics";

import { ResultIcon } from "./ResultIcon";

const STATUSES = {
  neutral: { borderColor: "border", borderWidth: 1, labelSuffix: "" },
  correct: { borderColor: "success", borderWidth: 2, labelSuffix: ", right answer" },
  incorrect: { borderColor: "danger", borderWidth: 2, labelSuffix: ", your answer, wrong" },
} as const;

/** Border plus padding. It is constant, so that a thicker border moves no content. */
const CONTENT_INSET = 6;

function getStatus(tone: Tone, attempt: ToneAttempt | undefined): keyof typeof STATUSES {
  if (tone === attempt?.correctTone) return "correct";
  return tone === attempt?.chosenTone ? "incorrect" : "neutral";
}

export type ChoiceProps = {
  word: ToneWord;
  attempt: ToneAttempt | undefined;
  isSpoken: boolean;
  onPress(): void;
};

export function ChoiceTile({
  word,
  attempt,
  isSpoken,
  onPress,
  label,
  children,
}: ChoiceProps & { label: string; children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const status = getStatus(word.tone, attempt);
  const { borderColor, borderWidth, labelSuffix } = STATUSES[status];

  return (
    <>
      <Touchable
        testID={`choice-${word.tone}`}
        label={label + labelSuffix}
        accessibilityHint={attempt && `Plays ${word.jyutping}`}
        style={[
          styles.tile,
          { borderColor: colors[borderColor], borderWidth, padding: CONTENT_INSET - borderWidth },
          isSpoken && { backgroundColor: colors.page },
        ]}
        onPress={onPress}
      >
        {children}
      </Touchable>
      {status !== "neutral" && (
        <View style={[styles.badge, { backgroundColor: colors.surface }]}>
          <ResultIcon isCorrect={status === "correct"} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: "center", borderRadius: CARD_RADIUS },
  badge: {
    position: "absolute",
    top: -5,
    left: -5,
    borderRadius: PILL_RADIUS,
    pointerEvents: "none",
  },
});
