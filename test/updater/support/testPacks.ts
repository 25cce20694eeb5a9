import once from "lodash/once";
import path from "node:path";

import { buildPack } from "@/scripts/content/pack/buildPack";
import { parseCourse } from "@/scripts/content/source/parseCourse";
import { readCourseSources } from "@/scripts/content/source/sourceFiles";
import { PROJECT_DIRECTORY } from "@/scripts/shared/paths";
import { loadSqlJsDatabase } from "@/scripts/shared/sqlJsDatabase";
import type { ContentRepositories } from "@/src/data/content/ContentRepositories";

export const LABELLED_ITEM_ID = "sentence-hello";

const buildFixturePack = once(() =>
  buildPack(parseCourse(readCourseSources(path.join(PROJECT_DIRECTORY, "test/fixtures/content")))),
);

/** Returns the fixture course as pack `version`, labelled "pack <version>" and altered by `sql`. */
export async function buildTestPack(version: number, sql = "") {
  const database = await loadSqlJsDatabase(await buildFixturePack());
  database.exec(`
    UPDATE pack_info SET version = ${version};
    UPDATE content_item SET english = 'pack ${version}' WHERE id = '${LABELLED_ITEM_ID}';
    ${sql}`);
  const bytes = database.export();
  database.close();
  return bytes;
}

/** Identifies the pack that answers queries, independently of the recorded version. */
export async function readPackLabel(content: ContentRepositories) {
  return (await content.items.getItem(LABELLED_ITEM_ID))?.english;
}

/** Overwrites the root page of content_item and leaves the header, schema and size intact. */
export async function corruptItemPage(packBytes: Uint8Array) {
  const database = await loadSqlJsDatabase(packBytes);
  const [rootPage, pageSize] = database.exec(
    "SELECT rootpage, page_size FROM sqlite_master, pragma_page_size WHERE name = 'content_item'",
  )[0].values[0] as number[];
  database.close();
  return new Uint8Array(packBytes).fill(0xff, (rootPage - 1) * pageSize, rootPage * pageSize);
}
