import { type Font, openSync } from "fontkit";
import once from "lodash/once";
import path from "node:path";

import { PROJECT_DIRECTORY } from "@/scripts/shared/paths";

import type { ReportError } from "./diagnostics";

const FONT_PATH = path.join(
  PROJECT_DIRECTORY,
  "node_modules/@expo-google-fonts/noto-sans-hk/400Regular/NotoSansHK_400Regular.ttf",
);

export const getFontCharacters = once((): Set<string> => {
  const { characterSet } = openSync(FONT_PATH) as Font;
  return new Set(characterSet.map((codePoint) => String.fromCodePoint(codePoint)));
});

/** Reports the characters, in any string within `value`, that the bundled font lacks. */
export function validateFontCoverage(value: unknown, reportError: ReportError): void {
  const fontCharacters = getFontCharacters();
  for (const character of new Set(JSON.stringify(value))) {
    if (fontCharacters.has(character)) continue;
    const codePoint = character.codePointAt(0)?.toString(16).toUpperCase();
    reportError(`the bundled font lacks ${character} (U+${codePoint})`);
  }
}
