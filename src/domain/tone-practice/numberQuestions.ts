import difference from "lodash/difference";
import uniqBy from "lodash/uniqBy";

import type { ToneWord } from "@/src/domain/content/types";
import { type RandomSource, shuffleItems } from "@/src/domain/random";

import { QUESTION_COUNT, type ToneQuestion } from "./session";

export const NUMBER_WORDS: readonly ToneWord[] = [
  { hanzi: "零", jyutping: "ling4", english: "zero", speechText: null, tone: 4 },
  { hanzi: "一", jyutping: "jat1", english: "one", speechText: null, tone: 1 },
  { hanzi: "二", jyutping: "ji6", english: "two", speechText: null, tone: 6 },
  { hanzi: "三", jyutping: "saam1", english: "three", speechText: null, tone: 1 },
  { hanzi: "四", jyutping: "sei3", english: "four", speechText: null, tone: 3 },
  { hanzi: "五", jyutping: "ng5", english: "five", speechText: null, tone: 5 },
  { hanzi: "六", jyutping: "luk6", english: "six", speechText: null, tone: 6 },
  { hanzi: "七", jyutping: "cat1", english: "seven", speechText: null, tone: 1 },
  { hanzi: "八", jyutping: "baat3", english: "eight", speechText: null, tone: 3 },
  { hanzi: "九", jyutping: "gau2", english: "nine", speechText: null, tone: 2 },
  { hanzi: "十", jyutping: "sap6", english: "ten", speechText: null, tone: 6 },
  { hanzi: "百", jyutping: "baak3", english: "hundred", speechText: null, tone: 3 },
];

const COMPARISON_WORDS: readonly ToneWord[] = [
  { hanzi: "詩", jyutping: "si1", english: "poem", speechText: null, tone: 1 },
  { hanzi: "史", jyutping: "si2", english: "history", speechText: null, tone: 2 },
  { hanzi: "試", jyutping: "si3", english: "to try", speechText: null, tone: 3 },
  { hanzi: "時", jyutping: "si4", english: "time", speechText: null, tone: 4 },
  { hanzi: "市", jyutping: "si5", english: "market", speechText: null, tone: 5 },
  { hanzi: "事", jyutping: "si6", english: "matter", speechText: null, tone: 6 },
];

/** Returns questions on distinct numbers that cover all six tones. */
export function createNumberQuestions(random: RandomSource): ToneQuestion[] {
  const candidates = shuffleItems(NUMBER_WORDS, random);
  const requiredWords = uniqBy(candidates, "tone");
  const rankedWords = [...requiredWords, ...difference(candidates, requiredWords)];
  const targets = shuffleItems(rankedWords.slice(0, QUESTION_COUNT), random);
  return targets.map((target) => ({ target, choices: COMPARISON_WORDS }));
}
