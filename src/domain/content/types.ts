import type { Tone } from "@/src/domain/jyutping/tones";

/** In the order of the library on Home. */
export const CATEGORIES = [
  "mostUsed",
  "character",
  "phrase",
  "miniStory",
  "story",
  "article",
  "sentence",
  "dialogue",
  "tongueTwister",
  "hkSlang",
  "genZSlang",
  "reduplication",
  "threeCharClassic",
] as const;
export type Category = (typeof CATEGORIES)[number];
export type CategoryCounts = Record<Category, number>;

/** Categories whose first segment is the title itself; the remaining segments are examples. */
export const HEADWORD_CATEGORIES: readonly Category[] = [
  "mostUsed",
  "character",
  "phrase",
  "sentence",
  "hkSlang",
  "genZSlang",
  "reduplication",
];

export const LEVELS = [1, 2, 3] as const;
export type Level = (typeof LEVELS)[number];

export const REDUPLICATION_PATTERNS = ["AAB", "ABB", "AABB", "ABAB"] as const;
type ReduplicationPattern = (typeof REDUPLICATION_PATTERNS)[number];

export const REGISTERS = ["slang", "rude", "formal", "literary"] as const;
export type Register = (typeof REGISTERS)[number];

export const DIALOGUE_ROLES = ["A", "B"] as const;
export type DialogueRole = (typeof DIALOGUE_ROLES)[number];

/** A word, or a run of text between words such as punctuation. */
export type Token = {
  text: string;
  /** Space-separated syllables. Empty when the text has no reading. */
  jyutping: string;
  /** The spelling under which the lexicon or dictionary lists the word. Null for other text. */
  headword: string | null;
};

export type Expression = {
  hanzi: string;
  jyutping: string;
  english: string;
  /** Spoken instead of `hanzi` where a voice would guess another reading. */
  speechText: string | null;
};

export type Segment = Expression & {
  id: string;
  itemId: string;
  index: number;
  speaker: DialogueRole | null;
  tokens: Token[];
};

export type Word = Expression & {
  id: string;
  register: Register | null;
  note: string | null;
};

export type WordReading = Pick<Word, "hanzi" | "jyutping">;

export type ItemSummary = {
  id: string;
  category: Category;
  /** Hanzi. */
  title: string;
  jyutping: string;
  english: string;
  level: Level;
  keyChar: string | null;
};

export type ContentItem = ItemSummary & {
  pattern: ReduplicationPattern | null;
  topic: string | null;
  register: Register | null;
  literalMeaning: string | null;
  note: string | null;
  segments: Segment[];
};

/** An omitted field matches every item. */
export type ItemFilter = {
  category?: Category;
  level?: Level;
  pattern?: ReduplicationPattern;
  topic?: string;
};

export type ItemSearchResult = ItemSummary & {
  /** The first of the best-matching segments, or null when the title matches as well. */
  matchedSegment: Pick<Segment, "index" | "hanzi" | "jyutping" | "english"> | null;
};

export type JyutpingUnitKind = "initial" | "final" | "tone";

export type JyutpingUnit = {
  id: string;
  kind: JyutpingUnitKind;
  symbol: string;
  hint: string;
  examples: Expression[];
  toneNumber: Tone | null;
};

export type ToneWord = Expression & { tone: Tone };

/** One-syllable words that differ only in tone. */
export type ToneSet = {
  /** The shared syllable, without a tone digit. */
  syllable: string;
  words: ToneWord[];
};

export type PackInfo = { version: number; itemCount: number };
