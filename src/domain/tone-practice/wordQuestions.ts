import type { ToneSet, ToneWord } from "@/src/domain/content/types";
import { type RandomSource, sampleItem } from "@/src/domain/random";

import { isCorrectAnswer, type ToneAnswer } from "./accuracy";
import { QUESTION_COUNT, type ToneQuestion } from "./session";

/** The number of most recent sessions whose mistakes weight the questions. */
export const CONFUSION_SESSION_COUNT = 10;

/** Each mistake adds this much to the probability that a question repeats a confused pair. */
const DRILL_PROBABILITY_PER_MISTAKE = 0.1;
const MAX_DRILL_PROBABILITY = 0.6;

type Candidate = { toneSet: ToneSet; targets: ToneWord[] };

/** Either tone of `mistake` can be the target, so that a constant answer does not succeed. */
function listDrillCandidates(toneSets: ToneSet[], mistake: ToneAnswer): Candidate[] {
  const tones = [mistake.correctTone, mistake.chosenTone];
  return toneSets.flatMap((toneSet) => {
    const targets = toneSet.words.filter((word) => tones.includes(word.tone));
    return targets.length === tones.length ? { toneSet, targets } : [];
  });
}

function sampleCandidate(
  toneSets: ToneSet[],
  mistakes: ToneAnswer[],
  random: RandomSource,
): Candidate {
  const drillProbability = Math.min(
    mistakes.length * DRILL_PROBABILITY_PER_MISTAKE,
    MAX_DRILL_PROBABILITY,
  );
  if (random() < drillProbability) {
    const candidates = listDrillCandidates(toneSets, sampleItem(mistakes, random));
    if (candidates.length > 0) return sampleItem(candidates, random);
  }

  const toneSet = sampleItem(toneSets, random);
  return { toneSet, targets: toneSet.words };
}

/**
 * Returns questions on distinct sets, fewer than QUESTION_COUNT if `toneSets` is shorter. A pair of
 * tones is drilled in proportion to how often `recentAnswers` confuse it.
 */
export function createWordQuestions(
  toneSets: ToneSet[],
  recentAnswers: ToneAnswer[],
  random: RandomSource,
): ToneQuestion[] {
  const mistakes = recentAnswers.filter((answer) => !isCorrectAnswer(answer));
  const questions: ToneQuestion[] = [];
  let unusedSets = toneSets;

  while (questions.length < QUESTION_COUNT && unusedSets.length > 0) {
    const { toneSet, targets } = sampleCandidate(unusedSets, mistakes, random);
    questions.push({ target: sampleItem(targets, random), choices: toneSet.words });
    unusedSets = unusedSets.filter((unusedSet) => unusedSet !== toneSet);
  }
  return questions;
}
