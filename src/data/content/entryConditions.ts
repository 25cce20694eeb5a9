import { TITLE_SEGMENT_INDEX } from "@/src/domain/search/searchEntry";

import type { SqlCondition } from "./itemSql";

/** A column of `search_entry AS entry`. SearchEntry describes their formats. */
type EntryColumn = "hanzi" | "toneless_jyutping" | "english" | "english_senses";

export const NO_MATCH: SqlCondition = { sql: "FALSE", parameters: [] };

/** Jyutping has no q, r, v or x, and no syllable starts with a consonant pair such as "th". */
const NON_JYUTPING = /[^a-z]|[qrvx]|^[bcdfjlpstwz][^aeiouy]/;

function joinConditions(operator: "AND" | "OR", conditions: SqlCondition[]): SqlCondition {
  return {
    sql: `(${conditions.map((condition) => condition.sql).join(` ${operator} `)})`,
    parameters: conditions.flatMap((condition) => condition.parameters),
  };
}

export function matchAny(...conditions: SqlCondition[]): SqlCondition {
  return joinConditions("OR", conditions);
}

export function matchAll(...conditions: SqlCondition[]): SqlCondition {
  return joinConditions("AND", conditions);
}

/** Ignores letter case. */
export function matchWholeText(column: EntryColumn, text: string): SqlCondition {
  return { sql: `entry.${column} = ? COLLATE NOCASE`, parameters: [text] };
}

export function matchSubstring(column: EntryColumn, text: string): SqlCondition {
  return { sql: `instr(entry.${column}, ?)`, parameters: [text] };
}

/** Without the unary plus, SQLite compiles the statement a second time after binding `pattern`. */
export function matchGlob(column: EntryColumn, pattern: string): SqlCondition {
  return { sql: `entry.${column} GLOB +?`, parameters: [pattern] };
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
export function matchEnglishWord(patterns: string[]): SqlCondition {
  return matchAll(
    matchSubstring("english", getCommonPrefix(patterns).trimStart()),
    matchAny(...patterns.map((pattern) => matchSubstring("english", pattern))),
  );
}

/** Matches `letters` from the start of a syllable, followed by the GLOB pattern `suffix`. */
export function matchSyllables(letters: string, suffix: string): SqlCondition {
  if (NON_JYUTPING.test(letters)) return NO_MATCH;
  const pattern = [...letters]
    .map((letter, index) =>
      index === 0 ? letter.toUpperCase() : `[${letter}${letter.toUpperCase()}]`,
    )
    .join("");
  return matchGlob("toneless_jyutping", `*${pattern}${suffix}`);
}

export function restrictToTitles({ sql, parameters }: SqlCondition): SqlCondition {
  return { sql: `(entry.segment_index = ${TITLE_SEGMENT_INDEX} AND ${sql})`, parameters };
}
