import { randomUUID } from "node:crypto";

import type { SqlDatabase, SqlValue } from "@/src/platform/database/SqlDatabase";
import { migrateUserDatabase } from "@/src/storage/migrations/migrateUserDatabase";

type Columns = Record<string, SqlValue>;

/** Local time, an hour before the app driver's clock. */
const TIMESTAMP = new Date("2027-01-08T08:00:00").toISOString();

export const SESSION_CHARACTERS = [..."一二三四五六七八九十"];
const SESSION_TONES = [1, 6, 1, 3, 5, 6, 1, 3, 2, 6];

export async function insertRow(database: SqlDatabase, tableName: string, columns: Columns) {
  await migrateUserDatabase(database);
  const columnNames = Object.keys(columns);
  await database.runStatement(
    `INSERT INTO ${tableName} (${columnNames}) VALUES (${columnNames.map(() => "?")})`,
    Object.values(columns),
  );
}

export async function countRows(database: SqlDatabase, tableName: string) {
  return (await database.queryRows(`SELECT 1 FROM ${tableName}`)).length;
}

export function insertFavorite(database: SqlDatabase, itemId: string, createdAt = TIMESTAMP) {
  return insertRow(database, "favorite", { item_id: itemId, created_at: createdAt });
}

export function insertNote(database: SqlDatabase, itemId: string, text: string) {
  const columns = { id: randomUUID(), item_id: itemId, text, updated_at: TIMESTAMP };
  return insertRow(database, "note", columns);
}

export function insertStudiedItem(database: SqlDatabase, itemId: string) {
  return insertRow(database, "progress", {
    item_id: itemId,
    studied: 1,
    last_opened_at: TIMESTAMP,
  });
}

export function insertSpeakingAttempt(database: SqlDatabase, overrides: Columns = {}) {
  return insertRow(database, "speaking_attempt", {
    id: randomUUID(),
    target_text: "你好",
    recognized_text: "你好",
    score: 100,
    created_at: TIMESTAMP,
    ...overrides,
  });
}

/** Inserts ten answers. Only the fifth is wrong: tone 2 for 五. */
export async function insertToneSession(database: SqlDatabase, overrides: Columns = {}) {
  const sessionId = randomUUID();
  for (const [index, char] of SESSION_CHARACTERS.entries()) {
    await insertRow(database, "tone_attempt", {
      id: randomUUID(),
      session_id: sessionId,
      exercise: "numbers",
      question_index: index,
      char,
      correct_tone: SESSION_TONES[index],
      chosen_tone: char === "五" ? 2 : SESSION_TONES[index],
      created_at: TIMESTAMP,
      ...overrides,
    });
  }
}

export function insertToneCoachAttempt(database: SqlDatabase, overrides: Columns = {}) {
  return insertRow(database, "tone_coach_attempt", {
    id: randomUUID(),
    hanzi: "市",
    jyutping: "si5",
    target_tone: 5,
    heard_tone: 5,
    created_at: TIMESTAMP,
    ...overrides,
  });
}
