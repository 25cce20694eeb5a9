import sumBy from "lodash/sumBy";
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

import { ARTIFACTS_DIRECTORY } from "@/scripts/shared/paths";

export type ExportPlatform = "android" | "ios";
export type ExportSizes = { bundleBytes: number; exportBytes: number };

/** `modulePaths` start at the project root. */
type JavaScriptBundle = { code: string; modulePaths: string[] };
type ExportPaths = { outputDirectory: string; bundlePath: string };

function exportBundle(platform: ExportPlatform, flags: string[]): ExportPaths {
  const outputDirectory = path.join(ARTIFACTS_DIRECTORY, "export", platform);
  execFileSync("npx", [
    "expo",
    "export",
    "--platform",
    platform,
    "--output-dir",
    outputDirectory,
    ...flags,
  ]);

  const metadata = JSON.parse(readFileSync(path.join(outputDirectory, "metadata.json"), "utf8"));
  const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  return { outputDirectory, bundlePath };
}

/** Exports without source maps, so the bytecode keeps its debug information and is at its largest. */
export function measureExport(platform: ExportPlatform): ExportSizes {
  const { outputDirectory, bundlePath } = exportBundle(platform, []);
  const fileStats = readdirSync(outputDirectory, { recursive: true, encoding: "utf8" })
    .map((filePath) => statSync(path.join(outputDirectory, filePath)))
    .filter((stats) => stats.isFile());
  return { bundleBytes: statSync(bundlePath).size, exportBytes: sumBy(fileStats, "size") };
}

export function exportJavaScriptBundle(platform: ExportPlatform): JavaScriptBundle {
  // Bytecode is compiled from unminified JavaScript, so this is the code that a phone runs.
  const { bundlePath } = exportBundle(platform, ["--no-bytecode", "--no-minify", "--source-maps"]);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
  return { code: readFileSync(bundlePath, "utf8"), modulePaths: sources };
}
