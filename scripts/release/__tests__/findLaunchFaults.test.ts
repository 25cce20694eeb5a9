import { findLaunchFaults } from "@/scripts/release/findLaunchFaults";

const COMMIT_FRAME = "queueMicrotask(nativeFabricUIManager.completeRoot)";

function createBundle(launchCode: string, importName = "View") {
  return [
    "var require = () => ({ View: {} }), _dependencyMap = [1];",
    `  var ${importName} = require(_dependencyMap[0]).${importName};`,
    `globalThis.RN$AppRegistry = { runApplication() { ${launchCode} } };`,
  ].join("\n");
}

test("accepts a bundle that commits a frame", async () => {
  expect(await findLaunchFaults(createBundle(COMMIT_FRAME))).toEqual([]);
});

test("reports a bundle that commits no frame", async () => {
  expect(await findLaunchFaults(createBundle(""))).toEqual(["the bundle renders no frame"]);
});

test("reports an undefined import that the first frame does not use", async () => {
  expect(await findLaunchFaults(createBundle(COMMIT_FRAME, "Paths"))).toEqual([
    "the import Paths is undefined",
  ]);
});

test("reports a bundle whose imports it cannot recognise", async () => {
  const bundle = createBundle(COMMIT_FRAME).replace("var View", "const View");

  expect(await findLaunchFaults(bundle)).toEqual([
    "no statement of the bundle matches IMPORT_STATEMENT",
  ]);
});

test("reports an uncaught error", async () => {
  expect(await findLaunchFaults(createBundle("initialize()"))).toEqual([
    "the bundle throws at launch: ReferenceError: initialize is not defined",
  ]);
});

test("reports a fatal error that React Native catches", async () => {
  const bundle = createBundle(
    'nativeModuleProxy.ExceptionsManager.reportException({ isFatal: true, message: "No view" })',
  );

  expect(await findLaunchFaults(bundle)).toEqual(["the bundle throws at launch: No view"]);
});
