import { CONTENT_DATABASE_PATH } from "@/scripts/shared/paths";
import { openDatabaseFile } from "@/scripts/shared/sqlJsDatabase";
import { searchItems } from "@/src/data/content/searchItems";
import type { SqlDatabase } from "@/src/platform/database/SqlDatabase";

let pack: SqlDatabase;
let earlierPack: SqlDatabase;

beforeAll(async () => {
  pack = await openDatabaseFile(CONTENT_DATABASE_PATH);
  earlierPack = await openDatabaseFile(CONTENT_DATABASE_PATH);
  await earlierPack.runScript("DROP TABLE search_shortlist; DROP INDEX content_item_by_topic");
});

test.each(["s", "ngo", "the", "我"])("the frequent query %s has a shortlist", async (term) => {
  expect(await pack.queryRows("SELECT term FROM search_shortlist WHERE term = ?", [term])).toEqual([
    { term },
  ]);
});

test.each(["s", "si6", "NGO", "the", "time", "我", "係", "nei hou"])(
  "%s gives the same results in a pack without shortlists",
  async (query) => {
    expect(await searchItems(pack, query, {})).toEqual(await searchItems(earlierPack, query, {}));
  },
);

test("a filtered search finds items outside the query's shortlist", async () => {
  const shortlistedIds = (await searchItems(pack, "ngo", {})).map((item) => item.id);

  const [result] = await searchItems(pack, "ngo", { category: "hkSlang", level: 3 });

  expect(shortlistedIds).not.toContain(result.id);
});
