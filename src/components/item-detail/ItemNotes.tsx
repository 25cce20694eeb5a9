import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { v4 as createUuid } from "uuid";

import { TouchableCard } from "@/src/components/ui/Card";
import { IconButton } from "@/src/components/ui/IconButton";
import { Text } from "@/src/components/ui/Text";
import { useItemNotes } from "@/src/hooks/records/useNotes";
import type { NoteDraft } from "@/src/state/noteDraftsSlice";

import { NoteSheet } from "./NoteSheet";

type Props = { itemId: string };

/** Edits the item's latest note, or starts its first. */
export function NoteButton({ itemId }: Props): ReactNode {
  const latestNote = useItemNotes(itemId).notes.at(0);
  const [editedNote, setEditedNote] = useState<NoteDraft | null>(null);

  return (
    <>
      <IconButton
        icon="sticky-note"
        label={latestNote ? "Edit note" : "Add note"}
        size={19}
        color={latestNote ? "primary" : "textMuted"}
        isOutline={!latestNote}
        onPress={() => setEditedNote(latestNote ?? { id: createUuid(), itemId, text: "" })}
      />
      {editedNote && <NoteSheet note={editedNote} onClose={() => setEditedNote(null)} />}
    </>
  );
}

export function NoteCards({ itemId }: Props): ReactNode {
  const { notes } = useItemNotes(itemId);
  const [editedNote, setEditedNote] = useState<NoteDraft | null>(null);

  return (
    <>
      {notes.map((note) => (
        <TouchableCard
          key={note.id}
          label={`Your note: ${note.text}`}
          style={styles.card}
          onPress={() => setEditedNote(note)}
        >
          <Text variant="overline" color="primary">
            Your note
          </Text>
          <Text>{note.text}</Text>
        </TouchableCard>
      ))}
      {editedNote && <NoteSheet note={editedNote} onClose={() => setEditedNote(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, padding: 16 },
});
