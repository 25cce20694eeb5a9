import {
  createProgressRepository,
  type ProgressRepository,
} from "@/src/storage/progressRepository";
import { openUserDatabase } from "@/test/support/userDatabase";

const SEGMENT_COUNT = 3;
let progress: ProgressRepository;

async function playSegments(segmentIndexes: number[]) {
  for (const segmentIndex of segmentIndexes) {
    await progress.recordPlayedSegment({ itemId: "story", segmentIndex }, SEGMENT_COUNT);
  }
}

beforeEach(async () => {
  const database = await openUserDatabase();
  progress = createProgressRepository(database, () => new Date());
});

test("marks an item studied when all its segments are played in any order", async () => {
  await playSegments([2, 0, 1]);

  expect(await progress.listStudiedItemIds()).toEqual(["story"]);
});

test("counts a repeated segment once", async () => {
  await playSegments([0, 0, 0]);

  expect(await progress.listStudiedItemIds()).toEqual([]);
});

test("leaves an unmarked item unmarked when one segment is replayed", async () => {
  await playSegments([0, 1, 2]);
  await progress.setItemStudied("story", false);

  await playSegments([0]);

  expect(await progress.listStudiedItemIds()).toEqual([]);
});

test("keeps an item studied when it is opened again", async () => {
  await progress.setItemStudied("story", true);

  await progress.saveReadingPosition({ itemId: "story", segmentIndex: 1 });

  expect(await progress.listStudiedItemIds()).toEqual(["story"]);
});
