import { launchApp } from "@/test/updater/support/testDevice";
import { createUpdateFixture } from "@/test/updater/support/testHost";
import { LABELLED_ITEM_ID } from "@/test/updater/support/testPacks";

const EARLIER_PACK_SQL = `
  DROP TABLE search_shortlist;
  DROP INDEX content_item_by_topic;
  INSERT INTO search_entry VALUES (1, -1, '你好', 'NeiHou.', ' hello ', '|hello|');`;

test("a pack without shortlists installs, and answers a search after a restart", async () => {
  const fixture = await createUpdateFixture();
  await fixture.publishAndCheck(3, EARLIER_PACK_SQL);

  const { library } = await launchApp(fixture.device);

  expect(await library.items.searchItems("nei", {})).toMatchObject([
    { id: LABELLED_ITEM_ID, english: "pack 3" },
  ]);
});
