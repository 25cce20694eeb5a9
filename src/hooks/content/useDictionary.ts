import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { ReaderLine } from "@/src/domain/content/readerLine";
import type { WordReading } from "@/src/domain/content/types";
import type { WordDetails, WordSummary } from "@/src/domain/dictionary/types";
import { useServices } from "@/src/hooks/useServices";
import { type LexiconEntry, loadLexiconEntry } from "@/src/services/dictionary/loadLexiconEntry";
import { loadReaderLines } from "@/src/services/dictionary/loadReaderLines";

type FallbackQueries<Data> = {
  dictionaryQuery: UseQueryResult<Data>;
  /** Either `dictionaryQuery`, or the same query over the lexicon only. */
  resultQuery: UseQueryResult<Data>;
};

/** Reads the content pack only, so it resolves even while dictionary.db is unavailable. */
export function useLexiconEntry({
  hanzi,
  jyutping,
}: WordReading): UseQueryResult<LexiconEntry | null> {
  const { words } = useServices().content;
  return useQuery({
    queryKey: ["content", "lexiconEntry", hanzi, jyutping],
    queryFn: () => loadLexiconEntry(words, { hanzi, jyutping }),
  });
}

export function useWordDetails({ hanzi, jyutping }: WordReading): UseQueryResult<WordDetails> {
  const { dictionary } = useServices();
  return useQuery({
    queryKey: ["content", "wordDetails", hanzi, jyutping],
    queryFn: () => dictionary.lookUpWord(hanzi, jyutping),
  });
}

/** Falls back to the lexicon while dictionary.db is opening, and if it fails to open. */
export function useWordSearch(query: string): FallbackQueries<WordSummary[]> {
  const { dictionary, lexiconFallback } = useServices();
  const dictionaryQuery = useQuery({
    queryKey: ["content", "wordSearch", query],
    queryFn: () => dictionary.searchWords(query),
    placeholderData: keepPreviousData,
  });
  const fallbackQuery = useQuery({
    queryKey: ["content", "lexiconSearch", query],
    queryFn: () => lexiconFallback.searchWords(query),
    placeholderData: keepPreviousData,
    enabled: !dictionaryQuery.data,
  });
  return { dictionaryQuery, resultQuery: dictionaryQuery.data ? dictionaryQuery : fallbackQuery };
}

/** Falls back to the lexicon only after a failure, so that lines never change during playback. */
export function useAnnotatedLines(text: string): FallbackQueries<ReaderLine[]> {
  const { dictionary, lexiconFallback } = useServices();
  const dictionaryQuery = useQuery({
    queryKey: ["content", "annotation", text],
    queryFn: () => loadReaderLines(dictionary, text),
  });
  const fallbackQuery = useQuery({
    queryKey: ["content", "lexiconAnnotation", text],
    queryFn: () => loadReaderLines(lexiconFallback, text),
    enabled: dictionaryQuery.isError,
  });
  return {
    dictionaryQuery,
    resultQuery: dictionaryQuery.isError ? fallbackQuery : dictionaryQuery,
  };
}
