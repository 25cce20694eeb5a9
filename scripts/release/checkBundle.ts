import prettyBytes from "pretty-bytes";

import {
  exportJavaScriptBundle,
  type ExportPlatform,
  type ExportSizes,
  measureExport,
} from "./exportBundle";
import { findLaunchFaults } from "./findLaunchFaults";

const MAX_BUNDLE_BYTES = 5_400_000;
const MAX_EXPORT_BYTES = 40_000_000;
const ENTRY_MODULE_PATH = "/app/App.tsx";
const TOOLING_MODULE_PATH = /^\/(dev|test|scripts)\/|\/__tests__\//;

export function findSizeFaults({ bundleBytes, exportBytes }: ExportSizes): string[] {
  return [
    { name: "bundle", byteCount: bundleBytes, limit: MAX_BUNDLE_BYTES },
    { name: "export", byteCount: exportBytes, limit: MAX_EXPORT_BYTES },
  ]
    .filter(({ byteCount, limit }) => byteCount > limit)
    .map(
      ({ name, byteCount, limit }) => `the ${name} has ${byteCount} bytes; the limit is ${limit}`,
    );
}

export function findModuleFaults(modulePaths: string[]): string[] {
  // If Metro changed its path format, TOOLING_MODULE_PATH would match nothing and the check pass.
  if (!modulePaths.includes(ENTRY_MODULE_PATH)) {
    return [`the source map does not list ${ENTRY_MODULE_PATH}`];
  }
  return modulePaths
    .filter((modulePath) => TOOLING_MODULE_PATH.test(modulePath))
    .map((modulePath) => `the bundle contains ${modulePath}`);
}

/** Exports the production bundle for `platform`, and returns a description of each fault. */
export async function checkBundle(platform: ExportPlatform): Promise<string[]> {
  const sizes = measureExport(platform);
  console.log(
    `${platform}: export ${prettyBytes(sizes.exportBytes)}, Hermes bundle ${prettyBytes(sizes.bundleBytes)}`,
  );

  const { code, modulePaths } = exportJavaScriptBundle(platform);
  const faults = [
    ...findSizeFaults(sizes),
    ...findModuleFaults(modulePaths),
    ...(await findLaunchFaults(code)),
  ];
  return faults.map((fault) => `${platform}: ${fault}.`);
}
