import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import type { ReviewCard, ReviewStatus, SavedWord, WordSnapshot } from "@/src/domain/review/types";
import { useToday } from "@/src/hooks/device/useToday";
import { useStorageMutation } from "@/src/hooks/mutations/useStorageMutation";
import { useUndoableDeletion } from "@/src/hooks/mutations/useUndoableDeletion";
import { useServices } from "@/src/hooks/useServices";

const SAVED_WORD_PAGE_SIZE = 100;
const WRITE_ERROR_MESSAGE = "Couldn’t update your saved words.";

export function useReviewStatus(): UseQueryResult<ReviewStatus> {
  const { review } = useServices().storage;
  const today = useToday();
  return useQuery({
    queryKey: ["review", "status", today],
    queryFn: () => review.getStatus(today),
    placeholderData: keepPreviousData,
  });
}

/** While `isVisible` is false, writes mark the result stale instead of reloading it. */
export function useSuggestedWords(isVisible: boolean): UseQueryResult<WordSnapshot[]> {
  const { reviewDeck } = useServices();
  return useQuery({
    queryKey: ["review", "suggestedWords"],
    queryFn: () => reviewDeck.suggestNewWords(),
    enabled: isVisible,
  });
}

export function useUnsavedItemWords(itemId: string): WordSnapshot[] | undefined {
  const { reviewDeck } = useServices();
  return useQuery({
    queryKey: ["review", "unsavedItemWords", itemId],
    queryFn: () => reviewDeck.listUnsavedItemWords(itemId),
  }).data;
}

export function useReviewCard(word: WordSnapshot): ReviewCard | null | undefined {
  const { review } = useServices().storage;
  return useQuery({ queryKey: ["review", "card", word.id], queryFn: () => review.findCard(word) })
    .data;
}

export function useSavedWords(): UseInfiniteQueryResult<SavedWord[]> {
  const { reviewDeck } = useServices();
  return useInfiniteQuery({
    queryKey: ["review", "savedWords"],
    queryFn: ({ pageParam: offset }) => reviewDeck.listSavedWords(offset, SAVED_WORD_PAGE_SIZE),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, lastOffset) =>
      lastPage.length === SAVED_WORD_PAGE_SIZE ? lastOffset + SAVED_WORD_PAGE_SIZE : null,
    select: ({ pages }) => pages.flat(),
  });
}

function useReviewWriter<Input>(
  write: (input: Input) => Promise<void>,
  onSuccess?: (input: Input) => void,
): (input: Input) => void {
  return useStorageMutation({
    write,
    scopes: ["review"],
    errorMessage: WRITE_ERROR_MESSAGE,
    onSuccess: (_result, input) => onSuccess?.(input),
  }).mutate;
}

export function useAddWords(
  onSuccess?: (wordIds: string[]) => void,
): (words: WordSnapshot[]) => void {
  return useReviewWriter(useServices().storage.review.addWords, (words) =>
    onSuccess?.(words.map((word) => word.id)),
  );
}

export function useDeleteCards(): (wordIds: string[]) => void {
  return useReviewWriter(useServices().storage.review.deleteCards);
}

/** Returns a function that deletes a card and offers Undo, which restores its schedule. */
export function useRemoveWord(): (card: ReviewCard) => void {
  const { review } = useServices().storage;
  return useUndoableDeletion<ReviewCard>({
    deleteRecord: (card) => review.deleteCards([card.wordId]).then(() => card),
    restoreRecord: review.saveCard,
    scope: "review",
    describeDeletion: (card) => `${card.hanzi} removed from review.`,
    deleteErrorMessage: WRITE_ERROR_MESSAGE,
    restoreErrorMessage: WRITE_ERROR_MESSAGE,
  });
}
