import { XML } from "expo/config-plugins";
import difference from "lodash/difference";
import partition from "lodash/partition";
import uniq from "lodash/uniq";
import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { PROJECT_DIRECTORY } from "@/scripts/shared/paths";

type Manifest = { "uses-permission"?: { $: { "android:name": string; "tools:node"?: string } }[] };

const EXPECTED_PERMISSIONS = [
  "NSMicrophoneUsageDescription",
  "NSSpeechRecognitionUsageDescription",
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.INTERNET",
  "android.permission.MODIFY_AUDIO_SETTINGS",
  "android.permission.RECORD_AUDIO",
  "android.permission.VIBRATE",
];

/** expo-dev-launcher adds this key, and a build phase that deletes it from release builds. */
function isDebugOnly(key: string, description: string): boolean {
  return key === "NSLocalNetworkUsageDescription" && description.includes("Expo Dev Launcher");
}

export function listIosPermissions(infoPlist: Record<string, string>): string[] {
  return Object.keys(infoPlist).filter(
    (key) => key.endsWith("UsageDescription") && !isDebugOnly(key, infoPlist[key]),
  );
}

/** Returns the permissions that remain once Gradle has merged `manifests`. */
export function listAndroidPermissions(manifests: Manifest[]): string[] {
  const [removedNames, declaredNames] = partition(
    manifests.flatMap((manifest) => manifest["uses-permission"] ?? []),
    (element) => element.$["tools:node"] === "remove",
  ).map((elements) => elements.map((element) => element.$["android:name"]));
  return uniq(difference(declaredNames, removedNames));
}

function readLibraryManifests(): Promise<Manifest[]> {
  const lockfile = readFileSync(path.join(PROJECT_DIRECTORY, "package-lock.json"), "utf8");
  const manifestPaths = Object.keys(JSON.parse(lockfile).packages)
    .map((name) => path.join(PROJECT_DIRECTORY, name, "android/src/main/AndroidManifest.xml"))
    .filter(existsSync);
  return Promise.all(
    manifestPaths.map(
      async (manifestPath) => (await XML.readXMLAsync({ path: manifestPath })).manifest as Manifest,
    ),
  );
}

/**
 * Returns a fault for each permission that a release build would add or omit unexpectedly. It
 * cannot see the manifests of Maven dependencies.
 */
export async function checkPermissions(): Promise<string[]> {
  const output = execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    encoding: "utf8",
  });
  const { ios, android } = JSON.parse(output)._internal.modResults;
  const permissions = [
    ...listIosPermissions(ios.infoPlist),
    ...listAndroidPermissions([android.manifest.manifest, ...(await readLibraryManifests())]),
  ];
  return [
    ...difference(permissions, EXPECTED_PERMISSIONS).map(
      (name) => `Unexpected permission ${name}.`,
    ),
    ...difference(EXPECTED_PERMISSIONS, permissions).map((name) => `Missing permission ${name}.`),
  ];
}
