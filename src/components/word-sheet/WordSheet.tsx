import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { Sheet } from "@/src/components/ui/Sheet";
import { TextButton } from "@/src/components/ui/TextButton";
import type { WordReading } from "@/src/services/dictionary/wordSummaries";

import { WordEntry } from "./WordEntry";
import { WordRows } from "./WordRows";

type Props = {
  /** One word opens its entry. Several open as a list to choose from. */
  words: WordReading[];
  onClose(): void;
};

export function WordSheet({ words, onClose }: Props): ReactNode {
  const [openedWords, setOpenedWords] = useState<WordReading[]>([]);
  const wordStack = words.length === 1 ? [...words, ...openedWords] : openedWords;
  const currentWord = wordStack.at(-1);
  const openWord = (word: WordReading): void => setOpenedWords([...openedWords, word]);

  return (
    <Sheet isExpandable contentKey={wordStack.length} onClose={onClose}>
      {openedWords.length > 0 && (
        <TextButton
          icon="chevron-left"
          label={`Back to ${wordStack.at(-2)?.hanzi ?? "the line’s words"}`}
          style={styles.backButton}
          onPress={() => setOpenedWords(openedWords.slice(0, -1))}
        />
      )}
      {currentWord ? (
        <WordEntry word={currentWord} onOpenWord={openWord} onClose={onClose} />
      ) : (
        <WordRows title="Words in this line" words={words} onOpenWord={openWord} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  backButton: { alignSelf: "flex-start", marginLeft: -8, marginTop: -4, marginBottom: -12 },
});
