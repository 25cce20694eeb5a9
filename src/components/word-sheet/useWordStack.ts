import { useState } from "react";

import type { WordReading } from "@/src/domain/content/types";

export type WordStack = {
  initialWords: WordReading[];
  /** The last element is the visible word. Empty while `initialWords` are shown as a list. */
  words: WordReading[];
  canPop: boolean;
  pushWord(word: WordReading): void;
  popWord(): void;
};

export function useWordStack(initialWords: WordReading[]): WordStack {
  const [pushedWords, setPushedWords] = useState<WordReading[]>([]);
  return {
    initialWords,
    words: initialWords.length === 1 ? [...initialWords, ...pushedWords] : pushedWords,
    canPop: pushedWords.length > 0,
    pushWord: (word) => setPushedWords([...pushedWords, word]),
    popWord: () => setPushedWords(pushedWords.slice(0, -1)),
  };
}
