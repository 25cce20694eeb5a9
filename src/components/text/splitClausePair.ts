import sumBy from "lodash/sumBy";

import type { Token } from "@/src/domain/content/types";
import { countCodePoints } from "@/src/domain/text/countCodePoints";

const CLAUSE_TERMINATOR = /[，。？！；]$/;

/** Splits `tokens` in two at punctuation, if neither part then exceeds `maxClauseLength` characters. */
export function splitClausePair(tokens: Token[], maxClauseLength: number): Token[][] {
  for (let index = 1; index < tokens.length; index++) {
    if (!tokens[index].headword || !CLAUSE_TERMINATOR.test(tokens[index - 1].text)) continue;
    const clauses = [tokens.slice(0, index), tokens.slice(index)];
    const lengths = clauses.map((clause) => sumBy(clause, ({ text }) => countCodePoints(text)));
    if (Math.max(...lengths) <= maxClauseLength) return clauses;
  }
  return [tokens];
}
