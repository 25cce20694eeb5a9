import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { List } from "@/src/components/ui/List";
import { ListCaption } from "@/src/components/ui/ListCaption";
import type { WordSource, WordSummary } from "@/src/domain/dictionary/types";
import { PAGE_MARGIN } from "@/src/theme/metrics";

import { getWordKey, WordResultRow } from "./WordResultRow";

const SOURCE_CAPTIONS: Record<WordSource, string> = {
  lexicon: "Cantonese",
  dictionary: "Dictionary · standard written Chinese",
};

type Props = {
  words: WordSummary[];
  /** Shown below the rows, where the dictionary's words would be. */
  notice: ReactNode;
  selectedKey: string | undefined;
  onOpenWord(word: WordSummary): void;
};

function insertSourceCaptions(words: WordSummary[]): (WordSummary | string)[] {
  return words.flatMap((word, index) =>
    word.source === words[index - 1]?.source ? [word] : [SOURCE_CAPTIONS[word.source], word],
  );
}

export function WordResults({ words, notice, selectedKey, onOpenWord }: Props): ReactNode {
  return (
    <List
      data={insertSourceCaptions(words)}
      getItemType={(row) => typeof row}
      ListFooterComponent={notice ? <View style={styles.notice}>{notice}</View> : null}
      renderItem={({ item: row }) =>
        typeof row === "string" ? (
          <ListCaption>{row}</ListCaption>
        ) : (
          <WordResultRow
            word={row}
            isSelected={getWordKey(row) === selectedKey}
            onPress={onOpenWord}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  notice: { padding: PAGE_MARGIN },
});
