import memoize from "lodash/memoize";

import type { HeardCharacter, TargetCharacter } from "./characters";
import type { TranscriptLattice } from "./transcriptLattice";

export type AlignmentStep =
  | { kind: "match" | "substitution"; target: TargetCharacter; heard: HeardCharacter }
  | { kind: "missing"; target: TargetCharacter }
  | { kind: "extra"; heard: HeardCharacter };

/**
 * One column of the Levenshtein matrix: `costs[n]` is the least cost of aligning the first n target
 * characters with the transcript so far. It has several arcs where lattice edges rejoin.
 */
type Column = { costs: Float64Array; arcs: Arc[] };
type Arc = { previous: Column; heard: HeardCharacter; pairCosts: number[] };

// Each edit costs EDIT_COST, so the cheapest alignment has the Levenshtein distance. The small
// additions only break ties, in favour of more matches and of pairs that differ only in tone.
const EDIT_COST = 1_000_000;
const EXTRA_COST = EDIT_COST;
const TONE_MISS_COST = EDIT_COST + 1;
const MISS_COST = EDIT_COST + 2;

/** Returns the reading of `heard` that equals the target's syllable when tones are ignored. */
export function findSimilarSyllable(
  { tonelessSyllable }: TargetCharacter,
  heard: HeardCharacter,
): string | undefined {
  if (tonelessSyllable === null) return undefined;
  const index = heard.tonelessSyllables.indexOf(tonelessSyllable);
  return index < 0 ? undefined : heard.syllables[index];
}

function getPairCost(target: TargetCharacter, heard: HeardCharacter): number {
  if (heard.keys.includes(target.key)) return 0;
  if (target.syllable !== null && heard.syllables.includes(target.syllable)) return 0;
  return findSimilarSyllable(target, heard) ? TONE_MISS_COST : MISS_COST;
}

function computeColumn(arcs: Arc[]): Column {
  const rowCount = arcs[0].previous.costs.length;
  const costs = new Float64Array(rowCount).fill(Infinity);
  for (const { previous, pairCosts } of arcs) {
    const previousCosts = previous.costs;
    let cost = Math.min(costs[0], previousCosts[0] + EXTRA_COST);
    costs[0] = cost;
    // Hermes does not inline Math.min, and this loop runs once per matrix cell.
    for (let row = 1; row < rowCount; row++) {
      const pairedCost = previousCosts[row - 1] + pairCosts[row - 1];
      const extraCost = previousCosts[row] + EXTRA_COST;
      cost += MISS_COST;
      if (pairedCost < cost) cost = pairedCost;
      if (extraCost < cost) cost = extraCost;
      if (cost < costs[row]) costs[row] = cost;
    }
  }
  return { costs, arcs };
}

function computeLastColumn(targets: TargetCharacter[], lattice: TranscriptLattice): Column {
  const getPairCosts = memoize((heard: HeardCharacter) =>
    targets.map((target) => getPairCost(target, heard)),
  );
  const createArc = (previous: Column, heard: HeardCharacter): Arc => ({
    previous,
    heard,
    pairCosts: getPairCosts(heard),
  });

  const firstCosts = Float64Array.from({ length: targets.length + 1 }, (_, row) => row * MISS_COST);
  const columns: Column[] = [{ costs: firstCosts, arcs: [] }];
  for (const edges of lattice) {
    const arcs = edges.map(({ startIndex, characters: [firstCharacter, ...otherCharacters] }) =>
      otherCharacters.reduce(
        (arc, character) => createArc(computeColumn([arc]), character),
        createArc(columns[startIndex], firstCharacter),
      ),
    );
    columns.push(computeColumn(arcs));
  }
  return columns[lattice.length];
}

/** Finds the last step of the cheapest alignment that ends at `row` of `column`. */
function traceStep(
  targets: TargetCharacter[],
  column: Column,
  row: number,
): { step: AlignmentStep; previous: Column } {
  const cost = column.costs[row];
  const target = targets[row - 1];
  for (const { previous, heard, pairCosts } of column.arcs) {
    if (previous.costs[row] + EXTRA_COST === cost) {
      return { step: { kind: "extra", heard }, previous };
    }
    if (row === 0 || column.costs[row - 1] + MISS_COST === cost) continue;
    if (previous.costs[row - 1] + pairCosts[row - 1] === cost) {
      const kind = pairCosts[row - 1] === 0 ? "match" : "substitution";
      return { step: { kind, target, heard }, previous };
    }
  }
  return { step: { kind: "missing", target }, previous: column };
}

/**
 * Aligns `targets` with the path through `lattice` that needs the fewest edits. Among equal
 * alignments, missing and extra characters come as late as possible, as when a learner trails off.
 */
export function alignTranscript(
  targets: TargetCharacter[],
  lattice: TranscriptLattice,
): AlignmentStep[] {
  const steps: AlignmentStep[] = [];
  let column = computeLastColumn(targets, lattice);
  let row = targets.length;
  while (row > 0 || column.arcs.length > 0) {
    const { step, previous } = traceStep(targets, column, row);
    steps.push(step);
    column = previous;
    if (step.kind !== "extra") row -= 1;
  }
  return steps.reverse();
}
