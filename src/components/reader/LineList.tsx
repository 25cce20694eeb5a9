import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { WordSheet } from "@/src/components/word-sheet/WordSheet";
import { isPracticable, type ReaderLine } from "@/src/domain/content/readerLine";
import type { Category, Token, WordReading } from "@/src/domain/content/types";
import { listTokenWords } from "@/src/domain/content/wordReading";
import type { LinePlayer } from "@/src/hooks/audio/useLinePlayer";
import { useSettings } from "@/src/hooks/useSettings";
import { MAX_READING_WIDTH, PAGE_MARGIN } from "@/src/theme/metrics";

import type { LineAction, LineStatus } from "./LineActions";
import { LineCard } from "./LineCard";
import { useLineScrolling } from "./useLineScrolling";

type Props = {
  lines: ReaderLine[];
  player: LinePlayer;
  category?: Category;
  header: ReactNode;
  footer?: ReactNode;
  /** Presents the first line as a large headword, with these details below it. */
  headwordDetails?: ReactNode;
};

/** A null `token` selects every word of the line. */
type WordSelection = { lineIndex: number; token: Token | null; words: WordReading[] };

function getCurrentLineStatus({ mode }: LinePlayer): LineStatus {
  return { isPlaying: mode !== null, isRepeating: mode === "repeat" };
}

export function LineList({
  lines,
  player,
  category,
  header,
  footer,
  headwordDetails,
}: Props): ReactNode {
  const navigation = useNavigation();
  const { romanizationMode, showsEnglish } = useSettings();
  const [revealedIndexes, setRevealedIndexes] = useState<number[]>([]);
  const [selection, setSelection] = useState<WordSelection | null>(null);
  const { listRef, scrollToInitialLine } = useLineScrolling(player, selection !== null);
  const { currentIndex, startPlayback, stopPlayback, selectLine, stopAtLine } = player;

  function openWordSheet(token: Token | null, lineIndex: number): void {
    stopAtLine(lineIndex);
    const words = listTokenWords(token ? [token] : lines[lineIndex].tokens);
    setSelection({ lineIndex, token, words });
  }

  function openSpeakingPractice(line: ReaderLine): void {
    const practiceLines = lines.filter(isPracticable);
    const initialIndex = practiceLines.indexOf(line);
    navigation.navigate("SpeakingPractice", { lines: practiceLines, initialIndex, category });
  }

  function handleAction(action: LineAction, index: number): void {
    switch (action) {
      case "reveal":
        return setRevealedIndexes((indexes) => [...indexes, index]);
      case "select":
        return selectLine(index);
      case "play":
        return startPlayback("single", index);
      case "repeat":
        return startPlayback("repeat", index);
      case "stop":
        return stopPlayback();
      case "practise":
        return openSpeakingPractice(lines[index]);
      case "showLarge":
        return navigation.navigate("ShowLarge", { line: lines[index], category });
      case "listWords":
        return openWordSheet(null, index);
    }
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={lines}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={<View style={[styles.column, styles.header]}>{header}</View>}
        ListFooterComponent={<View style={[styles.column, styles.footer]}>{footer}</View>}
        onLoad={scrollToInitialLine}
        renderItem={({ item: line, index }) => (
          <View style={[styles.column, styles.line]}>
            <LineCard
              line={line}
              index={index}
              status={index === currentIndex ? getCurrentLineStatus(player) : null}
              romanizationMode={
                romanizationMode === "onTap" && revealedIndexes.includes(index)
                  ? "always"
                  : romanizationMode
              }
              showsEnglish={showsEnglish}
              headwordDetails={index === 0 ? headwordDetails : undefined}
              selectedToken={index === selection?.lineIndex ? selection.token : null}
              onAction={handleAction}
              onPressWord={openWordSheet}
            />
          </View>
        )}
      />
      {selection && <WordSheet words={selection.words} onClose={() => setSelection(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  column: {
    alignSelf: "center",
    width: "100%",
    maxWidth: MAX_READING_WIDTH,
    paddingHorizontal: PAGE_MARGIN,
  },
  header: { gap: 8, paddingTop: 10, paddingBottom: 6 },
  line: { paddingBottom: 10 },
  footer: { gap: 10, paddingBottom: PAGE_MARGIN },
});
