import type { Course } from "@/scripts/content/source/Course";
import { loadSqlJsDatabase } from "@/scripts/shared/sqlJsDatabase";
import { insertTables, type Tables } from "@/scripts/shared/tables";
import { CONTENT_SCHEMA_VERSION } from "@/src/data/content/packInfo";

import { createItemTables } from "./itemTables";
import { createPronunciationTables } from "./pronunciationTables";
import { CONTENT_SCHEMA } from "./schema";
import { createWordTables, rankExampleSegments } from "./wordTables";

function createTables(course: Course): Tables {
  const rankedExamples = rankExampleSegments(course.items);
  return {
    pack_info: [{ version: course.version, item_count: course.items.length }],
    ...createItemTables(course.items, rankedExamples),
    ...createWordTables(course, rankedExamples),
    ...createPronunciationTables(course),
  };
}

/** Returns the SQLite file of a content pack. The same `course` always gives the same bytes. */
export async function buildPack(course: Course): Promise<Uint8Array> {
  const database = await loadSqlJsDatabase();
  try {
    // A pack in WAL mode would leave sidecar files that outlive a swap of the database file.
    database.exec(`PRAGMA journal_mode = DELETE; PRAGMA user_version = ${CONTENT_SCHEMA_VERSION}`);
    database.exec(`BEGIN; ${CONTENT_SCHEMA}`);
    insertTables(database, createTables(course));
    database.exec("COMMIT; VACUUM");
    return database.export();
  } finally {
    database.close();
  }
}
