import clamp from "lodash/clamp";
import sum from "lodash/sum";

import { CATEGORIES, type Category, type CategoryCounts } from "@/src/domain/content/types";
import { NUMBER_WORDS } from "@/src/domain/tone-practice/numberQuestions";

export const JYUTPING_UNIT_COUNT = 78;

export const PATH_STEPS = [
  "jyutping",
  "tones",
  "vocabulary",
  "reading",
  "speaking",
  "culture",
] as const;
export type PathStep = (typeof PATH_STEPS)[number];

/** The steps that consist of content items. */
export type LessonStep = Exclude<PathStep, "jyutping" | "tones">;

export const CATEGORY_STEPS: Record<Category, LessonStep> = {
  mostUsed: "vocabulary",
  character: "vocabulary",
  phrase: "vocabulary",
  miniStory: "reading",
  story: "reading",
  article: "reading",
  sentence: "speaking",
  dialogue: "speaking",
  tongueTwister: "speaking",
  hkSlang: "culture",
  genZSlang: "culture",
  reduplication: "culture",
  threeCharClassic: "culture",
};

export type ProgressCounts = {
  heardUnitCount: number;
  identifiedNumberCount: number;
  studiedCounts: CategoryCounts;
  itemCounts: CategoryCounts;
};

export function getStepCategories(step: LessonStep): Category[] {
  return CATEGORIES.filter((category) => CATEGORY_STEPS[category] === step);
}

/** Rounds down, so that 100 means complete, but shows any progress as at least 1. */
export function computePercentage(completedCount: number, totalCount: number): number {
  if (completedCount === 0 || totalCount === 0) return 0;
  return clamp(Math.floor((100 * completedCount) / totalCount), 1, 100);
}

export function computeStepPercentage(step: PathStep, counts: ProgressCounts): number {
  if (step === "jyutping") return computePercentage(counts.heardUnitCount, JYUTPING_UNIT_COUNT);
  if (step === "tones") return computePercentage(counts.identifiedNumberCount, NUMBER_WORDS.length);

  const sumStepCounts = (categoryCounts: CategoryCounts): number =>
    sum(getStepCategories(step).map((category) => categoryCounts[category]));
  return computePercentage(sumStepCounts(counts.studiedCounts), sumStepCounts(counts.itemCounts));
}
