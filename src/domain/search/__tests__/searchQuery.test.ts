import { parseSearchQuery } from "@/src/domain/search/searchQuery";

test.each([
  ["Dont", "don't"],
  ["im hungry", "I'm hungry"],
  ["cant eat", "can't eat"],
  ["wheres the toilet", "where's the toilet"],
  ["WiFi password", "Wi-Fi password"],
  ["nei 5 hou 2", "nei5 hou2"],
  ["你好👍🏽", "你好"],
  ["你好～", "你好"],
])("'%s' is the same query as '%s'", (typedText, cleanText) => {
  expect(parseSearchQuery(typedText)).toEqual(parseSearchQuery(cleanText));
});

test.each(["speak cant", "im", "wont"])("the unfinished last word of '%s' is kept", (text) => {
  expect(parseSearchQuery(text)?.spacedTerms).toBe(text);
});

test("a number inside an English phrase is not a tone", () => {
  expect(parseSearchQuery("for 2 people")?.spacedTerms).toBe("for 2 people");
});
