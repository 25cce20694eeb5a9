import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CategoryArt } from "@/src/components/art/CategoryArt";
import { CATEGORY_LABELS, STEP_TITLES } from "@/src/components/labels";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import type { Category } from "@/src/domain/content/types";
import { formatCount } from "@/src/domain/formatCount";
import { CATEGORY_STEPS } from "@/src/domain/progress/learningPath";
import { useTheme } from "@/src/hooks/ui/useTheme";
import { CATEGORY_PALETTES } from "@/src/theme/categoryPalettes";
import { CARD_RADIUS } from "@/src/theme/metrics";

type Props = {
  category: Category;
  itemCount: number;
  /** Puts the drawing beside the text, which halves the height of a one-column library. */
  isHorizontal: boolean;
};

export function CategoryTile({ category, itemCount, isHorizontal }: Props): ReactNode {
  const navigation = useNavigation();
  const { accent, background } = CATEGORY_PALETTES[category][useTheme().scheme];
  const { title, itemNoun } = CATEGORY_LABELS[category];
  const countText = formatCount(itemCount, itemNoun);

  return (
    <Touchable
      label={`${title}, ${countText}`}
      style={[
        styles.tile,
        isHorizontal ? styles.horizontal : styles.vertical,
        { backgroundColor: background },
      ]}
      onPress={() => navigation.navigate("CategoryList", { category })}
    >
      <CategoryArt category={category} width={isHorizontal ? 64 : 116} color={accent} />
      <View style={isHorizontal ? styles.fill : styles.centered}>
        <Text variant="overline" style={{ color: accent }}>
          {STEP_TITLES[CATEGORY_STEPS[category]]}
        </Text>
        <Text variant={isHorizontal ? "bodyStrong" : "heading"} isCentered={!isHorizontal}>
          {title}
        </Text>
        <Text variant="small">{countText}</Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 8,
    borderRadius: CARD_RADIUS,
  },
  vertical: { paddingTop: 20, paddingBottom: 14 },
  horizontal: { flexDirection: "row", paddingVertical: 12 },
  centered: { alignItems: "center" },
  fill: { flex: 1 },
});
