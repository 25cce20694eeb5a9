import { containsHanzi } from "@/src/domain/text/hanzi";

import type { Segment } from "./types";

/** A line of the reader: a lesson's segment, or a sentence of the learner's own text. */
export type ReaderLine = Pick<Segment, "hanzi" | "jyutping" | "tokens"> &
  Partial<Pick<Segment, "id" | "english" | "speaker" | "speechText">>;

/** False for a line without Cantonese, such as a URL or a row of emoji. */
export function isPracticable({ hanzi, jyutping }: ReaderLine): boolean {
  return jyutping !== "" || containsHanzi(hanzi);
}
