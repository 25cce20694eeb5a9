import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RubyText } from "@/src/components/text/RubyText";
import { Icon } from "@/src/components/ui/Icon";
import { RowSection } from "@/src/components/ui/RowSection";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import type { Segment } from "@/src/domain/content/types";
import { useDoubleTapFilter } from "@/src/hooks/ui/useDoubleTapFilter";
import { useSettings } from "@/src/hooks/useSettings";
import type { LexiconEntry } from "@/src/services/dictionary/loadLexiconEntry";

type Props = { entry: LexiconEntry; onClose(): void };

export function ExampleRows({ entry: { word, examples }, onClose }: Props): ReactNode {
  const navigation = useNavigation();
  const showsJyutping = useSettings().romanizationMode === "always";

  const openLesson = useDoubleTapFilter(({ itemId, index }: Segment) => {
    onClose();
    // From a lesson, navigate would replace its params and Back would skip that lesson.
    navigation.dispatch(StackActions.push("ItemDetail", { itemId, segmentIndex: index }));
  });

  return (
    <RowSection title="In the lessons">
      {examples.map((example) => (
        <Touchable
          key={example.id}
          testID="example-row"
          label={`${example.hanzi}: ${example.english}`}
          accessibilityHint="Opens the lesson at this line"
          style={styles.row}
          onPress={() => openLesson(example)}
        >
          <View style={styles.text}>
            <RubyText
              tokens={example.tokens}
              showsJyutping={showsJyutping}
              hanziSize={22}
              selectedToken={example.tokens.find((token) => token.headword === word.hanzi)}
            />
            <Text variant="small" color="textMuted">
              {example.english}
            </Text>
          </View>
          <Icon name="chevron-right" size={13} color="textMuted" />
        </Touchable>
      ))}
    </RowSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 10 },
  text: { flex: 1, gap: 2 },
});
