import once from "lodash/once";

import { CONTENT_DATABASE_PATH } from "@/scripts/shared/paths";
import { openDatabaseFile } from "@/scripts/shared/sqlJsDatabase";
import { createContentRepositories } from "@/src/data/content/createContentRepositories";
import type { ItemFilter } from "@/src/domain/content/types";

/** Lets a test read its expected wording and counts from the course instead of repeating them. */
export const openBuiltContent = once(async () =>
  createContentRepositories(await openDatabaseFile(CONTENT_DATABASE_PATH)),
);

export async function loadBuiltItem(filter: ItemFilter, index = 0) {
  const { items } = await openBuiltContent();
  const summaries = await items.listItems(filter);
  return (await items.getItem(summaries[index].id))!;
}
