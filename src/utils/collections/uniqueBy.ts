import { groupBy } from './groupBy';

/** Keeps the first item of each key. */
export function uniqueBy<Item>(items: readonly Item[], getKey: (item: Item) => unknown): Item[] {
  return [...groupBy(items, getKey).values()].map(([firstItem]) => firstItem);
}
