import { type ReactNode, useState } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { RubyText } from "@/src/components/text/RubyText";
import { TouchableCard } from "@/src/components/ui/Card";
import { Text } from "@/src/components/ui/Text";
import type { ReaderLine } from "@/src/domain/content/readerLine";
import { useIsVoiceMissing } from "@/src/hooks/audio/useIsVoiceMissing";
import { useSpeech } from "@/src/hooks/audio/useSpeech";
import { useSettings } from "@/src/hooks/useSettings";
import { HANZI_FONT_SIZE } from "@/src/theme/typography";

type Props = {
  line: ReaderLine;
  hanziSize: number;
  isCentered?: boolean;
  /** Shown above the line. */
  caption?: string;
  style?: StyleProp<ViewStyle>;
};

/** A line that follows the reader's display settings. A tap speaks it and reveals on-tap Jyutping. */
export function SpokenLineCard({ line, hanziSize, isCentered, caption, style }: Props): ReactNode {
  const { romanizationMode, showsEnglish } = useSettings();
  const isVoiceMissing = useIsVoiceMissing();
  const { startSpeech } = useSpeech();
  const [wasTapped, setWasTapped] = useState(false);
  const english = showsEnglish ? line.english : undefined;

  function handlePress(): void {
    setWasTapped(true);
    if (!isVoiceMissing) void startSpeech(line);
  }

  return (
    <TouchableCard
      label={[caption, line.hanzi, english].filter(Boolean).join(": ")}
      style={[styles.card, style]}
      onPress={handlePress}
    >
      {caption ? (
        <Text variant="overline" color="primary" hasLimitedScale>
          {caption}
        </Text>
      ) : null}
      <RubyText
        tokens={line.tokens}
        showsJyutping={romanizationMode === "always" || (romanizationMode === "onTap" && wasTapped)}
        hanziSize={hanziSize}
        isCentered={isCentered}
      />
      {english ? (
        <Text
          variant={hanziSize > HANZI_FONT_SIZE ? "body" : "small"}
          color="textMuted"
          isCentered={isCentered}
        >
          {english}
        </Text>
      ) : null}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
});
