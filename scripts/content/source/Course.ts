import {
  type ContentItem,
  HEADWORD_CATEGORIES,
  type JyutpingUnit,
  type Segment,
  type Token,
  type ToneSet,
  type Word,
} from "@/src/domain/content/types";

export type LexiconWord = Word & {
  /** True for the reading that a lesson gets when it names none. */
  isDefault: boolean;
  filePath: string;
  lineNumber: number;
};

/** A title or a segment's `words`, resolved against the lexicon. */
export type ResolvedText = {
  hanzi: string;
  jyutping: string;
  tokens: Token[];
  words: LexiconWord[];
};

export type CourseSegment = Segment & ResolvedText;

export type CourseItem = Omit<ContentItem, "segments"> & {
  resolvedTitle: ResolvedText;
  segments: CourseSegment[];
  filePath: string;
};

/** Everything that goes into a content pack. `items` are in course order. */
export type Course = {
  version: number;
  words: LexiconWord[];
  items: CourseItem[];
  units: JyutpingUnit[];
  toneSets: ToneSet[];
};

/** Returns the title and the segments of `item`, without repeating a title that is a segment. */
export function listItemTexts(item: CourseItem): ResolvedText[] {
  return HEADWORD_CATEGORIES.includes(item.category)
    ? item.segments
    : [item.resolvedTitle, ...item.segments];
}

/** Returns one entry per occurrence of a word in the titles and segments of `items`. */
export function listWordUses(items: CourseItem[]): LexiconWord[] {
  return items.flatMap(listItemTexts).flatMap((text) => text.words);
}

/** Returns the title words of the mostUsed category, most frequent first. */
export function listMostUsedWords(items: CourseItem[]): LexiconWord[] {
  return items
    .filter((item) => item.category === "mostUsed")
    .flatMap((item) => item.resolvedTitle.words);
}
