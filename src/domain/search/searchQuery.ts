import { containsHanzi } from "@/src/domain/text/hanzi";

import { cleanQuery } from "./cleanQuery";
import { getSenseKey, splitTerms } from "./searchTerms";

export const SEARCH_RESULT_LIMIT = 200;

/** Longer than any lesson sentence or its translation, in UTF-16 code units. */
const MAX_QUERY_LENGTH = 500;

/** A learner's query, normalised like the fields of a SearchEntry. */
export type SearchQuery = {
  hasHanzi: boolean;
  /** The terms without spaces, for hanzi and Jyutping. */
  unspacedTerms: string;
  /** The terms with one space between them, for English. */
  spacedTerms: string;
  senseKey: string;
  /** The unspaced query with its tone digits and characters as typed, which orders equal matches. */
  typedText: string;
};

/** Returns null for a query that can match nothing: blank, punctuation only, or too long. */
export function parseSearchQuery(queryText: string): SearchQuery | null {
  if (queryText.length > MAX_QUERY_LENGTH) return null;

  const text = cleanQuery(queryText);
  const terms = splitTerms(text);
  if (terms.length === 0) return null;

  const unspacedTerms = terms.join("");
  return {
    hasHanzi: containsHanzi(unspacedTerms),
    unspacedTerms,
    spacedTerms: terms.join(" "),
    senseKey: getSenseKey(terms),
    typedText: text.replace(/\s/g, ""),
  };
}
