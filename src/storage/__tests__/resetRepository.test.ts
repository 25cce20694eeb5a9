import type { SqlDatabase } from "@/src/platform/database/SqlDatabase";
import { createResetRepository } from "@/src/storage/resetRepository";
import { openUserDatabase } from "@/test/support/userDatabase";

/** A new table must be cleared by resetRepository or be listed here. */
const RETAINED_TABLES = ["content_pack", "setting"];

let database: SqlDatabase;
let tableNames: string[];

async function queryNames(sql: string) {
  return (await database.queryRows<{ name: string }>(sql)).map(({ name }) => name);
}

function listPopulatedTables() {
  return queryNames(
    tableNames.map((name) => `SELECT '${name}' AS name FROM ${name}`).join(" UNION "),
  );
}

// Gives every table of the current schema one row.
beforeEach(async () => {
  database = await openUserDatabase();
  await database.runScript("PRAGMA ignore_check_constraints = ON");
  tableNames = await queryNames(
    "SELECT name FROM sqlite_master WHERE type = 'table' ORDER BY name",
  );
  for (const tableName of tableNames) {
    const columnNames = await queryNames(`SELECT name FROM pragma_table_info('${tableName}')`);
    await database.runScript(`INSERT INTO ${tableName} VALUES (${columnNames.map(() => 1)})`);
  }
});

test("a full reset clears every table that is not explicitly retained", async () => {
  await createResetRepository(database).resetProgress({ includesFavoritesAndNotes: true });

  expect(await listPopulatedTables()).toEqual(RETAINED_TABLES);
});

test("a reset keeps favourites and notes unless they are included", async () => {
  await createResetRepository(database).resetProgress({ includesFavoritesAndNotes: false });

  expect(await listPopulatedTables()).toEqual([...RETAINED_TABLES, "favorite", "note"].sort());
});

test("a reset that fails on its last table deletes nothing", async () => {
  await database.runScript(
    "CREATE TRIGGER fail_delete BEFORE DELETE ON note BEGIN SELECT RAISE(ABORT, 'disk I/O error'); END",
  );

  const result = createResetRepository(database).resetProgress({ includesFavoritesAndNotes: true });

  await expect(result).rejects.toThrow("disk I/O error");
  expect(await listPopulatedTables()).toEqual(tableNames);
});

test("clearing History empties the attempt tables only", async () => {
  await createResetRepository(database).clearHistory();

  expect(await listPopulatedTables()).toEqual(
    tableNames.filter((name) => !name.endsWith("_attempt")),
  );
});
