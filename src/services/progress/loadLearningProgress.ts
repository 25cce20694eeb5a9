import type { ContentItem, ItemSummary } from "@/src/domain/content/types";
import type { ProgressCounts } from "@/src/domain/progress/learningPath";
import type { ContentLibrary } from "@/src/services/content/contentLibrary";
import type { UserStorage } from "@/src/storage/createUserStorage";

import { countItemsByCategory } from "./countItemsByCategory";

type ResumePoint = { item: ContentItem; segmentIndex: number };

export type LearningProgress = ProgressCounts & {
  resumePoint: ResumePoint | null;
  /** The item after that of `resumePoint`. Null until that one is studied. */
  nextItem: ItemSummary | null;
};

/** How far back to look when a content update has removed the last opened items. */
const RESUME_CANDIDATE_COUNT = 20;

async function findResumePoint(
  content: ContentLibrary,
  storage: UserStorage,
): Promise<ResumePoint | null> {
  for (const position of await storage.progress.listReadingPositions(RESUME_CANDIDATE_COUNT)) {
    const item = await content.items.getItem(position.itemId);
    if (item)
      return { item, segmentIndex: Math.min(position.segmentIndex, item.segments.length - 1) };
  }
  return null;
}

export async function loadLearningProgress(
  content: ContentLibrary,
  storage: UserStorage,
): Promise<LearningProgress> {
  const [resumePoint, heardUnitIds, identifiedNumberCount, studiedItemIds, itemCounts] =
    await Promise.all([
      findResumePoint(content, storage),
      storage.guideProgress.listHeardUnitIds(),
      storage.toneAttempts.countIdentifiedNumbers(),
      storage.progress.listStudiedItemIds(),
      content.items.getCategoryCounts(),
    ]);

  const isResumedItemStudied = resumePoint && studiedItemIds.includes(resumePoint.item.id);

  return {
    resumePoint,
    nextItem: isResumedItemStudied ? await content.items.getNextItem(resumePoint.item.id) : null,
    heardUnitCount: heardUnitIds.length,
    identifiedNumberCount,
    studiedCounts: await countItemsByCategory(content, studiedItemIds),
    itemCounts,
  };
}
