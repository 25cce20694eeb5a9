import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Hanzi } from "@/src/components/text/Hanzi";
import { Jyutping } from "@/src/components/text/Jyutping";
import { Text } from "@/src/components/ui/Text";
import type { JyutpingUnit } from "@/src/domain/content/types";

export function UnitCell({ unit }: { unit: JyutpingUnit }): ReactNode {
  const [example] = unit.examples;
  return (
    <View style={styles.cell}>
      <Text variant="title">{unit.symbol}</Text>
      <View style={styles.example}>
        <Hanzi size={15}>{example.hanzi}</Hanzi>
        <Jyutping variant="small">{example.jyutping}</Jyutping>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: "center", paddingVertical: 10 },
  example: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: 3,
  },
});
