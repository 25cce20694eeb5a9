import type { Token } from "@/src/domain/content/types";
import { alignReading } from "@/src/domain/jyutping/alignReading";
import { getSyllableTone } from "@/src/domain/jyutping/syllable";
import type { Tone } from "@/src/domain/jyutping/tones";

export type LineTone = {
  /** Empty for the later syllables of 卅 or a Latin word. */
  text: string;
  tone: Tone;
};

/** Lists the syllables of a line. Punctuation and text without a valid reading have none. */
export function listLineTones(tokens: Token[]): LineTone[] {
  return tokens
    .flatMap(({ text, jyutping }) => alignReading(text, jyutping))
    .flatMap(({ text, syllables }) =>
      syllables
        .flatMap((syllable) => getSyllableTone(syllable) ?? [])
        .map((tone, index) => ({ text: index === 0 ? text : "", tone })),
    );
}
