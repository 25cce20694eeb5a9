import type { Register, Word } from "@/src/domain/content/types";

/** Lexicon glosses describe spoken Cantonese; dictionary glosses, standard written Chinese. */
export type WordSource = "lexicon" | "dictionary";

/** One row of a word list. `hanzi` and `jyutping` are the arguments that open its word sheet. */
export type WordSummary = {
  hanzi: string;
  jyutping: string;
  /** Empty when only the reading is known. */
  english: string;
  register: Register | null;
  /** Where `english` comes from. */
  source: WordSource;
};

export type WordDetails = {
  hanzi: string;
  jyutping: string;
  /** The lexicon's word with this spelling and this reading. */
  lexiconWord: Word | null;
  /** CC-CEDICT's senses, which describe standard written Chinese. Surnames and variants are last. */
  writtenSenses: string[];
  /** The other readings of this spelling, the lexicon's first. */
  alternativeReadings: WordSummary[];
  /** The shorter words that make up the word. Empty when they would only repeat `characters`. */
  componentWords: WordSummary[];
  /** Each distinct hanzi with its reading inside the word. Empty for a single character. */
  characters: WordSummary[];
};

/** The columns that the lexicon and the dictionary share. */
export type IndexedWord = {
  /** Frequency rank within its own database, from 1. */
  rank: number;
  hanzi: string;
  jyutping: string;
  /** Senses, separated by semicolons or line breaks. */
  english: string;
};

/** A word whose folded spelling, `key`, occurs in a text. */
export type SpellingMatch = Omit<IndexedWord, "english"> & {
  key: string;
  source: WordSource;
  /** 1 for the reading that the spelling has unless its context calls for another. */
  isDefault: 0 | 1;
};
