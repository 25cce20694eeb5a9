import { openMemoryDatabase } from "@/scripts/shared/sqlJsDatabase";
import { createItemRepository } from "@/src/data/content/itemRepository";
import { createSegmentId } from "@/src/domain/content/segmentId";
import { HISTORY_PAGE_SIZE, loadHistoryPage } from "@/src/services/history/loadHistoryPage";
import { createHistoryRepository } from "@/src/storage/historyRepository";
import { insertSpeakingAttempt } from "@/test/support/insertRecords";
import { buildTestPack, LABELLED_ITEM_ID } from "@/test/updater/support/testPacks";

test("the first page reaches the entries behind several pages of attempts at a removed lesson", async () => {
  const database = await openMemoryDatabase();
  const items = createItemRepository(await openMemoryDatabase(await buildTestPack(1)));
  await insertSpeakingAttempt(database, { id: "own-text", created_at: "2026-01-01T00:00:00.000Z" });
  await insertSpeakingAttempt(database, {
    id: "lesson",
    segment_id: createSegmentId(LABELLED_ITEM_ID, 0),
    created_at: "2026-01-02T00:00:00.000Z",
  });
  for (let index = 0; index < 2 * HISTORY_PAGE_SIZE; index++) {
    await insertSpeakingAttempt(database, { segment_id: createSegmentId("removed-item", index) });
  }

  const page = await loadHistoryPage({ history: createHistoryRepository(database), items }, null);

  expect(page).toMatchObject({ entries: [{ id: "lesson" }, { id: "own-text" }], nextCursor: null });
});
