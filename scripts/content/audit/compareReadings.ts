import { type CourseItem, listItemTexts, type ResolvedText } from "@/scripts/content/source/Course";
import { listAutomaticReadings } from "@/scripts/shared/listAutomaticReadings";
import { alignReading } from "@/src/domain/jyutping/alignReading";
import { containsHanzi } from "@/src/domain/text/hanzi";

import type { GetReferenceReadings } from "./referenceLists";

/** One of our readings. `context` says where it occurs. */
export type ReadingUse = { hanzi: string; jyutping: string; context: string };
export type Disagreement = ReadingUse & { referenceJyutping: string };

type ListComparison = {
  /** The number of readings whose word at least one list has. */
  knownCount: number;
  disagreements: Disagreement[];
};

export function compareWithLists(
  uses: ReadingUse[],
  getReferenceReadings: GetReferenceReadings,
): ListComparison {
  const knownUses = uses.filter(
    (use) => use.jyutping && getReferenceReadings(use.hanzi).length > 0,
  );
  const disagreements = knownUses.flatMap((use) => {
    const readings = getReferenceReadings(use.hanzi);
    return readings.includes(use.jyutping)
      ? []
      : [{ ...use, referenceJyutping: readings.join(" / ") }];
  });
  return { knownCount: knownUses.length, disagreements };
}

function compareText(text: ResolvedText, itemId: string): Disagreement[] {
  const automaticReadings = listAutomaticReadings(text.hanzi);

  return text.tokens.flatMap(({ text: hanzi, jyutping }) => {
    // Latin letters, and hanzi that to-jyutping lacks, keep our syllables and so always agree.
    const referenceJyutping = alignReading(hanzi, jyutping)
      .flatMap((cell) => (containsHanzi(cell.text) && automaticReadings.shift()) || cell.syllables)
      .join(" ");
    const context = `${itemId}: ${text.hanzi}`;
    return referenceJyutping === jyutping ? [] : [{ hanzi, jyutping, referenceJyutping, context }];
  });
}

/** Returns each word of a title or segment that to-jyutping reads differently in that context. */
export function compareWithToJyutping(items: CourseItem[]): Disagreement[] {
  return items.flatMap((item) => listItemTexts(item).flatMap((text) => compareText(text, item.id)));
}
