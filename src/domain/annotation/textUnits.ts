import uniq from "lodash/uniq";

/** The smallest text that a token can hold: one hanzi, or one run of other text. */
export type TextUnit = {
  text: string;
  /** The folded text that spelling keys are compared with. Empty when no word can contain it. */
  key: string;
  /** `key` and the keys after it. Every word that starts at this unit is a prefix of it. */
  phraseKey: string;
};

/** Longer headwords are sayings and names, which read correctly as their parts. */
const MAX_WORD_UNIT_COUNT = 8;

/** Excludes final punctuation, which belongs to the sentence. */
export const WEB_ADDRESS = String.raw`\b(?:[A-Za-z]+://|[Ww]{3}\.)[!-~]*[\w/=]`;
/** Includes the full stop, which does not end a sentence. */
const PERSONAL_TITLE = String.raw`(?:Dr|Mrs?|Ms)\.`;
const HANZI = String.raw`(\p{Script=Han})\p{M}*`;
const LETTER = String.raw`(?:(?!\p{Script=Han})[\p{L}\p{N}]\p{M}*)`;
/** Includes inner punctuation, as in 3:30, don't and example.com. */
const ALPHANUMERIC_WORD = String.raw`(${LETTER}(?:['’.:/@_-]*${LETTER})*)`;
const OPENING_MARKS = String.raw`\p{Ps}\p{Pi}\p{Sc}`;
const SYMBOL = String.raw`[^\p{Script=Han}\p{L}\p{N}\s${OPENING_MARKS}]`;
/** One run, which keeps each emoji sequence whole. It ends before a mark that can start a sentence. */
const SYMBOLS = `${SYMBOL}(?:(?!["#@])${SYMBOL})*`;
const UNIT_PATTERNS = [
  HANZI,
  WEB_ADDRESS,
  PERSONAL_TITLE,
  ALPHANUMERIC_WORD,
  String.raw`\s+`,
  `[${OPENING_MARKS}]+`,
  SYMBOLS,
];
const UNIT = new RegExp(UNIT_PATTERNS.join("|"), "gu");

/** The texts of the result concatenate to `text`. */
export function splitTextUnits(text: string, foldedCharacters: Map<string, string>): TextUnit[] {
  const units = Array.from(text.matchAll(UNIT), (match) => {
    const key = (match[1] ?? match[2] ?? "").normalize("NFKC").toLowerCase();
    return { text: match[0], key: foldedCharacters.get(key) ?? key, phraseKey: "" };
  });
  for (let start = 0; start < units.length; start++) {
    for (let index = start; index < start + MAX_WORD_UNIT_COUNT && units[index]?.key; index++) {
      units[start].phraseKey += units[index].key;
    }
  }
  return units;
}

/** Returns the distinct keys of single units. */
export function listUnitKeys(units: TextUnit[]): string[] {
  return uniq(units.map((unit) => unit.key)).filter(Boolean);
}

/** Returns the distinct phrase keys that span several units. */
export function listPhraseKeys(units: TextUnit[]): string[] {
  return uniq(units.filter((unit) => unit.phraseKey !== unit.key).map((unit) => unit.phraseKey));
}
