import sortBy from "lodash/sortBy";
import path from "node:path";

import { CATEGORIES } from "@/src/domain/content/types";

import type { CourseItem } from "./Course";
import { createItem } from "./createItem";
import { createReporter, type Diagnostic } from "./diagnostics";
import { itemSchema } from "./itemSchema";
import type { Lexicon } from "./lexicon";
import { parseYamlList, type SourceEntry } from "./parseFormats";
import type { SourceFile } from "./sourceFiles";
import { validateItem } from "./validateItem";

type ItemEntry = SourceEntry<CourseItem>;

function parseLessonFile(
  file: SourceFile,
  lexicon: Lexicon,
  diagnostics: Diagnostic[],
): ItemEntry[] {
  const directoryName = path.basename(path.dirname(file.path));
  const category = CATEGORIES.find((name) => name === directoryName);
  if (!category) {
    const reportError = createReporter(diagnostics, file.path);
    reportError(`directory "${directoryName}" must be one of ${CATEGORIES.join(", ")}`);
    return [];
  }

  const entries = parseYamlList(file, { schema: itemSchema, nameField: "id" }, diagnostics);
  return entries.map(({ value: source, reportError }) => {
    const item = createItem(source, { category, filePath: file.path, lexicon, reportError });
    validateItem(source, item, reportError);
    return { value: item, reportError };
  });
}

function reportDuplicateItems(
  entries: ItemEntry[],
  describeKey: (item: CourseItem) => string,
): void {
  const firstItems = new Map<string, CourseItem>();
  for (const { value: item, reportError } of entries) {
    const key = describeKey(item);
    const firstItem = firstItems.get(key);
    if (firstItem) reportError(`duplicate ${key}, first at ${firstItem.filePath}: ${firstItem.id}`);
    else firstItems.set(key, item);
  }
}

function validateKeyCharGroups(entries: ItemEntry[]): void {
  const groupKeyChars: string[] = [];
  for (const { value: item, reportError } of entries) {
    if (!item.keyChar || item.keyChar === groupKeyChars.at(-1)) continue;
    if (groupKeyChars.includes(item.keyChar)) {
      reportError(`phrases with keyChar ${item.keyChar} must be consecutive`);
    }
    groupKeyChars.push(item.keyChar);
  }
}

/** Returns the items of `files` ordered by category, then by file, then by position in the file. */
export function parseLessons(
  files: SourceFile[],
  lexicon: Lexicon,
  diagnostics: Diagnostic[],
): CourseItem[] {
  const entries = files.flatMap((file) => parseLessonFile(file, lexicon, diagnostics));
  reportDuplicateItems(entries, (item) => `id ${item.id}`);
  reportDuplicateItems(
    entries,
    (item) => `${item.category} title ${item.title} (${item.jyutping})`,
  );
  validateKeyCharGroups(entries);

  const items = entries.map((entry) => entry.value);
  return sortBy(items, (item) => CATEGORIES.indexOf(item.category));
}
