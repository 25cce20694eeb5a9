import { splitTerms } from "@/src/domain/search/searchTerms";

/** The words of one sense. `noteTerms` are those in parentheses, which only qualify it. */
export type SenseTerms = { terms: string[]; noteTerms: string[] };

/** The spellings that one word of a query matches, starting with the typed one. */
export type TermForms = string[];

const STOP_WORDS = new Set(["a", "an", "be", "s", "sb", "sth", "the", "to"]);
/** Reduced to "not", so that "don't have" equals "not to have". */
const NEGATED_AUXILIARY = /\b(?:do|does|did|is|are)(?:n(?: ' )?t| not)\b/g;
const PARENTHESES = /\((?:[^()]|\([^()]*\))*\)/g;
const SENSE_SEPARATOR = /\n|;(?![^(]*\))/;

// Costs are added to the logarithm of a frequency rank: 0.7 is worth a word twice as common.
const LATER_SENSE_COST = 1.5;
const INFLECTION_COST = 2;
const EXTRA_TERM_COST = 6;
const NOTE_COST = 12;
/** Flattens the top ranks, where frequency says little about which word a learner means. */
const RANK_OFFSET = 100;

/** Splits `text` into English words, without stop words unless it has no others ("to be"). */
export function listEnglishTerms(text: string): string[] {
  const words: string[] =
    splitTerms(text)
      .join(" ")
      .replace(/\bcan(?: ' )?t\b/g, "cannot")
      .replace(NEGATED_AUXILIARY, "not")
      .match(/[a-z0-9]+/g) ?? [];
  const contentWords = words.filter((word) => !STOP_WORDS.has(word));
  return contentWords.length > 0 ? contentWords : words;
}

export function parseGloss(english: string): SenseTerms[] {
  return english.split(SENSE_SEPARATOR).map((sense) => ({
    terms: listEnglishTerms(sense.replace(PARENTHESES, "")),
    noteTerms: (sense.match(PARENTHESES) ?? []).flatMap(listEnglishTerms),
  }));
}

function getSenseCost({ terms }: SenseTerms, query: TermForms[]): number {
  if (!query.every((forms) => forms.some((form) => terms.includes(form)))) return NOTE_COST;
  const isInflected = query.some(([typedForm]) => !terms.includes(typedForm));
  const extraTermCount = Math.max(0, terms.length - query.length);
  const extraTermCost = Math.min(EXTRA_TERM_COST * Math.log1p(extraTermCount), NOTE_COST);
  return extraTermCost + (isInflected ? INFLECTION_COST : 0);
}

/** Orders the words that match `query`: lowest for a common word whose first sense equals it. */
export function getEnglishMatchCost(
  senses: SenseTerms[],
  rank: number,
  query: TermForms[],
): number {
  const senseCosts = senses.map(
    (sense, index) => getSenseCost(sense, query) + LATER_SENSE_COST * Math.log1p(index),
  );
  return Math.log(rank + RANK_OFFSET) + Math.min(...senseCosts);
}
