import uniq from "lodash/uniq";

import { parseEnglishQuery } from "@/src/domain/dictionary/englishQuery";

import type { SearchQuery } from "./searchQuery";

/** Includes what follows the apostrophe of a contraction. */
const FUNCTION_WORDS = new Set(
  `i me my we our you your it this that am is are was do does have has can could will would
   m re ve ll d and at for in of on with some any please need want`.split(/\s+/),
);

/** A search entry stores "don't" as "don ' t". */
const NEGATION_PATTERNS = new Map([
  ["not", [" not ", " no ", " ' t "]],
  ["cannot", [" cannot ", " can ' t "]],
]);

/** A prefix of this length equates "allergy" with "allergic", and few unrelated words. */
const STEM_LENGTH = 6;

function createPattern(form: string): string {
  return form.length < STEM_LENGTH ? ` ${form} ` : ` ${form.slice(0, STEM_LENGTH)}`;
}

/**
 * Returns, for each content word of an English query, the substrings of a search entry that match
 * it. The first is the word as typed.
 */
export function listKeywordPatterns({ spacedTerms }: SearchQuery): string[][] {
  if (!/^[a-z' ]+$/.test(spacedTerms)) return [];
  return parseEnglishQuery(spacedTerms)
    .filter(([typedForm]) => !FUNCTION_WORDS.has(typedForm))
    .map(
      (forms) =>
        NEGATION_PATTERNS.get(forms[0]) ?? uniq([` ${forms[0]} `, ...forms.map(createPattern)]),
    );
}
