import type { WordRepository } from "@/src/data/content/wordRepository";
import type { DictionaryRepository } from "@/src/data/dictionary/dictionaryRepository";
import type { LexiconRepository } from "@/src/data/dictionary/lexiconRepository";

export type WordSources = {
  lexicon: LexiconRepository & Pick<WordRepository, "findWords">;
  dictionary: DictionaryRepository;
};
