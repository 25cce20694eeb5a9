import { listCharacterOptions } from "@/src/domain/search/characterOptions";
import { listKeywordPatterns } from "@/src/domain/search/keywords";
import { TOPIC_PREFIX } from "@/src/domain/search/searchEntry";
import type { SearchQuery } from "@/src/domain/search/searchQuery";

import {
  matchAll,
  matchAny,
  matchEnglishWord,
  matchGlob,
  matchSubstring,
  matchSyllables,
  matchWholeText,
  NO_MATCH,
  restrictToTitles,
} from "./entryConditions";
import type { SqlCondition } from "./itemSql";

/** Conditions on `search_entry AS entry`. */
export type SearchConditions = {
  /** Holds for every match. */
  match: SqlCondition;
  /** Best first. A match that meets none of them ranks last. */
  tiers: SqlCondition[];
};

/** A shorter query occurs inside a word of nearly every sentence. */
const MIN_INFIX_LENGTH = 3;

/** Brackets also escape the asterisk, the only GLOB wildcard that a search term can contain. */
function createCharacterPattern(options: string[]): string {
  return options.length > 1 || options[0] === "*" ? `[${options.join("")}]` : options[0];
}

/** Ranks every match of the text as typed above those that read it as an informal spelling. */
export function createHanziConditions({ unspacedTerms }: SearchQuery): SearchConditions {
  const exactMatch = matchWholeText("hanzi", unspacedTerms);
  const literalMatch = matchSubstring("hanzi", unspacedTerms);
  const pattern = listCharacterOptions(unspacedTerms).map(createCharacterPattern).join("");
  if (pattern === unspacedTerms) return { match: literalMatch, tiers: [exactMatch] };

  return {
    match: matchGlob("hanzi", `*${pattern}*`),
    tiers: [exactMatch, literalMatch, matchGlob("hanzi", pattern)],
  };
}

/**
 * Ranks exact matches, then whole words or syllables, then prefixes and topics, then the rest.
 * Reads the titles' topics only if `isTopicPrefix`, because that adds a quarter to the scan.
 */
export function createLatinConditions(
  { unspacedTerms, spacedTerms, senseKey }: SearchQuery,
  isTopicPrefix: boolean,
): SearchConditions {
  const wholeSyllables = matchSyllables(unspacedTerms, "[A-Z.]*");
  const syllablePrefix = matchSyllables(unspacedTerms, "*");
  const exactMatch = matchAny(
    matchSubstring("english_senses", `|${senseKey}|`),
    matchWholeText("toneless_jyutping", `${unspacedTerms}.`),
    matchWholeText("hanzi", unspacedTerms),
  );
  const wordMatch = matchAny(wholeSyllables, matchSubstring("english", ` ${spacedTerms} `));
  const prefixMatch = matchAny(syllablePrefix, matchEnglishWord([` ${spacedTerms}`]));
  const infixMatch = matchAny(syllablePrefix, matchSubstring("english", spacedTerms));

  if (spacedTerms.length >= MIN_INFIX_LENGTH) {
    const topicMatch = isTopicPrefix
      ? restrictToTitles(matchSubstring("english_senses", TOPIC_PREFIX + spacedTerms))
      : NO_MATCH;
    return {
      match: matchAny(infixMatch, topicMatch),
      tiers: [exactMatch, wordMatch, matchAny(prefixMatch, topicMatch)],
    };
  }
  // One letter starts a word in most segments, and ranking them all would exceed a frame.
  const match = /^[a-z]$/.test(spacedTerms) ? restrictToTitles(prefixMatch) : prefixMatch;
  return { match, tiers: [exactMatch, wordMatch] };
}

/**
 * Matches every content word of `query`, in any order and form. The typed forms rank first, and
 * among them the entries with the query's first word ("I’m lost" for "I am lost"). Returns null
 * for a query without content words.
 */
export function createKeywordConditions(query: SearchQuery): SearchConditions | null {
  const keywordPatterns = listKeywordPatterns(query);
  if (keywordPatterns.length === 0) return null;

  const typedMatch = matchAll(
    ...keywordPatterns.map(([typedPattern]) => matchSubstring("english", typedPattern)),
  );
  const firstWordMatch = matchSubstring("english", ` ${query.spacedTerms.split(" ")[0]} `);
  return {
    match: matchAll(...keywordPatterns.map(matchEnglishWord)),
    tiers: [matchAll(typedMatch, firstWordMatch), typedMatch],
  };
}
