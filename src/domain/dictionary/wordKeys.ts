import { splitTerms } from "@/src/domain/search/searchTerms";

/** Returns the key that a word's traditional, simplified and variant spellings share. */
export function getSpellingKey(hanzi: string): string {
  return splitTerms(hanzi).join("");
}

/** Returns a reading without tones or spaces: `m4 goi1` gives `mgoi`. */
export function getReadingKey(jyutping: string): string {
  return jyutping.replace(/[^a-z]/g, "");
}

/** Returns each tone with the number of letters before it: `do1 ze6` gives `2:1` and `4:6`. */
export function listToneOffsets(jyutping: string): string[] {
  return Array.from(
    jyutping.matchAll(/[a-z]\s*([1-6])/g),
    (match) => `${getReadingKey(jyutping.slice(0, match.index + 1)).length}:${match[1]}`,
  );
}
