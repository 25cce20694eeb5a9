import type { ContentRepositories } from "@/src/data/content/ContentRepositories";
import {
  createDictionaryRepository,
  type DictionaryRepository,
} from "@/src/data/dictionary/dictionaryRepository";
import { EMPTY_DICTIONARY_REPOSITORY } from "@/src/data/dictionary/emptyDictionaryRepository";
import { createLexiconRepository } from "@/src/data/dictionary/lexiconRepository";
import { type AnnotatedSentence, splitSentences } from "@/src/domain/annotation/splitSentences";
import type { WordDetails, WordSummary } from "@/src/domain/dictionary/types";
import { parseSearchQuery } from "@/src/domain/search/searchQuery";
import type { SqlReader } from "@/src/platform/database/SqlDatabase";

import { lookUpWord } from "./lookUpWord";
import { searchWords } from "./searchWords";
import { tokenizeText } from "./tokenizeText";
import type { WordSources } from "./WordSources";

export type Dictionary = {
  /**
   * Finds at most SEARCH_RESULT_LIMIT words by hanzi, Jyutping or English, the lexicon's first.
   * Hanzi that match no word, such as a sentence, give the words that they contain.
   */
  searchWords(query: string): Promise<WordSummary[]>;
  /** Takes the `headword` and `jyutping` of a Token. An unknown word has no senses. */
  lookUpWord(headword: string, jyutping: string): Promise<WordDetails>;
  /** The tokens of all sentences concatenate to `text`, unless it is blank and has no sentences. */
  annotateText(text: string): Promise<AnnotatedSentence[]>;
};

type Content = ContentRepositories & { database: SqlReader };

type DictionaryDependencies = {
  content: Content;
  /** Opens dictionary.db. Called on first use, and again only after it has rejected. */
  openDatabase: () => Promise<SqlReader>;
};

function combineWordSources(
  content: Content,
  openRepository: () => Promise<DictionaryRepository>,
): Dictionary {
  const lexicon = {
    ...createLexiconRepository(content.database),
    findWords: content.words.findWords,
  };

  async function openSources(): Promise<WordSources> {
    return { lexicon, dictionary: await openRepository() };
  }

  return {
    async searchWords(text) {
      const query = parseSearchQuery(text);
      return query ? searchWords(await openSources(), query) : [];
    },
    lookUpWord: async (headword, jyutping) => lookUpWord(await openSources(), headword, jyutping),
    annotateText: async (text) => splitSentences(await tokenizeText(await openSources(), text)),
  };
}

export function createDictionary({ content, openDatabase }: DictionaryDependencies): Dictionary {
  let databasePromise: Promise<SqlReader> | null = null;

  return combineWordSources(content, async () => {
    databasePromise ??= openDatabase().catch((error: unknown) => {
      databasePromise = null;
      throw error;
    });
    return createDictionaryRepository(await databasePromise);
  });
}

/** Knows only the lexicon's words, for use while dictionary.db is unavailable. */
export function createLexiconFallback(content: Content): Dictionary {
  return combineWordSources(content, async () => EMPTY_DICTIONARY_REPOSITORY);
}
