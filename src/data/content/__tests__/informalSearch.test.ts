import { openBuiltContent } from "@/test/support/builtContent";

async function searchItems(query: string) {
  return (await openBuiltContent()).items.searchItems(query, {});
}

async function listMatchedTexts(query: string) {
  return (await searchItems(query)).map((item) => item.matchedSegment?.hanzi ?? item.title);
}

test.each([
  ["依家", "而家"],
  ["我地", "我哋"],
  ["食左", "食咗"],
  ["快D", "快啲"],
  ["呢ｄ", "呢啲"],
  ["果度", "嗰度"],
  ["训觉", "瞓覺"],
  ["我地依家", "我哋而家"],
  ["你食左飯未啊？", "你食咗飯未呀？"],
])("%s gives the results of %s", async (informalText, standardText) => {
  const expectedResults = await searchItems(standardText);

  expect(expectedResults).not.toEqual([]);
  expect(await searchItems(informalText)).toEqual(expectedResults);
});

test("every line with 左 as typed ranks above the word 咗", async () => {
  const texts = await listMatchedTexts("左");
  const literalTexts = texts.filter((text) => text.includes("左"));

  expect(texts.slice(0, literalTexts.length + 1)).toEqual([...literalTexts, "咗"]);
});

test("the word 左 ranks first for 左", async () => {
  expect((await listMatchedTexts("左"))[0]).toBe("左");
});

test("the standard character does not find the borrowed one", async () => {
  expect(await listMatchedTexts("轉咗")).not.toContainEqual(expect.stringContaining("轉左"));
});

test("an asterisk beside an informal spelling is text", async () => {
  expect(await searchItems("食*左")).toEqual([]);
});
