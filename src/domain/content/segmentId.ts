import type { ReadingPosition } from "@/src/domain/records/types";

const SEGMENT_ID = /^(.+):(\d+)$/;

export function createSegmentId(itemId: string, segmentIndex: number): string {
  return `${itemId}:${segmentIndex}`;
}

/** Returns null unless `segmentId` has the form that `createSegmentId` produces. */
export function parseSegmentId(segmentId: string | null): ReadingPosition | null {
  const match = segmentId?.match(SEGMENT_ID);
  return match ? { itemId: match[1], segmentIndex: Number(match[2]) } : null;
}
