import type { Expression, JyutpingUnit } from "@/src/domain/content/types";
import { useRecordHeardUnit } from "@/src/hooks/records/useProgress";

import { useSpeech } from "./useSpeech";

/** Returns a function that speaks a unit's example and, if it plays to its end, marks the unit heard. */
export function useUnitSpeech(): (unit: JyutpingUnit, example?: Expression) => Promise<void> {
  const { startSpeech } = useSpeech();
  const recordHeardUnit = useRecordHeardUnit();

  return async (unit, example) => {
    const outcome = await startSpeech(example ?? unit.examples[0]);
    if (outcome === "completed") recordHeardUnit(unit.id);
  };
}
