import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { TextButton } from "@/src/components/ui/TextButton";
import { useAnnouncement } from "@/src/hooks/ui/useAnnouncement";

import type { WordStack } from "./useWordStack";
import { WordEntry } from "./WordEntry";
import { LineWordRows } from "./WordRows";

type Props = {
  stack: WordStack;
  /** Called before navigating to another screen. */
  onClose(): void;
};

export function WordStackView({ stack, onClose }: Props): ReactNode {
  const { initialWords, words, canPop, pushWord, popWord } = stack;
  const currentWord = words.at(-1);
  // An announcement has no language, so hanzi would be read in Mandarin.
  useAnnouncement(currentWord?.jyutping ?? null);

  return (
    <>
      {canPop && (
        <TextButton
          icon="chevron-left"
          label={`Back to ${words.at(-2)?.hanzi ?? "all words"}`}
          style={styles.backButton}
          onPress={popWord}
        />
      )}
      {currentWord ? (
        <WordEntry word={currentWord} onOpenWord={pushWord} onClose={onClose} />
      ) : (
        <LineWordRows words={initialWords} onOpenWord={pushWord} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  backButton: { alignSelf: "flex-start", marginLeft: -8, marginTop: -4, marginBottom: -12 },
});
