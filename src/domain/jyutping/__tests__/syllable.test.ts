import fc from "fast-check";

import {
  getSyllableTone,
  parseSyllable,
  removeTones,
  splitSyllables,
} from "@/src/domain/jyutping/syllable";

test.each([
  ["nei5", "n", "ei", 5],
  ["ngo5", "ng", "o", 5],
  ["gwong2", "gw", "ong", 2],
  ["jyut6", "j", "yut", 6],
  ["aa3", "", "aa", 3],
  ["m4", "", "m", 4],
  ["ng5", "", "ng", 5],
  ["hng6", "h", "ng", 6],
  ["deu6", "d", "eu", 6],
  ["lem2", "l", "em", 2],
  ["gep6", "g", "ep", 6],
  ["la3", "l", "a", 3],
  ["oet4", "", "oet", 4],
])("parses %s as initial '%s', final '%s' and tone %i", (text, initial, final, tone) => {
  expect(parseSyllable(text)).toEqual({ initial, final, tone });
});

test.each(["haa62", "si", "si0", "si7", "Si1", "xie4", "cheung4", "bng6", "h1", "nei5 hou2", ""])(
  "rejects '%s', which is not one Jyutping syllable",
  (text) => {
    expect(parseSyllable(text)).toBeNull();
  },
);

test("a parsed syllable concatenates to its input", () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[bghkmnw]{0,2}[aeiouy]{0,2}[gkmnpt]{0,2}[0-7]$/), (text) => {
      const syllable = parseSyllable(text);
      fc.pre(syllable !== null);

      expect(`${syllable.initial}${syllable.final}${syllable.tone}`).toBe(text);
    }),
    { seed: 1 },
  );
});

test.each([
  ["si6", 6],
  ["xyz1", 1],
  ["si", null],
  ["haa62", null],
  ["6", null],
])("the tone of %s is %s", (text, expectedTone) => {
  expect(getSyllableTone(text)).toBe(expectedTone);
});

test("splits a reading at any run of whitespace", () => {
  expect(splitSyllables(" nei5  hou2 ")).toEqual(["nei5", "hou2"]);
});

test("an empty reading has no syllables", () => {
  expect(splitSyllables("")).toEqual([]);
});

test("removes tone digits and keeps numbers", () => {
  expect(removeTones("do1ze6 saai3 25 a12")).toBe("doze saai 25 a12");
});
