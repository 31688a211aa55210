import type { AppData } from '../appData';
import { indexById } from '../collections';
import { isInRange, type DateRange } from '../dates';
import { getActiveItems } from '../items';
import type { ClothingItem } from '../records';
import { getWornEntries, indexWearDatesByItem } from '../wearHistory';
import type { DatedValue } from './periods';

export interface ItemUsage {
  item: ClothingItem;
  /** Every wear, in ascending order. */
  wearDates: readonly string[];
  /** The wears in the period. */
  wearCount: number;
}

/** `dates` is in ascending order, so only its ends need to be compared. */
function countDatesInRange(dates: readonly string[], { startDate, endDate }: DateRange): number {
  let endIndex = dates.length;
  while (endIndex > 0 && dates[endIndex - 1] > endDate) {
    endIndex -= 1;
  }
  let startIndex = 0;
  while (startIndex < endIndex && dates[startIndex] < startDate) {
    startIndex += 1;
  }
  return endIndex - startIndex;
}

/** Returns one row for each active item, so that each figure needs no lookup by id. */
export function listItemUsage(data: AppData, range: DateRange): ItemUsage[] {
  const wearDatesByItem = indexWearDatesByItem(data.wears);
  return getActiveItems(data.items).map((item) => {
    const wearDates = wearDatesByItem.get(item.id) ?? [];
    return { item, wearDates, wearCount: countDatesInRange(wearDates, range) };
  });
}

/** Returns each day of `range` that has a wear, with its distinct items and their count. */
export function listDailyWears(data: AppData, range: DateRange): DatedValue[] {
  const itemsById = indexById(data.items);
  const days: DatedValue[] = [];
  for (const entry of getWornEntries(data.wears).filter(({ date }) => isInRange(date, range))) {
    const previous = days.at(-1)?.date === entry.date ? days.pop() : undefined;
    const existingIds = entry.itemIds.filter((id) => itemsById.has(id));
    const itemIds = previous ? [...new Set([...previous.itemIds, ...existingIds])] : existingIds;
    days.push({ date: entry.date, value: itemIds.length, itemIds });
  }
  return days;
}
