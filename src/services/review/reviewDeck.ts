import type { ContentRepositories } from "@/src/data/content/ContentRepositories";
import type { CalendarDate } from "@/src/domain/calendarDate";
import type { Word } from "@/src/domain/content/types";
import { MAX_SESSION_WORD_COUNT } from "@/src/domain/review/session";
import type { ReviewCard, ReviewEntry, SavedWord, WordSnapshot } from "@/src/domain/review/types";
import type { ReviewRepository } from "@/src/storage/reviewRepository";

const SUGGESTED_WORD_COUNT = 10;

/** Joins review cards with the installed content. */
export type ReviewDeck = {
  /** Returns the words of the next session. */
  loadDueEntries(today: CalendarDate): Promise<ReviewEntry[]>;
  loadEntries(wordIds: string[]): Promise<ReviewEntry[]>;
  /** Most recently added first. */
  listSavedWords(offset: number, limit: number): Promise<SavedWord[]>;
  /** Returns the next most-used words that have no card. */
  suggestNewWords(): Promise<WordSnapshot[]>;
  listUnsavedItemWords(itemId: string): Promise<WordSnapshot[]>;
};

function createSnapshotWord({ wordId, hanzi, jyutping, english }: ReviewCard): Word {
  return { id: wordId, hanzi, jyutping, english, speechText: null, register: null, note: null };
}

export function createReviewDeck(
  { words }: ContentRepositories,
  review: ReviewRepository,
): ReviewDeck {
  async function attachWords(cards: ReviewCard[]): Promise<SavedWord[]> {
    const lexiconWords = await words.getWords(cards.map((card) => card.wordId));
    return cards.map((card) => ({
      card,
      word: lexiconWords.get(card.wordId) ?? createSnapshotWord(card),
    }));
  }

  async function createEntries(cards: ReviewCard[]): Promise<ReviewEntry[]> {
    const examples = await words.getEasiestExamples(cards.map((card) => card.wordId));
    return (await attachWords(cards)).map((savedWord) => ({
      ...savedWord,
      example: examples.get(savedWord.word.id) ?? null,
    }));
  }

  return {
    loadDueEntries: async (today) =>
      createEntries(await review.listDueCards(today, MAX_SESSION_WORD_COUNT)),

    loadEntries: async (wordIds) => createEntries(await review.getCards(wordIds)),

    listSavedWords: async (offset, limit) => attachWords(await review.listCards(offset, limit)),

    async suggestNewWords() {
      const excludedWordIds = await review.listWordIds();
      const suggestions: WordSnapshot[] = [];
      // A candidate can have a card under another id, and the next pass replaces it.
      while (suggestions.length < SUGGESTED_WORD_COUNT) {
        const missingCount = SUGGESTED_WORD_COUNT - suggestions.length;
        const candidates = await words.listMostUsedWords(missingCount, excludedWordIds);
        if (candidates.length === 0) break;
        suggestions.push(...(await review.filterUnsavedWords(candidates)));
        excludedWordIds.push(...candidates.map((word) => word.id));
      }
      return suggestions;
    },

    listUnsavedItemWords: async (itemId) =>
      review.filterUnsavedWords(await words.listItemWords(itemId)),
  };
}
