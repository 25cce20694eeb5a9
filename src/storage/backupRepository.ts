import isEqual from "lodash/isEqual";
import mapValues from "lodash/mapValues";
import snakeCase from "lodash/snakeCase";

import type { UserData } from "@/src/domain/backup/backupFile";
import {
  type BackupRecords,
  COLLECTION_NAMES,
  type CollectionName,
  RECORD_SCHEMAS,
  type RecordCounts,
} from "@/src/domain/backup/backupRecords";
import type { Settings } from "@/src/domain/settings/settings";
import type { SqlDatabase, SqlExecutor } from "@/src/platform/database/SqlDatabase";

import { BACKUP_TABLES } from "./backupTables";
import { createSettingsRepository } from "./settingsRepository";

export type MergeResult = { changeCounts: RecordCounts; changedSettings: Partial<Settings> };

export type BackupRepository = {
  exportUserData(): Promise<UserData>;
  /** Runs in one transaction. Merging the same data again changes nothing. */
  mergeUserData(userData: UserData): Promise<MergeResult>;
};

function listFields(name: CollectionName): string[] {
  return Object.keys(RECORD_SCHEMAS[name].shape);
}

function createExportColumn(name: CollectionName): string {
  const { tableName, orderBy = "NULL" } = BACKUP_TABLES[name];
  const pairs = listFields(name).map((field) => `'${field}', ${snakeCase(field)}`);
  return `(SELECT json_group_array(json_object(${pairs.join(", ")}))
    FROM (SELECT * FROM ${tableName} ORDER BY ${orderBy})) AS ${name}`;
}

/** Parameter 1 is the collection as a JSON array. */
function createMergeStatement(name: CollectionName): string {
  const {
    tableName,
    // Without a WHERE clause, SQLite would parse ON CONFLICT as the start of a join constraint.
    selectRows = "SELECT * FROM incoming WHERE true",
    conflictAction = "DO NOTHING",
  } = BACKUP_TABLES[name];
  const fields = listFields(name);
  const columns = fields.map(snakeCase).join(", ");
  const values = fields.map((field) => `value ->> '${field}'`).join(", ");
  return `WITH incoming (${columns}) AS (SELECT ${values} FROM json_each(?))
    INSERT INTO ${tableName} (${columns}) ${selectRows} ON CONFLICT ${conflictAction}`;
}

async function mergeSettings(
  transaction: SqlExecutor,
  settings: Partial<Settings>,
): Promise<Partial<Settings>> {
  const repository = createSettingsRepository(transaction);
  const storedSettings: Record<string, unknown> = await repository.loadSettings();
  const changes = Object.fromEntries(
    Object.entries(settings).filter(([name, value]) => !isEqual(value, storedSettings[name])),
  );
  await repository.saveSettings(changes);
  return changes;
}

export function createBackupRepository(database: SqlDatabase): BackupRepository {
  return {
    async exportUserData() {
      // One statement reads a consistent snapshot, and needs no write lock.
      const [row] = await database.queryRows<Record<CollectionName, string>>(
        `SELECT ${COLLECTION_NAMES.map(createExportColumn).join(", ")}`,
      );
      const records: BackupRecords = mapValues(row, (json) => JSON.parse(json));
      return { records, settings: await createSettingsRepository(database).loadSettings() };
    },

    mergeUserData: ({ records, settings }) =>
      database.runTransaction(async (transaction) => {
        const changeCounts = mapValues(records, () => 0);
        for (const name of COLLECTION_NAMES) {
          changeCounts[name] = await transaction.runStatement(createMergeStatement(name), [
            JSON.stringify(records[name]),
          ]);
        }
        return { changeCounts, changedSettings: await mergeSettings(transaction, settings) };
      }),
  };
}
