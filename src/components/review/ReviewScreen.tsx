import { useIsFocused, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CategoryArt } from "@/src/components/art/CategoryArt";
import { LargeControl } from "@/src/components/player/LargeControl";
import { PlayerQueryFallback } from "@/src/components/player/PlayerQueryFallback";
import { PlayerBody, PlayerFooter, PlayerScreen } from "@/src/components/player/PlayerScreen";
import { Button } from "@/src/components/ui/Button";
import { IconDisc } from "@/src/components/ui/IconDisc";
import { Text } from "@/src/components/ui/Text";
import { formatCount, formatNumber } from "@/src/domain/formatCount";
import { describeReviewStatus } from "@/src/domain/review/formatReview";
import type { ReviewStatus } from "@/src/domain/review/types";
import { useAddWords, useReviewStatus, useSuggestedWords } from "@/src/hooks/practice/useReview";
import { useDoubleTapFilter } from "@/src/hooks/ui/useDoubleTapFilter";
import { useLayout } from "@/src/hooks/ui/useLayout";
import { useTheme } from "@/src/hooks/ui/useTheme";

import { PromptChoiceCard } from "./PromptChoiceCard";

const EMPTY_MESSAGE =
  "Each word comes back just before you’d forget it. Start with the most-used words, or add your own from any lesson.";

function StatusSummary({ status }: { status: ReviewStatus }): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { isCompact } = useLayout();
  const { title, detail } = describeReviewStatus(status);
  const isEmpty = status.savedCount === 0;

  return (
    <View style={[styles.summary, { gap: isCompact ? 6 : 16 }]}>
      {isEmpty && !isCompact && (
        <CategoryArt category="mostUsed" width={176} color={colors.onPlayer} />
      )}
      {!isEmpty && status.dueCount === 0 && (
        <IconDisc
          icon="check"
          size={isCompact ? 64 : 112}
          background="playerShade"
          color="onPlayer"
        />
      )}
      {status.dueCount > 0 && (
        <LargeControl
          icon="play"
          label="Start review"
          onPress={() => navigation.navigate("ReviewSession")}
        />
      )}
      <View style={styles.text}>
        <Text role="heading" variant={isCompact ? "heading" : "title"} color="onPlayer" isCentered>
          {title}
        </Text>
        <Text variant={isCompact ? "small" : "body"} color="onPlayer" isCentered>
          {isEmpty ? EMPTY_MESSAGE : detail}
        </Text>
      </View>
    </View>
  );
}

function ReviewOverview(): ReactNode {
  const navigation = useNavigation();
  const statusQuery = useReviewStatus();
  const suggestionQuery = useSuggestedWords(useIsFocused());
  const addWords = useAddWords((wordIds) => navigation.navigate("ReviewSession", { wordIds }));
  const learnWords = useDoubleTapFilter(addWords);
  const status = statusQuery.data;
  const suggestedWords = suggestionQuery.data;
  if (!status) return <PlayerQueryFallback query={statusQuery} />;
  if (!suggestedWords) return <PlayerQueryFallback query={suggestionQuery} />;

  return (
    <>
      <PlayerBody>
        <StatusSummary status={status} />
        <PromptChoiceCard />
      </PlayerBody>
      <PlayerFooter>
        {suggestedWords.length > 0 && (
          <Button
            variant={status.dueCount > 0 ? "playerSecondary" : "playerPrimary"}
            label={`Learn ${formatCount(suggestedWords.length, "new word")}`}
            onPress={() => learnWords(suggestedWords)}
          />
        )}
        {status.savedCount > 0 && (
          <Button
            variant="playerSecondary"
            label={`Saved words (${formatNumber(status.savedCount)})`}
            onPress={() => navigation.navigate("SavedWords")}
          />
        )}
      </PlayerFooter>
    </>
  );
}

export function ReviewScreen(): ReactNode {
  return (
    <PlayerScreen title="Review">
      <ReviewOverview />
    </PlayerScreen>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
  text: { gap: 2, maxWidth: 320 },
});
