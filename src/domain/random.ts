import sortBy from "lodash/sortBy";

/** Returns a number from 0 up to but excluding 1, like `Math.random`. */
export type RandomSource = () => number;

/** `items` must not be empty. */
export function sampleItem<Item>(items: readonly Item[], random: RandomSource): Item {
  return items[Math.floor(random() * items.length)];
}

export function shuffleItems<Item>(items: readonly Item[], random: RandomSource): Item[] {
  return sortBy(items, () => random());
}
