import type { ContentLibrary } from "@/src/services/content/contentLibrary";
import { countItemsByCategory } from "@/src/services/progress/countItemsByCategory";
import { createTestDevice, launchApp } from "@/test/updater/support/testDevice";
import { buildTestPack, LABELLED_ITEM_ID } from "@/test/updater/support/testPacks";

const RENAMED_ITEM_ID = "sentence-renamed";
const RENAME_ITEM_SQL = `UPDATE content_item SET id = '${RENAMED_ITEM_ID}' WHERE id = '${LABELLED_ITEM_ID}'`;

async function countSentences(library: ContentLibrary, itemIds: string[]) {
  return (await countItemsByCategory(library, itemIds)).sentence;
}

test("ignores repeated and unknown ids", async () => {
  const { library } = await launchApp(createTestDevice());

  const itemIds = [LABELLED_ITEM_ID, "story-removed", LABELLED_ITEM_ID];

  expect(await countItemsByCategory(library, itemIds)).toMatchObject({ sentence: 1, story: 0 });
});

test("a later count looks up only the new ids", async () => {
  const { library } = await launchApp(createTestDevice());
  await countSentences(library, [LABELLED_ITEM_ID, "story-removed"]);
  const listItemCategories = jest.spyOn(library.items, "listItemCategories");

  await countSentences(library, [LABELLED_ITEM_ID, "story-removed", "sentence-good-morning"]);

  expect(listItemCategories.mock.calls).toEqual([[["sentence-good-morning"]]]);
});

test("a later count omits an id that is no longer given", async () => {
  const { library } = await launchApp(createTestDevice());
  await countSentences(library, [LABELLED_ITEM_ID, "sentence-good-morning"]);

  expect(await countSentences(library, [LABELLED_ITEM_ID])).toBe(1);
});

test.each([
  ["removes stops counting", LABELLED_ITEM_ID, 0],
  ["adds starts counting", RENAMED_ITEM_ID, 1],
])("an item that a content update %s", async (_description, itemId, expectedCount) => {
  const { files, library } = await launchApp(createTestDevice({ bundledVersion: 1 }));
  await countSentences(library, [itemId]);

  await files.writeBytes("verified.db", await buildTestPack(2, RENAME_ITEM_SQL));
  await library.installPack("verified.db", 2);

  expect(await countSentences(library, [itemId])).toBe(expectedCount);
});
