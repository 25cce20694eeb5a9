import mapValues from "lodash/mapValues";
import snakeCase from "lodash/snakeCase";

import { COLLECTION_NAMES, RECORD_SCHEMAS } from "@/src/domain/backup/backupRecords";
import { DEFAULT_SETTINGS } from "@/src/domain/settings/settings";
import type { SqlDatabase } from "@/src/platform/database/SqlDatabase";
import { type BackupRepository, createBackupRepository } from "@/src/storage/backupRepository";
import { BACKUP_TABLES } from "@/src/storage/backupTables";
import { MATURE_CARD, NEW_CARD } from "@/test/fixtures/reviewCards";
import {
  BACKUP_FIXTURE,
  openUserDatabase,
  readDatabaseDump,
  readUserRecords,
} from "@/test/support/userDatabase";

/** A new table or column must be in RECORD_SCHEMAS, or be listed here with its reason. */
const EXCLUSIONS = {
  content_pack: "describes the content files of one device",
  setting: "is backed up through settingsSchema",
  "speaking_attempt.audio_uri": "recordings stay on the device",
};

const EARLIER = "2027-01-01T00:00:00.000Z";
const LATER = "2027-01-02T00:00:00.000Z";
const NOTE = { id: "n1", itemId: "a", text: "first", updatedAt: EARLIER };
const PROGRESS = { itemId: "a", opened: 1, studied: 0, lastOpenedAt: EARLIER, lastSegmentIndex: 7 };

let database: SqlDatabase;
let repository: BackupRepository;

beforeEach(async () => {
  database = await openUserDatabase();
  repository = createBackupRepository(database);
});

/** Merges `records` one at a time, and returns the collection. */
async function mergeRecords(name: string, ...records: object[]) {
  for (const record of records) {
    const collections = { ...mapValues(RECORD_SCHEMAS, () => []), [name]: [record] };
    await repository.mergeUserData({ settings: {}, records: collections });
  }
  return (await repository.exportUserData()).records[name];
}

test("every user table and column is backed up or explicitly excluded", async () => {
  const columns = await database.queryRows<{ tableName: string; path: string }>(
    `SELECT tables.name AS tableName, tables.name || '.' || columns.name AS path
     FROM sqlite_master AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type = 'table'`,
  );
  const expectedPaths = columns
    .filter(({ tableName, path }) => !(tableName in EXCLUSIONS || path in EXCLUSIONS))
    .map(({ path }) => path);

  const exportedPaths = COLLECTION_NAMES.flatMap((name) =>
    Object.keys(RECORD_SCHEMAS[name].shape).map(
      (field) => `${BACKUP_TABLES[name].tableName}.${snakeCase(field)}`,
    ),
  );

  expect(exportedPaths.sort()).toEqual(expectedPaths.sort());
});

test("an export holds every setting, defaults included", async () => {
  expect((await repository.exportUserData()).settings).toEqual(DEFAULT_SETTINGS);
});

test("a favourite on both sides keeps the device's date", async () => {
  const favorite = { itemId: "a", createdAt: LATER };

  expect(await mergeRecords("favorites", favorite, { ...favorite, createdAt: EARLIER })).toEqual([
    favorite,
  ]);
});

test("a note edited on either side keeps both texts, however often it is merged", async () => {
  const editedNote = { ...NOTE, text: "second", updatedAt: LATER };

  expect(await mergeRecords("notes", NOTE, editedNote, editedNote)).toEqual([
    NOTE,
    { ...editedNote, id: `n1@${LATER}` },
  ]);
});

test("a note whose text the lesson already has is not added again", async () => {
  expect(await mergeRecords("notes", NOTE, { ...NOTE, id: "n2" })).toEqual([NOTE]);
});

describe.each([
  ["the device", (records) => records],
  ["the backup", (records) => [...records].reverse()],
])("with the first record on %s", (_side, orderRecords) => {
  test("a lesson stays studied and takes the later reading position", async () => {
    const laterProgress = { ...PROGRESS, lastOpenedAt: LATER, lastSegmentIndex: 2 };
    const records = orderRecords([{ ...PROGRESS, studied: 1 }, laterProgress]);

    expect(await mergeRecords("progress", ...records)).toEqual([{ ...laterProgress, studied: 1 }]);
  });

  test.each([
    ["a new card", NEW_CARD],
    ["a later but shorter history", { ...MATURE_CARD, reviewCount: 1, lastReviewedAt: LATER }],
    ["an earlier history of equal length", { ...MATURE_CARD, lastReviewedAt: NEW_CARD.createdAt }],
  ])("a word's schedule wins over %s", async (_description, otherCard) => {
    const records = orderRecords([MATURE_CARD, otherCard]);

    expect(await mergeRecords("reviewCards", ...records)).toEqual([MATURE_CARD]);
  });
});

test("a word saved under two ids ends with one card", async () => {
  const cards = await mergeRecords("reviewCards", NEW_CARD, { ...MATURE_CARD, wordId: "我-o5" });

  expect(cards).toEqual([MATURE_CARD]);
});

test("restoring onto the device that made the backup changes nothing, recordings included", async () => {
  const sourceDatabase = await openUserDatabase(readDatabaseDump(3));
  const expectedRecords = await readUserRecords(sourceDatabase);

  await createBackupRepository(sourceDatabase).mergeUserData(JSON.parse(BACKUP_FIXTURE));

  expect(await readUserRecords(sourceDatabase)).toEqual(expectedRecords);
});

test("a merge whose last write fails changes nothing", async () => {
  const expectedRecords = await readUserRecords(database);
  await database.runScript(
    "CREATE TRIGGER fail BEFORE INSERT ON setting BEGIN SELECT RAISE(ABORT, 'disk full'); END",
  );

  await expect(repository.mergeUserData(JSON.parse(BACKUP_FIXTURE))).rejects.toThrow("disk full");

  expect(await readUserRecords(database)).toEqual(expectedRecords);
});
