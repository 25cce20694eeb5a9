import deburr from "lodash/deburr";

import { removeTones } from "@/src/domain/jyutping/syllable";
import { foldText } from "@/src/domain/text/foldText";

/** A run of letters and digits, or one symbol. Sentence punctuation only separates terms. */
const TERM = /[\p{L}\p{N}]+|[\p{S}%_'"&#@*\\]/gu;

export function splitTerms(text: string): string[] {
  const foldedText = deburr(foldText(text)).replace(/[‘’ʼ]/g, "'").replace(/[“”]/g, '"');
  return removeTones(foldedText).match(TERM) ?? [];
}

/** Joins `terms` without a leading "to" or article, so that "eat" equals "to eat". */
export function getSenseKey(terms: string[]): string {
  return terms.join(" ").replace(/^(to|an?|the) /, "");
}
