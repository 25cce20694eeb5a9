import type { SqlReader } from "@/src/platform/database/SqlDatabase";

import type { ContentRepositories } from "./ContentRepositories";
import { createItemRepository } from "./itemRepository";
import { createPronunciationRepository } from "./pronunciationRepository";
import { createWordRepository } from "./wordRepository";

/** The repositories cache nothing, because a content update swaps the pack behind `database`. */
export function createContentRepositories(database: SqlReader): ContentRepositories {
  return {
    items: createItemRepository(database),
    words: createWordRepository(database),
    pronunciation: createPronunciationRepository(database),
  };
}
