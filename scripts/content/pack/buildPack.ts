import type { Course } from "@/scripts/content/source/Course";
import { createSqlJsConnection, loadSqlJsDatabase } from "@/scripts/shared/sqlJsDatabase";
import { serializeTables, type Tables } from "@/scripts/shared/tables";
import { CONTENT_SCHEMA_VERSION } from "@/src/data/content/packInfo";

import { createItemTables } from "./itemTables";
import { createPronunciationTables } from "./pronunciationTables";
import { CONTENT_SCHEMA } from "./schema";
import { insertSearchShortlists } from "./searchShortlists";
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
  const schema = `PRAGMA user_version = ${CONTENT_SCHEMA_VERSION}; ${CONTENT_SCHEMA}`;
  const database = await loadSqlJsDatabase(await serializeTables(schema, createTables(course)));
  try {
    database.exec("BEGIN");
    await insertSearchShortlists(createSqlJsConnection(database), course.items);
    database.exec("COMMIT");
    return database.export();
  } finally {
    database.close();
  }
}
