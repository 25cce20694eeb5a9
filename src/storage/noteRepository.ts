import type { Note } from "@/src/domain/records/types";
import type { SqlDatabase } from "@/src/platform/database/SqlDatabase";

export type NoteRepository = {
  /** Most recently updated first. */
  listNotes(): Promise<Note[]>;
  /** Most recently updated first. Restoring a backup can give an item more than one note. */
  listItemNotes(itemId: string): Promise<Note[]>;
  saveNote(note: Note): Promise<void>;
  deleteNote(noteId: string): Promise<void>;
};

const SELECT_NOTES = "SELECT id, item_id AS itemId, text, updated_at AS updatedAt FROM note";

export function createNoteRepository(database: SqlDatabase): NoteRepository {
  return {
    listNotes(): Promise<Note[]> {
      return database.queryRows(`${SELECT_NOTES} ORDER BY updated_at DESC`);
    },

    listItemNotes(itemId: string): Promise<Note[]> {
      return database.queryRows(`${SELECT_NOTES} WHERE item_id = ? ORDER BY updated_at DESC`, [
        itemId,
      ]);
    },

    async saveNote({ id, itemId, text, updatedAt }: Note): Promise<void> {
      await database.runStatement(
        "INSERT OR REPLACE INTO note (id, item_id, text, updated_at) VALUES (?, ?, ?, ?)",
        [id, itemId, text, updatedAt],
      );
    },

    async deleteNote(noteId: string): Promise<void> {
      await database.runStatement("DELETE FROM note WHERE id = ?", [noteId]);
    },
  };
}
