import type { AppData } from '../appData';
import { findById, memoiseByIdentity } from '../collections';
import { addDays, toDayNumber } from '../dates';
import { listLabels } from '../itemLabels';
import { groupOutfitsByItem } from '../outfits';
import type { ClothingItem, WearEntry } from '../records';
import { findByName } from '../text';

/** Older wears are ignored. */
const HISTORY_DAYS = 730;

interface PairCount {
  outfitCount: number;
  wearCount: number;
}

/** What the saved outfits, and the wears before today, record about an item. */
export interface UsageHistory {
  /** Returns the counts by the id of each item that has appeared with `itemId`. */
  getPairCounts: (itemId: string) => ReadonlyMap<string, PairCount>;
  /** Returns null for an item with no wear in the last `HISTORY_DAYS`. */
  getDaysSinceWorn: (itemId: string) => number | null;
}

interface ItemWears {
  entries: WearEntry[];
  lastDayNumber: number;
}

/** Indexed loops: under an interpreter, an iterator for each of thousands of entries is slow. */
function indexWears(wears: WearEntry[], today: string): Map<string, ItemWears> {
  const index = new Map<string, ItemWears>();
  const firstDate = addDays(today, -HISTORY_DAYS);
  const entries = wears.filter(
    ({ status, date }) => date >= firstDate && date < today && status === 'worn',
  );
  for (const entry of entries) {
    const dayNumber = toDayNumber(entry.date);
    for (let itemIndex = 0; itemIndex < entry.itemIds.length; itemIndex += 1) {
      const itemWears = index.get(entry.itemIds[itemIndex]);
      if (itemWears) {
        itemWears.entries.push(entry);
        itemWears.lastDayNumber = Math.max(itemWears.lastDayNumber, dayNumber);
      } else {
        index.set(entry.itemIds[itemIndex], { entries: [entry], lastDayNumber: dayNumber });
      }
    }
  }
  return index;
}

const getWearIndexesByDate = memoiseByIdentity<WearEntry[], Map<string, Map<string, ItemWears>>>(
  () => new Map(),
);

function getWearIndex(wears: WearEntry[], today: string): Map<string, ItemWears> {
  const indexesByDate = getWearIndexesByDate(wears);
  const index = indexesByDate.get(today) ?? indexWears(wears, today);
  indexesByDate.set(today, index);
  return index;
}

/** Wears on `today` are ignored, so that wearing an idea does not change the ranking. */
export function createUsageHistory(data: AppData, today: string): UsageHistory {
  const outfitsByItem = groupOutfitsByItem(data.outfits);
  const wearsByItem = getWearIndex(data.wears, today);
  const pairCountsByItem = new Map<string, Map<string, PairCount>>();
  const todayNumber = toDayNumber(today);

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
    addRecords(wearsByItem.get(itemId)?.entries ?? [], 'wearCount');
    pairCountsByItem.set(itemId, counts);
    return counts;
  }

  return {
    getPairCounts: (itemId) => pairCountsByItem.get(itemId) ?? countPairs(itemId),
    getDaysSinceWorn: (itemId) => {
      const itemWears = wearsByItem.get(itemId);
      return itemWears ? todayNumber - itemWears.lastDayNumber : null;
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
  const tag = findByName(listLabels(data.items, 'tags'), occasion.name);
  const itemIds = new Set(tag?.itemIds);
  outfits.forEach((outfit) => outfit.itemIds.forEach((itemId) => itemIds.add(itemId)));
  return (item) => itemIds.has(item.id);
}
