import compact from "lodash/compact";
import partition from "lodash/partition";
import sortBy from "lodash/sortBy";

import type { DictionaryRepository } from "@/src/data/dictionary/dictionaryRepository";
import type { WordIndex } from "@/src/data/dictionary/wordIndex";
import { parseEnglishQuery } from "@/src/domain/dictionary/englishQuery";
import {
  getEnglishMatchCost,
  parseGloss,
  type TermForms,
} from "@/src/domain/dictionary/englishTerms";
import type { IndexedWord } from "@/src/domain/dictionary/types";
import { listToneOffsets } from "@/src/domain/dictionary/wordKeys";
import type { SearchQuery } from "@/src/domain/search/searchQuery";

/** A query without hanzi, which may be Jyutping, English or a loanword's spelling. */
type LatinQuery = { key: string; toneOffsets: string[]; english: TermForms[] };

/** Per database, so that the lexicon's partial matches leave room for the dictionary's exact ones. */
export const PARTIAL_MATCH_LIMIT = 50;
const RERANKED_MATCH_COUNT = 12;
const MIN_COMPLETED_TERM_LENGTH = 4;
const COMPLETION_LIMIT = 10;

/** Adds "restaurant" to the forms of "restau", a last word that is still being typed. */
async function completeLastTerm(
  dictionary: DictionaryRepository,
  query: TermForms[],
): Promise<TermForms[]> {
  const lastForms = query.at(-1);
  if (!lastForms || lastForms[0].length < MIN_COMPLETED_TERM_LENGTH) return query;
  const completions = await dictionary.listTerms(lastForms[0], COMPLETION_LIMIT);
  if (completions[0] === lastForms[0]) return query;
  return [...query.slice(0, -1), [...lastForms, ...completions]];
}

export async function parseLatinQuery(
  dictionary: DictionaryRepository,
  query: SearchQuery,
): Promise<LatinQuery> {
  return {
    key: query.unspacedTerms,
    toneOffsets: listToneOffsets(query.typedText),
    english: await completeLastTerm(dictionary, parseEnglishQuery(query.spacedTerms)),
  };
}

function hasSense(row: IndexedWord, term: string): boolean {
  return parseGloss(row.english).some(({ terms }) => terms.join(" ") === term);
}

/** The index is ordered for one form at a time, so phrases and inflections need a second pass. */
function rerankTranslations<Row extends IndexedWord>(rows: Row[], query: TermForms[]): Row[] {
  if (rows.length === 0 || (query.length === 1 && hasSense(rows[0], query[0][0]))) return rows;
  const leadingRows = sortBy(rows.slice(0, RERANKED_MATCH_COUNT), (row) =>
    getEnglishMatchCost(parseGloss(row.english), row.rank, query),
  );
  return [...leadingRows, ...rows.slice(RERANKED_MATCH_COUNT)];
}

/** Returns the matches in one database, best first. A word may occur more than once. */
export async function matchLatinQuery<Row extends IndexedWord>(
  index: WordIndex<Row>,
  { key, toneOffsets, english }: LatinQuery,
): Promise<Row[]> {
  const [readingRows, englishRows] = await Promise.all([
    index.findByPrefix("reading", key, PARTIAL_MATCH_LIMIT),
    index.findByEnglish(english, PARTIAL_MATCH_LIMIT),
  ]);
  const hasTypedTones = (row: Row): boolean =>
    toneOffsets.every((toneOffset) => listToneOffsets(row.jyutping).includes(toneOffset));
  const [readings, longerReadings] = partition(readingRows, "isExact");
  const [exactReadings, otherToneReadings] = partition(readings, hasTypedTones);
  const partialReadings = [...longerReadings.filter(hasTypedTones), ...otherToneReadings];
  const translations = rerankTranslations(englishRows, english);
  if (toneOffsets.length > 0) return [...exactReadings, ...partialReadings, ...translations];

  // "man" and "sing" are both Jyutping and English, so the two kinds of match alternate.
  const pairCount = Math.max(exactReadings.length, translations.length);
  const pairs = Array.from({ length: pairCount }, (_, pairIndex) =>
    sortBy(compact([exactReadings.at(pairIndex), translations.at(pairIndex)]), "rank"),
  );
  return [...pairs.flat(), ...partialReadings];
}
