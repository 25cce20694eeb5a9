import upperFirst from "lodash/upperFirst";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import { formatInterval } from "@/src/domain/review/formatReview";
import { computeIntervalDays } from "@/src/domain/review/scheduler";
import { REVIEW_RATINGS, type ReviewCard, type ReviewRating } from "@/src/domain/review/types";
import { useToday } from "@/src/hooks/device/useToday";
import { useTheme } from "@/src/hooks/ui/useTheme";
import { CARD_RADIUS } from "@/src/theme/metrics";

type Props = { card: ReviewCard; onRate(rating: ReviewRating): void };

export function RatingButtons({ card, onRate }: Props): ReactNode {
  const { colors } = useTheme();
  const today = useToday();

  return (
    <>
      <Text variant="small" color="onPlayer" isCentered hasLimitedScale>
        How well did you remember it?
      </Text>
      <View style={styles.buttons}>
        {REVIEW_RATINGS.map((rating) => {
          const interval = formatInterval(computeIntervalDays(card, rating, today));
          const isDefault = rating === "good";
          const color = isDefault ? "player" : "onPlayer";
          const backgroundColor = isDefault ? colors.onPlayer : colors.playerShade;
          return (
            <Touchable
              key={rating}
              label={`${upperFirst(rating)}, next review: ${interval}`}
              style={[styles.button, { backgroundColor }]}
              onPress={() => onRate(rating)}
            >
              <Text variant="bodyStrong" color={color} isCentered hasLimitedScale>
                {upperFirst(rating)}
              </Text>
              <Text variant="caption" color={color} isCentered hasLimitedScale>
                {interval}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: 6 },
  button: { flex: 1, justifyContent: "center", paddingVertical: 10, borderRadius: CARD_RADIUS },
});
