import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { EmptyState } from "@/src/components/ui/EmptyState";
import { PagedList } from "@/src/components/ui/PagedList";
import { QueryFallback } from "@/src/components/ui/QueryFallback";
import { Screen } from "@/src/components/ui/Screen";
import { ScrollPage } from "@/src/components/ui/ScrollPage";
import { WordSheet } from "@/src/components/word-sheet/WordSheet";
import type { Word } from "@/src/domain/content/types";
import { useToday } from "@/src/hooks/device/useToday";
import { useRemoveWord, useSavedWords } from "@/src/hooks/practice/useReview";

import { SavedWordRow } from "./SavedWordRow";

function SavedWordList({ onOpenWord }: { onOpenWord(word: Word): void }): ReactNode {
  const navigation = useNavigation();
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
    <PagedList
      testID="saved-word-list"
      query={query}
      pageErrorTitle="Older words didn’t load"
      data={query.data}
      keyExtractor={({ card }) => card.wordId}
      renderItem={({ item }) => (
        <SavedWordRow {...item} today={today} onOpen={onOpenWord} onRemove={removeWord} />
      )}
    />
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
