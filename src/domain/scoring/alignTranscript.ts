import memoize from "lodash/memoize";

import type { HeardCharacter, TargetCharacter } from "./characters";
import type { TranscriptLattice } from "./transcriptLattice";

export type AlignmentStep =
  | { kind: "match" | "substitution"; target: TargetCharacter; heard: HeardCharacter }
  | { kind: "missing"; target: TargetCharacter }
  | { kind: "extra"; heard: HeardCharacter };

/**
 * One column of the Levenshtein matrix: row n is the least cost of aligning the first n target
 * characters with the transcript so far. `costs` starts at `firstRow`. A column has several arcs
 * where lattice edges rejoin.
 */
type Column = { firstRow: number; costs: number[]; arcs: Arc[] };
type Arc = { previous: Column; heard: HeardCharacter; pairCosts: number[] };

// Each edit costs EDIT_COST, so the cheapest alignment has the Levenshtein distance. The small
// additions only break ties, in favour of more matches and of pairs that differ only in tone.
const EDIT_COST = 1_000_000;
const EXTRA_COST = EDIT_COST;
const TONE_MISS_COST = EDIT_COST + 1;
const MISS_COST = EDIT_COST + 2;
const INITIAL_COST_LIMIT = 16 * EDIT_COST;
const COST_LIMIT_FACTOR = 16;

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

function getCost({ firstRow, costs }: Column, row: number): number {
  return costs[row - firstRow] ?? Infinity;
}

/** Omits the rows at each end whose cost reaches `costLimit`. */
function computeColumn(arcs: Arc[], costLimit: number): Column {
  let firstRow = Infinity;
  let lastRow = 0;
  for (const { previous } of arcs) {
    firstRow = Math.min(firstRow, previous.firstRow);
    lastRow = Math.max(lastRow, previous.firstRow + previous.costs.length);
  }
  lastRow = Math.min(lastRow, arcs[0].pairCosts.length);

  // Hermes does not inline Math.min, and these loops run once per matrix cell.
  const costs = new Array<number>(lastRow - firstRow + 1).fill(costLimit);
  for (const { previous, pairCosts } of arcs) {
    for (let previousIndex = 0; previousIndex < previous.costs.length; previousIndex++) {
      const row = previous.firstRow + previousIndex;
      const index = row - firstRow;
      const extraCost = previous.costs[previousIndex] + EXTRA_COST;
      if (extraCost < costs[index]) costs[index] = extraCost;
      if (row === lastRow) break;
      const pairedCost = previous.costs[previousIndex] + pairCosts[row];
      if (pairedCost < costs[index + 1]) costs[index + 1] = pairedCost;
    }
  }
  for (let index = 1; index < costs.length; index++) {
    const missedCost = costs[index - 1] + MISS_COST;
    if (missedCost < costs[index]) costs[index] = missedCost;
  }

  const startIndex = Math.max(
    costs.findIndex((cost) => cost < costLimit),
    0,
  );
  const endIndex = costs.findLastIndex((cost) => cost < costLimit) + 1;
  return { firstRow: firstRow + startIndex, costs: costs.slice(startIndex, endIndex), arcs };
}

/** Ukkonen's cut-off: computes only the cells below `costLimit`, and raises it until it suffices. */
function computeLastColumn(
  targets: TargetCharacter[],
  lattice: TranscriptLattice,
  costLimit: number,
): Column {
  const getPairCosts = memoize((heard: HeardCharacter) =>
    targets.map((target) => getPairCost(target, heard)),
  );
  const createArc = (previous: Column, heard: HeardCharacter): Arc => ({
    previous,
    heard,
    pairCosts: getPairCosts(heard),
  });

  const firstCosts = Array.from({ length: targets.length + 1 }, (_, row) => row * MISS_COST);
  const columns: Column[] = [{ firstRow: 0, costs: firstCosts, arcs: [] }];
  for (const edges of lattice) {
    const arcs = edges.map(({ startIndex, characters: [firstCharacter, ...otherCharacters] }) =>
      otherCharacters.reduce(
        (arc, character) => createArc(computeColumn([arc], costLimit), character),
        createArc(columns[startIndex], firstCharacter),
      ),
    );
    columns.push(computeColumn(arcs, costLimit));
  }
  const lastColumn = columns[lattice.length];
  return getCost(lastColumn, targets.length) < costLimit
    ? lastColumn
    : computeLastColumn(targets, lattice, costLimit * COST_LIMIT_FACTOR);
}

/** Finds the last step of the cheapest alignment that ends at `row` of `column`. */
function traceStep(
  targets: TargetCharacter[],
  column: Column,
  row: number,
): { step: AlignmentStep; previous: Column } {
  const cost = getCost(column, row);
  const target = targets[row - 1];
  for (const { previous, heard, pairCosts } of column.arcs) {
    if (getCost(previous, row) + EXTRA_COST === cost) {
      return { step: { kind: "extra", heard }, previous };
    }
    if (row === 0 || getCost(column, row - 1) + MISS_COST === cost) continue;
    if (getCost(previous, row - 1) + pairCosts[row - 1] === cost) {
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
  let column = computeLastColumn(targets, lattice, INITIAL_COST_LIMIT);
  let row = targets.length;
  while (row > 0 || column.arcs.length > 0) {
    const { step, previous } = traceStep(targets, column, row);
    steps.push(step);
    column = previous;
    if (step.kind !== "extra") row -= 1;
  }
  return steps.reverse();
}
