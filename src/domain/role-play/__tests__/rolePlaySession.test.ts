import type { Segment } from "@/src/domain/content/types";
import {
  completeTurn,
  computeAverageScore,
  createRolePlaySession,
  type LineResult,
  listWeakLines,
  recordResult,
  startWeakLineRound,
} from "@/src/domain/role-play/rolePlaySession";

/** The learner is A. `results` pairs a line index with its result, in the order of recording. */
function createScoredSession(speakers: string, results: [number, LineResult][] = []) {
  const lines = [...speakers].map(
    (speaker, index) => ({ id: `line-${index}`, index, speaker }) as Segment,
  );
  return results.reduce(
    (session, [index, result]) => recordResult(session, lines[index], result),
    createRolePlaySession(lines, "A"),
  );
}

const listIndexes = (lines: Segment[]) => lines.map((line) => line.index);

test("completing one turn twice advances once", () => {
  const session = createScoredSession("AB");
  const [firstLine] = session.lines;

  expect(completeTurn(completeTurn(session, firstLine), firstLine).turnIndex).toBe(1);
});

test("a line is weak when skipped or below 80, and not when unscored", () => {
  const session = createScoredSession("AAAA", [
    [0, 80],
    [1, 79],
    [2, "skipped"],
  ]);

  expect(listIndexes(listWeakLines(session))).toEqual([1, 2]);
});

test("skipping a line keeps its earlier score", () => {
  const session = createScoredSession("A", [
    [0, 0],
    [0, "skipped"],
  ]);

  expect(computeAverageScore(session)).toBe(0);
});

test("the average uses each line's latest score and leaves out skipped lines", () => {
  const session = createScoredSession("AAA", [
    [0, 90],
    [0, 50],
    [1, 75],
    [2, "skipped"],
  ]);

  expect(computeAverageScore(session)).toBe(63);
});

test("the average is null without a score", () => {
  expect(computeAverageScore(createScoredSession("AB", [[0, "skipped"]]))).toBeNull();
});

test.each([
  ["after the partner's line", "ABAB", 2, [1, 2]],
  ["alone when it opens the dialogue", "ABAB", 0, [0]],
  ["alone when it follows the learner's own line", "BAAB", 2, [2]],
])("a weak line is repeated %s", (_description, speakers, weakIndex, expectedIndexes) => {
  const { turns } = startWeakLineRound(createScoredSession(speakers, [[weakIndex, 10]]));

  expect(listIndexes(turns)).toEqual(expectedIndexes);
});
