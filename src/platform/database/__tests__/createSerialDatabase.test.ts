import { openMemoryDatabase } from "@/scripts/shared/sqlJsDatabase";

async function createDatabase() {
  const database = await openMemoryDatabase();
  await database.runScript("CREATE TABLE note (text TEXT)");
  return database;
}

async function insertThenFail(transaction) {
  await transaction.runStatement("INSERT INTO note VALUES ('discarded')");
  throw new Error("operation failed");
}

test("rolls back a transaction whose operation rejects", async () => {
  const database = await createDatabase();

  await expect(database.runTransaction(insertThenFail)).rejects.toThrow("operation failed");

  expect(await database.queryRows("SELECT text FROM note")).toEqual([]);
});

test("keeps a concurrent statement out of a transaction that rolls back", async () => {
  const database = await createDatabase();

  await Promise.allSettled([
    database.runTransaction(insertThenFail),
    database.runStatement("INSERT INTO note VALUES ('kept')"),
  ]);

  expect(await database.queryRows("SELECT text FROM note")).toEqual([{ text: "kept" }]);
});

test("strips NUL and lone surrogates from bound text and keeps surrogate pairs", async () => {
  const database = await createDatabase();

  await database.runStatement("INSERT INTO note VALUES (?)", ["搭\0\uD860𨋢\uDC00"]);

  expect(await database.queryRows("SELECT text FROM note")).toEqual([{ text: "搭𨋢" }]);
});

test("finishes a pending query before closing", async () => {
  const database = await createDatabase();

  const [rows] = await Promise.all([database.queryRows("SELECT 1 AS value"), database.close()]);

  expect(rows).toEqual([{ value: 1 }]);
});
