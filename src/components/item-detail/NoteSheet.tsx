import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import {
  type ComponentRef,
  type ReactNode,
  type RefObject,
  useEffect,
  useEffectEvent,
  useRef,
} from "react";
import { Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";

import { Button } from "@/src/components/ui/Button";
import { CharacterCounter } from "@/src/components/ui/CharacterCounter";
import { Sheet } from "@/src/components/ui/Sheet";
import { Text } from "@/src/components/ui/Text";
import { MAX_NOTE_LENGTH } from "@/src/domain/records/types";
import { useAppStateChange } from "@/src/hooks/device/useAppStateChange";
import { useItemNotes } from "@/src/hooks/records/useNotes";
import { useLimitedTextInput } from "@/src/hooks/ui/useLimitedTextInput";
import { useTextInputAppearance } from "@/src/hooks/ui/useTextInputAppearance";
import { useTheme } from "@/src/hooks/ui/useTheme";
import { useAppDispatch } from "@/src/hooks/useAppStore";
import { type NoteDraft, storeNoteDraft } from "@/src/state/noteDraftsSlice";
import { CARD_RADIUS } from "@/src/theme/metrics";

/** In a shorter window, the keyboard would cover Save below an input of full height. */
const MIN_FULL_INPUT_WINDOW_HEIGHT = 600;

type Props = { note: NoteDraft; onClose(): void };

type InputRef = RefObject<ComponentRef<typeof BottomSheetTextInput> | null>;

function NoteForm({ note, inputRef, onClose }: Props & { inputRef: InputRef }): ReactNode {
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const appearance = useTextInputAppearance(16);
  const height = useWindowDimensions().height < MIN_FULL_INPUT_WINDOW_HEIGHT ? 88 : 120;
  const { text, inputProps } = useLimitedTextInput({
    initialText: note.text,
    maxLength: MAX_NOTE_LENGTH,
    onChangeText: (editedText) => dispatch(storeNoteDraft({ ...note, text: editedText })),
  });

  return (
    <>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          Your note
        </Text>
        <CharacterCounter text={text} maxLength={MAX_NOTE_LENGTH} />
      </View>
      <BottomSheetTextInput
        {...appearance}
        {...inputProps}
        aria-label="Note"
        placeholder="A memory trick, or a question to ask…"
        ref={inputRef}
        multiline
        style={[appearance.style, styles.input, { height, backgroundColor: colors.page }]}
      />
      <Button label="Save note" onPress={onClose} />
    </>
  );
}

/** Saves the note however the sheet closes, and when the learner leaves the app. */
export function NoteSheet({ note, onClose }: Props): ReactNode {
  const { commitDraft } = useItemNotes(note.itemId);
  const inputRef: InputRef = useRef(null);

  useAppStateChange((isActive) => {
    if (!isActive) commitDraft(note.id);
  });

  // The iOS back swipe and a tablet's rotation unmount the sheet without calling `onClose`.
  const commitNote = useEffectEvent(() => commitDraft(note.id));
  useEffect(() => () => commitNote(), []);

  function closeSheet(): void {
    Keyboard.dismiss();
    onClose();
  }

  return (
    <Sheet onOpen={() => inputRef.current?.focus()} onClose={closeSheet}>
      <NoteForm note={note} inputRef={inputRef} onClose={closeSheet} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  input: { padding: 12, borderRadius: CARD_RADIUS, textAlignVertical: "top" },
});
