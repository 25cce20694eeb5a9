import type { Token } from "@/src/domain/content/types";

import type { LexiconWord, ResolvedText } from "./Course";
import type { ReportError } from "./diagnostics";
import type { Lexicon } from "./lexicon";

/** Spaces separate tokens, except inside the brackets that hold a reading. */
const SOURCE_TOKEN = /(?:\[[^[\]]*\]|\S)+/gu;
const WORD_WITH_READING = /^([^[\]]+)\[([^[\]]+)\]$/;
const PUNCTUATION = /^[，。？！、：；「」『』（）《》…—]+$/;

function removeSpaces(text: string): string {
  return text.replace(/\s/g, "");
}

function findWord(
  hanzi: string,
  reading: string | undefined,
  lexicon: Lexicon,
  reportError: ReportError,
): LexiconWord | null {
  const homographs = lexicon.get(hanzi) ?? [];
  const word = homographs.find(({ jyutping, isDefault }) =>
    reading ? removeSpaces(jyutping) === removeSpaces(reading) : isDefault,
  );
  if (word) return word;

  const choices = homographs.map(({ jyutping }) => `${hanzi}[${jyutping}]`).join(" or ");
  const missingWord = { hanzi, jyutping: reading?.replace(/(\d)(?=[a-z])/g, "$1 ") ?? null };
  if (homographs.length === 0 && /[\p{P}\p{Nd}]/u.test(hanzi)) {
    reportError(
      `invalid token "${hanzi}": write numbers in hanzi, and punctuation full-width with spaces around it`,
    );
  } else if (homographs.length === 0) {
    reportError(`unknown word ${hanzi}`, missingWord);
  } else if (reading) {
    reportError(`unknown reading ${hanzi}[${reading}]; the lexicon has ${choices}`, missingWord);
  } else {
    reportError(`${hanzi} has no default reading; write ${choices}`);
  }
  return null;
}

function needsSpace(previousText: string, text: string): boolean {
  return /[a-z]$/i.test(previousText) && /^[a-z]/i.test(text);
}

/** Resolves space-separated words. A word that fails is reported and kept as text without a reading. */
export function resolveText(
  source: string,
  lexicon: Lexicon,
  reportError: ReportError,
): ResolvedText {
  const tokens: Token[] = [];
  const words: LexiconWord[] = [];

  for (const sourceToken of source.match(SOURCE_TOKEN) ?? []) {
    const [, text = sourceToken, reading] = WORD_WITH_READING.exec(sourceToken) ?? [];
    const word = PUNCTUATION.test(text) ? null : findWord(text, reading, lexicon, reportError);

    if (needsSpace(tokens.at(-1)?.text ?? "", text)) {
      tokens.push({ text: " ", jyutping: "", headword: null });
    }
    tokens.push({ text, jyutping: word?.jyutping ?? "", headword: word?.hanzi ?? null });
    if (word) words.push(word);
  }

  return {
    hanzi: tokens.map((token) => token.text).join(""),
    jyutping: words.flatMap((word) => word.jyutping || []).join(" "),
    tokens,
    words,
  };
}
