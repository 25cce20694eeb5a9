import fc from "fast-check";
import meanBy from "lodash/meanBy";
import range from "lodash/range";

import { createRandom } from "@/scripts/shared/createRandom";
import type { ToneSet } from "@/src/domain/content/types";
import { type Tone, TONES } from "@/src/domain/jyutping/tones";
import type { ToneAnswer } from "@/src/domain/tone-practice/accuracy";
import type { ToneQuestion } from "@/src/domain/tone-practice/session";
import { createWordQuestions } from "@/src/domain/tone-practice/wordQuestions";

function createToneSet(tones: Tone[], index: number): ToneSet {
  const syllable = `set${index}`;
  const word = { hanzi: syllable, jyutping: "", english: "", speechText: null };
  return { syllable, words: tones.map((tone) => ({ ...word, tone })) };
}

describe("for any sets and answers", () => {
  const tone = fc.constantFrom(...TONES);
  const sessionArbitrary = fc
    .record({
      toneLists: fc.array(fc.subarray([...TONES], { minLength: 2 }), {
        maxLength: 30,
        size: "max",
      }),
      answers: fc.array(fc.record({ correctTone: tone, chosenTone: tone })),
      seed: fc.integer(),
    })
    .map(({ toneLists, answers, seed }) => ({
      setCount: toneLists.length,
      questions: createWordQuestions(toneLists.map(createToneSet), answers, createRandom(seed)),
    }));

  test("a session has ten questions, or one per set if there are fewer sets", () => {
    fc.assert(
      fc.property(sessionArbitrary, ({ setCount, questions }) => {
        expect(questions).toHaveLength(Math.min(setCount, 10));
      }),
      { seed: 1 },
    );
  });

  test("no set repeats in a session", () => {
    fc.assert(
      fc.property(sessionArbitrary, ({ questions }) => {
        expect(new Set(questions.map(({ target }) => target.hanzi)).size).toBe(questions.length);
      }),
      { seed: 1 },
    );
  });

  test("the target is among the choices", () => {
    fc.assert(
      fc.property(sessionArbitrary, ({ questions }) => {
        for (const { target, choices } of questions) expect(choices).toContain(target);
      }),
      { seed: 1 },
    );
  });
});

describe("weighting", () => {
  // Each pair is in a quarter of the sets.
  const tonePairs: Tone[][] = [
    [2, 5],
    [3, 6],
    [4, 6],
    [1, 3],
  ];
  const toneSets = range(10)
    .flatMap(() => tonePairs)
    .map(createToneSet);
  const propertyOptions = { seed: 1, numRuns: 10 };

  const repeatAnswer = (correctTone: Tone, chosenTone: Tone, count: number): ToneAnswer[] =>
    Array(count).fill({ correctTone, chosenTone });
  const formatPair = ({ choices }: ToneQuestion) => choices.map(({ tone }) => tone).join("-");
  const computeShare = (questions: ToneQuestion[], pair: string) =>
    meanBy(questions, (question) => Number(formatPair(question) === pair));

  function sampleQuestions(answers: ToneAnswer[], seed = 1) {
    const random = createRandom(seed);
    return range(100).flatMap(() => createWordQuestions(toneSets, answers, random));
  }

  test("sets are equally likely without mistakes", () => {
    expect(computeShare(sampleQuestions([]), "2-5")).toBeCloseTo(0.25, 1);
  });

  test("correct answers do not change the questions", () => {
    expect(sampleQuestions(repeatAnswer(2, 2, 50))).toEqual(sampleQuestions([]));
  });

  test("a repeatedly confused pair gets most of the questions, but not all", () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...tonePairs),
        fc.integer({ min: 6, max: 100 }),
        fc.integer(),
        ([correctTone, chosenTone], mistakeCount, seed) => {
          const answers = repeatAnswer(correctTone, chosenTone, mistakeCount);
          const questions = sampleQuestions(answers, seed);
          expect(computeShare(questions, `${correctTone}-${chosenTone}`)).toBeGreaterThan(0.55);
          expect(computeShare(questions, `${correctTone}-${chosenTone}`)).toBeLessThan(0.8);
        },
      ),
      propertyOptions,
    );
  });

  test("pairs rank by their mistake counts", () => {
    const answers = [...repeatAnswer(6, 3, 8), ...repeatAnswer(2, 5, 4)];

    fc.assert(
      fc.property(fc.integer(), (seed) => {
        const questions = sampleQuestions(answers, seed);
        expect(computeShare(questions, "3-6")).toBeGreaterThan(computeShare(questions, "2-5"));
        expect(computeShare(questions, "2-5")).toBeGreaterThan(computeShare(questions, "4-6"));
      }),
      propertyOptions,
    );
  });

  test("a single mistake does not dominate a session", () => {
    expect(computeShare(sampleQuestions(repeatAnswer(2, 5, 1)), "2-5")).toBeLessThan(0.4);
  });

  test("both tones of a confused pair are targets equally often", () => {
    const questions = sampleQuestions(repeatAnswer(5, 2, 20));
    const pairQuestions = questions.filter((question) => formatPair(question) === "2-5");

    expect(meanBy(pairQuestions, ({ target }) => Number(target.tone === 5))).toBeCloseTo(0.5, 1);
  });
});
