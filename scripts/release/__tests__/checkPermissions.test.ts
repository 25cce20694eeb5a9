import { listAndroidPermissions, listIosPermissions } from "@/scripts/release/checkPermissions";

function createManifest(name: string, mergeRule?: string) {
  return { "uses-permission": [{ $: { "android:name": name, "tools:node": mergeRule } }] };
}

test("lists a permission once, whichever manifests declare it", () => {
  const manifests = [{}, createManifest("CAMERA"), createManifest("CAMERA")];

  expect(listAndroidPermissions(manifests)).toEqual(["CAMERA"]);
});

test("omits a library's permission that the app's manifest removes", () => {
  const manifests = [createManifest("CAMERA", "remove"), createManifest("CAMERA")];

  expect(listAndroidPermissions(manifests)).toEqual([]);
});

test("omits the local network description that release builds strip", () => {
  const infoPlist = { NSLocalNetworkUsageDescription: "Expo Dev Launcher uses the local network." };

  expect(listIosPermissions(infoPlist)).toEqual([]);
});

test("lists any other local network description", () => {
  const infoPlist = { CFBundleVersion: "1", NSLocalNetworkUsageDescription: "Finds speakers." };

  expect(listIosPermissions(infoPlist)).toEqual(["NSLocalNetworkUsageDescription"]);
});
