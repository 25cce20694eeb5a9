import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RubyText } from "@/src/components/text/RubyText";
import { Card } from "@/src/components/ui/Card";
import { IconButton } from "@/src/components/ui/IconButton";
import { LetterDisc } from "@/src/components/ui/LetterDisc";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import { useVoiceButtonProps } from "@/src/components/voice/useVoiceButtonProps";
import type { ReaderLine } from "@/src/domain/content/readerLine";
import { isSpeakable } from "@/src/domain/content/speechText";
import type { Token } from "@/src/domain/content/types";
import type { RomanizationMode } from "@/src/domain/settings/settings";
import { countCodePoints } from "@/src/domain/text/countCodePoints";
import { useLayout } from "@/src/hooks/ui/useLayout";
import { useTheme } from "@/src/hooks/ui/useTheme";
import { getHeadwordFontSize } from "@/src/theme/typography";

import { type LineAction, LineActions, type LineStatus, listActionButtons } from "./LineActions";

type Props = {
  line: ReaderLine;
  index: number;
  /** Null unless this is the player's current line. */
  status: LineStatus | null;
  romanizationMode: RomanizationMode;
  showsEnglish: boolean;
  headwordDetails?: ReactNode;
  /** The underlined word, if it is in this line. */
  selectedToken: Token | null;
  onAction(action: LineAction, index: number): void;
  onPressWord(token: Token, index: number): void;
};

const LIST_WORDS_ACTION: { name: LineAction; label: string } = {
  name: "listWords",
  label: "Look up words",
};

function describeLine({ speaker, hanzi, english }: ReaderLine, showsEnglish: boolean): string {
  return [speaker, hanzi, showsEnglish && english].filter(Boolean).join(": ");
}

export const LineCard = memo(function LineCard({
  line,
  index,
  status,
  romanizationMode,
  showsEnglish,
  headwordDetails,
  selectedToken,
  onAction,
  onPressWord,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { isCompact } = useLayout();
  const voiceButtonProps = useVoiceButtonProps();
  const showsJyutping = romanizationMode === "always";
  const isHeadword = headwordDetails !== undefined;
  const actionButtons = listActionButtons(line);
  const hasWords = line.tokens.some((token) => token.headword !== null);

  function handlePress(): void {
    if (romanizationMode === "onTap") onAction("reveal", index);
    onAction("select", index);
  }

  return (
    <Card style={[styles.card, status && { borderColor: colors.primary }]}>
      <Touchable
        testID={`line-${index}`}
        label={describeLine(line, showsEnglish)}
        accessibilityState={{ selected: status !== null }}
        accessibilityActions={hasWords ? [LIST_WORDS_ACTION, ...actionButtons] : actionButtons}
        style={[
          styles.line,
          isCompact ? Boolean(line.speaker) && styles.speakerAbove : styles.speakerBeside,
          isHeadword && styles.headword,
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          onAction(nativeEvent.actionName as LineAction, index)
        }
        // Otherwise VoiceOver taps the centre of the line, where a word would take the press.
        onAccessibilityTap={handlePress}
        onPress={handlePress}
        // Lists the words as full-size rows, because a word in the line is a small target.
        onLongPress={hasWords ? () => onAction("listWords", index) : undefined}
      >
        {line.speaker && (
          <View
            style={!isCompact && (showsJyutping ? styles.speakerBelowJyutping : styles.speaker)}
          >
            <LetterDisc text={line.speaker} fillColor={status ? colors.primary : undefined} />
          </View>
        )}
        <View style={[styles.text, !isCompact && styles.fill]}>
          <RubyText
            tokens={line.tokens}
            showsJyutping={showsJyutping}
            hanziSize={isHeadword ? getHeadwordFontSize(countCodePoints(line.hanzi)) : undefined}
            isCentered={isHeadword}
            selectedToken={selectedToken}
            // In "onTap" mode, the press reaches the line and reveals its Jyutping.
            onPressWord={
              romanizationMode === "onTap" ? undefined : (token) => onPressWord(token, index)
            }
          />
          {showsEnglish && line.english ? (
            <Text
              variant={isHeadword ? "heading" : "small"}
              color={isHeadword ? "text" : "textMuted"}
              isCentered={isHeadword}
            >
              {line.english}
            </Text>
          ) : null}
        </View>
      </Touchable>
      {isSpeakable(line) && (
        <IconButton
          {...voiceButtonProps}
          label={`Play line ${index + 1}`}
          // A screen reader plays the line by activating it.
          accessibilityElementsHidden
          importantForAccessibility="no-hide-descendants"
          icon="volume-up"
          size={17}
          color={status?.isPlaying ? "primary" : "textMuted"}
          style={[
            styles.playButton,
            !showsJyutping && styles.playButtonWithoutJyutping,
            (isCompact || isHeadword) && styles.cornerPlayButton,
          ]}
          onPress={() => onAction("play", index)}
        />
      )}
      {headwordDetails}
      {status && (
        <LineActions line={line} status={status} onAction={(action) => onAction(action, index)} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { borderWidth: 2, borderColor: "transparent" },
  line: {
    columnGap: 10,
    rowGap: 4,
    paddingLeft: 12,
    paddingRight: 40,
    paddingVertical: 10,
    borderRadius: 10,
  },
  speakerAbove: { paddingRight: 12 },
  speakerBeside: { flexDirection: "row" },
  headword: { paddingLeft: 16, paddingRight: 16, paddingTop: 36, paddingBottom: 20 },
  speaker: { paddingTop: 5 },
  speakerBelowJyutping: { paddingTop: 20 },
  text: { gap: 2 },
  fill: { flex: 1 },
  playButton: { position: "absolute", top: 22, right: 0 },
  playButtonWithoutJyutping: { top: 8 },
  cornerPlayButton: { top: 2 },
});
