import { CONTENT_SCHEMA } from "@/scripts/content/pack/schema";
import { loadSqlJsDatabase } from "@/scripts/shared/sqlJsDatabase";
import type { ContentRepositories } from "@/src/data/content/ContentRepositories";
import { CONTENT_SCHEMA_VERSION } from "@/src/data/content/packInfo";

export const LABELLED_ITEM_ID = "sentence-hello";

/** Returns a two-item pack that is labelled "pack <version>" and then altered by `sql`. */
export async function buildTestPack(version: number, sql = "") {
  const database = await loadSqlJsDatabase();
  database.exec(`
    PRAGMA user_version = ${CONTENT_SCHEMA_VERSION};
    ${CONTENT_SCHEMA}
    INSERT INTO pack_info (version, item_count) VALUES (${version}, 2);
    INSERT INTO content_item (id, category, title, jyutping, english, level) VALUES
      ('${LABELLED_ITEM_ID}', 'sentence', '你好', 'nei5 hou2', 'pack ${version}', 1),
      ('sentence-good-morning', 'sentence', '早晨', 'zou2 san4', 'Good morning', 1);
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
