import sumBy from "lodash/sumBy";
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import prettyBytes from "pretty-bytes";

import { ARTIFACTS_DIRECTORY } from "@/scripts/shared/paths";

const MAX_BUNDLE_BYTES = 5_400_000;
const MAX_EXPORT_BYTES = 40_000_000;
/** Source maps list modules by their path from the project root. */
const ENTRY_MODULE_PATH = "/app/App.tsx";
const TOOLING_MODULE_PATH = /^\/(dev|test|scripts)\/|\/__tests__\//;

function sumShippedBytes(directory: string): number {
  const fileStats = readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((filePath) => !filePath.endsWith(".map"))
    .map((filePath) => statSync(path.join(directory, filePath)));
  return sumBy(fileStats, (stats) => (stats.isFile() ? stats.size : 0));
}

/** Exports the production bundle for `platform`, and returns a description of each fault. */
export function checkBundle(platform: "android" | "ios"): string[] {
  const outputDirectory = path.join(ARTIFACTS_DIRECTORY, "export", platform);
  execFileSync("npx", [
    "expo",
    "export",
    "--platform",
    platform,
    "--source-maps",
    "--output-dir",
    outputDirectory,
  ]);

  const metadata = JSON.parse(readFileSync(path.join(outputDirectory, "metadata.json"), "utf8"));
  const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  const modulePaths: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")).sources;
  const bundleBytes = statSync(bundlePath).size;
  const exportBytes = sumShippedBytes(outputDirectory);
  console.log(
    `${platform}: Hermes bundle ${prettyBytes(bundleBytes)}, export ${prettyBytes(exportBytes)}`,
  );

  const faults = modulePaths
    .filter((modulePath) => TOOLING_MODULE_PATH.test(modulePath))
    .map((modulePath) => `the bundle contains ${modulePath}`);
  if (!modulePaths.includes(ENTRY_MODULE_PATH))
    faults.push(`the source map does not list ${ENTRY_MODULE_PATH}`);
  if (bundleBytes > MAX_BUNDLE_BYTES)
    faults.push(`the bundle exceeds ${prettyBytes(MAX_BUNDLE_BYTES)}`);
  if (exportBytes > MAX_EXPORT_BYTES)
    faults.push(`the export exceeds ${prettyBytes(MAX_EXPORT_BYTES)}`);
  return faults.map((fault) => `${platform}: ${fault}.`);
}
