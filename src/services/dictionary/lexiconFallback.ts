import type { ContentRepositories } from "@/src/data/content/ContentRepositories";
import type { DictionaryRepository } from "@/src/data/dictionary/dictionaryRepository";
import { createLexiconRepository } from "@/src/data/dictionary/lexiconRepository";
import { splitSentences } from "@/src/domain/annotation/splitSentences";
import { parseSearchQuery } from "@/src/domain/search/searchQuery";
import { foldText } from "@/src/domain/text/foldText";
import type { SqlReader } from "@/src/platform/database/SqlDatabase";

import type { Dictionary } from "./dictionary";
import { searchWords } from "./searchWords";
import { tokenizeText } from "./tokenizeText";

export type LexiconFallback = Pick<Dictionary, "searchWords" | "annotateText">;

const EMPTY_REPOSITORY: DictionaryRepository = {
  findByPrefix: async () => [],
  findByEnglish: async () => [],
  getEntries: async () => new Map(),
  listTerms: async () => [],
  // The lexicon's keys are folded too.
  getFoldedCharacters: async (text) =>
    new Map(Array.from(text, (character) => [character, foldText(character)])),
  matchSpellings: async () => [],
};

/** Searches and annotates with the lexicon only, for use while dictionary.db is unavailable. */
export function createLexiconFallback(
  content: ContentRepositories & { database: SqlReader },
): LexiconFallback {
  const sources = {
    lexicon: { ...createLexiconRepository(content.database), findWords: content.words.findWords },
    dictionary: EMPTY_REPOSITORY,
  };
  return {
    async searchWords(text) {
      const query = parseSearchQuery(text);
      return query ? searchWords(sources, query) : [];
    },
    annotateText: async (text) => splitSentences(await tokenizeText(sources, text)),
  };
}
