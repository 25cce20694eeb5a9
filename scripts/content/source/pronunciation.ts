import sortBy from "lodash/sortBy";
import { z } from "zod";

import type { JyutpingUnit, JyutpingUnitKind, ToneSet } from "@/src/domain/content/types";
import {
  getSyllableTone,
  parseSyllable,
  removeTones,
  splitSyllables,
} from "@/src/domain/jyutping/syllable";
import { TONES } from "@/src/domain/jyutping/tones";
import { countCodePoints } from "@/src/domain/text/countCodePoints";

import type { Diagnostic } from "./diagnostics";
import { englishSchema, parseYamlList, type SourceEntry, textSchema } from "./parseFormats";
import type { SourceFile } from "./sourceFiles";
import { validateReading } from "./validateReading";

const MAX_EXAMPLE_COUNT = 3;

const expressionSchema = z
  .object({
    hanzi: textSchema,
    jyutping: textSchema,
    english: englishSchema,
    speechText: textSchema.nullable().default(null),
  })
  .strict();

const unitSchema = z
  .object({
    symbol: textSchema,
    hint: englishSchema,
    examples: z.array(expressionSchema).min(1).max(MAX_EXAMPLE_COUNT),
  })
  .strict();

const toneSetSchema = z
  .object({ syllable: textSchema, words: z.array(expressionSchema).min(2) })
  .strict();

function reportDuplicateValues<Value>(
  entries: SourceEntry<Value>[],
  field: keyof Value & string,
): void {
  const keys = entries.map(({ value }) => value[field]);
  entries.forEach(({ reportError }, index) => {
    if (keys.indexOf(keys[index]) < index) reportError(`duplicate ${field} ${keys[index]}`);
  });
}

export function parseGuideUnits(
  file: SourceFile,
  kind: JyutpingUnitKind,
  diagnostics: Diagnostic[],
): JyutpingUnit[] {
  const entries = parseYamlList(file, { schema: unitSchema, nameField: "symbol" }, diagnostics);
  reportDuplicateValues(entries, "symbol");

  return entries.map(({ value: { symbol, hint, examples }, reportError }) => {
    if (countCodePoints(examples[0].hanzi) !== 1)
      reportError("the first example must be one character");
    for (const example of examples) {
      validateReading(example, reportError);
      const syllables = splitSyllables(example.jyutping).map(parseSyllable);
      if (!syllables.some((syllable) => String(syllable?.[kind]) === symbol)) {
        reportError(`example ${example.hanzi} ${example.jyutping} lacks the ${kind} ${symbol}`);
      }
    }
    const toneNumber = TONES.find((tone) => String(tone) === symbol) ?? null;
    return { id: `${kind}-${symbol}`, kind, symbol, hint, examples, toneNumber };
  });
}

export function parseToneSets(file: SourceFile, diagnostics: Diagnostic[]): ToneSet[] {
  const entries = parseYamlList(
    file,
    { schema: toneSetSchema, nameField: "syllable" },
    diagnostics,
  );
  reportDuplicateValues(entries, "syllable");

  return entries.map(({ value: { syllable, words: expressions }, reportError }) => {
    const words = expressions.flatMap((expression) => {
      const { hanzi, jyutping } = expression;
      validateReading(expression, reportError);
      if (removeTones(jyutping) !== syllable)
        reportError(`${hanzi} ${jyutping} is not the syllable ${syllable}`);
      const tone = getSyllableTone(jyutping);
      return tone ? [{ ...expression, tone }] : [];
    });
    reportDuplicateValues(
      words.map((value) => ({ value, reportError })),
      "tone",
    );
    return { syllable, words: sortBy(words, "tone") };
  });
}
