import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { LargeControl } from "@/src/components/player/LargeControl";
import { Hanzi } from "@/src/components/text/Hanzi";
import { Text } from "@/src/components/ui/Text";
import { TextButton } from "@/src/components/ui/TextButton";
import type { Word } from "@/src/domain/content/types";
import type { Prompt } from "@/src/domain/review/selectPrompt";
import { countCodePoints } from "@/src/domain/text/countCodePoints";
import { useAnnouncement } from "@/src/hooks/ui/useAnnouncement";
import { useTheme } from "@/src/hooks/ui/useTheme";
import { PILL_RADIUS } from "@/src/theme/metrics";
import { getHeadwordFontSize } from "@/src/theme/typography";

const QUESTIONS: Record<Prompt, string> = {
  sound: "What does it mean?",
  jyutping: "What does it mean?",
  characters: "How do you say it, and what does it mean?",
  english: "How do you say it in Cantonese?",
};

/** The prompt has the whole screen, where a headword has a card. */
const HANZI_SCALE = 1.4;
const MAX_DISPLAY_GLOSS_LENGTH = 24;

type Props = { word: Word; prompt: Prompt; onListen(): void; onShowText(): void };

export function QuestionPrompt({ word, prompt, onListen, onShowText }: Props): ReactNode {
  const { colors } = useTheme();
  const { hanzi, jyutping, english } = word;
  const hanziSize = HANZI_SCALE * getHeadwordFontSize(countCodePoints(hanzi));
  // An announcement would be spoken over a sound prompt.
  useAnnouncement(prompt === "sound" ? null : QUESTIONS[prompt]);

  return (
    <View style={styles.prompt}>
      <Text role="heading" color="onPlayer" isCentered style={styles.question}>
        {QUESTIONS[prompt]}
      </Text>
      {prompt === "sound" && (
        <>
          <LargeControl icon="volume-up" label="Play again" onPress={onListen} />
          <TextButton
            icon="eye"
            label="Show it in writing"
            color="onPlayer"
            style={[styles.showTextButton, { backgroundColor: colors.playerShade }]}
            onPress={onShowText}
          />
        </>
      )}
      {(prompt === "characters" || prompt === "jyutping") && (
        <Hanzi size={hanziSize} color="onPlayer" isCentered>
          {hanzi}
        </Hanzi>
      )}
      {prompt === "jyutping" && (
        <Text variant="title" color="onPlayer" isCentered>
          {jyutping}
        </Text>
      )}
      {prompt === "english" && (
        <Text
          variant={english.length > MAX_DISPLAY_GLOSS_LENGTH ? "title" : "display"}
          color="onPlayer"
          isCentered
          hasLimitedScale
        >
          {english}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 8 },
  question: { marginBottom: 12 },
  showTextButton: { marginTop: 16, paddingHorizontal: 18, borderRadius: PILL_RADIUS },
});
