/** By SPDX identifier. */
export const LICENSE_NAMES = {
  "Apache-2.0": "Apache License 2.0",
  "BSD-2-Clause": "BSD 2-Clause License",
  "CC-BY-4.0": "CC BY 4.0",
  "CC-BY-SA-3.0": "CC BY-SA 3.0",
  "CC-BY-SA-4.0": "CC BY-SA 4.0",
  "GPL-3.0-or-later": "GPL 3.0 or later",
  MIT: "MIT License",
  "OFL-1.1": "SIL Open Font License 1.1",
};

export type LicenseId = keyof typeof LICENSE_NAMES;

export function getLicenseUrl(licenseId: LicenseId): string {
  return `https://spdx.org/licenses/${licenseId}.html`;
}
