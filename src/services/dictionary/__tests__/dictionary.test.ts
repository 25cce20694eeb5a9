import { CONTENT_DATABASE_PATH, DICTIONARY_DATABASE_PATH } from "@/scripts/shared/paths";
import { openDatabaseFile } from "@/scripts/shared/sqlJsDatabase";
import { createContentRepositories } from "@/src/data/content/createContentRepositories";
import { createDictionary, createLexiconFallback } from "@/src/services/dictionary/dictionary";

async function createFixture() {
  const database = await openDatabaseFile(CONTENT_DATABASE_PATH);
  const dictionaryDatabase = await openDatabaseFile(DICTIONARY_DATABASE_PATH);
  const openDatabase = jest.fn(async () => dictionaryDatabase);
  const content = { ...createContentRepositories(database), database };
  return {
    dictionary: createDictionary({ content, openDatabase }),
    content,
    database,
    dictionaryDatabase,
    openDatabase,
  };
}

test("does not open the database before a word is needed", async () => {
  const { dictionary, openDatabase } = await createFixture();

  await dictionary.searchWords(" ");

  expect(openDatabase).not.toHaveBeenCalled();
});

test("opens the database once for concurrent calls", async () => {
  const { dictionary, openDatabase } = await createFixture();

  await Promise.all([dictionary.searchWords("eat"), dictionary.annotateText("食")]);

  expect(openDatabase).toHaveBeenCalledTimes(1);
});

test("opens the database again after a failure", async () => {
  const { dictionary, openDatabase } = await createFixture();
  openDatabase.mockRejectedValueOnce(new Error("ENOSPC"));

  await expect(dictionary.annotateText("食")).rejects.toThrow("ENOSPC");
  await expect(dictionary.annotateText("食")).resolves.toHaveLength(1);
});

test("uses a lexicon reading that a content update changed", async () => {
  const { dictionary, database } = await createFixture();
  await dictionary.annotateText("新聞");

  await database.runScript("UPDATE word SET jyutping = 'san1 man6' WHERE hanzi = '新聞'");

  expect(await dictionary.annotateText("新聞")).toMatchObject([{ jyutping: "san1 man6" }]);
});

test("annotates 1,000 characters with two dictionary queries", async () => {
  const { dictionary, dictionaryDatabase } = await createFixture();
  const queryRows = jest.spyOn(dictionaryDatabase, "queryRows");

  await dictionary.annotateText("我哋聽日一齊去飲茶。".repeat(100));

  expect(queryRows).toHaveBeenCalledTimes(2);
});

test("the lexicon fallback reads simplified text", async () => {
  const { content } = await createFixture();

  expect(await createLexiconFallback(content).annotateText("银行")).toMatchObject([
    { jyutping: "ngan4 hong4" },
  ]);
});
