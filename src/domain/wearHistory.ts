/** Indexes over wear entries. A plan is not a wear, and an item or outfit counts once a day. */
import { groupByKey, memoiseByIdentity } from './collections';
import type { ClothingItem, WearEntry } from './records';

/** Distinct wear dates in ascending order, by item or outfit id. */
export type WearDateIndex = ReadonlyMap<string, readonly string[]>;

/** Includes plans. The indexes here use `forEach`, which is faster than `for...of` without a JIT. */
export const groupEntriesByDate = memoiseByIdentity((wears: WearEntry[]) =>
  groupByKey(wears, (entry) => entry.date),
);

/** Returns the entries of `date`, including plans, in the order in which they were added. */
export function listEntriesOn(wears: WearEntry[], date: string): WearEntry[] {
  return groupEntriesByDate(wears).get(date) ?? [];
}

export function listWornEntriesOn(wears: WearEntry[], date: string): WearEntry[] {
  return listEntriesOn(wears, date).filter((entry) => entry.status === 'worn');
}

export function listDistinctItemIds(entries: readonly WearEntry[]): string[] {
  return [...new Set(entries.flatMap((entry) => entry.itemIds))];
}

/** Returns the worn entries in ascending order of date. */
export const getWornEntries = memoiseByIdentity((wears: WearEntry[]): WearEntry[] => {
  const entriesByDate = groupEntriesByDate(wears);
  return [...entriesByDate.keys()]
    .sort()
    .flatMap((date) => entriesByDate.get(date) ?? [])
    .filter((entry) => entry.status === 'worn');
});

function indexDates(wears: WearEntry[], getIds: (entry: WearEntry) => string[]): WearDateIndex {
  const index = new Map<string, string[]>();
  getWornEntries(wears).forEach((entry) => {
    getIds(entry).forEach((id) => {
      const dates = index.get(id);
      if (!dates) {
        index.set(id, [entry.date]);
      } else if (dates[dates.length - 1] !== entry.date) {
        dates.push(entry.date);
      }
    });
  });
  return index;
}

export const indexWearDatesByItem = memoiseByIdentity((wears: WearEntry[]) =>
  indexDates(wears, (entry) => entry.itemIds),
);

export const indexWearDatesByOutfit = memoiseByIdentity((wears: WearEntry[]) =>
  indexDates(wears, (entry) => (entry.outfitId ? [entry.outfitId] : [])),
);

/** Returns hundredths per wear, or null when the item has no price or no wear. */
export function getCostPerWear(item: ClothingItem, wearCount: number): number | null {
  return item.price === null || wearCount === 0 ? null : item.price / wearCount;
}
