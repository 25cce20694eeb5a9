import type { Course } from "@/scripts/content/source/Course";
import type { Row, Tables } from "@/scripts/shared/tables";
import type { JyutpingUnit } from "@/src/domain/content/types";
import { TONE_CONTOURS } from "@/src/domain/jyutping/tones";
import { TONE_STROKES } from "@/src/theme/colors";

import { listCharacterReadings } from "./characterReadings";

function createUnitRow(unit: JyutpingUnit, order: number): Row {
  const { id, kind, symbol, hint, examples, toneNumber } = unit;
  return {
    order,
    id,
    kind,
    symbol,
    hint,
    examples: JSON.stringify(examples),
    tone_number: toneNumber,
    contour: toneNumber && JSON.stringify(TONE_CONTOURS[toneNumber]),
    color: toneNumber && TONE_STROKES[toneNumber],
  };
}

export function createPronunciationTables({ units, toneSets, words }: Course): Tables {
  return {
    jyutping_unit: units.map(createUnitRow),
    tone_set: toneSets.map((toneSet, order) => ({
      order,
      syllable: toneSet.syllable,
      words: JSON.stringify(toneSet.words),
    })),
    character_reading: listCharacterReadings(words),
  };
}
