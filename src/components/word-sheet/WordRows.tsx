import type { ReactNode } from "react";

import { ExpressionRow } from "@/src/components/text/ExpressionRow";
import { Icon } from "@/src/components/ui/Icon";
import { RowSection } from "@/src/components/ui/RowSection";
import type { WordReading } from "@/src/domain/content/types";
import { useLexiconEntry } from "@/src/hooks/content/useDictionary";

type RowWord = WordReading & { english?: string };

type RowProps = { word: RowWord; onOpenWord(word: WordReading): void };

type Props = { words: RowWord[]; onOpenWord(word: WordReading): void };

function WordRow({ word: { hanzi, jyutping, english }, onOpenWord }: RowProps): ReactNode {
  return (
    <ExpressionRow
      expression={{ hanzi, jyutping, english: english ?? "" }}
      trailing={<Icon name="chevron-right" size={13} color="textMuted" />}
      onPress={() => onOpenWord({ hanzi, jyutping })}
    />
  );
}

function LexiconWordRow({ word, onOpenWord }: RowProps): ReactNode {
  return <WordRow word={useLexiconEntry(word).data?.word ?? word} onOpenWord={onOpenWord} />;
}

export function WordRows({ title, words, onOpenWord }: Props & { title: string }): ReactNode {
  return (
    <RowSection title={title}>
      {words.map((word, index) => (
        <WordRow key={index} word={word} onOpenWord={onOpenWord} />
      ))}
    </RowSection>
  );
}

/** Adds the lexicon's meanings, which a line's tokens do not hold. */
export function LineWordRows({ words, onOpenWord }: Props): ReactNode {
  return (
    <RowSection title="Words in this line">
      {words.map((word, index) => (
        <LexiconWordRow key={index} word={word} onOpenWord={onOpenWord} />
      ))}
    </RowSection>
  );
}
