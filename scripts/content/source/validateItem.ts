import { type Category, HEADWORD_CATEGORIES } from "@/src/domain/content/types";
import { countCodePoints } from "@/src/domain/text/countCodePoints";

import type { CourseItem } from "./Course";
import type { ReportError } from "./diagnostics";
import type { ItemSource } from "./itemSchema";

type Field = keyof ItemSource;

const CATEGORY_RULES: Record<Category, { idPrefix: string; requiredField?: Field }> = {
  mostUsed: { idPrefix: "word-" },
  character: { idPrefix: "character-" },
  phrase: { idPrefix: "phrase-", requiredField: "keyChar" },
  miniStory: { idPrefix: "mini-story-", requiredField: "segments" },
  story: { idPrefix: "story-", requiredField: "segments" },
  article: { idPrefix: "article-", requiredField: "segments" },
  sentence: { idPrefix: "sentence-" },
  dialogue: { idPrefix: "dialogue-", requiredField: "segments" },
  tongueTwister: { idPrefix: "twister-", requiredField: "segments" },
  hkSlang: { idPrefix: "slang-", requiredField: "literal" },
  genZSlang: { idPrefix: "gen-z-", requiredField: "literal" },
  reduplication: { idPrefix: "reduplication-", requiredField: "pattern" },
  threeCharClassic: { idPrefix: "classic-", requiredField: "segments" },
};

function validateFields(source: ItemSource, category: Category, reportError: ReportError): void {
  const { idPrefix, requiredField } = CATEGORY_RULES[category];
  if (!source.id.startsWith(idPrefix)) reportError(`id must start with "${idPrefix}"`);
  if (requiredField && !source[requiredField])
    reportError(`${requiredField} is required in ${category}`);

  const restrictedFields: Field[] = ["keyChar", "pattern", "segments"];
  if (!HEADWORD_CATEGORIES.includes(category)) restrictedFields.push("examples", "speechText");
  for (const field of restrictedFields) {
    if (source[field] && field !== requiredField)
      reportError(`${field} is not allowed in ${category}`);
  }
}

function validateSegments({ category, segments }: CourseItem, reportError: ReportError): void {
  for (const { hanzi, speaker } of segments) {
    if (category === "dialogue" && !speaker) reportError(`speaker is required for ${hanzi}`);
    if (category !== "dialogue" && speaker) reportError(`speaker is not allowed in ${category}`);
  }
}

/** Names each distinct character of `text` with a letter: 靜雞雞 gives ABB. */
function getRepetitionPattern(text: string): string {
  const distinctCharacters = [...new Set(text)];
  const offsets = [...text].map((character) => distinctCharacters.indexOf(character));
  return String.fromCharCode(...offsets.map((offset) => "A".charCodeAt(0) + offset));
}

function validateTitle(item: CourseItem, reportError: ReportError): void {
  const { category, title, keyChar, pattern } = item;
  if (category === "mostUsed" && item.resolvedTitle.tokens.length !== 1) {
    reportError(`title ${title} must be one lexicon word`);
  }
  if (category === "character" && countCodePoints(title) !== 1) {
    reportError(`title ${title} must be one character`);
  }
  if (keyChar && !title.includes(keyChar)) reportError(`title ${title} lacks keyChar ${keyChar}`);
  if (pattern && getRepetitionPattern(title) !== pattern) {
    reportError(`title ${title} does not fit pattern ${pattern}`);
  }
}

/** Checks the rules that depend on the item's category. */
export function validateItem(source: ItemSource, item: CourseItem, reportError: ReportError): void {
  validateFields(source, item.category, reportError);
  validateTitle(item, reportError);
  validateSegments(item, reportError);
}
