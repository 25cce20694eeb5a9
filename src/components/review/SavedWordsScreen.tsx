import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/src/components/ui/EmptyState";
import { List } from "@/src/components/ui/List";
import { QueryFallback } from "@/src/components/ui/QueryFallback";
import { Screen } from "@/src/components/ui/Screen";
import { ScrollPage } from "@/src/components/ui/ScrollPage";
import { WordSheet } from "@/src/components/word-sheet/WordSheet";
import type { Word } from "@/src/domain/content/types";
import { useToday } from "@/src/hooks/device/useToday";
import { useRemoveWord, useSavedWords } from "@/src/hooks/practice/useReview";
import { useTheme } from "@/src/hooks/ui/useTheme";
import { MAX_READING_WIDTH } from "@/src/theme/metrics";

import { SavedWordRow } from "./SavedWordRow";

function SavedWordList({ onOpenWord }: { onOpenWord(word: Word): void }): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const query = useSavedWords();
  const removeWord = useRemoveWord();
  const today = useToday();
  if (!query.data) return <QueryFallback query={query} />;

  if (query.data.length === 0) {
    return (
      <ScrollPage>
        <EmptyState
          art="mostUsed"
          title="No saved words"
          message="Tap any word in a lesson, then choose “Add to review”."
          action={{ label: "Back to review", onPress: () => navigation.goBack() }}
        />
      </ScrollPage>
    );
  }

  return (
    <View style={[styles.column, { backgroundColor: colors.surface }]}>
      <List
        testID="saved-word-list"
        data={query.data}
        keyExtractor={({ card }) => card.wordId}
        renderItem={({ item }) => (
          <SavedWordRow {...item} today={today} onOpen={onOpenWord} onRemove={removeWord} />
        )}
        onEndReached={() => query.fetchNextPage({ cancelRefetch: false })}
      />
    </View>
  );
}

export function SavedWordsScreen(): ReactNode {
  const [openedWord, setOpenedWord] = useState<Word | null>(null);
  return (
    <Screen title="Saved words">
      <SavedWordList onOpenWord={setOpenedWord} />
      {openedWord && <WordSheet words={[openedWord]} onClose={() => setOpenedWord(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: "center", width: "100%", maxWidth: MAX_READING_WIDTH },
});
