import { convertQuotes } from "@/scripts/content/source/convertQuotes";

test.each([
  ["I'm at my parents' flat.", "I’m at my parents’ flat."],
  ['"Eat" ("sik6"), he said: "now".', "“Eat” (“sik6”), he said: “now”."],
  [`"Before 'Not much hair'."`, "“Before ‘Not much hair’.”"],
  [`"'No' means no."`, "“‘No’ means no.”"],
  ["of; 's; it", "of; ’s; it"],
  ['"But I—" he began.', "“But I—” he began."],
])("converts %s to %s", (text, expected) => {
  expect(convertQuotes(text)).toBe(expected);
});
