import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { DeleteButton } from "@/src/components/ui/DeleteButton";
import { Icon } from "@/src/components/ui/Icon";
import { ListRow } from "@/src/components/ui/ListRow";
import { Text } from "@/src/components/ui/Text";
import type { ItemSummary } from "@/src/domain/content/types";
import type { Note } from "@/src/domain/records/types";

type Props = {
  note: Note;
  item: ItemSummary;
  isSelected: boolean;
  onPress(item: ItemSummary): void;
  onDelete(note: Note): void;
};

export function NoteRow({ note, item, isSelected, onPress, onDelete }: Props): ReactNode {
  return (
    <ListRow
      testID="note-row"
      label={`Note on ${item.english}: ${note.text}`}
      isSelected={isSelected}
      action={
        <DeleteButton label={`Delete note on ${item.english}`} onPress={() => onDelete(note)} />
      }
      onPress={() => onPress(item)}
    >
      <View style={styles.icon}>
        <Icon name="sticky-note" size={15} color="primary" />
      </View>
      <View style={styles.text}>
        <Text numberOfLines={6}>{note.text.trim()}</Text>
        <Text variant="small" color="textMuted" numberOfLines={2}>
          {`${item.title} · ${item.english}`}
        </Text>
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  icon: { width: 16 },
  text: { flex: 1, gap: 4, paddingVertical: 4 },
});
