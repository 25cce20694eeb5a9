import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import type { Diagnostic } from "@/scripts/content/source/diagnostics";
import {
  LEXICON_COLUMNS,
  type LexiconRow,
  lexiconRowSchema,
  listLexiconWords,
  parseLexicon,
  validateLexiconRow,
} from "@/scripts/content/source/lexicon";
import { parseTsv, type SourceEntry } from "@/scripts/content/source/parseFormats";
import { readLexiconFiles } from "@/scripts/content/source/sourceFiles";
import { writeFileAtomically } from "@/scripts/shared/writeFileAtomically";
import { createWordId } from "@/src/domain/content/wordReading";

type KnownWord = Pick<LexiconRow, "id" | "hanzi" | "jyutping" | "english">;

type AddRowsResult = {
  addedRows: LexiconRow[];
  /** The lexicon's own row for each input row that was skipped. */
  existingWords: KnownWord[];
  /** Errors of the input rows that were rejected. */
  diagnostics: Diagnostic[];
};

const inputSchema = lexiconRowSchema.omit({ id: true });
const INPUT_FORMAT = {
  columns: inputSchema.keyof().options,
  hasHeader: false,
  schema: inputSchema,
};

function parseInput(text: string, diagnostics: Diagnostic[]): SourceEntry<LexiconRow>[] {
  const entries = parseTsv({ path: "stdin", text }, INPUT_FORMAT, diagnostics);
  return entries.flatMap(({ value, reportError }) => {
    const row = { ...value, id: createWordId(value) };
    const previousErrorCount = diagnostics.length;
    validateLexiconRow(row, reportError);
    return diagnostics.length === previousErrorCount ? [{ value: row, reportError }] : [];
  });
}

function selectNewRows(inputText: string, lexiconWords: KnownWord[]): AddRowsResult {
  const result: AddRowsResult = { addedRows: [], existingWords: [], diagnostics: [] };
  const knownWords = [...lexiconWords];

  for (const { value: row, reportError } of parseInput(inputText, result.diagnostics)) {
    const homographs = knownWords.filter((word) => word.hanzi === row.hanzi);
    const existingWord = homographs.find((word) => word.jyutping === row.jyutping);
    const idOwner = knownWords.find((word) => word.id === row.id);

    if (existingWord) {
      result.existingWords.push(existingWord);
    } else if (idOwner) {
      reportError(
        `id ${row.id} belongs to a row since corrected to ${idOwner.hanzi} ${idOwner.jyutping}`,
      );
    } else {
      result.addedRows.push(homographs.length > 0 ? { ...row, selection: "explicit" } : row);
      knownWords.push(row);
    }
  }
  return result;
}

async function appendRows(filePath: string, rows: LexiconRow[]): Promise<void> {
  const existingText = existsSync(filePath)
    ? readFileSync(filePath, "utf8")
    : LEXICON_COLUMNS.join("\t");
  const newLines = rows.map((row) => LEXICON_COLUMNS.map((column) => row[column]).join("\t"));
  const text = [existingText, ...newLines].map((part) => `${part.trimEnd()}\n`).join("");
  await writeFileAtomically(filePath, text);
}

/** Appends the valid, new rows of `inputText` to lexicon/`name`.tsv. */
export async function addLexiconRows(
  contentDirectory: string,
  name: string,
  inputText: string,
): Promise<AddRowsResult> {
  // Errors in existing rows are the build's to report, and do not block new rows.
  const lexicon = parseLexicon(readLexiconFiles(contentDirectory), []);
  const result = selectNewRows(inputText, listLexiconWords(lexicon));
  if (result.addedRows.length > 0) {
    await appendRows(path.join(contentDirectory, "lexicon", `${name}.tsv`), result.addedRows);
  }
  return result;
}
