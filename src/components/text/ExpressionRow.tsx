import compact from "lodash/compact";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import type { Expression } from "@/src/domain/content/types";

import { Hanzi } from "./Hanzi";
import { Jyutping } from "./Jyutping";

type Props = {
  expression: Pick<Expression, "hanzi" | "jyutping" | "english">;
  trailing: ReactNode;
  onPress(): void;
};

/** A short word on one line, for sheets and cards. It wraps when it does not fit. */
export function ExpressionRow({ expression, trailing, onPress }: Props): ReactNode {
  const { hanzi, jyutping, english } = expression;
  return (
    <Touchable
      label={compact([hanzi, jyutping, english]).join(", ")}
      style={styles.row}
      onPress={onPress}
    >
      <View style={styles.columns}>
        <Hanzi size={26} style={styles.hanzi}>
          {hanzi}
        </Hanzi>
        <Jyutping variant="bodyStrong" style={styles.jyutping}>
          {jyutping}
        </Jyutping>
        {english ? (
          <Text color="textMuted" style={styles.english}>
            {english}
          </Text>
        ) : null}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 10 },
  columns: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 10 },
  hanzi: { minWidth: 52 },
  jyutping: { minWidth: 84 },
  english: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
