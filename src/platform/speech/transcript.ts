import type { ExpoSpeechRecognitionResultEvent } from "expo-speech-recognition";

/** Android and iOS 18 finalise a segment at each pause, and later results omit its text. */
export type Transcript = { finalSegments: string[]; interimSegment: string };

export const EMPTY_TRANSCRIPT: Transcript = { finalSegments: [], interimSegment: "" };

const SPACE_BESIDE_HANZI = /\s+(?=\p{Script=Han})|(?<=\p{Script=Han})\s+/gu;

export function finalizeSegment({ finalSegments, interimSegment }: Transcript): Transcript {
  return { finalSegments: [...finalSegments, interimSegment], interimSegment: "" };
}

export function applyResult(
  transcript: Transcript,
  { results, isFinal }: ExpoSpeechRecognitionResultEvent,
): Transcript {
  // A short word can arrive as an interim result followed by an empty final one.
  const interimSegment = results.at(0)?.transcript.trim() || transcript.interimSegment;
  const updatedTranscript = { ...transcript, interimSegment };
  return isFinal ? finalizeSegment(updatedTranscript) : updatedTranscript;
}

/** Keeps a space only between Latin words or numbers, which would otherwise merge. */
export function formatTranscript({ finalSegments, interimSegment }: Transcript): string {
  const segments = [...finalSegments, interimSegment].filter((segment) => segment !== "");
  return segments.join(" ").replace(SPACE_BESIDE_HANZI, "");
}
