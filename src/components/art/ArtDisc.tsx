import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Category } from "@/src/domain/content/types";
import { useTheme } from "@/src/hooks/ui/useTheme";
import { CATEGORY_PALETTES } from "@/src/theme/categoryPalettes";
import { PILL_RADIUS } from "@/src/theme/metrics";

import { CategoryArt } from "./CategoryArt";

export function ArtDisc({ category, size }: { category: Category; size: number }): ReactNode {
  const { accent, background } = CATEGORY_PALETTES[category][useTheme().scheme];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: background }]}>
      <CategoryArt category={category} width={size * 0.74} color={accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: PILL_RADIUS },
});
