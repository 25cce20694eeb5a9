import { readFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";

import { ARTIFACTS_DIRECTORY, CONTENT_DATABASE_PATH } from "@/scripts/shared/paths";
import { runCommand } from "@/scripts/shared/runCommand";

import { MANIFEST_FILE_NAME } from "./release/createManifest";
import { publishPack } from "./release/publishPack";

const USAGE = "Usage: npm run content:publish [-- <output directory>]";

void runCommand(async () => {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length > 1) throw new Error(USAGE);

  const outputDirectory = path.resolve(positionals[0] ?? ARTIFACTS_DIRECTORY);
  const manifest = await publishPack(await readFile(CONTENT_DATABASE_PATH), outputDirectory);
  console.log(`Wrote ${manifest.url} and ${MANIFEST_FILE_NAME} to ${outputDirectory}`);
});
