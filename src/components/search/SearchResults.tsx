import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { NO_MATCHES_MESSAGE } from "@/src/components/item-list/ItemList";
import { ChipGroup } from "@/src/components/ui/ChipGroup";
import { Divider } from "@/src/components/ui/Divider";
import { EmptyState } from "@/src/components/ui/EmptyState";
import { QueryFallback } from "@/src/components/ui/QueryFallback";
import { ScrollPage } from "@/src/components/ui/ScrollPage";
import { DictionaryStatus } from "@/src/components/word-sheet/DictionaryStatus";
import type { WordSummary } from "@/src/domain/dictionary/types";
import { formatCount } from "@/src/domain/formatCount";
import { SEARCH_RESULT_LIMIT } from "@/src/domain/search/searchQuery";
import { useWordSearch } from "@/src/hooks/content/useDictionary";
import { type ListedItem, useItemList } from "@/src/hooks/content/useItems";
import { useAnnouncement } from "@/src/hooks/ui/useAnnouncement";

import { LessonResults } from "./LessonResults";
import { WordResults } from "./WordResults";

type ResultKind = "words" | "lessons";

type Props = {
  query: string;
  /** The list key of the row that is open in the detail pane. */
  selectedKey: string | undefined;
  onOpenWord(word: WordSummary): void;
  onOpenItem(item: ListedItem): void;
};

function formatKindLabel(title: string, resultCount: number | undefined): string {
  if (resultCount === undefined) return title;
  return `${title} · ${resultCount}${resultCount < SEARCH_RESULT_LIMIT ? "" : "+"}`;
}

export function SearchResults({ query, selectedKey, onOpenWord, onOpenItem }: Props): ReactNode {
  const { resultQuery: wordsQuery, dictionaryQuery } = useWordSearch(query);
  const itemsQuery = useItemList({}, query);
  const [selectedKind, setSelectedKind] = useState<ResultKind | null>(null);

  const words = wordsQuery.data;
  const items = itemsQuery.data;
  const counts = { words: words?.length, lessons: items?.length };
  // For a phrase, a lesson's Cantonese is more useful than the dictionary's written Chinese.
  const isPhraseOutsideLexicon =
    /\S\s+\S/.test(query) && words?.every((word) => word.source === "dictionary");
  const prefersLessons = isPhraseOutsideLexicon || dictionaryQuery.data?.length === 0;
  const kind = selectedKind ?? (prefersLessons && counts.lessons ? "lessons" : "words");
  const otherKind = kind === "words" ? "lessons" : "words";

  // Until the dictionary opens, `words` holds only the lexicon's matches.
  const totalWordCount = dictionaryQuery.isPending ? undefined : counts.words;

  useAnnouncement(
    totalWordCount !== undefined && items
      ? `${formatCount(totalWordCount, "word")} and ${formatCount(items.length, "lesson")}`
      : null,
  );

  const dictionaryStatus = (
    <DictionaryStatus
      query={dictionaryQuery}
      errorMessage="Only the lessons’ words are searched."
    />
  );

  function retryFailedQueries(): void {
    for (const { isError, refetch } of [dictionaryQuery, wordsQuery, itemsQuery]) {
      if (isError) void refetch();
    }
  }

  function renderResults(): ReactNode {
    if (kind === "lessons" && items?.length) {
      return (
        <LessonResults
          key={query}
          items={items}
          selectedKey={selectedKey}
          onOpenItem={onOpenItem}
        />
      );
    }
    if (kind === "words" && words?.length) {
      return (
        <WordResults
          key={query}
          words={words}
          notice={dictionaryQuery.isError && dictionaryStatus}
          selectedKey={selectedKey}
          onOpenWord={onOpenWord}
        />
      );
    }
    if (counts[kind] === undefined) {
      const { isError } = kind === "words" ? wordsQuery : itemsQuery;
      return <QueryFallback query={{ isError, refetch: retryFailedQueries }} />;
    }
    if (kind === "words" && !dictionaryQuery.data)
      return <ScrollPage>{dictionaryStatus}</ScrollPage>;

    return (
      <ScrollPage>
        {/* The view keeps the message at the top, where the keyboard does not cover it. */}
        <View>
          {counts[otherKind] ? (
            <EmptyState
              art="mostUsed"
              title={`No ${kind} found`}
              message={`Only ${otherKind} match this search.`}
              action={{ label: `Show ${otherKind}`, onPress: () => setSelectedKind(otherKind) }}
            />
          ) : (
            <EmptyState art="mostUsed" title="No matches" message={NO_MATCHES_MESSAGE} />
          )}
        </View>
      </ScrollPage>
    );
  }

  return (
    <>
      <View style={styles.kinds}>
        <ChipGroup<ResultKind>
          choices={[
            { value: "words", label: formatKindLabel("Words", totalWordCount) },
            { value: "lessons", label: formatKindLabel("Lessons", counts.lessons) },
          ]}
          selectedValue={kind}
          onSelect={setSelectedKind}
        />
      </View>
      <Divider />
      {renderResults()}
    </>
  );
}

const styles = StyleSheet.create({
  kinds: { paddingBottom: 6 },
});
