import { foldText } from "@/src/domain/text/foldText";

/** Returns the key that a word's traditional, simplified and variant spellings share. */
export function createSpellingKey(hanzi: string): string {
  return foldText(hanzi);
}

/** Returns a reading without tones or spaces: `m4 goi1` gives `mgoi`. */
export function createReadingKey(jyutping: string): string {
  return jyutping.replace(/[^a-z]/g, "");
}
