import groupBy from "lodash/groupBy";
import sortBy from "lodash/sortBy";
import uniq from "lodash/uniq";
import type { Database } from "sql.js";

import { loadSqlJsDatabase } from "@/scripts/shared/sqlJsDatabase";
import { listEnglishTerms, removeParentheses } from "@/src/domain/dictionary/englishTerms";
import { createReadingKey, createSpellingKey } from "@/src/domain/dictionary/wordKeys";
import type { SqlValue } from "@/src/platform/database/SqlDatabase";

import type { SourceEntry } from "./createEntries";

const SCHEMA = `
  CREATE TABLE entry (
    id INTEGER PRIMARY KEY, -- Ascends from the commonest word.
    hanzi TEXT NOT NULL,
    jyutping TEXT NOT NULL,
    alternative_readings TEXT NOT NULL, -- One per line.
    senses TEXT NOT NULL -- One per line.
  );
  CREATE TABLE entry_key (
    key TEXT NOT NULL, -- A spelling key or a reading key.
    entry_id INTEGER NOT NULL,
    PRIMARY KEY (key, entry_id)
  ) WITHOUT ROWID;
  CREATE TABLE english_term (
    term TEXT PRIMARY KEY,
    entry_ids TEXT NOT NULL -- JSON array, best match first.
  ) WITHOUT ROWID;
`;

function listKeys(entry: SourceEntry): string[] {
  const spellingKeys = [entry.hanzi, ...entry.simplifiedSpellings].map(createSpellingKey);
  // Characters without senses would crowd the results for every syllable.
  const readingKeys = entry.senses.length > 0 ? [createReadingKey(entry.jyutping)] : [];
  return uniq([...spellingKeys, ...readingKeys]);
}

function createTermRows(entries: SourceEntry[]): SqlValue[][] {
  const postings = entries.flatMap((entry, id) => {
    if (entry.isReference) return [];
    const senses = entry.senses.flatMap((sense) => (removeParentheses(sense) || sense).split(";"));
    return senses
      .map(listEnglishTerms)
      .flatMap((terms) => terms.map((term) => ({ term, id, termCount: terms.length })));
  });
  return Object.entries(groupBy(postings, "term")).map(([term, termPostings]) => [
    term,
    JSON.stringify(uniq(sortBy(termPostings, "termCount").map(({ id }) => id))),
  ]);
}

function insertRows(database: Database, table: string, rows: SqlValue[][]): void {
  const statement = database.prepare(`INSERT INTO ${table} VALUES (${rows[0].map(() => "?")})`);
  for (const row of rows) statement.run(row);
  statement.free();
}

/** Returns the bytes of a SQLite file that holds `entries` and their search indexes. */
export async function serializeDictionary(entries: SourceEntry[]): Promise<Uint8Array> {
  const entryRows = entries.map((entry, id) => [
    id,
    entry.hanzi,
    entry.jyutping,
    entry.alternativeReadings.join("\n"),
    entry.senses.join("\n"),
  ]);
  const keyRows = entries.flatMap((entry, id) => listKeys(entry).map((key) => [key, id]));

  const database = await loadSqlJsDatabase();
  database.exec(`${SCHEMA} BEGIN;`);
  insertRows(database, "entry", entryRows);
  insertRows(database, "entry_key", keyRows);
  insertRows(database, "english_term", createTermRows(entries));
  database.exec("COMMIT; VACUUM;");
  const bytes = database.export();
  database.close();
  return bytes;
}
