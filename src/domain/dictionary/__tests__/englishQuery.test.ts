import { parseEnglishQuery } from "@/src/domain/dictionary/englishQuery";

test.each([
  ["cats", "cat"],
  ["boxes", "box"],
  ["studies", "study"],
  ["making", "make"],
  ["stopped", "stop"],
  ["bigger", "big"],
  ["went", "go"],
  ["noodle", "noodles"],
  ["favorite", "favourite"],
  ["centre", "center"],
])("%s also matches %s", (term, form) => {
  expect(parseEnglishQuery(term)[0]).toContain(form);
});

test.each([
  ["thing", "the"],
  ["bed", "b"],
  ["four", "for"],
])("%s does not match %s", (term, form) => {
  expect(parseEnglishQuery(term)[0]).not.toContain(form);
});
