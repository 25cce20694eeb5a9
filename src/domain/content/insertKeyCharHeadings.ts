import groupBy from "lodash/groupBy";

import type { ItemSummary } from "./types";

/** Returns `items` with each key character, as a string, before the items that share it. */
export function insertKeyCharHeadings<Item extends ItemSummary>(items: Item[]): (Item | string)[] {
  const groups = groupBy(items, (item) => item.keyChar ?? "");
  return Object.entries(groups).flatMap(([keyChar, group]) =>
    keyChar ? [keyChar, ...group] : group,
  );
}
