import differenceBy from "lodash/differenceBy";
import groupBy from "lodash/groupBy";
import sortBy from "lodash/sortBy";
import uniq from "lodash/uniq";

import type { AuditScope } from "./auditScope";
import { compareWithLists, compareWithToJyutping, type Disagreement } from "./compareReadings";
import { formatShare } from "./formatShare";
import { getDisagreementKey } from "./readingExceptions";
import type { GetReferenceReadings } from "./referenceLists";

type ReadingReport = {
  lines: string[];
  /** False when a disagreement has no exception. */
  hasPassed: boolean;
  unusedExceptions: Disagreement[];
};

const MAX_CONTEXT_COUNT = 3;

/** Starts each kind with its exception row, commonest kind first. */
function formatDisagreements(referenceName: string, disagreements: Disagreement[]): string[] {
  const kinds = Object.entries(groupBy(disagreements, getDisagreementKey));
  return [
    `Kinds of disagreement with ${referenceName} that have no exception: ${kinds.length}`,
    ...sortBy(kinds, ([, uses]) => -uses.length).flatMap(([key, uses]) => {
      const contexts = uniq(uses.map((use) => use.context)).slice(0, MAX_CONTEXT_COUNT);
      return [key, `    ×${uses.length}  ${contexts.join(" | ")}`];
    }),
  ];
}

export function createReadingReport(
  scope: AuditScope,
  getReferenceReadings: GetReferenceReadings,
  exceptions: Disagreement[],
): ReadingReport {
  const { knownCount, disagreements: wordDisagreements } = compareWithLists(
    scope.readings,
    getReferenceReadings,
  );
  const textDisagreements = compareWithToJyutping(scope.items);
  const wordFailures = differenceBy(wordDisagreements, exceptions, getDisagreementKey);
  const textFailures = differenceBy(textDisagreements, exceptions, getDisagreementKey);

  return {
    lines: [
      ...formatDisagreements("the word lists", wordFailures),
      ...formatDisagreements("to-jyutping", textFailures),
      `Readings of words that a list has: ${formatShare(knownCount, scope.readings.length)}`,
      `Of those, in agreement with a list: ${formatShare(knownCount - wordDisagreements.length, knownCount)}`,
    ],
    hasPassed: wordFailures.length === 0 && textFailures.length === 0,
    unusedExceptions: differenceBy(
      exceptions,
      [...wordDisagreements, ...textDisagreements],
      getDisagreementKey,
    ),
  };
}

export function formatUnusedExceptions(exceptions: Disagreement[]): string[] {
  return [
    `Unused exceptions: ${exceptions.length}`,
    ...exceptions.map((exception) => `  ${exception.context}: ${getDisagreementKey(exception)}`),
  ];
}
