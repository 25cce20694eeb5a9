import groupBy from "lodash/groupBy";
import sortBy from "lodash/sortBy";
import uniq from "lodash/uniq";

import { getEnglishMatchCost, type SenseTerms } from "@/src/domain/dictionary/englishTerms";
import { getReadingKey, getSpellingKey } from "@/src/domain/dictionary/wordKeys";
import { containsHanzi } from "@/src/domain/text/hanzi";

import type { Row, Tables } from "./tables";

type WordIndexInput = {
  /** The key of the database's `word` table, which ascends from the commonest word. */
  number: number;
  spellings: string[];
  readings: string[];
  senses: SenseTerms[];
};

/** The search tables of both content.db and dictionary.db. */
export const WORD_INDEX_SCHEMA = `
CREATE TABLE word_spelling (
  key TEXT NOT NULL, -- folded hanzi
  word_number INTEGER NOT NULL,
  PRIMARY KEY (key, word_number)
) WITHOUT ROWID;

CREATE TABLE word_reading (
  key TEXT NOT NULL, -- Jyutping without tones or spaces, or a Latin spelling such as "chur"
  word_number INTEGER NOT NULL,
  PRIMARY KEY (key, word_number)
) WITHOUT ROWID;

CREATE TABLE word_term (
  term TEXT PRIMARY KEY, -- an English word
  word_numbers TEXT NOT NULL -- JSON, best match first
);
`;

function createTermRows(words: WordIndexInput[]): Row[] {
  const postings = words.flatMap(({ number, senses }) =>
    uniq(senses.flatMap((sense) => [...sense.terms, ...sense.noteTerms])).map((term) => ({
      term,
      number,
      cost: getEnglishMatchCost(senses, number, [[term]]),
    })),
  );
  return Object.entries(groupBy(postings, "term")).map(([term, termPostings]) => ({
    term,
    word_numbers: JSON.stringify(sortBy(termPostings, "cost").map(({ number }) => number)),
  }));
}

function createKeyRows(wordNumber: number, keys: string[]): Row[] {
  return uniq(keys).map((key) => ({ key, word_number: wordNumber }));
}

function listReadingKeys({ readings, spellings }: WordIndexInput): string[] {
  const loanwords = spellings.filter((spelling) => !containsHanzi(spelling));
  return [...readings.map(getReadingKey), ...loanwords.map(getSpellingKey)];
}

export function createWordIndexTables(words: WordIndexInput[]): Tables {
  return {
    word_spelling: words.flatMap(({ number, spellings }) =>
      createKeyRows(number, spellings.map(getSpellingKey)),
    ),
    word_reading: words.flatMap((word) => createKeyRows(word.number, listReadingKeys(word))),
    word_term: createTermRows(words),
  };
}
