import fc from "fast-check";
import mapValues from "lodash/mapValues";
import pick from "lodash/pick";

import { RECORD_SCHEMAS } from "@/src/domain/backup/backupRecords";
import type { SqlDatabase } from "@/src/platform/database/SqlDatabase";
import { createBackupTransfer } from "@/src/services/backup/backupTransfer";
import { createBackupRepository } from "@/src/storage/backupRepository";
import { createSettingsRepository } from "@/src/storage/settingsRepository";
import { createFakeFileTransfer, createPickedFile } from "@/test/fakes/fakeFileTransfer";
import { openUserDatabase, readUserRecords } from "@/test/support/userDatabase";

import { openGeneratedDatabase, userDatabaseArbitrary } from "./userDatabaseArbitrary";

const PARAMETERS = { seed: 6, numRuns: 60 };

/** The columns that identify what a row records. */
const KEY_COLUMNS = {
  favorite: ["item_id"],
  note: ["item_id", "text"],
  progress: ["item_id"],
  played_segment: ["item_id", "segment_index"],
  heard_unit: ["unit_id"],
  identified_number: ["char"],
  speaking_attempt: ["id"],
  tone_attempt: ["id"],
  tone_coach_attempt: ["id"],
};

async function transferBackup(source: SqlDatabase, destination: SqlDatabase) {
  const fileTransfer = createFakeFileTransfer();
  const repository = createBackupRepository(source);
  const transfer = createBackupTransfer({ repository, fileTransfer, clock: () => new Date() });
  await transfer.shareBackup();
  fileTransfer.pickedFile = createPickedFile(fileTransfer.sharedFiles[0].text);
  const { backup } = await transfer.pickBackup();
  return createBackupRepository(destination).mergeUserData(backup);
}

async function readDatabase(database: SqlDatabase) {
  const setting = await createSettingsRepository(database).loadSettings();
  return { ...(await readUserRecords(database)), setting };
}

function assertForDatabasePairs(
  checkPair: (source: SqlDatabase, destination: SqlDatabase) => Promise<void>,
) {
  return fc.assert(
    fc.asyncProperty(userDatabaseArbitrary, userDatabaseArbitrary, async (source, destination) =>
      checkPair(await openGeneratedDatabase(source), await openGeneratedDatabase(destination)),
    ),
    PARAMETERS,
  );
}

test("export then restore reproduces any user database, except for its recordings", async () => {
  await fc.assert(
    fc.asyncProperty(userDatabaseArbitrary, async (contents) => {
      const source = await openGeneratedDatabase(contents);
      const destination = await openUserDatabase();

      await transferBackup(source, destination);

      await source.runScript("UPDATE speaking_attempt SET audio_uri = NULL");
      expect(await readDatabase(destination)).toEqual(await readDatabase(source));
    }),
    PARAMETERS,
  );
});

test("restoring any backup a second time changes nothing", async () => {
  await assertForDatabasePairs(async (source, destination) => {
    await transferBackup(source, destination);
    const expectedRecords = await readUserRecords(destination);

    const result = await transferBackup(source, destination);

    expect(result).toEqual({
      changeCounts: mapValues(RECORD_SCHEMAS, () => 0),
      changedSettings: {},
    });
    expect(await readUserRecords(destination)).toEqual(expectedRecords);
  });
});

test("merging any two databases keeps every record and saved word of both", async () => {
  await assertForDatabasePairs(async (source, destination) => {
    const inputs = [await readUserRecords(source), await readUserRecords(destination)];

    await transferBackup(source, destination);

    const merged = await readUserRecords(destination);
    for (const [tableName, columns] of Object.entries(KEY_COLUMNS)) {
      const listKeys = (records) => records[tableName].map((row) => pick(row, columns));
      expect(listKeys(merged)).toEqual(expect.arrayContaining(inputs.flatMap(listKeys)));
    }
    const hasCard = ({ word_id, hanzi, jyutping }) =>
      merged.review_card.some(
        (card) => card.word_id === word_id || (card.hanzi === hanzi && card.jyutping === jyutping),
      );
    expect(inputs.flatMap((records) => records.review_card).every(hasCard)).toBe(true);
  });
});
