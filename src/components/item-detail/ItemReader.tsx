import { type ReactNode, useEffect } from "react";

import { StarButton } from "@/src/components/item-list/StarButton";
import { CATEGORY_LABELS } from "@/src/components/labels";
import { LineList } from "@/src/components/reader/LineList";
import { PlaybackBar } from "@/src/components/reader/PlaybackBar";
import { ReaderToolbar } from "@/src/components/reader/ReaderToolbar";
import { AddItemWordsButton } from "@/src/components/review/AddItemWordsButton";
import { RolePlayChip } from "@/src/components/role-play/RolePlayChip";
import { CaptionedButton } from "@/src/components/ui/CaptionedButton";
import { Notice } from "@/src/components/ui/Notice";
import { Screen } from "@/src/components/ui/Screen";
import { type ContentItem, HEADWORD_CATEGORIES, type ItemFilter } from "@/src/domain/content/types";
import { useLinePlayer } from "@/src/hooks/audio/useLinePlayer";
import { useFavoriteItemIds, useSetFavorite } from "@/src/hooks/records/useFavorites";
import { useItemProgress } from "@/src/hooks/records/useProgress";
import { useSettings } from "@/src/hooks/useSettings";
import { MIN_TOUCH_SIZE } from "@/src/theme/metrics";

import { AdjacentItemButtons } from "./AdjacentItemButtons";
import { HeadwordDetails } from "./HeadwordDetails";
import { NoteButton, NoteCards } from "./ItemNotes";
import { useItemSkipControls } from "./useItemSkipControls";

export type ItemReaderProps = {
  item: ContentItem;
  segmentIndex?: number;
  filter?: ItemFilter;
  navigationButton: "back" | "none";
  onOpenItem(itemId: string): void;
};

export function ItemReader({
  item,
  segmentIndex,
  filter,
  navigationButton,
  onOpenItem,
}: ItemReaderProps): ReactNode {
  const { isStudied, setStudied, saveReadingPosition, recordPlayedSegment } = useItemProgress(item);
  const player = useLinePlayer({
    lines: item.segments,
    initialIndex: segmentIndex,
    onLineComplete: recordPlayedSegment,
  });
  const itemSkipControls = useItemSkipControls(item, filter, onOpenItem);
  const isFavorite = useFavoriteItemIds()?.has(item.id);
  const setFavorite = useSetFavorite();
  const itemTitle = useSettings().showsEnglish ? item.english : item.title;
  const hasHeadword = HEADWORD_CATEGORIES.includes(item.category);

  useEffect(
    () => saveReadingPosition(player.currentIndex),
    [saveReadingPosition, player.currentIndex],
  );

  return (
    <Screen
      title={hasHeadword ? CATEGORY_LABELS[item.category].title : itemTitle}
      navigationButton={navigationButton}
      actionsWidth={2 * MIN_TOUCH_SIZE}
      actions={
        <>
          <NoteButton itemId={item.id} />
          <StarButton item={item} isFavorite={isFavorite} onChange={setFavorite} />
        </>
      }
    >
      <LineList
        lines={item.segments}
        player={player}
        category={item.category}
        headwordDetails={hasHeadword ? <HeadwordDetails item={item} /> : undefined}
        header={
          <ReaderToolbar hint="Tap a word to look it up." hasEnglishToggle>
            {item.category === "dialogue" && <RolePlayChip itemId={item.id} />}
          </ReaderToolbar>
        }
        footer={
          <>
            {!hasHeadword && item.note ? (
              <Notice icon="lightbulb" title="Good to know" message={item.note} />
            ) : null}
            <NoteCards itemId={item.id} />
            <AddItemWordsButton itemId={item.id} />
            {!hasHeadword && <AdjacentItemButtons {...itemSkipControls} />}
          </>
        }
      />
      <PlaybackBar player={player} skipControls={hasHeadword ? itemSkipControls : undefined}>
        <CaptionedButton
          role="checkbox"
          aria-checked={isStudied}
          label={isStudied ? "Studied" : "Mark studied"}
          icon="check-circle"
          color={isStudied ? "success" : "textMuted"}
          isOutline={!isStudied}
          onPress={() => setStudied(!isStudied)}
        />
      </PlaybackBar>
    </Screen>
  );
}
