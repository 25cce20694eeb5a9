import uniqBy from "lodash/uniqBy";

import type { DictionaryEntry } from "@/src/data/dictionary/dictionaryRepository";
import type { Word, WordReading } from "@/src/domain/content/types";
import type { WordSummary } from "@/src/domain/dictionary/types";

import type { WordSources } from "./WordSources";

/** What both databases hold for a set of spellings. */
type Definitions = { lexiconWords: Word[]; entries: Map<string, DictionaryEntry> };

const SUMMARY_SENSE_COUNT = 3;

export async function loadDefinitions(
  { lexicon, dictionary }: WordSources,
  headwords: string[],
): Promise<Definitions> {
  const [lexiconWords, entries] = await Promise.all([
    lexicon.findWords(headwords),
    dictionary.getEntries(headwords),
  ]);
  return { lexiconWords, entries };
}

export function summarizeLexiconWord(word: Omit<WordSummary, "source">): WordSummary {
  const { hanzi, jyutping, english, register } = word;
  return { hanzi, jyutping, english, register, source: "lexicon" };
}

export function summarizeDictionaryWord(
  { hanzi, jyutping }: WordReading,
  senses: string[],
): WordSummary {
  return { hanzi, jyutping, english: senses.join("; "), register: null, source: "dictionary" };
}

export function findLexiconWord(words: Word[], { hanzi, jyutping }: WordReading): Word | undefined {
  return words.find((word) => word.hanzi === hanzi && word.jyutping === jyutping);
}

/** Gives each distinct reading the lexicon's gloss for it, or else the dictionary's first senses. */
export function summarizeReadings(
  definitions: Definitions,
  readings: WordReading[],
): WordSummary[] {
  return uniqBy(readings, ({ hanzi, jyutping }) => hanzi + jyutping).map((reading) => {
    const lexiconWord = findLexiconWord(definitions.lexiconWords, reading);
    if (lexiconWord) return summarizeLexiconWord(lexiconWord);
    const senses = definitions.entries.get(reading.hanzi)?.senses ?? [];
    return summarizeDictionaryWord(reading, senses.slice(0, SUMMARY_SENSE_COUNT));
  });
}
