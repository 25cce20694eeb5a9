import { getJyutpingList } from "to-jyutping";

type MissingWord = {
  hanzi: string;
  /** The reading that the lesson named in brackets, if any. */
  jyutping: string | null;
};

export type Diagnostic = { location: string; message: string; missingWord?: MissingWord };

/** Records an error at a fixed location. Validation continues, so one run reports every error. */
export type ReportError = (message: string, missingWord?: MissingWord) => void;

export function createReporter(diagnostics: Diagnostic[], location: string): ReportError {
  return (message, missingWord) => diagnostics.push({ location, message, missingWord });
}

function formatMissingWord({ hanzi, jyutping }: MissingWord): string {
  const suggestedSyllables = getJyutpingList(hanzi).flatMap(([, reading]) => reading ?? []);
  return `${hanzi}\t${jyutping ?? suggestedSyllables.join(" ")}\t`;
}

/** Formats one line per error, then the missing words as input rows for content:add-words. */
function formatDiagnostics(diagnostics: Diagnostic[]): string {
  const errorLines = new Set(diagnostics.map(({ location, message }) => `${location}: ${message}`));
  const missingRows = new Set(
    diagnostics.flatMap(({ missingWord }) => (missingWord ? formatMissingWord(missingWord) : [])),
  );

  const lines = [...errorLines, "", `Errors: ${errorLines.size}`];
  if (missingRows.size > 0) {
    lines.push(
      `Missing words: ${missingRows.size}. Verify each suggested reading, add the English, and pass the rows to content:add-words.`,
      ...missingRows,
    );
  }
  return lines.join("\n");
}

export function assertNoDiagnostics(diagnostics: Diagnostic[]): void {
  if (diagnostics.length > 0) throw new Error(formatDiagnostics(diagnostics));
}
