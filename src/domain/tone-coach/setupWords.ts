import type { ToneWord } from "@/src/domain/content/types";
import { NUMBER_WORDS } from "@/src/domain/tone-practice/numberQuestions";

/** One number for each of tones 1 to 6. */
export const SETUP_WORDS: ToneWord[] = [..."三九四零五二"].flatMap((hanzi) =>
  NUMBER_WORDS.filter((word) => word.hanzi === hanzi),
);
