import type { AppData } from '../appData';
import { indexById } from '../collections';
import { isInRange, type DateRange } from '../dates';
import { getWornEntries } from '../wearHistory';
import type { DatedValue } from './periods';

/** Wears in one period, by item id. An item with no wear is absent. */
export type WearCounts = ReadonlyMap<string, number>;

/** Returns each day of `range` that has a wear, with its distinct items and their count. */
export function listDailyWears(data: AppData, range: DateRange): DatedValue[] {
  const itemsById = indexById(data.items);
  const days: DatedValue[] = [];
  for (const { date, itemIds } of getWornEntries(data.wears)) {
    if (!isInRange(date, range)) {
      continue;
    }
    if (days.at(-1)?.date !== date) {
      days.push({ date, value: 0, itemIds: [] });
    }
    const day = days[days.length - 1];
    for (const id of itemIds) {
      if (itemsById.has(id) && !day.itemIds.includes(id)) {
        day.itemIds.push(id);
        day.value += 1;
      }
    }
  }
  return days;
}

export function countWearsByItem(dailyWears: readonly DatedValue[]): WearCounts {
  const wearCounts = new Map<string, number>();
  for (const { itemIds } of dailyWears) {
    for (const id of itemIds) {
      wearCounts.set(id, (wearCounts.get(id) ?? 0) + 1);
    }
  }
  return wearCounts;
}
