import prettyBytes from "pretty-bytes";

import {
  type ExportPlatform,
  type ExportSizes,
  inspectStrippedBundle,
  measureExport,
} from "./exportBundle";

/** Applies to the bytecode without debug information, which an Android release build ships. */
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
export function checkBundle(platform: ExportPlatform): string[] {
  const sizes = measureExport(platform);
  const strippedBundle = inspectStrippedBundle(platform);
  console.log(
    `${platform}: export ${prettyBytes(sizes.exportBytes)}, Hermes bundle ${prettyBytes(sizes.bundleBytes)}`,
    `(${prettyBytes(strippedBundle.bundleBytes)} without debug information)`,
  );
  const faults = [
    ...findSizeFaults({ ...sizes, bundleBytes: strippedBundle.bundleBytes }),
    ...findModuleFaults(strippedBundle.modulePaths),
  ];
  return faults.map((fault) => `${platform}: ${fault}.`);
}
