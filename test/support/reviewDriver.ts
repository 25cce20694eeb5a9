import type { ReviewCard } from "@/src/domain/review/types";
import { migrateUserDatabase } from "@/src/storage/migrations/migrateUserDatabase";
import { createReviewRepository } from "@/src/storage/reviewRepository";
import { MATURE_CARD } from "@/test/fixtures/reviewCards";

import { launchApp, pressControl } from "./appDriver";
import { openBuiltContent } from "./builtContent";
import type { TestPlatform } from "./createTestPlatform";

export async function loadMostUsedWords(count: number) {
  const { words } = await openBuiltContent();
  return words.listMostUsedWords(count, []);
}

type LaunchOptions = {
  schedule?: Partial<ReviewCard>;
  configurePlatform?(platform: TestPlatform): unknown;
};

/** Launches with the `count` most-used words saved. By default they are due today. */
export async function launchWithCards(count: number, options: LaunchOptions = {}) {
  const words = await loadMostUsedWords(count);
  const platform = await launchApp(async (newPlatform) => {
    await migrateUserDatabase(newPlatform.userDatabase);
    const review = createReviewRepository(newPlatform.userDatabase, newPlatform.clock);
    for (const word of words) {
      await review.saveCard({ ...MATURE_CARD, ...word, wordId: word.id, ...options.schedule });
    }
    options.configurePlatform?.(newPlatform);
  });
  return { platform, words };
}

export function listStoredCards({ userDatabase, clock }: TestPlatform) {
  return createReviewRepository(userDatabase, clock).listCards(0, -1);
}

export async function openReview() {
  await pressControl("Practice");
  await pressControl(/^Review: /);
}

export function startSessionFromHome() {
  return pressControl(/^\d+ words? to review$/);
}

export async function answerQuestion(rating: "Again" | "Hard" | "Good" | "Easy") {
  await pressControl("Show answer");
  await pressControl(new RegExp(`^${rating}, next review`));
}
