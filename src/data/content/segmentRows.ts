import type { Segment } from "@/src/domain/content/types";

export type SegmentRow = Omit<Segment, "tokens"> & { tokens: string };

/** Omits `headword` when it equals `text`. */
export type StoredToken = [text: string, jyutping: string, headword?: string | null];

export const SEGMENT_COLUMNS = `segment.id, segment.item_id AS itemId, segment."index",
  segment.hanzi, segment.jyutping, segment.english, segment.speaker,
  segment.speech_text AS speechText, segment.tokens`;

export function parseSegmentRow(row: SegmentRow): Segment {
  const storedTokens: StoredToken[] = JSON.parse(row.tokens);
  const tokens = storedTokens.map(([text, jyutping, headword = text]) => ({
    text,
    jyutping,
    headword,
  }));
  return { ...row, tokens };
}
