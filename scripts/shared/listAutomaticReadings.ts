import { getJyutpingList } from "to-jyutping";

import { containsHanzi } from "@/src/domain/text/hanzi";

/** Returns to-jyutping's reading of each hanzi in `text`, or null for one that it lacks. */
export function listAutomaticReadings(text: string): (string | null)[] {
  return getJyutpingList(text)
    .filter(([character]) => containsHanzi(character))
    .map(([, reading]) => reading);
}
