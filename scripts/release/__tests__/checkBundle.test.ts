import { findModuleFaults, findSizeFaults } from "@/scripts/release/checkBundle";

const APP_MODULE_PATHS = ["/app/App.tsx", "/node_modules/react-native/scripts/index.js"];

test("accepts sizes that equal the limits", () => {
  expect(findSizeFaults({ bundleBytes: 5_400_000, exportBytes: 40_000_000 })).toEqual([]);
});

test("reports each size that exceeds its limit", () => {
  expect(findSizeFaults({ bundleBytes: 5_400_001, exportBytes: 40_000_001 })).toEqual([
    "the bundle has 5400001 bytes; the limit is 5400000",
    "the export has 40000001 bytes; the limit is 40000000",
  ]);
});

test("accepts a library's own scripts directory", () => {
  expect(findModuleFaults(APP_MODULE_PATHS)).toEqual([]);
});

test.each([
  "/dev/scenario.ts",
  "/test/fakes/fakeSpeaker.ts",
  "/scripts/shared/createRandom.ts",
  "/src/platform/speech/__tests__/recognitionAttempt.ts",
])("reports the tooling module %s", (modulePath) => {
  expect(findModuleFaults([...APP_MODULE_PATHS, modulePath])).toEqual([
    `the bundle contains ${modulePath}`,
  ]);
});

test("reports a source map whose paths do not start at the project root", () => {
  expect(findModuleFaults(["/project/app/App.tsx", "/project/dev/scenario.ts"])).toEqual([
    "the source map does not list /app/App.tsx",
  ]);
});
