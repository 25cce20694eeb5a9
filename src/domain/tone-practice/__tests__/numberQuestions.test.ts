import fc from "fast-check";
import range from "lodash/range";

import { createRandom } from "@/scripts/shared/createRandom";
import { parseSyllable } from "@/src/domain/jyutping/syllable";
import { TONES } from "@/src/domain/jyutping/tones";
import { createNumberQuestions, NUMBER_WORDS } from "@/src/domain/tone-practice/numberQuestions";

const createTargets = (seed: number) =>
  createNumberQuestions(createRandom(seed)).map(({ target }) => target);

test("the numbers are 一 to 十, 零 and 百", () => {
  expect(NUMBER_WORDS.map(({ hanzi }) => hanzi).join("")).toBe("零一二三四五六七八九十百");
});

test("each number and comparison word has the tone of its reading", () => {
  const [{ choices }] = createNumberQuestions(createRandom(1));

  for (const { jyutping, tone } of [...NUMBER_WORDS, ...choices]) {
    expect(parseSyllable(jyutping)?.tone).toBe(tone);
  }
});

test("a session has ten distinct numbers", () => {
  fc.assert(
    fc.property(fc.integer().map(createTargets), (targets) => {
      expect(targets).toHaveLength(10);
      expect(new Set(targets).size).toBe(10);
    }),
    { seed: 1 },
  );
});

test("a session covers all six tones", () => {
  fc.assert(
    fc.property(fc.integer().map(createTargets), (targets) => {
      expect(new Set(targets.map(({ tone }) => tone))).toEqual(new Set(TONES));
    }),
    { seed: 1 },
  );
});

test("every number can appear at every question index", () => {
  const sessions = range(300).map(createTargets);

  for (const index of range(10)) {
    expect(new Set(sessions.map((targets) => targets[index])).size).toBe(NUMBER_WORDS.length);
  }
});

test("the choices are the six tones of si in order", () => {
  const [{ choices }] = createNumberQuestions(createRandom(1));

  expect(choices.map(({ hanzi, tone }) => hanzi + tone).join(" ")).toBe("詩1 史2 試3 時4 市5 事6");
});
