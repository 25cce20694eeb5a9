import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { Note } from "@/src/domain/records/types";
import { useStorageMutation } from "@/src/hooks/mutations/useStorageMutation";
import { useUndoableDeletion } from "@/src/hooks/mutations/useUndoableDeletion";
import { useAppSelector, useAppStore } from "@/src/hooks/useAppStore";
import { useServices } from "@/src/hooks/useServices";
import { attachItems, type RecordWithItem } from "@/src/services/favorites/attachItems";
import { type NoteDraft, removeNoteDraft } from "@/src/state/noteDraftsSlice";

/** The write reads the current draft, because the note can be edited again before Retry. */
function useSaveNoteDraft(): (noteId: string) => void {
  const { storage, platform } = useServices();
  const store = useAppStore();

  return useStorageMutation({
    async write(noteId: string) {
      const draft = store.getState().noteDrafts[noteId];
      if (!draft?.text.trim()) return null;
      await storage.notes.saveNote({ ...draft, updatedAt: platform.clock().toISOString() });
      return draft;
    },
    scopes: ["notes"],
    errorMessage: "Couldn’t save your note.",
    onSuccess(savedDraft, noteId) {
      if (store.getState().noteDrafts[noteId] === savedDraft)
        store.dispatch(removeNoteDraft(noteId));
    },
  }).mutate;
}

/** Returns a function that deletes a note and offers Undo. */
export function useDeleteNote(): (note: Note) => void {
  const { notes } = useServices().storage;
  return useUndoableDeletion<Note>({
    deleteRecord: (note) => notes.deleteNote(note.id).then(() => note),
    restoreRecord: notes.saveNote,
    scope: "notes",
    describeDeletion: () => "Note deleted.",
    deleteErrorMessage: "Couldn’t delete your note.",
    restoreErrorMessage: "Couldn’t save your note.",
  });
}

type ItemNotes = {
  /** The item's notes, with unsaved edits applied. */
  notes: NoteDraft[];
  /** Stores the note's draft, if it has one. An emptied note is deleted. */
  commitDraft(noteId: string): void;
};

export function useItemNotes(itemId: string): ItemNotes {
  const { storage } = useServices();
  const store = useAppStore();
  const drafts = useAppSelector((state) => state.noteDrafts);
  const saveDraft = useSaveNoteDraft();
  const deleteNote = useDeleteNote();
  const { data: savedNotes = [] } = useQuery({
    queryKey: ["notes", "item", itemId],
    queryFn: () => storage.notes.listItemNotes(itemId),
  });

  function commitDraft(noteId: string): void {
    const draft = store.getState().noteDrafts[noteId];
    if (!draft) return;
    if (draft.text.trim()) return saveDraft(noteId);

    store.dispatch(removeNoteDraft(noteId));
    const savedNote = savedNotes.find((note) => note.id === noteId);
    if (savedNote) deleteNote(savedNote);
  }

  const itemDrafts = Object.values(drafts).filter((draft) => draft.itemId === itemId);
  const uneditedNotes = savedNotes.filter((note) => !drafts[note.id]);
  return { notes: [...itemDrafts, ...uneditedNotes], commitDraft };
}

export function useNoteList(): UseQueryResult<RecordWithItem<Note>[]> {
  const { storage, content } = useServices();
  return useQuery({
    queryKey: ["notes", "list"],
    queryFn: async () => attachItems(await storage.notes.listNotes(), content.items),
  });
}
