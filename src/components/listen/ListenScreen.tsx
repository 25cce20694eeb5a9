import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { Keyboard, KeyboardAvoidingView, StyleSheet, TextInput, View } from "react-native";

import { BottomControls } from "@/src/components/ui/BottomControls";
import { Button } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import { Screen } from "@/src/components/ui/Screen";
import { Text } from "@/src/components/ui/Text";
import { TextButton } from "@/src/components/ui/TextButton";
import { useIsVoiceMissing } from "@/src/hooks/audio/useIsVoiceMissing";
import { useAnnouncement } from "@/src/hooks/ui/useAnnouncement";
import { useTextInputAppearance } from "@/src/hooks/ui/useTextInputAppearance";
import { MAX_READING_WIDTH, PAGE_MARGIN } from "@/src/theme/metrics";
import { HANZI_FONT_FAMILY } from "@/src/theme/typography";

import { EditorToolbar } from "./EditorToolbar";
import { useFreeTextEditor } from "./useFreeTextEditor";

export function ListenScreen(): ReactNode {
  const navigation = useNavigation();
  const editor = useFreeTextEditor();
  const appearance = useTextInputAppearance(18);
  const isVoiceMissing = useIsVoiceMissing();
  const [isInputFocused, setIsInputFocused] = useState(false);
  useAnnouncement(editor.errorMessage);

  function openReader(): void {
    if (!editor.validateText()) return;
    Keyboard.dismiss();
    navigation.navigate("TextReader", { text: editor.text });
  }

  return (
    // Outermost, because it takes its offset in its parent for its offset in the window.
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen
        title="Free Text Listen"
        navigationButton="menu"
        // The keyboard covers the tab bar, and on iOS it has no key that closes it.
        actions={
          isInputFocused && <TextButton label="Done" hasLimitedScale onPress={Keyboard.dismiss} />
        }
      >
        <View style={styles.column}>
          <Card style={styles.card}>
            <TextInput
              {...appearance}
              {...editor.inputProps}
              aria-label="Text to read"
              placeholder="Type or paste a Chinese message, menu or song to hear it in Cantonese and see its Jyutping."
              multiline
              style={[appearance.style, styles.input]}
              onFocus={() => setIsInputFocused(true)}
              onBlur={() => setIsInputFocused(false)}
            />
            {editor.errorMessage !== null && (
              <Text variant="smallStrong" color="danger" hasLimitedScale style={styles.error}>
                {editor.errorMessage}
              </Text>
            )}
            <EditorToolbar editor={editor} />
          </Card>
          <BottomControls style={styles.footer}>
            <Button
              icon={isVoiceMissing ? "book-open" : "volume-up"}
              label={isVoiceMissing ? "Read with Jyutping" : "Read aloud"}
              isDimmed={editor.isBlank}
              onPress={openReader}
            />
          </BottomControls>
        </View>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    flex: 1,
    alignSelf: "center",
    width: "100%",
    maxWidth: MAX_READING_WIDTH,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: 12,
  },
  card: { flex: 1 },
  input: {
    flex: 1,
    paddingHorizontal: 16,
    paddingTop: 12,
    paddingBottom: 0,
    fontFamily: HANZI_FONT_FAMILY,
    includeFontPadding: false,
    textAlignVertical: "top",
  },
  footer: { paddingTop: 10, paddingBottom: 12 },
  error: { paddingHorizontal: 16, paddingTop: 4 },
});
