import uniq from "lodash/uniq";

/** Too frequent in glosses to narrow a search. */
const STOP_WORDS = new Set("a an and be for in of or sb sth the to".split(" "));
const PARENTHESES = /\((?:[^()]|\([^()]*\))*\)/g;

/** Splits text into lower-case words without accents or apostrophes. */
export function splitEnglishWords(text: string): string[] {
  const plainText = text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f'’]/g, "")
    .toLowerCase();
  return plainText.match(/[a-z0-9]+/g) ?? [];
}

/** Removes stop words, unless `words` has nothing else ("and", "to be"). */
export function removeStopWords(words: string[]): string[] {
  const contentWords = words.filter((word) => !STOP_WORDS.has(word));
  return contentWords.length > 0 ? contentWords : words;
}

export function removeParentheses(text: string): string {
  return text.replace(PARENTHESES, "");
}

/** Returns the words under which `gloss`, a semicolon-separated list of senses, is indexed. */
export function listEnglishTerms(gloss: string): string[] {
  return uniq(gloss.split(/[;()]/).flatMap((sense) => removeStopWords(splitEnglishWords(sense))));
}
