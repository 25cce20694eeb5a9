import type { ReactNode } from "react";
import { AccessibilityInfo, type StyleProp, type ViewStyle } from "react-native";

import { Button } from "@/src/components/ui/Button";
import type { Expression, Word } from "@/src/domain/content/types";
import { createWordId } from "@/src/domain/content/wordReading";
import { useAddWords, useRemoveWord, useReviewCard } from "@/src/hooks/practice/useReview";

type Props = {
  /** A Word when the lexicon lists it. */
  expression: Word | Expression;
  /** True until the word's id and meaning are known. */
  isLoading: boolean;
  style: StyleProp<ViewStyle>;
};

export function AddToReviewButton({ expression, isLoading, style }: Props): ReactNode {
  const word = { id: createWordId(expression), ...expression };
  const card = useReviewCard(word);
  const addWords = useAddWords(() => AccessibilityInfo.announceForAccessibility("Added to review"));
  const removeWord = useRemoveWord();

  return card ? (
    <Button
      variant="secondary"
      icon="check"
      label="In your review"
      accessibilityHint="Removes the word from review"
      style={style}
      onPress={() => removeWord(card)}
    />
  ) : (
    <Button
      icon="plus"
      label="Add to review"
      disabled={isLoading}
      style={style}
      onPress={() => addWords([word])}
    />
  );
}
