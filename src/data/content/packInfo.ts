import { z } from "zod";

import type { PackInfo } from "@/src/domain/content/types";
import type { SqlReader } from "@/src/platform/database/SqlDatabase";

/** The `PRAGMA user_version` of the packs that this build of the app can read. */
export const CONTENT_SCHEMA_VERSION = 1;

const packInfoSchema = z.object({
  version: z.number().int().positive(),
  itemCount: z.number().int().nonnegative(),
});

/** Rejects when `database` is not a content pack. */
export async function readPackInfo(database: SqlReader): Promise<PackInfo> {
  const [row] = await database.queryRows("SELECT version, item_count AS itemCount FROM pack_info");
  return packInfoSchema.parse(row);
}
