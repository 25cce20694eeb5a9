import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { Segment, Word } from "@/src/domain/content/types";
import type { WordDetails } from "@/src/domain/dictionary/types";
import { findLexiconWord, type WordReading } from "@/src/services/dictionary/wordSummaries";

import { useServices } from "./useServices";

const EXAMPLE_LIMIT = 5;

export type LexiconEntry = { word: Word; examples: Segment[] };

/** Reads the content pack only, so it resolves even while dictionary.db is unavailable. */
export function useLexiconEntry({
  hanzi,
  jyutping,
}: WordReading): UseQueryResult<LexiconEntry | null> {
  const { words } = useServices().content;
  return useQuery({
    queryKey: ["content", "lexiconEntry", hanzi, jyutping],
    async queryFn() {
      const word = findLexiconWord(await words.findWords([hanzi]), { hanzi, jyutping });
      if (!word) return null;
      return { word, examples: await words.listExampleSegments(word.id, EXAMPLE_LIMIT) };
    },
  });
}

export function useWordDetails({ hanzi, jyutping }: WordReading): UseQueryResult<WordDetails> {
  const { dictionary } = useServices();
  return useQuery({
    queryKey: ["content", "wordDetails", hanzi, jyutping],
    queryFn: () => dictionary.lookUpWord(hanzi, jyutping),
  });
}
