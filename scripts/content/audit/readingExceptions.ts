import { z } from "zod";

import type { Diagnostic } from "@/scripts/content/source/diagnostics";
import { parseTsv } from "@/scripts/content/source/parseFormats";
import type { SourceFile } from "@/scripts/content/source/sourceFiles";

import type { Disagreement } from "./compareReadings";

const exceptionSchema = z.object({
  hanzi: z.string(),
  jyutping: z.string(),
  reference_jyutping: z.string(),
  reason: z.string(),
});
export const EXCEPTION_COLUMNS = exceptionSchema.keyof().options;

/** Identifies a kind of disagreement. It is also the first three cells of an exception row. */
export function getDisagreementKey({ hanzi, jyutping, referenceJyutping }: Disagreement): string {
  return [hanzi, jyutping, referenceJyutping].join("\t");
}

/** Returns the accepted disagreements. Each one's `context` is its file and line. */
export function parseReadingExceptions(
  files: SourceFile[],
  diagnostics: Diagnostic[],
): Disagreement[] {
  const format = { columns: EXCEPTION_COLUMNS, hasHeader: true, schema: exceptionSchema };
  return files.flatMap((file) =>
    parseTsv(file, format, diagnostics).map(({ value, lineNumber }) => ({
      hanzi: value.hanzi,
      jyutping: value.jyutping,
      referenceJyutping: value.reference_jyutping,
      context: `${file.path}:${lineNumber}`,
    })),
  );
}
