import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { BottomControls } from "@/src/components/ui/BottomControls";
import { CharacterCounter } from "@/src/components/ui/CharacterCounter";
import { Chip } from "@/src/components/ui/Chip";
import { MAX_FREE_TEXT_LENGTH } from "@/src/domain/listen/freeText";
import { useLayout } from "@/src/hooks/ui/useLayout";

import type { FreeTextEditor } from "./useFreeTextEditor";

const EXAMPLE_TEXT = "今晚返唔返嚟食飯呀？媽咪煲咗湯。\n出面落緊雨，記得帶遮！";

type EditorAction = { text: string; icon: string; onPress(): void };

function getSecondaryAction(editor: FreeTextEditor): EditorAction {
  if (editor.canUndoClear) return { text: "Undo", icon: "undo", onPress: editor.undoClear };
  if (editor.text !== "") return { text: "Clear", icon: "times", onPress: editor.clearText };
  return { text: "Example", icon: "comment", onPress: () => editor.replaceText(EXAMPLE_TEXT) };
}

export function EditorToolbar({ editor }: { editor: FreeTextEditor }): ReactNode {
  const { isCompact } = useLayout();
  const actions = [
    { text: "Paste", icon: "paste", onPress: editor.pasteText },
    getSecondaryAction(editor),
  ];

  return (
    <BottomControls style={styles.toolbar}>
      {actions.map(({ text, icon, onPress }, index) => (
        <Chip key={index} text={text} icon={isCompact ? undefined : icon} onPress={onPress} />
      ))}
      <View style={styles.counter}>
        <CharacterCounter text={editor.text} maxLength={MAX_FREE_TEXT_LENGTH} />
      </View>
    </BottomControls>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 10,
    paddingBottom: 6,
  },
  counter: { flex: 1, alignItems: "flex-end", paddingRight: 6 },
});
