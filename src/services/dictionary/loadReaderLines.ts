import type { ReaderLine } from "@/src/domain/content/readerLine";
import { createReaderLine, removeInvisibleCharacters } from "@/src/domain/listen/freeText";

import type { Dictionary } from "./dictionary";

/** Returns at least one line unless `text` is whitespace, even if it has no visible character. */
export async function loadReaderLines(dictionary: Dictionary, text: string): Promise<ReaderLine[]> {
  const sentences = await dictionary.annotateText(removeInvisibleCharacters(text).trim() || text);
  return sentences.map(createReaderLine);
}
