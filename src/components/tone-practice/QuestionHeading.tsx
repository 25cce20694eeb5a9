import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/src/components/ui/Text";
import { TONE_NAMES } from "@/src/domain/jyutping/tones";
import type { ToneAttempt, ToneExercise } from "@/src/domain/records/types";
import { describeToneContrast } from "@/src/domain/tone-practice/describeToneContrast";
import { useAnnouncement } from "@/src/hooks/ui/useAnnouncement";
import { useLayout } from "@/src/hooks/ui/useLayout";

import { ResultIcon } from "./ResultIcon";

const CHOICE_NOUNS: Record<ToneExercise, string> = { numbers: "tone", words: "word" };

function describeAttempt(
  { correct, correctTone, chosenTone }: ToneAttempt,
  choiceNoun: string,
): { title: string; detail: string } {
  return correct
    ? {
        title: `Yes, tone ${correctTone}`,
        detail: `${TONE_NAMES[correctTone]}. Tap a ${choiceNoun} to compare.`,
      }
    : {
        title: `It was tone ${correctTone}`,
        detail: `${describeToneContrast(correctTone, chosenTone)} Tap either to compare.`,
      };
}

type Props = { exercise: ToneExercise; attempt: ToneAttempt | undefined };

/** The question, or the announced result once it has an `attempt`. */
export function QuestionHeading({ exercise, attempt }: Props): ReactNode {
  const { isCompact } = useLayout();
  const choiceNoun = CHOICE_NOUNS[exercise];
  const feedback = attempt && describeAttempt(attempt, choiceNoun);
  // The question is not announced, because the announcement would be spoken over its audio.
  useAnnouncement(feedback ? `${feedback.title}. ${feedback.detail}` : null);

  return (
    <View style={styles.heading}>
      <View style={styles.titleRow}>
        {attempt && <ResultIcon isCorrect={attempt.correct} />}
        <Text role="heading" variant="heading" hasLimitedScale={isCompact} style={styles.title}>
          {feedback?.title ?? `Which ${choiceNoun} did you hear?`}
        </Text>
      </View>
      {feedback && (
        <Text variant={isCompact ? "caption" : "small"} color="textMuted">
          {feedback.detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 4 },
  titleRow: { flexDirection: "row", alignItems: "center", gap: 8 },
  title: { flexShrink: 1 },
});
