import { readFileSync } from "node:fs";
import path from "node:path";

import { PROJECT_DIRECTORY } from "@/scripts/shared/paths";
import { BUNDLED_CREDITS } from "@/src/components/about/credits";
import { LIBRARY_GROUPS } from "@/src/components/about/libraries";

function readPackageManifest(directory: string) {
  return JSON.parse(readFileSync(path.join(PROJECT_DIRECTORY, directory, "package.json"), "utf8"));
}

function readLicenseIds(packageName: string): string[] {
  return readPackageManifest(`node_modules/${packageName}`).license.split(" AND ");
}

test("About lists exactly the dependencies of package.json, under their declared licences", () => {
  const expectedEntries = Object.keys(readPackageManifest(".").dependencies).flatMap(
    (packageName) => readLicenseIds(packageName).map((licenseId) => `${packageName}: ${licenseId}`),
  );

  const listedEntries = LIBRARY_GROUPS.flatMap(({ licenseId, packageNames }) =>
    packageNames.map((packageName) => `${packageName}: ${licenseId}`),
  );

  expect(listedEntries.sort()).toEqual(expectedEntries.sort());
});

test.each([
  ["to-jyutping", "to-jyutping"],
  ["OpenCC", "opencc-js"],
  ["Noto Sans HK", "@expo-google-fonts/noto-sans-hk"],
])("the credit for %s names a licence that %s declares", (creditTitle, packageName) => {
  const credit = BUNDLED_CREDITS.find(({ title }) => title === creditTitle);

  expect(readLicenseIds(packageName)).toContain(credit?.licenseId);
});
