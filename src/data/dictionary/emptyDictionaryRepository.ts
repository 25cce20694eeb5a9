import { foldText } from "@/src/domain/text/foldText";

import type { DictionaryRepository } from "./dictionaryRepository";

export const EMPTY_DICTIONARY_REPOSITORY: DictionaryRepository = {
  findByPrefix: async () => [],
  findByEnglish: async () => [],
  getEntries: async () => new Map(),
  listTerms: async () => [],
  // The lexicon's keys are folded too.
  getFoldedCharacters: async (text) =>
    new Map(Array.from(text, (character) => [character, foldText(character)])),
  matchSpellings: async () => [],
};
