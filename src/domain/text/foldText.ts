import memoize from "lodash/memoize";
import once from "lodash/once";
import { Converter } from "opencc-js/t2cn";

const getConverter = once(() => Converter({ from: "hk", to: "cn" }));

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
