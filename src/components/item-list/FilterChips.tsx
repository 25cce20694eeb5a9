import upperFirst from "lodash/upperFirst";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CATEGORY_LABELS } from "@/src/components/labels";
import { ChipGroup } from "@/src/components/ui/ChipGroup";
import {
  type Category,
  type ItemFilter,
  LEVELS,
  REDUPLICATION_PATTERNS,
} from "@/src/domain/content/types";
import { useTopics } from "@/src/hooks/content/useItems";

export type CategoryFilter = ItemFilter & { category: Category };

type Props = {
  categories: Category[];
  filter: CategoryFilter;
  onChange(filter: CategoryFilter): void;
};

const LEVEL_CHOICES = [
  { value: undefined, label: "All levels" },
  ...LEVELS.map((level) => ({ value: level, label: `Level ${level}` })),
];

const PATTERN_CHOICES = [
  { value: undefined, label: "All patterns" },
  ...REDUPLICATION_PATTERNS.map((pattern) => ({ value: pattern, label: pattern })),
];

export function FilterChips({ categories, filter, onChange }: Props): ReactNode {
  const topicChoices = useTopics(filter.category).map((topic) => ({
    value: topic,
    label: upperFirst(topic),
  }));

  return (
    <View style={styles.rows}>
      {categories.length > 1 && (
        <ChipGroup
          choices={categories.map((category) => ({
            value: category,
            label: CATEGORY_LABELS[category].title,
          }))}
          selectedValue={filter.category}
          onSelect={(category) => onChange({ category, level: filter.level })}
        />
      )}
      <ChipGroup
        choices={LEVEL_CHOICES}
        selectedValue={filter.level}
        onSelect={(level) => onChange({ ...filter, level })}
      />
      {filter.category === "reduplication" && (
        <ChipGroup
          choices={PATTERN_CHOICES}
          selectedValue={filter.pattern}
          onSelect={(pattern) => onChange({ ...filter, pattern })}
        />
      )}
      {topicChoices.length > 0 && (
        <ChipGroup
          choices={[{ value: undefined, label: "All topics" }, ...topicChoices]}
          selectedValue={filter.topic}
          onSelect={(topic) => onChange({ ...filter, topic })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { paddingBottom: 6 },
});
