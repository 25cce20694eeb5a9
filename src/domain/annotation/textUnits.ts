/** The smallest text that a token can hold: one hanzi, or one run of other text. */
export type TextUnit = {
  text: string;
  /** The folded text that spelling keys are compared with. Empty when no word can contain it. */
  key: string;
};

/** Longer headwords are sayings and names, which read correctly as their parts. */
const MAX_WORD_UNIT_COUNT = 8;

const HANZI = String.raw`(\p{Script=Han})\p{M}*`;
const LETTER = String.raw`(?:(?!\p{Script=Han})[\p{L}\p{N}]\p{M}*)`;
/** Includes inner punctuation, as in 3:30, don't and example.com. */
const ALPHANUMERIC_WORD = String.raw`(${LETTER}(?:['’.:/@_-]*${LETTER})*)`;
const OPENING_MARKS = String.raw`\p{Ps}\p{Pi}\p{Sc}`;
/** One run of punctuation and symbols, which keeps each emoji sequence whole. */
const SYMBOLS = String.raw`[^\p{Script=Han}\p{L}\p{N}\s${OPENING_MARKS}]+`;
const UNIT = new RegExp(`${HANZI}|${ALPHANUMERIC_WORD}|\\s+|[${OPENING_MARKS}]+|${SYMBOLS}`, "gu");

/** The texts of the result concatenate to `text`. */
export function splitTextUnits(text: string, foldedCharacters: Map<string, string>): TextUnit[] {
  return Array.from(text.matchAll(UNIT), ([unitText, hanzi, word]) => {
    const key = (hanzi ?? word ?? "").normalize("NFKC").toLowerCase();
    return { text: unitText, key: foldedCharacters.get(key) ?? key };
  });
}

/** Returns the key of each word that could start at `startIndex`: one unit long, two, and so on. */
export function listKeysAt(units: TextUnit[], startIndex: number): string[] {
  const keys: string[] = [];
  for (const unit of units.slice(startIndex, startIndex + MAX_WORD_UNIT_COUNT)) {
    if (unit.key === "") break;
    keys.push((keys.at(-1) ?? "") + unit.key);
  }
  return keys;
}

/** Returns the argument of `matchSpellings`: the shortest and the longest key at each index. */
export function listLookupTexts(units: TextUnit[]): string[] {
  const texts = new Set<string>();
  units.forEach((_unit, index) => {
    const keys = listKeysAt(units, index);
    if (keys.length > 0) texts.add(keys[0]).add(keys[keys.length - 1]);
  });
  return [...texts];
}
