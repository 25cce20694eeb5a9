import { useIsFocused, useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { ItemDetail } from "@/src/components/item-detail/ItemDetail";
import type { RootStackParamList } from "@/src/components/navigation/routes";
import { EmptyState } from "@/src/components/ui/EmptyState";
import { Screen } from "@/src/components/ui/Screen";
import { SearchField } from "@/src/components/ui/SearchField";
import { SplitView } from "@/src/components/ui/SplitView";
import { WordPane } from "@/src/components/word-sheet/WordPane";
import { WordSheet } from "@/src/components/word-sheet/WordSheet";
import type { WordSummary } from "@/src/domain/dictionary/types";
import type { ListedItem } from "@/src/hooks/content/useItems";
import { useLayout } from "@/src/hooks/ui/useLayout";
import { PAGE_MARGIN } from "@/src/theme/metrics";

import { SearchResults } from "./SearchResults";
import { SearchStart } from "./SearchStart";
import { getWordKey } from "./WordResultRow";

/** At most one field is set. */
type Selection = { word?: WordSummary; item?: RootStackParamList["ItemDetail"] };

export function SearchScreen(): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { isWide } = useLayout();
  const [query, setQuery] = useState("");
  const [field, setField] = useState({ key: 0, initialText: "" });
  const [{ word, item }, setSelection] = useState<Selection>({});

  function searchExample(text: string): void {
    // The field is uncontrolled, so only a remount changes its text.
    setField({ key: field.key + 1, initialText: text });
    setQuery(text);
  }

  function openWord(openedWord: WordSummary): void {
    Keyboard.dismiss();
    setSelection({ word: openedWord });
  }

  function openItem({ id, matchedSegment }: ListedItem): void {
    Keyboard.dismiss();
    const detailParams = { itemId: id, segmentIndex: matchedSegment?.index };
    if (isWide) setSelection({ item: detailParams });
    else navigation.navigate("ItemDetail", detailParams);
  }

  function renderDetail(): ReactNode {
    if (word) return <WordPane key={getWordKey(word)} word={word} />;
    if (item) {
      return (
        <ItemDetail
          {...item}
          navigationButton="none"
          onOpenItem={(itemId) => setSelection({ item: { itemId } })}
        />
      );
    }
    return (
      <EmptyState
        art="character"
        title="Words and lessons"
        message="Choose a result to read and hear it here."
      />
    );
  }

  return (
    <SplitView detail={renderDetail()}>
      <Screen title="Search" navigationButton="menu" background="surface">
        <View style={styles.field}>
          <SearchField
            key={field.key}
            label="Search words and lessons"
            initialText={field.initialText}
            onSearch={setQuery}
          />
        </View>
        {query ? (
          <SearchResults
            query={query}
            selectedKey={isWide ? (item?.itemId ?? (word && getWordKey(word))) : undefined}
            onOpenWord={openWord}
            onOpenItem={openItem}
          />
        ) : (
          <SearchStart onSearch={searchExample} />
        )}
      </Screen>
      {/* Rotating a tablet turns the pane into a sheet, which must not cover another tab. */}
      {word && !isWide && isFocused && (
        <WordSheet words={[word]} onClose={() => setSelection({})} />
      )}
    </SplitView>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: PAGE_MARGIN, paddingTop: 10, paddingBottom: 4 },
});
