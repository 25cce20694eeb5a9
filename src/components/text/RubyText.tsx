import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { groupUnbreakableTokens } from "@/src/domain/content/groupUnbreakableTokens";
import type { Token } from "@/src/domain/content/types";
import { HANZI_FONT_SIZE } from "@/src/theme/typography";

import { RubyWord } from "./RubyWord";

type Props = {
  tokens: Token[];
  showsJyutping?: boolean;
  hanziSize?: number;
  isCentered?: boolean;
  selectedToken?: Token | null;
  /** Makes the tokens that have a headword tappable. */
  onPressWord?(token: Token): void;
};

/** Hanzi with Jyutping above each character. Lines wrap between words. */
export function RubyText({
  tokens,
  showsJyutping = true,
  hanziSize = HANZI_FONT_SIZE,
  isCentered = false,
  selectedToken,
  onPressWord,
}: Props): ReactNode {
  return (
    <View style={[styles.lines, isCentered && styles.centered]}>
      {groupUnbreakableTokens(tokens).map((group, groupIndex) => (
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
  );
}

const styles = StyleSheet.create({
  lines: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-end", columnGap: 5 },
  centered: { justifyContent: "center" },
  group: { flexDirection: "row", alignItems: "flex-end", maxWidth: "100%" },
});
