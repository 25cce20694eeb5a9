import dropRightWhile from "lodash/dropRightWhile";
import dropWhile from "lodash/dropWhile";

import type { AnnotatedSentence } from "@/src/domain/annotation/splitSentences";
import { WEB_ADDRESS } from "@/src/domain/annotation/textUnits";
import type { ReaderLine } from "@/src/domain/content/readerLine";
import type { Token } from "@/src/domain/content/types";

/** In code points. */
export const MAX_FREE_TEXT_LENGTH = 1000;

const URL_PATTERN = new RegExp(WEB_ADDRESS, "g");
/** Includes the code points that join or modify emoji. A keycap keeps its digit. */
const EMOJI_PATTERN =
  /[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}\u200D\u20E3\uFE0F\u{E0020}-\u{E007F}]+/gu;
/** Zero-width spaces, direction marks and blank fillers. Excludes U+200D, which joins emoji. */
const INVISIBLE_CHARACTER =
  /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\u2800\u3164\uFEFF]/g;

/** In text pasted from a chat or a web page, they would split words and form empty lines. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTER, "");
}

function isWhitespace(token: Token): boolean {
  return token.text.trim() === "";
}

/** A speech engine would spell out each URL and say the name of each emoji. */
function removeUnspokenText(text: string): string {
  return text.replace(URL_PATTERN, " ").replace(EMOJI_PATTERN, " ").replace(/\s+/g, " ").trim();
}

export function createReaderLine({ hanzi, jyutping, tokens }: AnnotatedSentence): ReaderLine {
  return {
    hanzi,
    jyutping,
    tokens: dropRightWhile(dropWhile(tokens, isWhitespace), isWhitespace),
    speechText: removeUnspokenText(hanzi),
  };
}

/** Adds `pastedText` to the end of `text`, on a new line unless `text` is blank. */
export function appendPastedText(text: string, pastedText: string): string {
  return text.trim() === "" ? pastedText : `${text.trimEnd()}\n${pastedText}`;
}
