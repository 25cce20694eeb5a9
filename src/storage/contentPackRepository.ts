import { z } from "zod";

import type { Clock } from "@/src/domain/Clock";
import type { PackInfo } from "@/src/domain/content/types";
import {
  UPDATE_FAILURE_REASONS,
  type UpdateFailureReason,
} from "@/src/domain/updates/updateFailure";
import type { SqlDatabase } from "@/src/platform/database/SqlDatabase";

export type ActivePackRecord = PackInfo & { status: "bundled" | "installed" };

type UpdateRecord =
  | { status: "downloading" | "verifying"; version: number }
  | { status: "failed"; version: number | null; reason: UpdateFailureReason };

/** Holds at most two rows: the active pack, and an update that has not been installed. */
export type ContentPackRepository = {
  getActivePack(): Promise<ActivePackRecord | null>;
  /** Atomically replaces the active pack and removes an update that `pack` supersedes. */
  saveActivePack(pack: ActivePackRecord): Promise<void>;
  /** Call it at start-up: an update that is recorded as still running counts as interrupted. */
  getFailureReason(): Promise<UpdateFailureReason | null>;
  saveUpdate(update: UpdateRecord): Promise<void>;
  deleteUpdate(): Promise<void>;
};

const IS_ACTIVE = "status IN ('bundled', 'installed')";
const DELETE_UPDATE = `DELETE FROM content_pack WHERE NOT ${IS_ACTIVE}`;

const failureReasonSchema = z.enum(UPDATE_FAILURE_REASONS).catch("interrupted");

export function createContentPackRepository(
  database: SqlDatabase,
  clock: Clock,
): ContentPackRepository {
  return {
    async getActivePack() {
      const [record] = await database.queryRows<ActivePackRecord>(
        `SELECT version, item_count AS itemCount, status FROM content_pack WHERE ${IS_ACTIVE}`,
      );
      return record ?? null;
    },

    saveActivePack: ({ version, itemCount, status }) =>
      database.runTransaction(async (transaction) => {
        await transaction.runStatement(
          `DELETE FROM content_pack WHERE ${IS_ACTIVE} OR version IS NULL OR version <= ?`,
          [version],
        );
        await transaction.runStatement(
          "INSERT INTO content_pack (version, status, installed_at, item_count) VALUES (?, ?, ?, ?)",
          [version, status, clock().toISOString(), itemCount],
        );
      }),

    async getFailureReason() {
      const [row] = await database.queryRows<{ reason: string | null }>(
        `SELECT failure_reason AS reason FROM content_pack WHERE NOT ${IS_ACTIVE}`,
      );
      return row ? failureReasonSchema.parse(row.reason) : null;
    },

    saveUpdate: (update) =>
      database.runTransaction(async (transaction) => {
        await transaction.runStatement(DELETE_UPDATE);
        await transaction.runStatement(
          "INSERT INTO content_pack (version, status, failure_reason) VALUES (?, ?, ?)",
          [update.version, update.status, update.status === "failed" ? update.reason : null],
        );
      }),

    async deleteUpdate() {
      await database.runStatement(DELETE_UPDATE);
    },
  };
}
