import type { ReactNode } from "react";

import { Sheet } from "@/src/components/ui/Sheet";
import type { WordReading } from "@/src/domain/content/types";

import { useWordStack } from "./useWordStack";
import { WordStackView } from "./WordStackView";

type Props = {
  /** One word opens its entry. Several open as a list to choose from. */
  words: WordReading[];
  onClose(): void;
};

export function WordSheet({ words, onClose }: Props): ReactNode {
  const stack = useWordStack(words);
  return (
    <Sheet isExpandable contentKey={stack.words.length} onClose={onClose}>
      <WordStackView stack={stack} onClose={onClose} />
    </Sheet>
  );
}
