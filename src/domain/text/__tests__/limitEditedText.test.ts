import fc from "fast-check";

import { countCodePoints } from "@/src/domain/text/countCodePoints";
import { limitEditedText } from "@/src/domain/text/limitEditedText";

test.each([
  ["keeps text within the limit", "ab", "abcd", "abcd"],
  ["cuts the end of a paste", "", "abcdefg", "abcde"],
  ["counts 𨋢 as one character", "", "𨋢𨋢𨋢𨋢𨋢𨋢", "𨋢𨋢𨋢𨋢𨋢"],
  ["refuses a character typed into the middle of full text", "abcde", "abXcde", "abcde"],
  ["cuts a paste in the middle and keeps the ending", "abc", "aWXYZbc", "aWXbc"],
  ["cuts a paste over a selection and keeps the ending", "abcd", "aWXYZcd", "aWXcd"],
  ["cuts the end of a paste over the whole text", "xyz", "abcdefg", "abcde"],
])("%s", (_description, previousText, editedText, expected) => {
  expect(limitEditedText(previousText, editedText, 5)).toBe(expected);
});

test("any edit ends at its own length or at the limit", () => {
  const createText = (maxLength: number) =>
    fc.string({ unit: fc.constantFrom("a", "好", "𨋢"), maxLength });

  fc.assert(
    fc.property(createText(5), createText(12), (previousText, editedText) => {
      const limitedText = limitEditedText(previousText, editedText, 5);
      expect(countCodePoints(limitedText)).toBe(Math.min(5, countCodePoints(editedText)));
    }),
    { seed: 1 },
  );
});
