import isEqual from "lodash/isEqual";
import mapValues from "lodash/mapValues";
import { z } from "zod";

import { type Settings, settingsSchema } from "@/src/domain/settings/settings";

import {
  type BackupRecords,
  hasValidMemoryState,
  RECORD_SCHEMAS,
  timestampSchema,
} from "./backupRecords";

export const MAX_BACKUP_BYTES = 50_000_000;
const FORMAT_NAME = "hoi-hau-backup";
/** Increment it with any change that an older app would misread or drop. */
const FORMAT_VERSION = 1;
const FILE_PREFIX = `{"format":"${FORMAT_NAME}"`;

export type UserData = { settings: Partial<Settings>; records: BackupRecords };
export type Backup = UserData & { createdAt: string };

export type ParseFailure = "empty" | "truncated" | "foreign" | "newerFormat" | "damaged";
type ParseResult = { backup: Backup } | { failure: ParseFailure };

/** Leaves out a missing, null or invalid setting, which must not reset the device's own value. */
function pickValidSettings(values: Record<string, unknown>): Partial<Settings> {
  const validEntries = Object.entries(settingsSchema.parse(values)).filter(
    ([name, value]) => value !== null && isEqual(value, values[name]),
  );
  return Object.fromEntries(validEntries);
}

const headerSchema = z.object({
  format: z.literal(FORMAT_NAME),
  version: z.number().int().positive().nullable().catch(null),
});

const recordsSchema = z.object(
  mapValues(RECORD_SCHEMAS, (schema) => z.array(schema)),
) as z.ZodType<BackupRecords>;

const backupSchema = z.object({
  createdAt: timestampSchema,
  settings: z.record(z.unknown()).transform(pickValidSettings),
  records: recordsSchema.refine(({ reviewCards }) => reviewCards.every(hasValidMemoryState)),
});

export function serializeBackup({ createdAt, settings, records }: Backup): string {
  return JSON.stringify({
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    createdAt,
    settings,
    records,
  });
}

function classifyInvalidJson(text: string): ParseFailure {
  if (text === "") return "empty";
  const isBackupPrefix =
    text.includes(`"${FORMAT_NAME}"`) || FILE_PREFIX.startsWith(text.replace(/\s+/g, ""));
  return isBackupPrefix ? "truncated" : "foreign";
}

function validateBackup(json: unknown): ParseResult {
  const header = headerSchema.safeParse(json).data;
  if (!header) return { failure: "foreign" };
  if (header.version === null) return { failure: "damaged" };
  if (header.version > FORMAT_VERSION) return { failure: "newerFormat" };

  const backup = backupSchema.safeParse(json).data;
  return backup ? { backup } : { failure: "damaged" };
}

export function parseBackup(fileText: string): ParseResult {
  // trim also removes a byte order mark.
  const text = fileText.trim();
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return { failure: classifyInvalidJson(text) };
  }
  return validateBackup(json);
}
