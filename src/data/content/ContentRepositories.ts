import type {
  Category,
  CategoryCounts,
  ContentItem,
  ItemFilter,
  ItemSearchResult,
  ItemSummary,
  JyutpingUnit,
  Segment,
  ToneSet,
  Word,
} from "@/src/domain/content/types";

export type ItemRepository = {
  getCategoryCounts(): Promise<CategoryCounts>;
  /** Counts `itemIds` per category. Ids that the pack lacks are ignored. */
  countItemsByCategory(itemIds: string[]): Promise<CategoryCounts>;
  /** Returns every matching item, in course order. */
  listItems(filter: ItemFilter): Promise<ItemSummary[]>;
  /** Returns at most SEARCH_RESULT_LIMIT items, exact matches first. */
  searchItems(query: string, filter: ItemFilter): Promise<ItemSearchResult[]>;
  /** Returns the topics of `category` in order of first use. */
  listTopics(category: Category): Promise<string[]>;
  /** Ids that the pack lacks have no entry in the result. */
  getItemSummaries(itemIds: string[]): Promise<Map<string, ItemSummary>>;
  getItem(itemId: string): Promise<ContentItem | null>;
};

export type WordRepository = {
  /** Returns every reading of each spelling in `headwords`, the default reading first. */
  findWords(headwords: string[]): Promise<Word[]>;
  /** Ids that the pack lacks have no entry in the result. */
  getWords(wordIds: string[]): Promise<Map<string, Word>>;
  /** Returns the distinct words of an item in order of first use. */
  listItemWords(itemId: string): Promise<Word[]>;
  /** Returns the word ids of the mostUsed category, most frequent first. */
  listMostUsedWordIds(): Promise<string[]>;
  /** Returns lesson sentences that use the word, easiest first. */
  listExampleSegments(wordId: string, limit: number): Promise<Segment[]>;
};

export type PronunciationRepository = {
  listUnits(): Promise<JyutpingUnit[]>;
  listToneSets(): Promise<ToneSet[]>;
  /** Returns the usual readings of each traditional or simplified character in `text`. */
  getCharacterReadings(text: string): Promise<Map<string, string[]>>;
};

export type ContentRepositories = {
  items: ItemRepository;
  words: WordRepository;
  pronunciation: PronunciationRepository;
};
