import mean from "lodash/mean";

import type { DialogueRole, Segment } from "@/src/domain/content/types";
import { getRating } from "@/src/domain/scoring/scoreAttempt";

export type LineResult = number | "skipped";

export type RolePlaySession = {
  role: DialogueRole;
  /** The whole dialogue. */
  lines: Segment[];
  /** The lines of the current round. */
  turns: Segment[];
  /** Equals `turns.length` once the round has ended. */
  turnIndex: number;
  /** The latest result by line id, across rounds. A line that was said unscored has none. */
  results: Record<string, LineResult | undefined>;
};

export function createRolePlaySession(lines: Segment[], role: DialogueRole): RolePlaySession {
  return { role, lines, turns: lines, turnIndex: 0, results: {} };
}

export function recordResult(
  session: RolePlaySession,
  line: Segment,
  result: LineResult,
): RolePlaySession {
  const hasScore = typeof session.results[line.id] === "number";
  if (result === "skipped" && hasScore) return session;
  return { ...session, results: { ...session.results, [line.id]: result } };
}

/** Does nothing unless `line` is current, because a press and a timer can both end one turn. */
export function completeTurn(session: RolePlaySession, line: Segment): RolePlaySession {
  if (session.turns[session.turnIndex] !== line) return session;
  return { ...session, turnIndex: session.turnIndex + 1 };
}

export function listLearnerLines({ lines, role }: RolePlaySession): Segment[] {
  return lines.filter((line) => line.speaker === role);
}

/** The lines that were skipped or rated below "great". */
export function listWeakLines({ lines, results }: RolePlaySession): Segment[] {
  return lines.filter(({ id }) => {
    const result = results[id];
    return result === "skipped" || (result !== undefined && getRating(result) !== "great");
  });
}

/** Starts a round of the weak lines, each after the partner's line that it answers. */
export function startWeakLineRound(session: RolePlaySession): RolePlaySession {
  const { lines, role } = session;
  const weakLines = listWeakLines(session);
  const turns = lines.filter((line, index) =>
    weakLines.includes(line.speaker === role ? line : lines[index + 1]),
  );
  return { ...session, turns, turnIndex: 0 };
}

/** Returns null when no line has a score. */
export function computeAverageScore({ results }: RolePlaySession): number | null {
  const scores = Object.values(results).filter((result) => typeof result === "number");
  return scores.length === 0 ? null : Math.round(mean(scores));
}
