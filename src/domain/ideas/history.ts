import type { AppData } from '../appData';
import { findById, groupByKeys, memoiseByIdentity } from '../collections';
import { toDayNumber } from '../dates';
import { groupOutfitsByItem } from '../outfits';
import type { ClothingItem, WearEntry } from '../records';
import { getNameKey } from '../text';
import { getWornEntries } from '../wearHistory';

export interface PairCount {
  outfitCount: number;
  wearCount: number;
}

/** What the saved outfits, and the wears before today, record about an item. */
export interface History {
  /** Returns the counts by the id of each item that has appeared with `itemId`. */
  getPairCounts: (itemId: string) => ReadonlyMap<string, PairCount>;
  /** Returns null for an item that has never been worn. */
  getDaysSinceWorn: (itemId: string) => number | null;
}

const groupWearsByItem = memoiseByIdentity((wears: WearEntry[]) =>
  groupByKeys(getWornEntries(wears), (entry) => entry.itemIds),
);

/** Wears on `today` are ignored, so that wearing an idea does not change the ranking. */
export function createHistory(data: AppData, today: string): History {
  const outfitsByItem = groupOutfitsByItem(data.outfits);
  const wearsByItem = groupWearsByItem(data.wears);
  const pairCountsByItem = new Map<string, Map<string, PairCount>>();
  const todayNumber = toDayNumber(today);
  const isBeforeToday = (entry: WearEntry): boolean => entry.date < today;

  function countPairs(itemId: string): Map<string, PairCount> {
    const counts = new Map<string, PairCount>();
    function addRecords(records: { itemIds: string[] }[], field: keyof PairCount): void {
      for (const record of records) {
        for (const otherId of record.itemIds) {
          const count = counts.get(otherId) ?? { outfitCount: 0, wearCount: 0 };
          count[field] += 1;
          counts.set(otherId, count);
        }
      }
    }
    addRecords(outfitsByItem.get(itemId) ?? [], 'outfitCount');
    addRecords(wearsByItem.get(itemId)?.filter(isBeforeToday) ?? [], 'wearCount');
    pairCountsByItem.set(itemId, counts);
    return counts;
  }

  return {
    getPairCounts: (itemId) => pairCountsByItem.get(itemId) ?? countPairs(itemId),
    getDaysSinceWorn: (itemId) => {
      const lastWear = wearsByItem.get(itemId)?.findLast(isBeforeToday);
      return lastWear ? todayNumber - toDayNumber(lastWear.date) : null;
    },
  };
}

/** The result is true for an item in an outfit for the occasion, or tagged with its name. */
export function createOccasionMatcher(
  data: AppData,
  occasionId: string | null,
): (item: ClothingItem) => boolean {
  const occasion = findById(data.occasions, occasionId);
  if (!occasion) {
    return () => false;
  }
  const outfits = data.outfits.filter((outfit) => outfit.occasionId === occasionId);
  const itemIds = new Set(outfits.flatMap((outfit) => outfit.itemIds));
  const nameKey = getNameKey(occasion.name);
  const isOccasionTag = (tag: string): boolean => getNameKey(tag) === nameKey;
  return (item) => itemIds.has(item.id) || item.tags.some(isOccasionTag);
}
