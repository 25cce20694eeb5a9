import type { SqlReader } from "@/src/platform/database/SqlDatabase";

import { LABELLED_ITEM_ID } from "./testPacks";

const ITEM_ID = `'${LABELLED_ITEM_ID}'`;
const TIMESTAMP = "'2026-01-01T00:00:00.000Z'";

export const INSERT_USER_RECORDS = `
  INSERT INTO favorite (item_id, created_at) VALUES (${ITEM_ID}, ${TIMESTAMP});
  INSERT INTO note (id, item_id, text, updated_at) VALUES ('n1', ${ITEM_ID}, '搭𨋢', ${TIMESTAMP});
  INSERT INTO progress (item_id, studied, last_opened_at) VALUES (${ITEM_ID}, 1, ${TIMESTAMP});
  INSERT INTO played_segment (item_id, segment_index) VALUES (${ITEM_ID}, 0);
  INSERT INTO heard_unit (unit_id) VALUES ('initial-b');
  INSERT INTO identified_number (char) VALUES ('三');
  INSERT INTO speaking_attempt (id, target_text, recognized_text, score, created_at)
    VALUES ('s1', '你好', '你好', 100, ${TIMESTAMP});
  INSERT INTO tone_attempt
    (id, session_id, exercise, question_index, char, correct_tone, chosen_tone, created_at)
    VALUES ('t1', 'session1', 'numbers', 0, '三', 1, 1, ${TIMESTAMP});
  INSERT INTO setting (name, value) VALUES ('theme', '"dark"');
`;

/** Returns the rows of every table except content_pack, by table name. */
export async function readUserRecords(database: SqlReader) {
  const tables = await database.queryRows<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name != 'content_pack'",
  );
  const records: Record<string, unknown[]> = {};
  for (const { name } of tables) records[name] = await database.queryRows(`SELECT * FROM ${name}`);
  return records;
}
