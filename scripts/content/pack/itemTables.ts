import type { CourseItem, CourseSegment } from "@/scripts/content/source/Course";
import type { Row, Tables } from "@/scripts/shared/tables";
import type { StoredToken } from "@/src/data/content/segmentRows";
import { CATEGORIES, HEADWORD_CATEGORIES, type Token } from "@/src/domain/content/types";
import { createSearchEntry, TITLE_SEGMENT_INDEX } from "@/src/domain/search/searchEntry";

function createItemRow(item: CourseItem, order: number): Row {
  return {
    order,
    id: item.id,
    category: item.category,
    title: item.title,
    jyutping: item.jyutping,
    english: item.english,
    level: item.level,
    key_char: item.keyChar,
    pattern: item.pattern,
    topic: item.topic,
    register: item.register,
    literal_meaning: item.literalMeaning,
    note: item.note,
  };
}

function createStoredToken({ text, jyutping, headword }: Token): StoredToken {
  return headword === text ? [text, jyutping] : [text, jyutping, headword];
}

function createSegmentRow(segment: CourseSegment, exampleRank: number | null): Row {
  return {
    id: segment.id,
    item_id: segment.itemId,
    index: segment.index,
    hanzi: segment.hanzi,
    jyutping: segment.jyutping,
    english: segment.english,
    speaker: segment.speaker,
    speech_text: segment.speechText,
    tokens: JSON.stringify(segment.tokens.map(createStoredToken)),
    example_rank: exampleRank,
  };
}

function createSearchRows(item: CourseItem, order: number): Row[] {
  const { title: hanzi, jyutping, english, topic, category, segments } = item;
  const title = { hanzi, jyutping, english, topic, index: TITLE_SEGMENT_INDEX };
  const body = HEADWORD_CATEGORIES.includes(category) ? segments.slice(1) : segments;

  return [title, ...body].map((text) => {
    const entry = createSearchEntry(text);
    return {
      item_order: order,
      segment_index: text.index,
      hanzi: entry.hanzi,
      toneless_jyutping: entry.tonelessJyutping,
      english: entry.english,
      english_senses: entry.englishSenses,
    };
  });
}

export function createItemTables(items: CourseItem[], rankedExamples: CourseSegment[]): Tables {
  const exampleRanks = new Map(rankedExamples.map((segment, rank) => [segment.id, rank]));
  return {
    content_item: items.map(createItemRow),
    segment: items
      .flatMap((item) => item.segments)
      .map((segment) => createSegmentRow(segment, exampleRanks.get(segment.id) ?? null)),
    search_entry: items.flatMap(createSearchRows),
    category_count: CATEGORIES.map((category) => ({
      category,
      item_count: items.filter((item) => item.category === category).length,
    })),
  };
}
