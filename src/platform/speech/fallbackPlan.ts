import sortBy from "lodash/sortBy";

import { listRecognizerCandidates, type RecognizerCandidate } from "./recognizerCandidates";

export type FallbackPlan = {
  /** Queries the phone again. */
  refreshCandidates(): Promise<RecognizerCandidate[]>;
  /** Returns the latest query's candidates in the order to try them. */
  getCandidates(): Promise<RecognizerCandidate[]>;
  /** Moves `candidate` to the end of that order. */
  recordFailure(candidate: RecognizerCandidate): void;
};

/**
 * A query or a failed start at the press of the record button would lose the first syllable, so
 * the plan caches the candidates and tries failed ones last. It never excludes or persists one,
 * because a failure can be temporary.
 */
export function createFallbackPlan(): FallbackPlan {
  let cachedCandidates: RecognizerCandidate[] | null = null;
  const failedCandidateKeys: string[] = [];

  async function refreshCandidates(): Promise<RecognizerCandidate[]> {
    cachedCandidates = await listRecognizerCandidates();
    return cachedCandidates;
  }

  return {
    refreshCandidates,
    async getCandidates() {
      return sortBy(cachedCandidates ?? (await refreshCandidates()), (candidate) =>
        failedCandidateKeys.lastIndexOf(JSON.stringify(candidate)),
      );
    },
    recordFailure(candidate) {
      failedCandidateKeys.push(JSON.stringify(candidate));
    },
  };
}
