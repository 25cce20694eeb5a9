import type { WordRepository } from "@/src/data/content/wordRepository";
import type { Segment, Word, WordReading } from "@/src/domain/content/types";

import { findLexiconWord } from "./wordSummaries";

const EXAMPLE_LIMIT = 5;

export type LexiconEntry = { word: Word; examples: Segment[] };

export async function loadLexiconEntry(
  words: WordRepository,
  reading: WordReading,
): Promise<LexiconEntry | null> {
  const word = findLexiconWord(await words.findWords([reading.hanzi]), reading);
  if (!word) return null;
  return { word, examples: await words.listExampleSegments(word.id, EXAMPLE_LIMIT) };
}
