import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SpokenLineCard } from "@/src/components/player/SpokenLineCard";
import { TouchableCard } from "@/src/components/ui/Card";
import { Text } from "@/src/components/ui/Text";
import type { Segment } from "@/src/domain/content/types";
import { useLayout } from "@/src/hooks/ui/useLayout";

type Props = { line: Segment; caption: string; isLearner: boolean };

export function LineBubble({ line, caption, isLearner }: Props): ReactNode {
  const { isCompact } = useLayout();
  return (
    <SpokenLineCard
      line={line}
      caption={caption}
      hanziSize={isCompact ? 18 : 25}
      style={[
        styles.bubble,
        isCompact && styles.compact,
        isLearner ? styles.learner : styles.partner,
      ]}
    />
  );
}

type PromptProps = { line: Segment; onReveal(): void };

/** The learner's line as English only. */
export function EnglishPromptBubble({ line, onReveal }: PromptProps): ReactNode {
  const { isCompact } = useLayout();
  return (
    <TouchableCard
      label={`Say in Cantonese: ${line.english}`}
      accessibilityHint="Shows the Cantonese."
      style={[styles.bubble, isCompact && styles.compact, styles.learner, styles.prompt]}
      onPress={onReveal}
    >
      <Text variant="overline" color="primary" hasLimitedScale>
        Say in Cantonese
      </Text>
      <Text variant={isCompact ? "bodyStrong" : "heading"}>{line.english}</Text>
      <Text variant="small" color="textMuted" hasLimitedScale>
        Stuck? Tap to see it.
      </Text>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  // When a row is stretched to exactly its own width, rounding in Yoga can wrap its last word.
  bubble: {
    alignItems: "flex-start",
    maxWidth: "88%",
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 18,
  },
  compact: { maxWidth: "100%", paddingHorizontal: 10 },
  partner: { alignSelf: "flex-start", borderBottomLeftRadius: 4 },
  learner: { alignSelf: "flex-end", borderBottomRightRadius: 4 },
  prompt: { gap: 6 },
});
