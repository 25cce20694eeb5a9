import { statSync } from "node:fs";

import { DICTIONARY_DATABASE_PATH } from "@/scripts/shared/paths";
import { openDatabaseFile } from "@/scripts/shared/sqlJsDatabase";

async function listGlosses() {
  const database = await openDatabaseFile(DICTIONARY_DATABASE_PATH);
  const rows = await database.queryRows<{ english: string }>(
    "SELECT english FROM word WHERE english != ''",
  );
  return rows.map((row) => row.english);
}

test("dictionary.db is at most 20 MB", () => {
  expect(statSync(DICTIONARY_DATABASE_PATH).size).toBeLessThanOrEqual(20_000_000);
});

test("dictionary.db defines at least 120,000 headwords", async () => {
  expect((await listGlosses()).length).toBeGreaterThanOrEqual(120_000);
});

test("no sense keeps pinyin or CC-CEDICT mark-up", async () => {
  expect((await listGlosses()).filter((gloss) => /\[\w|\||CL:|\bpr\./.test(gloss))).toEqual([]);
});
