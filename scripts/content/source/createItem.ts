import { createSegmentId } from "@/src/domain/content/segmentId";
import { type Category, HEADWORD_CATEGORIES } from "@/src/domain/content/types";

import type { CourseItem, CourseSegment, LexiconWord, ResolvedText } from "./Course";
import type { ReportError } from "./diagnostics";
import type { ItemSource, SegmentSource } from "./itemSchema";
import type { Lexicon } from "./lexicon";
import { resolveText } from "./resolveText";

type ItemContext = {
  category: Category;
  filePath: string;
  lexicon: Lexicon;
  reportError: ReportError;
};
type SegmentContent = Omit<CourseSegment, "id" | "itemId" | "index">;

/** In a headword category, a one-word text takes its omitted fields from the lexicon. */
function inheritsFromLexicon(text: ResolvedText, category: Category): boolean {
  return HEADWORD_CATEGORIES.includes(category) && text.tokens.length === 1;
}

function getInheritedWord(text: ResolvedText, category: Category): LexiconWord | undefined {
  return inheritsFromLexicon(text, category) ? text.words[0] : undefined;
}

function resolveSegment(source: SegmentSource, context: ItemContext): SegmentContent {
  const { category, lexicon, reportError } = context;
  const text = resolveText(source.words, lexicon, reportError);
  if (!source.english && !inheritsFromLexicon(text, category)) {
    reportError(`english is required for ${text.hanzi}`);
  }

  const word = getInheritedWord(text, category);
  return {
    ...text,
    english: source.english ?? word?.english ?? "",
    speechText: source.speechText ?? word?.speechText ?? null,
    speaker: source.speaker ?? null,
  };
}

export function createItem(source: ItemSource, context: ItemContext): CourseItem {
  const { id, english, speechText } = source;
  const { category, filePath } = context;

  const title = resolveSegment({ words: source.title, english, speechText }, context);
  const body = (source.segments ?? source.examples ?? []).map((segment) =>
    resolveSegment(segment, context),
  );
  const contents = HEADWORD_CATEGORIES.includes(category) ? [title, ...body] : body;
  const word = getInheritedWord(title, category);

  return {
    id,
    category,
    title: title.hanzi,
    jyutping: title.jyutping,
    english: title.english,
    level: source.level,
    keyChar: source.keyChar ?? null,
    pattern: source.pattern ?? null,
    topic: source.topic ?? null,
    register: source.register ?? word?.register ?? null,
    literalMeaning: source.literal ?? null,
    note: source.note ?? word?.note ?? null,
    segments: contents.map((content, index) => ({
      ...content,
      id: createSegmentId(id, index),
      itemId: id,
      index,
    })),
    resolvedTitle: title,
    filePath,
  };
}
