import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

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

type Props = { category: Category; itemCount: number };

export function CategoryTile({ category, itemCount }: Props): ReactNode {
  const navigation = useNavigation();
  const { accent, background } = CATEGORY_PALETTES[category][useTheme().scheme];
  const { title, itemNoun } = CATEGORY_LABELS[category];
  const countText = formatCount(itemCount, itemNoun);

  return (
    <Touchable
      label={`${title}, ${countText}`}
      style={[styles.tile, { backgroundColor: background }]}
      onPress={() => navigation.navigate("CategoryList", { category })}
    >
      <CategoryArt category={category} width={116} color={accent} />
      <Text variant="overline" style={[styles.step, { color: accent }]}>
        {STEP_TITLES[CATEGORY_STEPS[category]]}
      </Text>
      <Text variant="heading" isCentered>
        {title}
      </Text>
      <Text variant="small">{countText}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: "center",
    paddingHorizontal: 6,
    paddingTop: 20,
    paddingBottom: 14,
    borderRadius: CARD_RADIUS,
  },
  step: { marginTop: 8 },
});
