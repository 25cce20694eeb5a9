import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RegisterBadge } from "@/src/components/text/RegisterBadge";
import { RubyText } from "@/src/components/text/RubyText";
import { TouchableCard } from "@/src/components/ui/Card";
import { Text } from "@/src/components/ui/Text";
import { SpeakerIcon } from "@/src/components/voice/SpeakerIcon";
import type { Expression } from "@/src/domain/content/types";
import { createWordToken } from "@/src/domain/content/wordReading";
import type { ReviewStep } from "@/src/domain/review/session";
import { countCodePoints } from "@/src/domain/text/countCodePoints";
import { useAnnouncement } from "@/src/hooks/ui/useAnnouncement";
import { useLayout } from "@/src/hooks/ui/useLayout";
import { getHeadwordFontSize } from "@/src/theme/typography";

type SpokenCardProps = {
  title: string;
  expression: Expression;
  /** What a screen reader says after the expression. */
  details?: (string | null)[];
  onListen(expression: Expression): void;
  children: ReactNode;
};

function SpokenCard({
  title,
  expression,
  details = [],
  onListen,
  children,
}: SpokenCardProps): ReactNode {
  const { hanzi, jyutping, english } = expression;
  return (
    <TouchableCard
      label={`${title}: ${[hanzi, jyutping, english, ...details].filter(Boolean).join(", ")}`}
      style={styles.card}
      onPress={() => onListen(expression)}
    >
      <View style={styles.header}>
        <Text variant="overline" color="primary">
          {title}
        </Text>
        <SpeakerIcon />
      </View>
      {children}
    </TouchableCard>
  );
}

/** Keeps the meaning and the note above the footer of a short screen. */
const MAX_SHORT_LAYOUT_HANZI_SIZE = 46;

type Props = { step: ReviewStep; onListen(expression: Expression): void };

export function AnswerCards({ step: { kind, word, example }, onListen }: Props): ReactNode {
  const { isShort } = useLayout();
  const hanziSize = getHeadwordFontSize(countCodePoints(word.hanzi));
  const title = kind === "introduction" ? "New word" : "Answer";
  useAnnouncement(`${title}: ${word.jyutping}, ${word.english}`);

  return (
    <View style={styles.cards}>
      <SpokenCard
        title={title}
        expression={word}
        details={[word.register, word.note]}
        onListen={onListen}
      >
        <RubyText
          tokens={[createWordToken(word)]}
          hanziSize={isShort ? Math.min(hanziSize, MAX_SHORT_LAYOUT_HANZI_SIZE) : hanziSize}
          isCentered
        />
        <View style={styles.meaning}>
          <Text variant="heading" isCentered>
            {word.english}
          </Text>
          {word.register && <RegisterBadge register={word.register} />}
          {word.note ? (
            <Text variant="small" color="textMuted" isCentered>
              {word.note}
            </Text>
          ) : null}
        </View>
      </SpokenCard>
      {example && (
        <SpokenCard title="In a lesson" expression={example} onListen={onListen}>
          <RubyText
            tokens={example.tokens}
            selectedToken={example.tokens.find((token) => token.headword === word.hanzi)}
            isCentered
          />
          <Text color="textMuted" isCentered>
            {example.english}
          </Text>
        </SpokenCard>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexGrow: 1, justifyContent: "center", gap: 12 },
  card: { gap: 4, padding: 16, paddingBottom: 20 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    marginBottom: 4,
  },
  meaning: { alignSelf: "center", alignItems: "center", gap: 6, maxWidth: 400 },
});
