import compact from "lodash/compact";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Hanzi } from "@/src/components/text/Hanzi";
import { Jyutping } from "@/src/components/text/Jyutping";
import { RegisterBadge } from "@/src/components/text/RegisterBadge";
import { Icon } from "@/src/components/ui/Icon";
import { ListRow } from "@/src/components/ui/ListRow";
import { Text } from "@/src/components/ui/Text";
import type { WordSummary } from "@/src/domain/dictionary/types";

type Props = { word: WordSummary; isSelected: boolean; onPress(word: WordSummary): void };

export function getWordKey({ hanzi, jyutping }: WordSummary): string {
  return `${hanzi} ${jyutping}`;
}

export function WordResultRow({ word, isSelected, onPress }: Props): ReactNode {
  const { hanzi, jyutping, english, register } = word;
  return (
    <ListRow
      testID="dictionary-row"
      label={compact([hanzi, jyutping, english, register]).join(", ")}
      isSelected={isSelected}
      onPress={() => onPress(word)}
    >
      <View style={styles.text}>
        <View style={styles.headword}>
          <Hanzi size={23} style={styles.wrapping}>
            {hanzi}
          </Hanzi>
          <Jyutping style={styles.wrapping}>{jyutping}</Jyutping>
          {register && <RegisterBadge register={register} />}
        </View>
        <Text variant="small" color="textMuted" numberOfLines={2}>
          {english || "Reading only"}
        </Text>
      </View>
      <Icon name="chevron-right" size={13} color="textMuted" />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  headword: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 10 },
  wrapping: { flexShrink: 1 },
});
