import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import type { ToneWord } from "@/src/domain/content/types";
import { useTheme } from "@/src/hooks/ui/useTheme";

type Props = {
  words: ToneWord[];
  checkedWords: ToneWord[];
  /** What a check mark means to a screen reader, as in "recorded". */
  checkedLabel: string;
  currentWord?: ToneWord;
};

export function WordChecklist({
  words,
  checkedWords,
  checkedLabel,
  currentWord,
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      {words.map((word) => {
        const isChecked = checkedWords.includes(word);
        return (
          <View
            key={word.jyutping}
            accessible
            aria-label={`${word.jyutping}, ${isChecked ? "" : "not "}${checkedLabel}`}
            style={[
              styles.tile,
              { backgroundColor: isChecked ? colors.successSoft : colors.page },
              word === currentWord && { borderColor: colors.primary },
            ]}
          >
            <Text variant="title" hasLimitedScale>
              {word.hanzi}
            </Text>
            <Icon
              name={isChecked ? "check-circle" : "circle"}
              size={14}
              color={isChecked ? "success" : "textMuted"}
              isOutline={!isChecked}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 5 },
  tile: {
    flex: 1,
    alignItems: "center",
    gap: 4,
    paddingTop: 4,
    paddingBottom: 8,
    borderWidth: 2,
    borderColor: "transparent",
    borderRadius: 8,
  },
});
