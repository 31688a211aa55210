import type { AppData } from '../appData';
import { indexWearDatesByItem, listDistinctItemIds, listWornEntriesOn } from '../wearHistory';
import { countItems, type ItemCount } from './itemCounts';

const MIN_SHARED_DAY_COUNT = 2;

/** Returns the active items that shared a worn entry with `itemId` on at least two days. */
export function listCompanions(data: AppData, itemId: string): ItemCount[] {
  const dates = indexWearDatesByItem(data.wears).get(itemId) ?? [];
  const itemIds = dates.flatMap((date) =>
    listDistinctItemIds(
      listWornEntriesOn(data.wears, date).filter((entry) => entry.itemIds.includes(itemId)),
    ),
  );
  return countItems(data.items, itemIds).filter(
    ({ item, count }) =>
      item.id !== itemId && item.archive === null && count >= MIN_SHARED_DAY_COUNT,
  );
}
