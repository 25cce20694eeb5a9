import differenceBy from "lodash/differenceBy";
import groupBy from "lodash/groupBy";
import sortBy from "lodash/sortBy";
import sumBy from "lodash/sumBy";

import { type CourseItem, listMostUsedWords, listWordUses } from "@/scripts/content/source/Course";
import { LEVELS } from "@/src/domain/content/types";

import type { AuditScope } from "./auditScope";
import { formatShare } from "./formatShare";

const WORST_ITEM_COUNT = 3;

function formatCountRow(label: string, items: CourseItem[]): string {
  const levelCounts = LEVELS.map((level) => items.filter((item) => item.level === level).length);
  const segmentCount = sumBy(items, (item) => item.segments.length);
  return `  ${label}: ${items.length} items (${levelCounts.join(" / ")}), ${segmentCount} segments`;
}

export function formatItemCounts({ items }: AuditScope): string[] {
  const groups = { ...groupBy(items, "category"), total: items };
  return [
    `Items (level ${LEVELS.join(" / ")}):`,
    ...Object.entries(groups).map(([label, groupItems]) => formatCountRow(label, groupItems)),
  ];
}

function formatCategoryCoverage(items: CourseItem[], mostUsedIds: Set<string>): string[] {
  const coverages = items.map((item) => {
    const words = listWordUses([item]);
    const rareWords = words.filter((word) => !mostUsedIds.has(word.id));
    return {
      id: item.id,
      rareWords,
      wordCount: words.length,
      commonCount: words.length - rareWords.length,
    };
  });
  const worstItems = sortBy(coverages, ({ commonCount, wordCount }) => commonCount / wordCount)
    .filter(({ rareWords }) => rareWords.length > 0)
    .slice(0, WORST_ITEM_COUNT);

  return [
    `  ${items[0].category}: ${formatShare(sumBy(coverages, "commonCount"), sumBy(coverages, "wordCount"))}`,
    ...worstItems.map(({ id, commonCount, wordCount, rareWords }) => {
      const spellings = new Set(rareWords.map((word) => word.hanzi));
      return `    ${id}: ${formatShare(commonCount, wordCount)}, outside: ${[...spellings].join(" ")}`;
    }),
  ];
}

export function formatLevelOneCoverage({ course, items }: AuditScope): string[] {
  const mostUsedIds = new Set(listMostUsedWords(course.items).map((word) => word.id));
  const groups = groupBy(
    items.filter((item) => item.level === 1),
    "category",
  );
  return [
    "Level 1 word uses that come from mostUsed, with the lowest items:",
    ...Object.values(groups).flatMap((groupItems) =>
      formatCategoryCoverage(groupItems, mostUsedIds),
    ),
  ];
}

export function formatUnusedWords({ course, words }: AuditScope): string[] {
  const unusedWords = differenceBy(words, listWordUses(course.items), "id");
  return [
    `Lexicon words that no lesson uses: ${unusedWords.length} of ${words.length}`,
    ...Object.entries(groupBy(unusedWords, "filePath")).map(
      ([filePath, fileWords]) => `  ${filePath}: ${fileWords.map((word) => word.id).join(" ")}`,
    ),
  ];
}
