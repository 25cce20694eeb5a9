import clamp from "lodash/clamp";
import uniqBy from "lodash/uniqBy";

import type { Expression } from "@/src/domain/content/types";

import { type AlignmentStep, alignTranscript, findSimilarSyllable } from "./alignTranscript";
import { listTargetCharacters } from "./characters";
import { buildTranscriptLattice } from "./transcriptLattice";

export type Rating = "great" | "close" | "tryAgain";

/** `character` is the target's for "match" and "missing", and otherwise the one that was heard. */
export type ComparedCharacter =
  | { kind: "match" | "missing" | "extra"; character: string }
  | { kind: "substitution"; character: string; targetCharacter: string };

/** The right syllable, heard in another tone. */
export type ToneHint = {
  targetCharacter: string;
  targetSyllable: string;
  heardCharacter: string;
  heardSyllable: string;
};

export type AttemptScore = {
  /** An integer from 0 to 100. */
  score: number;
  rating: Rating;
  matchedCount: number;
  targetCount: number;
  comparison: ComparedCharacter[];
  /** In the target's order, without repeats. */
  toneHints: ToneHint[];
};

const MIN_GREAT_SCORE = 80;
const MIN_CLOSE_SCORE = 50;

export function getRating(score: number): Rating {
  if (score >= MIN_GREAT_SCORE) return "great";
  return score >= MIN_CLOSE_SCORE ? "close" : "tryAgain";
}

function describeStep(step: AlignmentStep): ComparedCharacter {
  switch (step.kind) {
    case "match":
    case "missing":
      return { kind: step.kind, character: step.target.character };
    case "extra":
      return { kind: step.kind, character: step.heard.character };
    case "substitution":
      return {
        kind: step.kind,
        character: step.heard.character,
        targetCharacter: step.target.character,
      };
  }
}

function findToneHint(step: AlignmentStep): ToneHint | null {
  if (step.kind !== "substitution" || step.target.syllable === null) return null;

  const heardSyllable = findSimilarSyllable(step.target, step.heard);
  if (!heardSyllable) return null;
  return {
    targetCharacter: step.target.character,
    targetSyllable: step.target.syllable,
    heardCharacter: step.heard.character,
    heardSyllable,
  };
}

/**
 * Computes round(100 × (1 − edit distance ÷ target length)) over code points, clamped to 0–100.
 * Punctuation, letter case, width, script, number notation and homophones cost nothing.
 * `characterReadings` maps each character of `transcript` to its usual Jyutping syllables.
 */
export function scoreAttempt(
  target: Pick<Expression, "hanzi" | "jyutping">,
  transcript: string,
  characterReadings: Map<string, string[]>,
): AttemptScore {
  const targetText = target.hanzi.normalize("NFKC");
  const targets = listTargetCharacters(targetText, target.jyutping);
  const lattice = buildTranscriptLattice(
    transcript.normalize("NFKC"),
    targetText,
    targets,
    characterReadings,
  );
  const steps = alignTranscript(targets, lattice);

  const matchedCount = steps.filter((step) => step.kind === "match").length;
  const editDistance = steps.length - matchedCount;
  const score = clamp(Math.round(100 - (100 * editDistance) / Math.max(targets.length, 1)), 0, 100);
  const toneHints = steps.map(findToneHint).filter((hint) => hint !== null);
  return {
    score,
    rating: getRating(score),
    matchedCount,
    targetCount: targets.length,
    comparison: steps.map(describeStep),
    toneHints: uniqBy(toneHints, (hint) => JSON.stringify(hint)),
  };
}
