import { findLaunchFaults } from "@/scripts/release/findLaunchFaults";

function createBundle(launchCode: string) {
  return `globalThis.RN$AppRegistry = { runApplication() { ${launchCode} } };`;
}

test("accepts a bundle that commits a frame in a microtask", async () => {
  const bundle = createBundle("queueMicrotask(nativeFabricUIManager.completeRoot)");

  expect(await findLaunchFaults(bundle)).toEqual([]);
});

test("reports a bundle that commits no frame", async () => {
  expect(await findLaunchFaults(createBundle(""))).toEqual(["the bundle renders no frame"]);
});

test("reports an error thrown while the modules load", async () => {
  expect(await findLaunchFaults("removedExport();")).toEqual([
    "the bundle throws at launch: ReferenceError: removedExport is not defined",
  ]);
});

test("reports a fatal error that React Native catches", async () => {
  const bundle = createBundle(
    'nativeModuleProxy.ExceptionsManager.reportException({ isFatal: true, message: "No view" })',
  );

  expect(await findLaunchFaults(bundle)).toEqual(["the bundle throws at launch: No view"]);
});
