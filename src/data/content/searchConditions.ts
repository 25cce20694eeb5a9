import { listKeywordPatterns } from "@/src/domain/search/keywords";
import { TITLE_SEGMENT_INDEX, TOPIC_PREFIX } from "@/src/domain/search/searchEntry";
import type { SearchQuery } from "@/src/domain/search/searchQuery";

import type { SqlCondition } from "./itemSql";

/** Conditions on `search_entry AS entry`. SearchEntry describes the format of its columns. */
export type SearchConditions = {
  /** Holds for every match. */
  match: SqlCondition;
  /** Best first. A match that meets none of them ranks last. */
  tiers: SqlCondition[];
};

/** A shorter query occurs inside a word of nearly every sentence. */
const MIN_INFIX_LENGTH = 3;

const NO_MATCH: SqlCondition = { sql: "FALSE", parameters: [] };

function joinConditions(operator: "AND" | "OR", conditions: SqlCondition[]): SqlCondition {
  return {
    sql: `(${conditions.map((condition) => condition.sql).join(` ${operator} `)})`,
    parameters: conditions.flatMap((condition) => condition.parameters),
  };
}

function matchAny(...conditions: SqlCondition[]): SqlCondition {
  return joinConditions("OR", conditions);
}

function matchSubstring(column: string, text: string): SqlCondition {
  return { sql: `instr(entry.${column}, ?)`, parameters: [text] };
}

function getCommonPrefix(texts: string[]): string {
  let prefix = texts[0];
  for (const text of texts) {
    while (!text.startsWith(prefix)) prefix = prefix.slice(0, -1);
  }
  return prefix;
}

/**
 * Matches any of the substrings `patterns` in the English. One search for their common prefix
 * rejects most entries first. It omits the leading space, because instr() compares at each
 * occurrence of the first byte.
 */
function matchEnglishWord(patterns: string[]): SqlCondition {
  return joinConditions("AND", [
    matchSubstring("english", getCommonPrefix(patterns).trimStart()),
    matchAny(...patterns.map((pattern) => matchSubstring("english", pattern))),
  ]);
}

/** Matches `letters` from the start of a syllable, between the GLOB patterns `prefix` and `suffix`. */
function matchSyllables(prefix: string, letters: string, suffix: string): SqlCondition {
  if (!/^[a-z]+$/.test(letters)) return NO_MATCH;
  const pattern = [...letters]
    .map((letter, index) =>
      index === 0 ? letter.toUpperCase() : `[${letter}${letter.toUpperCase()}]`,
    )
    .join("");
  return { sql: "entry.toneless_jyutping GLOB ?", parameters: [prefix + pattern + suffix] };
}

function restrictToTitles({ sql, parameters }: SqlCondition): SqlCondition {
  return { sql: `(entry.segment_index = ${TITLE_SEGMENT_INDEX} AND ${sql})`, parameters };
}

/** Ranks exact matches, then whole words or syllables, then prefixes and topics, then the rest. */
export function createSearchConditions(query: SearchQuery): SearchConditions {
  const { hasHanzi, unspacedTerms, spacedTerms, senseKey } = query;
  const exactHanzi = { sql: "entry.hanzi = ?", parameters: [unspacedTerms] };
  if (hasHanzi) return { match: matchSubstring("hanzi", unspacedTerms), tiers: [exactHanzi] };

  const exactSyllables = matchSyllables("", unspacedTerms, ".");
  const wholeSyllables = matchSyllables("*", unspacedTerms, "[A-Z.]*");
  const syllablePrefix = matchSyllables("*", unspacedTerms, "*");
  const exactMatch = matchAny(
    matchSubstring("english_senses", `|${senseKey}|`),
    exactSyllables,
    exactHanzi,
  );
  const wordMatch = matchAny(matchSubstring("english", ` ${spacedTerms} `), wholeSyllables);
  const prefixMatch = matchAny(syllablePrefix, matchEnglishWord([` ${spacedTerms}`]));
  const infixMatch = matchAny(syllablePrefix, matchSubstring("english", spacedTerms));

  if (spacedTerms.length >= MIN_INFIX_LENGTH) {
    const topicMatch = restrictToTitles(
      matchSubstring("english_senses", TOPIC_PREFIX + spacedTerms),
    );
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

  const typedMatch = joinConditions(
    "AND",
    keywordPatterns.map(([typedPattern]) => matchSubstring("english", typedPattern)),
  );
  const firstWordMatch = matchSubstring("english", ` ${query.spacedTerms.split(" ")[0]} `);
  return {
    match: joinConditions("AND", keywordPatterns.map(matchEnglishWord)),
    tiers: [joinConditions("AND", [typedMatch, firstWordMatch]), typedMatch],
  };
}
