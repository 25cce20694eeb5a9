import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { FractionRing } from "@/src/components/player/FractionRing";
import { GuardedPlayerFooter, PlayerBody } from "@/src/components/player/PlayerScreen";
import { ExpressionRow } from "@/src/components/text/ExpressionRow";
import { Button } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import { RowSection } from "@/src/components/ui/RowSection";
import { Text } from "@/src/components/ui/Text";
import { SpeakerIcon } from "@/src/components/voice/SpeakerIcon";
import { formatCount } from "@/src/domain/formatCount";
import { describeReviewStatus } from "@/src/domain/review/formatReview";
import type { SessionSummary } from "@/src/domain/review/session";
import { useSpeech } from "@/src/hooks/audio/useSpeech";
import { useReviewStatus } from "@/src/hooks/practice/useReview";
import { useAnnouncement } from "@/src/hooks/ui/useAnnouncement";
import { useLayout } from "@/src/hooks/ui/useLayout";

export function ReviewSummary({ wordCount, forgottenWords }: SessionSummary): ReactNode {
  const navigation = useNavigation();
  const { isCompact } = useLayout();
  const { startSpeech } = useSpeech();
  const { data: status } = useReviewStatus();
  const description = status && describeReviewStatus(status);
  const hasDueWords = status !== undefined && status.dueCount > 0;
  const rememberedCount = wordCount - forgottenWords.length;
  const title = `${formatCount(wordCount, "word")} reviewed`;
  const result = `${rememberedCount} remembered first time`;
  useAnnouncement(`${title}. ${result}`);

  return (
    <>
      <PlayerBody>
        <View style={styles.cards}>
          <Card style={[styles.result, { paddingVertical: isCompact ? 12 : 24 }]}>
            <FractionRing correctCount={rememberedCount} totalCount={wordCount} />
            <Text
              role="heading"
              variant={isCompact ? "heading" : "title"}
              isCentered
              style={styles.title}
            >
              {title}
            </Text>
            <Text variant={isCompact ? "small" : "body"} color="textMuted" isCentered>
              {result}
            </Text>
          </Card>
          {forgottenWords.length > 0 && (
            <Card style={styles.words}>
              <RowSection title="Worth another look">
                {forgottenWords.map((word) => (
                  <ExpressionRow
                    key={word.id}
                    expression={word}
                    trailing={<SpeakerIcon />}
                    onPress={() => startSpeech(word)}
                  />
                ))}
              </RowSection>
            </Card>
          )}
        </View>
      </PlayerBody>
      <GuardedPlayerFooter>
        {description && (
          <Text variant="smallStrong" color="onPlayer" isCentered hasLimitedScale>
            {`${description.title} · ${description.detail}`}
          </Text>
        )}
        {hasDueWords && (
          <Button
            variant="playerSecondary"
            label="Keep going"
            onPress={() => navigation.dispatch(StackActions.replace("ReviewSession"))}
          />
        )}
        <Button variant="playerPrimary" label="Done" onPress={() => navigation.goBack()} />
      </GuardedPlayerFooter>
    </>
  );
}

const styles = StyleSheet.create({
  cards: { flexGrow: 1, justifyContent: "center", gap: 12 },
  result: { alignItems: "center", gap: 2, paddingHorizontal: 16 },
  title: { marginTop: 12 },
  words: { paddingHorizontal: 16, paddingVertical: 8 },
});
