import type { AppData } from '../appData';
import { resolveIds } from '../collections';
import { addDays, isInRange } from '../dates';
import type { ClothingItem, Trip, WearEntry } from '../records';
import { listDistinctItemIds, listEntriesOn, listWornEntriesOn } from '../wearHistory';
import { countItems, type ItemCount } from './itemCounts';
import { listMonthDates, splitIntoWeeks } from './months';

export interface CalendarDay {
  date: string;
  /** 'worn' when any entry of the day is worn; null when the day has no entry. */
  status: WearEntry['status'] | null;
  /** The items of the entries that have `status`. */
  items: ClothingItem[];
  /** The trip whose dates include `date`. */
  trip: Trip | null;
}

export interface WearSummary {
  dayCount: number;
  wearCount: number;
  /** Most worn first. */
  itemCounts: ItemCount[];
}

export function buildCalendarDay(data: AppData, date: string): CalendarDay {
  const wornEntries = listWornEntriesOn(data.wears, date);
  const entries = wornEntries.length > 0 ? wornEntries : listEntriesOn(data.wears, date);
  return {
    date,
    status: entries.at(0)?.status ?? null,
    items: resolveIds(data.items, listDistinctItemIds(entries)),
    trip: data.trips.find((trip) => isInRange(date, trip)) ?? null,
  };
}

/** Returns the weeks of `month`, with null for each day of an adjacent month. */
export function buildMonthWeeks(
  data: AppData,
  month: string,
  firstWeekday: number,
): (CalendarDay | null)[][] {
  return splitIntoWeeks(listMonthDates(month), firstWeekday).map((week) =>
    week.map((date) => (date === null ? null : buildCalendarDay(data, date))),
  );
}

export function summariseWears(data: AppData, months: readonly string[]): WearSummary {
  const itemIdsByDay = months
    .flatMap(listMonthDates)
    .map((date) => listDistinctItemIds(listWornEntriesOn(data.wears, date)))
    .filter((itemIds) => itemIds.length > 0);
  const itemCounts = countItems(data.items, itemIdsByDay.flat());
  return {
    dayCount: itemIdsByDay.length,
    wearCount: itemCounts.reduce((total, { count }) => total + count, 0),
    itemCounts,
  };
}

/** Counts the consecutive days with a wear that end today or, before today is logged, yesterday. */
export function countStreakDays(wears: WearEntry[], today: string): number {
  const hasWear = (date: string): boolean => listWornEntriesOn(wears, date).length > 0;
  const lastDate = hasWear(today) ? today : addDays(today, -1);
  let dayCount = 0;
  while (hasWear(addDays(lastDate, -dayCount))) {
    dayCount += 1;
  }
  return dayCount;
}
