import { mkdirSync, rmdirSync } from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";

const LOCK_TIMEOUT_MS = 30_000;
const RETRY_INTERVAL_MS = 25;

function tryAcquireLock(lockPath: string): boolean {
  try {
    mkdirSync(lockPath);
    return true;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === "EEXIST") return false;
    throw error;
  }
}

/** Runs `operation` while this process alone holds the lock, which is a directory at `lockPath`. */
export async function runWithLock<Result>(
  lockPath: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  const deadline = Date.now() + LOCK_TIMEOUT_MS;
  while (!tryAcquireLock(lockPath)) {
    if (Date.now() > deadline) {
      throw new Error(
        `Lock timeout after ${LOCK_TIMEOUT_MS} ms. If no other process holds ${lockPath}, remove that directory.`,
      );
    }
    await sleep(RETRY_INTERVAL_MS);
  }

  try {
    return await operation();
  } finally {
    rmdirSync(lockPath);
  }
}
