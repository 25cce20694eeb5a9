import { createExpoDatabaseFactory } from "@/src/platform/database/expoDatabaseFactory";
import { createExpoFileStore } from "@/src/platform/files/expoFileStore";
import { buildTestPack } from "@/test/updater/support/testPacks";

import { resetNativeStorage } from "./support/scriptedSqlite";

jest.mock("expo-sqlite", () => jest.requireActual("./support/scriptedSqlite"));

const databases = createExpoDatabaseFactory();
const files = createExpoFileStore();

afterEach(resetNativeStorage);

test("the user database binds parameters and counts changed rows", async () => {
  const database = await databases.openUserDatabase();
  await database.runScript("CREATE TABLE note (text TEXT)");

  const rowCount = await database.runStatement("INSERT INTO note VALUES (?), (?)", ["𨋢", "'"]);

  expect(rowCount).toBe(2);
  expect(await database.queryRows("SELECT text FROM note")).toEqual([
    { text: "𨋢" },
    { text: "'" },
  ]);
});

test("opening a missing read-only database rejects and creates no file", async () => {
  await expect(databases.openReadOnlyDatabase("content/pack-3.db")).rejects.toThrow(
    "does not exist",
  );

  expect(await files.listFileNames("content")).toEqual([]);
});

test("a read-only database refuses writes", async () => {
  await files.writeBytes("content/pack-3.db", await buildTestPack(3));
  const database = await databases.openReadOnlyDatabase("content/pack-3.db");

  await expect(database.runStatement("DELETE FROM content_item")).rejects.toThrow("readonly");
});
