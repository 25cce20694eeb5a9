import memoize from "lodash/memoize";
import once from "lodash/once";
import { ConverterFactory } from "opencc-js/core";
import hongKongToTraditional from "opencc-js/dict/HKVariantsRev";
import traditionalToSimplified from "opencc-js/dict/TSCharacters";

// These are the character tables of opencc-js/t2cn, whose phrase tables would triple the size.
const getConverter = once(() =>
  ConverterFactory([hongKongToTraditional], [traditionalToSimplified]),
);

// Hong Kong keyboards produce both 著 and 着 for zoek3 and zoek6, but OpenCC keeps the two apart.
const simplifyCharacter = memoize((character: string): string =>
  character === "著" ? "着" : getConverter()(character),
);

/**
 * Folds width, letter case and traditional characters, for comparison and never for display.
 * Characters are converted one at a time, so a substring folds as it does inside any longer text.
 */
export function foldText(text: string): string {
  return text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/\p{Script=Han}/gu, simplifyCharacter);
}
