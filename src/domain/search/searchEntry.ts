import capitalize from "lodash/capitalize";

import type { Expression } from "@/src/domain/content/types";
import { removeTones, splitSyllables } from "@/src/domain/jyutping/syllable";

import { getSenseKey, splitTerms } from "./searchTerms";

/** The normalised forms of one title or segment, which the content build stores for search. */
type SearchEntry = {
  /** Simplified, without spaces or punctuation. */
  hanzi: string;
  /**
   * "NeiHou.": a capital starts each syllable and a full stop ends the text, so a pattern can
   * require syllable boundaries even when the query has no spaces.
   */
  tonelessJyutping: string;
  /** The terms of the English and the Latin words of the hanzi, each with a space on both sides. */
  english: string;
  /** "|eat|have a meal|topic:food": each sense that an exact match can equal, then a title's topic. */
  englishSenses: string;
};

type SearchText = Omit<Expression, "speechText"> & { topic?: string | null };

export const TITLE_SEGMENT_INDEX = -1;
export const TOPIC_PREFIX = "topic:";

const PARENTHETICAL = /\([^)]*\)/g;

export function createSearchEntry(text: SearchText): SearchEntry {
  const { hanzi, jyutping, english, topic } = text;
  const latinWords = hanzi.match(/[a-z]+/gi) ?? [];
  const senses = english.replace(PARENTHETICAL, "").split(";");
  const topicKey = topic ? TOPIC_PREFIX + splitTerms(topic).join(" ") : "";

  return {
    hanzi: splitTerms(hanzi).join(""),
    tonelessJyutping: `${splitSyllables(removeTones(jyutping)).map(capitalize).join("")}.`,
    english: ` ${[english, ...latinWords].flatMap(splitTerms).join(" ")} `,
    englishSenses: `|${senses.map(splitTerms).map(getSenseKey).join("|")}|${topicKey}`,
  };
}
