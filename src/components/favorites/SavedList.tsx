import type { ReactElement, ReactNode } from "react";

import { ItemRow } from "@/src/components/item-list/ItemRow";
import { StarButton } from "@/src/components/item-list/StarButton";
import { CategoryTheme } from "@/src/components/ui/CategoryTheme";
import { List } from "@/src/components/ui/List";
import { ListCaption } from "@/src/components/ui/ListCaption";
import type { ItemSummary } from "@/src/domain/content/types";
import { formatCount, formatNumber } from "@/src/domain/formatCount";
import type { Favorite, Note } from "@/src/domain/records/types";
import { useDeleteFavorite } from "@/src/hooks/records/useFavorites";
import { useDeleteNote } from "@/src/hooks/records/useNotes";
import { useStudiedItemIds } from "@/src/hooks/records/useProgress";
import type { RecordWithItem } from "@/src/services/favorites/attachItems";

import { NoteRow } from "./NoteRow";

export type SavedListProps = {
  favorites: RecordWithItem<Favorite>[];
  notes: RecordWithItem<Note>[];
  selectedItemId: string | null;
  onOpenItem(item: ItemSummary): void;
};

type Row = string | RecordWithItem<Favorite | Note>;

function createSection(caption: string, rows: Row[]): Row[] {
  return rows.length > 0 ? [caption, ...rows] : [];
}

function getRowKey(row: Row): string {
  if (typeof row === "string") return row;
  return "text" in row.record ? row.record.id : row.item.id;
}

function getRowType(row: Row): string {
  if (typeof row === "string") return "caption";
  return "text" in row.record ? "note" : "favorite";
}

export function SavedList({
  favorites,
  notes,
  selectedItemId,
  onOpenItem,
}: SavedListProps): ReactNode {
  const studiedItemIds = useStudiedItemIds();
  const deleteFavorite = useDeleteFavorite();
  const deleteNote = useDeleteNote();

  function renderRow(row: Row): ReactElement {
    if (typeof row === "string") return <ListCaption>{row}</ListCaption>;

    const { record, item } = row;
    const rowProps = { item, isSelected: item.id === selectedItemId, onPress: onOpenItem };
    return (
      <CategoryTheme category={item.category}>
        {"text" in record ? (
          <NoteRow {...rowProps} note={record} onDelete={deleteNote} />
        ) : (
          <ItemRow
            {...rowProps}
            isStudied={studiedItemIds?.has(item.id)}
            action={<StarButton item={item} isFavorite onChange={() => deleteFavorite(record)} />}
          />
        )}
      </CategoryTheme>
    );
  }

  return (
    <List
      data={[
        ...createSection(`${formatNumber(favorites.length)} starred`, favorites),
        ...createSection(formatCount(notes.length, "note"), notes),
      ]}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      renderItem={({ item: row }) => renderRow(row)}
    />
  );
}
