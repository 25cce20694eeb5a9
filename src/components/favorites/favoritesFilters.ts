import { SAVED_RECORD_KINDS, type SavedRecordKind } from "@/src/domain/records/types";

export type FavoritesFilter = {
  label: string;
  kinds: readonly SavedRecordKind[];
  emptyTitle: string;
  emptyMessage: string;
  clearTitle: string;
  clearMessage: string;
};

export const ALL_RECORDS_FILTER: FavoritesFilter = {
  label: "All",
  kinds: SAVED_RECORD_KINDS,
  emptyTitle: "Nothing saved yet",
  emptyMessage: "Star a lesson or write a note, and you’ll find it here.",
  clearTitle: "Clear all stars and notes?",
  clearMessage:
    "This removes every star and deletes every note you’ve written. It can’t be undone.",
};

export const FAVORITES_FILTERS: FavoritesFilter[] = [
  ALL_RECORDS_FILTER,
  {
    label: "Starred",
    kinds: ["favorite"],
    emptyTitle: "Nothing starred yet",
    emptyMessage: "Tap the star on any lesson to keep it here.",
    clearTitle: "Clear all stars?",
    clearMessage: "This removes every star. It can’t be undone. Your notes stay.",
  },
  {
    label: "Notes",
    kinds: ["note"],
    emptyTitle: "No notes yet",
    emptyMessage: "Open a lesson and tap the note button at the top to write one.",
    clearTitle: "Clear all notes?",
    clearMessage: "This deletes every note you’ve written. It can’t be undone. Your stars stay.",
  },
];
