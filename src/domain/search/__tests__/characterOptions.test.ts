import { listCharacterOptions } from "@/src/domain/search/characterOptions";
import { foldText } from "@/src/domain/text/foldText";
import { INFORMAL_SPELLINGS } from "@/src/domain/text/informalSpellings";

function listOptions(text: string) {
  return listCharacterOptions(foldText(text)).map((options) => options.join(""));
}

test("each occurrence of a borrowed character may be literal or informal", () => {
  expect(listOptions("左手跌左")).toEqual(["左咗", "手", "跌", "左咗"]);
});

test("a character of an informal word has no alternative outside that word", () => {
  expect(listOptions("依然")).toEqual(["依", "然"]);
});

test("every informal spelling offers its standard spelling, character for character", () => {
  for (const [standard, , ...informalSpellings] of INFORMAL_SPELLINGS) {
    const expectedOptions = [...foldText(standard)].map((text) => expect.stringContaining(text));

    for (const informal of informalSpellings)
      expect(listOptions(informal)).toEqual(expectedOptions);
  }
});
