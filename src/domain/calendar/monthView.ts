import type { AppData } from '../appData';
import { resolveIds } from '../collections';
import { addDays, isInRange } from '../dates';
import type { ClothingItem, Trip, WearEntry } from '../records';
import {
  groupEntriesByDate,
  listDistinctItemIds,
  listEntriesOn,
  listWornEntriesOn,
} from '../wearHistory';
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

export interface TripSpan {
  trip: Trip;
  /** The index of the first day in its week. */
  startIndex: number;
  dayCount: number;
}

export interface WearSummary {
  dayCount: number;
  wearCount: number;
  /** Most worn first. */
  itemCounts: ItemCount[];
}

export interface MonthView {
  /** Null for each day of an adjacent month. */
  weeks: (CalendarDay | null)[][];
  summary: WearSummary;
}

/** Scanning for one month is faster than indexing every entry by date. */
function filterEntries(wears: WearEntry[], datePrefix: string): WearEntry[] {
  return wears.filter((entry) => entry.date.startsWith(datePrefix));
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

/** `datePrefix` is a month (YYYY-MM) or a year (YYYY). */
export function summariseWears(data: AppData, datePrefix: string): WearSummary {
  const wears = filterEntries(data.wears, datePrefix);
  const itemIdsByDay = [...groupEntriesByDate(wears).keys()]
    .map((date) => listDistinctItemIds(listWornEntriesOn(wears, date)))
    .filter((itemIds) => itemIds.length > 0);
  const itemCounts = countItems(data.items, itemIdsByDay.flat());
  return {
    dayCount: itemIdsByDay.length,
    wearCount: itemCounts.reduce((total, { count }) => total + count, 0),
    itemCounts,
  };
}

export function buildMonthView(data: AppData, month: string, firstWeekday: number): MonthView {
  const wears = filterEntries(data.wears, month);
  const itemIds = new Set(listDistinctItemIds(wears));
  const monthData = { ...data, wears, items: data.items.filter((item) => itemIds.has(item.id)) };
  const weeks = splitIntoWeeks(listMonthDates(month), firstWeekday).map((week) =>
    week.map((date) => (date === null ? null : buildCalendarDay(monthData, date))),
  );
  return { weeks, summary: summariseWears(monthData, month) };
}

/** Merges the consecutive days of `week` that have the same trip. */
export function listTripSpans(week: readonly (CalendarDay | null)[]): TripSpan[] {
  const spans: TripSpan[] = [];
  week.forEach((day, dayIndex) => {
    if (!day?.trip) {
      return;
    }
    if (week[dayIndex - 1]?.trip === day.trip) {
      spans[spans.length - 1].dayCount += 1;
    } else {
      spans.push({ trip: day.trip, startIndex: dayIndex, dayCount: 1 });
    }
  });
  return spans;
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
