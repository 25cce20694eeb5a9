import { type ReactNode, useEffect, useState } from "react";
import { type LayoutRectangle, ScrollView, StyleSheet, View } from "react-native";

import type { RootScreenProps } from "@/src/components/navigation/routes";
import { Hanzi } from "@/src/components/text/Hanzi";
import { splitClausePair } from "@/src/components/text/splitClausePair";
import { Button } from "@/src/components/ui/Button";
import { CategoryTheme } from "@/src/components/ui/CategoryTheme";
import { Screen } from "@/src/components/ui/Screen";
import { Text } from "@/src/components/ui/Text";
import type { ReaderLine } from "@/src/domain/content/readerLine";
import { countCodePoints } from "@/src/domain/text/countCodePoints";
import { useIsVoiceMissing } from "@/src/hooks/audio/useIsVoiceMissing";
import { useSpeech } from "@/src/hooks/audio/useSpeech";
import { useBottomInset } from "@/src/hooks/ui/useBottomInset";
import { useServices } from "@/src/hooks/useServices";
import { useSettings } from "@/src/hooks/useSettings";
import { MAX_PLAYER_WIDTH, PAGE_MARGIN } from "@/src/theme/metrics";
import { fitHanziFontSize, HANZI_LINE_HEIGHT_RATIO } from "@/src/theme/typography";

function FittedLine({ line, area }: { line: ReaderLine; area: LayoutRectangle }): ReactNode {
  const characterCount = countCodePoints(line.hanzi);
  const fontSize = fitHanziFontSize(characterCount, area.width, area.height);
  const columnCount = Math.floor(area.width / fontSize);
  const clauses =
    characterCount > columnCount ? splitClausePair(line.tokens, columnCount) : [line.tokens];

  return (
    <Hanzi
      isCentered
      allowFontScaling={false}
      style={{ fontSize, lineHeight: fontSize * HANZI_LINE_HEIGHT_RATIO }}
    >
      {clauses.map((clause) => clause.map(({ text }) => text).join("")).join("\n")}
    </Hanzi>
  );
}

export function ShowLargeScreen({ route }: RootScreenProps<"ShowLarge">): ReactNode {
  const { line, category } = route.params;
  const { device } = useServices().platform;
  const { showsEnglish } = useSettings();
  const { startSpeech } = useSpeech();
  const isVoiceMissing = useIsVoiceMissing();
  const [area, setArea] = useState<LayoutRectangle | null>(null);

  useEffect(() => device.keepScreenAwake(), [device]);

  return (
    <CategoryTheme category={category}>
      <Screen title="Show large" navigationButton="close" background="surface">
        <ScrollView
          testID="large-text-area"
          style={styles.area}
          contentContainerStyle={styles.areaContent}
          onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
        >
          {area && <FittedLine line={line} area={area} />}
        </ScrollView>
        <View style={[styles.footer, { marginBottom: useBottomInset() }]}>
          {showsEnglish && line.english ? (
            <Text color="textMuted" isCentered hasLimitedScale>
              {line.english}
            </Text>
          ) : null}
          <Button
            variant={isVoiceMissing ? "secondary" : "primary"}
            icon={isVoiceMissing ? "volume-mute" : "volume-up"}
            label={isVoiceMissing ? "Install a voice" : "Play aloud"}
            onPress={() => startSpeech(line)}
          />
        </View>
      </Screen>
    </CategoryTheme>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, marginHorizontal: PAGE_MARGIN },
  areaContent: { flexGrow: 1, justifyContent: "center" },
  footer: {
    alignSelf: "center",
    width: "100%",
    maxWidth: MAX_PLAYER_WIDTH,
    gap: 12,
    padding: PAGE_MARGIN,
  },
});
