import difference from "lodash/difference";
import { execFileSync } from "node:child_process";

const EXPECTED_PERMISSIONS = [
  "NSMicrophoneUsageDescription",
  "NSSpeechRecognitionUsageDescription",
  "android.permission.INTERNET",
  "android.permission.MODIFY_AUDIO_SETTINGS",
  "android.permission.RECORD_AUDIO",
  "android.permission.VIBRATE",
];

function listConfiguredPermissions(): string[] {
  const output = execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    encoding: "utf8",
  });
  const { ios, android } = JSON.parse(output);
  return [
    ...Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription")),
    ...android.permissions,
  ];
}

/** Returns a fault for each permission that the config plugins add or omit unexpectedly. */
export function checkPermissions(): string[] {
  const permissions = listConfiguredPermissions();
  return [
    ...difference(permissions, EXPECTED_PERMISSIONS).map(
      (name) => `Unexpected permission ${name}.`,
    ),
    ...difference(EXPECTED_PERMISSIONS, permissions).map((name) => `Missing permission ${name}.`),
  ];
}
