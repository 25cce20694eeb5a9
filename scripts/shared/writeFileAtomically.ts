import { mkdir, rename, writeFile } from "node:fs/promises";
import path from "node:path";

/** Replaces `filePath` in one step, so that a concurrent reader never sees a partial file. */
export async function writeFileAtomically(
  filePath: string,
  data: Uint8Array | string,
): Promise<void> {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(temporaryPath, data);
  await rename(temporaryPath, filePath);
}
