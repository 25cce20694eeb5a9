import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { groupUnbreakableTokens } from "@/src/domain/content/groupUnbreakableTokens";
import type { Token } from "@/src/domain/content/types";
import { useLayout } from "@/src/hooks/ui/useLayout";
import { HANZI_FONT_SIZE } from "@/src/theme/typography";

import { RubyWord } from "./RubyWord";
import { splitClausePair } from "./splitClausePair";

/** The number of characters that fit in one row on a phone. */
const ROW_LENGTH = 7;
const COMPACT_ROW_LENGTH = 5;

type Props = {
  tokens: Token[];
  showsJyutping?: boolean;
  hanziSize?: number;
  isCentered?: boolean;
  selectedToken?: Token | null;
  /** Makes the tokens that have a headword tappable. */
  onPressWord?(token: Token): void;
};

/** Hanzi with Jyutping above each character. Wraps between two short clauses, or else between words. */
export function RubyText({
  tokens,
  showsJyutping = true,
  hanziSize = HANZI_FONT_SIZE,
  isCentered = false,
  selectedToken,
  onPressWord,
}: Props): ReactNode {
  const clauses = splitClausePair(tokens, useLayout().isCompact ? COMPACT_ROW_LENGTH : ROW_LENGTH);
  const isClausePair = clauses.length > 1;
  const rowsStyle = [styles.rows, showsJyutping && styles.spaced, isCentered && styles.centered];

  const clauseViews = clauses.map((clause, clauseIndex) => (
    <View key={clauseIndex} style={[rowsStyle, isClausePair && styles.pairedClause]}>
      {groupUnbreakableTokens(clause).map((group, groupIndex) => (
        <View key={groupIndex} style={styles.group}>
          {group.map((token, tokenIndex) => (
            <RubyWord
              key={tokenIndex}
              token={token}
              showsJyutping={showsJyutping}
              hanziSize={hanziSize}
              isCentered={isCentered}
              isSelected={token === selectedToken}
              onPress={token.headword === null ? undefined : onPressWord}
            />
          ))}
        </View>
      ))}
    </View>
  ));

  return isClausePair ? <View style={rowsStyle}>{clauseViews}</View> : clauseViews;
}

const styles = StyleSheet.create({
  rows: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    columnGap: 5,
    maxWidth: "100%",
  },
  // In a clause of exactly its own width, rounding in Yoga can wrap the last word. A factor below 1
  // adds only that fraction of the free space.
  pairedClause: { flexGrow: 0.001 },
  spaced: { rowGap: 6 },
  centered: { justifyContent: "center" },
  group: { flexDirection: "row", alignItems: "flex-end", maxWidth: "100%" },
});
