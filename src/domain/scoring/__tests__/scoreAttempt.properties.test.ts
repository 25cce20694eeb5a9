import fc from "fast-check";

import { scoreAttempt } from "@/src/domain/scoring/scoreAttempt";
import { spellInteger } from "@/src/domain/scoring/spellNumber";

const RUN_OPTIONS = { seed: 20240, numRuns: 300 };

function createTextArbitrary(alphabet, maxLength = 16) {
  return fc.string({ unit: fc.constantFrom(...alphabet), maxLength, size: "max" });
}

const plainText = createTextArbitrary("我你買個蛋撻𨋢ab");
/** Long enough for the edit distance to exceed the aligner's initial cost limit. */
const longPlainText = createTextArbitrary("我你買個蛋撻𨋢ab", 48);
const mixedText = createTextArbitrary("我個个𨋢一二兩三十廿卅百點半蚊0123455$%:.,/，℃ HK");

function scoreTranscript(hanzi, transcript) {
  return scoreAttempt({ hanzi, jyutping: "" }, transcript, new Map());
}

function computeLevenshteinDistance(first, second) {
  let previousRow = Array.from({ length: second.length + 1 }, (_, index) => index);
  for (const character of first) {
    const row = [previousRow[0] + 1];
    second.forEach((other, index) => {
      const substitutionCost = previousRow[index] + (character === other ? 0 : 1);
      row.push(Math.min(substitutionCost, previousRow[index + 1] + 1, row[index] + 1));
    });
    previousRow = row;
  }
  return previousRow[second.length];
}

test("equals the specification's formula on text without numbers or homophones", () => {
  const property = fc.property(longPlainText, longPlainText, (hanzi, transcript) => {
    const length = Math.max([...hanzi].length, 1);
    const distance = computeLevenshteinDistance([...hanzi], [...transcript]);
    const expected = Math.max(0, Math.round((100 * (length - distance)) / length));

    expect(scoreTranscript(hanzi, transcript).score).toBe(expected);
  });
  fc.assert(property, RUN_OPTIONS);
});

test("gives any text 100 against itself", () => {
  const property = fc.property(fc.oneof(mixedText, fc.string({ unit: "binary" })), (text) => {
    expect(scoreTranscript(text, text).score).toBe(100);
  });
  fc.assert(property, RUN_OPTIONS);
});

test("returns an integer from 0 to 100 for any pair of texts", () => {
  const validScores = Array.from({ length: 101 }, (_, score) => score);
  const property = fc.property(mixedText, mixedText, (hanzi, transcript) => {
    expect(validScores).toContain(scoreTranscript(hanzi, transcript).score);
  });
  fc.assert(property, RUN_OPTIONS);
});

test("lists every spoken target character once, in order and unfolded", () => {
  const property = fc.property(mixedText, mixedText, (hanzi, transcript) => {
    const targetCharacters = scoreTranscript(hanzi, transcript)
      .comparison.filter(({ kind }) => kind !== "extra")
      .map((entry) => (entry.kind === "substitution" ? entry.targetCharacter : entry.character));

    expect(targetCharacters.join("")).toBe(hanzi.normalize("NFKC").replace(/[$%:.,/° ]/g, ""));
  });
  fc.assert(property, RUN_OPTIONS);
});

test("ignores punctuation and whitespace between the transcript's characters", () => {
  const separator = fc.constantFrom(" ", "　", "，", "。", "?", "\n");
  const property = fc.property(plainText, plainText, separator, (hanzi, transcript, text) => {
    expect(scoreTranscript(hanzi, [...transcript].join(text))).toEqual(
      scoreTranscript(hanzi, transcript),
    );
  });
  fc.assert(property, RUN_OPTIONS);
});

test("matches an integer's digits with each of its spellings, in both directions", () => {
  const integer = fc.tuple(fc.nat(9999), fc.nat(7)).map(([digits, power]) => digits * 10 ** power);
  const property = fc.property(integer, (value) => {
    for (const spelling of spellInteger(value)) {
      expect(scoreTranscript(spelling, value.toLocaleString("en-GB")).score).toBe(100);
      expect(scoreTranscript(String(value), spelling).score).toBe(100);
    }
  });
  fc.assert(property, RUN_OPTIONS);
});
