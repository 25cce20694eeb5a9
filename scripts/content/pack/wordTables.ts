import countBy from "lodash/countBy";
import sortBy from "lodash/sortBy";
import uniq from "lodash/uniq";
import uniqBy from "lodash/uniqBy";

import {
  type Course,
  type CourseItem,
  type CourseSegment,
  type LexiconWord,
  listMostUsedWords,
  listWordUses,
} from "@/scripts/content/source/Course";
import type { Tables } from "@/scripts/shared/tables";
import { createWordIndexTables } from "@/scripts/shared/wordIndex";
import { parseGloss } from "@/src/domain/dictionary/englishTerms";
import { listInformalSpellings } from "@/src/domain/text/informalSpellings";

const SENTENCE_END = /[。？！…][」』]?$/;

/**
 * Returns the distinct segments that show a word in context, easiest first. Phrases and lines of
 * the Classic follow every spoken sentence.
 */
export function rankExampleSegments(items: CourseItem[]): CourseSegment[] {
  const candidates = items.flatMap((item) =>
    item.segments.filter(({ words }) => words.length > 1).map((segment) => ({ item, segment })),
  );
  const segments = sortBy(candidates, [
    ({ item }) => item.category === "threeCharClassic",
    ({ segment }) => !SENTENCE_END.test(segment.hanzi),
    ({ item }) => item.level,
    ({ segment }) => segment.words.length,
  ]).map(({ segment }) => segment);
  return uniqBy(segments, (segment) => segment.words.map((word) => word.id).join());
}

/** Maps each word's id to its one-based position in `words`. */
function numberWords(words: LexiconWord[]): Record<string, number> {
  return Object.fromEntries(words.map((word, index) => [word.id, index + 1]));
}

export function createWordTables(
  { words, items }: Course,
  rankedExamples: CourseSegment[],
): Tables {
  const mostUsedRanks = numberWords(listMostUsedWords(items));
  const useCounts = countBy(listWordUses(items), "id");
  const rankedWords = sortBy(words, [
    (word) => mostUsedRanks[word.id] ?? Infinity,
    (word) => -(useCounts[word.id] ?? 0),
  ]);
  const wordNumbers = numberWords(rankedWords);

  function listWordNumbers(segments: CourseSegment[]): number[] {
    return uniq(segments.flatMap((segment) => segment.words.map((word) => wordNumbers[word.id])));
  }

  return {
    word: words.map((word) => ({
      number: wordNumbers[word.id],
      id: word.id,
      hanzi: word.hanzi,
      jyutping: word.jyutping,
      english: word.english,
      register: word.register,
      note: word.note,
      speech_text: word.speechText,
      is_default: Number(word.isDefault),
      use_count: useCounts[word.id] ?? 0,
      most_used_rank: mostUsedRanks[word.id] ?? null,
    })),
    ...createWordIndexTables(
      words.map((word) => ({
        number: wordNumbers[word.id],
        spellings: [word.hanzi, ...listInformalSpellings(word)],
        readings: [word.jyutping],
        senses: parseGloss(word.english),
      })),
    ),
    item_word: items.flatMap((item, order) =>
      listWordNumbers(item.segments).map((wordNumber, wordIndex) => ({
        item_order: order,
        word_index: wordIndex,
        word_number: wordNumber,
      })),
    ),
    word_example: rankedExamples.flatMap((segment, rank) =>
      listWordNumbers([segment]).map((wordNumber) => ({
        word_number: wordNumber,
        example_rank: rank,
      })),
    ),
  };
}
