import { once } from "node:events";
import { readFile } from "node:fs/promises";

import { CONTENT_DATABASE_PATH } from "@/scripts/shared/paths";
import { runCommand } from "@/scripts/shared/runCommand";

import { createUpdateServer } from "./createUpdateServer";
import { getManifestUrl, UPDATE_SERVER_HOST, UPDATE_SERVER_PORT } from "./scenarios";

/** Long enough to see the progress bar and to cancel. */
const DOWNLOAD_DURATION_MS = 3_000;

void runCommand(async () => {
  const server = createUpdateServer({
    readBuiltPack: () => readFile(CONTENT_DATABASE_PATH),
    downloadDurationMs: DOWNLOAD_DURATION_MS,
  });
  await once(server.listen(UPDATE_SERVER_PORT, UPDATE_SERVER_HOST), "listening");
  console.log(`Content updates: ${getManifestUrl("valid")}`);
});
