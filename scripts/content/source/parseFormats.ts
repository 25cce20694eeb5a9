import { parseDocument } from "yaml";
import { z } from "zod";

import { convertQuotes } from "./convertQuotes";
import { createReporter, type Diagnostic, type ReportError } from "./diagnostics";
import { validateFontCoverage } from "./font";
import type { SourceFile } from "./sourceFiles";

type Schema<Value> = z.ZodType<Value, z.ZodTypeDef, unknown>;

/** A record that passed its schema, with a reporter bound to its location. */
export type SourceEntry<Value> = { value: Value; reportError: ReportError };
type TsvEntry<Value> = SourceEntry<Value> & { lineNumber: number };

type TsvFormat<Value> = {
  columns: readonly string[];
  hasHeader: boolean;
  schema: Schema<Value>;
};

export const textSchema = z.string().trim().min(1, "must not be empty");
export const englishSchema = textSchema.transform(convertQuotes);

function applySchema<Value>(
  input: unknown,
  schema: Schema<Value>,
  reportError: ReportError,
): Value | null {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  for (const { path, message } of result.error.issues) {
    reportError(path.length > 0 ? `${path.join(".")}: ${message}` : message);
  }
  return null;
}

/** Every scalar is read as a string, so that `english: 100` needs no quotes. */
export function parseYaml<Value>(
  file: SourceFile,
  schema: Schema<Value>,
  diagnostics: Diagnostic[],
): Value | null {
  const reportError = createReporter(diagnostics, file.path);
  const document = parseDocument(file.text, { schema: "failsafe" });
  for (const error of document.errors) reportError(error.message.trimEnd());
  return document.errors.length > 0 ? null : applySchema(document.toJS(), schema, reportError);
}

/** Parses a YAML list. Errors name an entry by its `nameField`, or else by its position. */
export function parseYamlList<Value>(
  file: SourceFile,
  { schema, nameField }: { schema: Schema<Value>; nameField: string },
  diagnostics: Diagnostic[],
): SourceEntry<Value>[] {
  const inputs = parseYaml(file, z.array(z.record(z.unknown())), diagnostics) ?? [];
  return inputs.flatMap((input, index) => {
    const name = input[nameField] || `entry ${index + 1}`;
    const reportError = createReporter(diagnostics, `${file.path}: ${name}`);
    validateFontCoverage(input, reportError);
    const value = applySchema(input, schema, reportError);
    return value ? [{ value, reportError }] : [];
  });
}

/** Parses tab-separated rows. An empty or omitted cell reaches the schema as undefined. */
export function parseTsv<Value>(
  file: SourceFile,
  { columns, hasHeader, schema }: TsvFormat<Value>,
  diagnostics: Diagnostic[],
): TsvEntry<Value>[] {
  return file.text.split("\n").flatMap((line, index) => {
    const lineNumber = index + 1;
    const reportError = createReporter(diagnostics, `${file.path}:${lineNumber}`);
    const cells = line
      .trimEnd()
      .split("\t")
      .map((cell) => cell.trim());

    if (hasHeader && index === 0) {
      if (cells.join() !== columns.join()) reportError(`expected the header: ${columns.join(" ")}`);
      return [];
    }
    if (line.trim() === "") return [];
    if (cells.length > columns.length) {
      reportError(`expected at most ${columns.length} columns, found ${cells.length}`);
      return [];
    }

    const entries = columns.map((column, cellIndex) => [column, cells[cellIndex] || undefined]);
    const value = applySchema(Object.fromEntries(entries), schema, reportError);
    return value ? [{ value, reportError, lineNumber }] : [];
  });
}
