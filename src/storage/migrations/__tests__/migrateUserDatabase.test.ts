import range from "lodash/range";

import { openMemoryDatabase } from "@/scripts/shared/sqlJsDatabase";
import { createSerialDatabase } from "@/src/platform/database/createSerialDatabase";
import type { SqlDatabase } from "@/src/platform/database/SqlDatabase";
import { createUserStorage } from "@/src/storage/createUserStorage";
import { migrateUserDatabase, MIGRATIONS } from "@/src/storage/migrations/migrateUserDatabase";
import {
  listDumpVersions,
  openUserDatabase,
  readDatabaseDump,
  readUserRecords,
} from "@/test/support/userDatabase";

const LATEST_VERSION = MIGRATIONS.length;
/** BEGIN, the migration, its version number and COMMIT. */
const SCRIPTS_PER_MIGRATION = 4;

async function readSchema(database: SqlDatabase) {
  const [{ user_version: version }] = await database.queryRows("PRAGMA user_version");
  const rows = await database.queryRows<{ sql: string }>(
    "SELECT sql FROM sqlite_master WHERE sql IS NOT NULL ORDER BY name",
  );
  return { version, statements: rows.map(({ sql }) => sql.replace(/(\s|--.*)+/g, " ")) };
}

async function readLatestSchema() {
  return readSchema(await openUserDatabase());
}

test("the first and the latest schema versions each have a dump", () => {
  expect(listDumpVersions()).toEqual(expect.arrayContaining([1, LATEST_VERSION]));
});

describe.each(listDumpVersions())("the dump of schema version %d", (version) => {
  test("keeps every row through the migrations", async () => {
    const database = await openMemoryDatabase();
    await database.runScript(readDatabaseDump(version));
    const expectedRecords = await readUserRecords(database);

    await migrateUserDatabase(database);

    expect(Object.values(expectedRecords)).not.toContainEqual([]);
    expect(await readUserRecords(database)).toMatchObject(expectedRecords);
  });

  test("ends with the schema of a fresh install", async () => {
    const database = await openUserDatabase(readDatabaseDump(version));

    expect(await readSchema(database)).toEqual(await readLatestSchema());
  });

  test("is readable through the repositories", async () => {
    const database = await openUserDatabase(readDatabaseDump(version));
    const storage = createUserStorage(database, () => new Date());

    expect(await storage.favorites.listFavorites()).toHaveLength(2);
    expect(await storage.notes.listNotes()).toMatchObject([
      { text: "Ask for 少甜.\nIt's by the 𨋢 🙂" },
    ]);
    expect(await storage.progress.listStudiedItemIds()).toHaveLength(2);
    expect(await storage.settings.loadSettings()).toMatchObject({ theme: "dark", textScale: 1.15 });
    expect(await storage.contentPacks.getActivePack()).toMatchObject({ version: 1 });
  });
});

test.each(range(1, (LATEST_VERSION - 1) * SCRIPTS_PER_MIGRATION))(
  "an upgrade interrupted after %d scripts completes at the next launch and keeps every row",
  async (scriptLimit) => {
    const database = await openMemoryDatabase();
    await database.runScript(readDatabaseDump(1));
    const expectedRecords = await readUserRecords(database);
    let scriptCount = 0;
    const interruptedDatabase = createSerialDatabase({
      ...database,
      async runScript(sql) {
        // SQLite rolls an unfinished transaction back when the file is next opened.
        if (sql !== "ROLLBACK" && scriptCount++ >= scriptLimit) throw new Error("Interrupted.");
        await database.runScript(sql);
      },
    });
    await expect(migrateUserDatabase(interruptedDatabase)).rejects.toThrow("Interrupted.");

    await migrateUserDatabase(database);

    expect(await readSchema(database)).toEqual(await readLatestSchema());
    expect(await readUserRecords(database)).toMatchObject(expectedRecords);
  },
);

test("a migration that fails midway changes no row, table or version number", async () => {
  const database = await openUserDatabase(readDatabaseDump(1));
  const expectedRecords = await readUserRecords(database);
  const failingMigration = "DELETE FROM note; DROP TABLE favorite; SELECT * FROM missing;";

  await expect(migrateUserDatabase(database, [...MIGRATIONS, failingMigration])).rejects.toThrow(
    "no such table",
  );

  expect(await readSchema(database)).toEqual(await readLatestSchema());
  expect(await readUserRecords(database)).toEqual(expectedRecords);
});

test("a database with a newer schema is refused and left unchanged", async () => {
  const database = await openUserDatabase(readDatabaseDump(1));
  await migrateUserDatabase(database, [...MIGRATIONS, "CREATE TABLE future (id TEXT)"]);
  const expectedState = [await readSchema(database), await readUserRecords(database)];

  await expect(migrateUserDatabase(database)).rejects.toThrow(
    `schema version ${LATEST_VERSION + 1}; this app reads up to ${LATEST_VERSION}`,
  );

  expect([await readSchema(database), await readUserRecords(database)]).toEqual(expectedState);
});
