import { z } from "zod";

import { REGISTERS } from "@/src/domain/content/types";
import { splitSyllables } from "@/src/domain/jyutping/syllable";
import { containsHanzi } from "@/src/domain/text/hanzi";

import { convertQuotes } from "./convertQuotes";
import type { LexiconWord } from "./Course";
import type { Diagnostic, ReportError } from "./diagnostics";
import { validateFontCoverage } from "./font";
import { parseTsv } from "./parseFormats";
import type { SourceFile } from "./sourceFiles";
import { validateReading } from "./validateReading";

/** The readings of each spelling, in file order. */
export type Lexicon = Map<string, LexiconWord[]>;

export const lexiconRowSchema = z.object({
  id: z.string().regex(/^\S+$/, "must not contain spaces"),
  hanzi: z.string().regex(/^[^\s[\]]+$/, "must not contain spaces or brackets"),
  jyutping: z
    .string()
    .default("")
    .transform((jyutping) => splitSyllables(jyutping).join(" ")),
  english: z.string(),
  register: z.enum(REGISTERS).optional(),
  note: z.string().optional(),
  selection: z.literal("explicit").optional(),
  speech_text: z.string().refine(containsHanzi, "must contain hanzi").optional(),
});
export type LexiconRow = z.infer<typeof lexiconRowSchema>;

export const LEXICON_COLUMNS = lexiconRowSchema.keyof().options;

export function validateLexiconRow(row: LexiconRow, reportError: ReportError): void {
  validateReading(row, reportError);
  validateFontCoverage(row, reportError);
  if (row.note === "explicit") reportError(`${row.hanzi}: "explicit" is in the note column`);
}

function createWord(row: LexiconRow, filePath: string, lineNumber: number): LexiconWord {
  return {
    id: row.id,
    hanzi: row.hanzi,
    jyutping: row.jyutping,
    english: convertQuotes(row.english),
    register: row.register ?? null,
    note: row.note ? convertQuotes(row.note) : null,
    speechText: row.speech_text ?? null,
    isDefault: row.selection !== "explicit",
    filePath,
    lineNumber,
  };
}

export function getWordLocation(word: LexiconWord): string {
  return `${word.filePath}:${word.lineNumber}`;
}

function describeConflict(word: LexiconWord, homographs: LexiconWord[]): string | null {
  const duplicate = homographs.find((other) => other.jyutping === word.jyutping);
  if (duplicate) {
    return `duplicate row for ${word.hanzi} ${word.jyutping}, first at ${getWordLocation(duplicate)}`;
  }
  const defaultWord = homographs.find((other) => other.isDefault);
  if (defaultWord && word.isDefault) {
    return `${word.hanzi} has two default readings: ${word.jyutping}, and ${defaultWord.jyutping} at ${getWordLocation(defaultWord)}`;
  }
  return null;
}

export function parseLexicon(files: SourceFile[], diagnostics: Diagnostic[]): Lexicon {
  const format = { columns: LEXICON_COLUMNS, hasHeader: true, schema: lexiconRowSchema };
  const lexicon: Lexicon = new Map();
  const wordIds = new Set<string>();

  for (const file of files) {
    for (const { value: row, reportError, lineNumber } of parseTsv(file, format, diagnostics)) {
      validateLexiconRow(row, reportError);
      const word = createWord(row, file.path, lineNumber);
      const homographs = lexicon.get(word.hanzi) ?? [];

      const conflict = describeConflict(word, homographs);
      if (conflict) reportError(conflict);
      else if (wordIds.has(word.id)) reportError(`duplicate word id ${word.id}`);

      wordIds.add(word.id);
      lexicon.set(word.hanzi, [...homographs, word]);
    }
  }
  return lexicon;
}

export function listLexiconWords(lexicon: Lexicon): LexiconWord[] {
  return [...lexicon.values()].flat();
}
