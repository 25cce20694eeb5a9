import compact from "lodash/compact";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CATEGORY_LABELS } from "@/src/components/labels";
import { Hanzi } from "@/src/components/text/Hanzi";
import { Jyutping } from "@/src/components/text/Jyutping";
import { Badge } from "@/src/components/ui/Badge";
import { Icon } from "@/src/components/ui/Icon";
import { ListRow } from "@/src/components/ui/ListRow";
import { Text } from "@/src/components/ui/Text";
import type { ListedItem } from "@/src/hooks/content/useItems";
import { useLayout } from "@/src/hooks/ui/useLayout";
import { useTheme } from "@/src/hooks/ui/useTheme";
import { useSettings } from "@/src/hooks/useSettings";

type Props = {
  item: ListedItem;
  /** For lists that mix categories. */
  showsCategory?: boolean;
  isStudied?: boolean;
  isSelected?: boolean;
  action?: ReactNode;
  onPress(item: ListedItem): void;
};

export function ItemRow({
  item,
  showsCategory,
  isStudied,
  isSelected,
  action,
  onPress,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { isCompact } = useLayout();
  const settings = useSettings();
  const showsJyutping = settings.romanizationMode === "always";
  const isSearchResult = item.matchedSegment !== undefined;
  const showsEnglish = settings.showsEnglish || isSearchResult;
  const categoryTitle = CATEGORY_LABELS[item.category].title;
  const levelBadge = <Badge text={`Level ${item.level}`} />;

  return (
    <ListRow
      testID="item-row"
      label={compact([
        item.title,
        showsEnglish && item.english,
        `level ${item.level}`,
        isStudied && "studied",
      ]).join(", ")}
      accessibilityHint={showsCategory ? categoryTitle : undefined}
      isSelected={isSelected}
      action={action}
      onPress={() => onPress(item)}
    >
      <View style={styles.check}>
        {isStudied && <Icon name="check" size={15} color="success" />}
      </View>
      <View style={styles.text}>
        {showsCategory && (
          <Text variant="overline" color="primary">
            {categoryTitle}
          </Text>
        )}
        <Hanzi size={21} numberOfLines={2}>
          {item.title}
        </Hanzi>
        {showsJyutping && (
          <Jyutping variant="small" numberOfLines={1}>
            {item.jyutping}
          </Jyutping>
        )}
        {showsEnglish && (
          <Text variant="small" color="textMuted" numberOfLines={2}>
            {item.english}
          </Text>
        )}
        {item.matchedSegment && (
          <View style={[styles.match, { borderLeftColor: colors.primary }]}>
            <Hanzi size={16} numberOfLines={2}>
              {item.matchedSegment.hanzi}
            </Hanzi>
            {showsJyutping && (
              <Jyutping variant="caption" numberOfLines={2}>
                {item.matchedSegment.jyutping}
              </Jyutping>
            )}
            <Text variant="caption" color="textMuted" numberOfLines={2}>
              {item.matchedSegment.english}
            </Text>
          </View>
        )}
        {isCompact && <View style={styles.stackedBadge}>{levelBadge}</View>}
      </View>
      {!isCompact && levelBadge}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  check: { width: 16 },
  text: { flex: 1 },
  match: { marginTop: 6, paddingLeft: 10, borderLeftWidth: 2 },
  stackedBadge: { alignSelf: "flex-start", marginTop: 4 },
});
