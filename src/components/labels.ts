import type { Category } from "@/src/domain/content/types";
import { formatCount } from "@/src/domain/formatCount";
import type { PathStep } from "@/src/domain/progress/learningPath";
import type { ToneExercise } from "@/src/domain/records/types";
import type { Rating } from "@/src/domain/scoring/scoreAttempt";
import { SEARCH_RESULT_LIMIT } from "@/src/domain/search/searchQuery";
import { SPEECH_RATES } from "@/src/domain/settings/settings";

export const CATEGORY_LABELS: Record<Category, { title: string; itemNoun: string }> = {
  mostUsed: { title: "Most-used words", itemNoun: "word" },
  character: { title: "Core characters", itemNoun: "character" },
  phrase: { title: "Phrases", itemNoun: "phrase" },
  miniStory: { title: "Mini stories", itemNoun: "story" },
  story: { title: "Stories", itemNoun: "story" },
  article: { title: "Articles", itemNoun: "article" },
  sentence: { title: "Sentences", itemNoun: "sentence" },
  dialogue: { title: "Dialogues", itemNoun: "dialogue" },
  tongueTwister: { title: "Tongue twisters", itemNoun: "twister" },
  hkSlang: { title: "Hong Kong slang", itemNoun: "expression" },
  genZSlang: { title: "Gen Z slang", itemNoun: "expression" },
  reduplication: { title: "Reduplication", itemNoun: "word" },
  threeCharClassic: { title: "Three Character Classic", itemNoun: "section" },
};

export const STEP_TITLES: Record<PathStep, string> = {
  jyutping: "Jyutping",
  tones: "Tones",
  vocabulary: "Vocabulary",
  reading: "Reading",
  speaking: "Speaking",
  culture: "Culture",
};

export const RATING_LABELS: Record<Rating, string> = {
  great: "Great",
  close: "Close",
  tryAgain: "Try again",
};

/** For rings. The "star" colour has too little contrast for text. */
export const RATING_COLORS = { great: "success", close: "star", tryAgain: "danger" } as const;

export const TONE_EXERCISE_TITLES: Record<ToneExercise, string> = {
  numbers: "Tone Practice",
  words: "Ear training",
};

export const SPEECH_RATE_CHOICES = SPEECH_RATES.map((rate) => ({ value: rate, label: `${rate}×` }));

export function describeResultCount(resultCount: number): string {
  return resultCount < SEARCH_RESULT_LIMIT
    ? formatCount(resultCount, "result")
    : `First ${SEARCH_RESULT_LIMIT} results`;
}
