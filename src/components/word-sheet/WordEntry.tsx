import type { ReactNode } from "react";

import type { Expression, WordReading } from "@/src/domain/content/types";
import { useLexiconEntry, useWordDetails } from "@/src/hooks/content/useDictionary";

import { DictionaryStatus } from "./DictionaryStatus";
import { ExampleRows } from "./ExampleRows";
import { RelatedWords } from "./RelatedWords";
import { WordActions } from "./WordActions";
import { WordHeader } from "./WordHeader";
import { DictionaryMeaning, LexiconMeaning, WrittenSenses } from "./WordMeanings";

type Props = { word: WordReading; onOpenWord(word: WordReading): void; onClose(): void };

export function WordEntry({ word, onOpenWord, onClose }: Props): ReactNode {
  const entry = useLexiconEntry(word).data;
  const detailsQuery = useWordDetails(word);
  const details = detailsQuery.data;
  const lexiconWord = entry?.word ?? details?.lexiconWord;
  const expression: Expression = lexiconWord ?? {
    hanzi: word.hanzi,
    jyutping: word.jyutping,
    english: details?.writtenSenses.at(0) ?? "",
    speechText: null,
  };

  return (
    <>
      <WordHeader expression={expression} />
      {lexiconWord ? (
        <LexiconMeaning word={lexiconWord} />
      ) : (
        details && <DictionaryMeaning details={details} />
      )}
      <WordActions expression={expression} isLoading={!lexiconWord && !details} onClose={onClose} />
      <DictionaryStatus
        query={detailsQuery}
        errorMessage="More meanings and this word’s characters are missing."
      />
      {details && (
        <>
          <RelatedWords details={details} onOpenWord={onOpenWord} />
          <WrittenSenses details={details} />
        </>
      )}
      {entry && <ExampleRows entry={entry} onClose={onClose} />}
    </>
  );
}
