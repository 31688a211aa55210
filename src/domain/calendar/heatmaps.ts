import { listDates } from '../dates';
import type { WearEntry } from '../records';
import { indexWearDatesByItem, listDistinctItemIds, listWornEntriesOn } from '../wearHistory';
import { addMonths, getFirstDate, getMonth, listMonthDates, splitIntoWeeks } from './months';

/** 0 is a day without a wear. */
export type HeatLevel = 0 | 1 | 2 | 3;

interface HeatmapCell {
  date: string;
  weekIndex: number;
  dayIndex: number;
  level: HeatLevel;
}

export interface Heatmap {
  cells: HeatmapCell[];
  weekCount: number;
  wornDayCount: number;
}

const ITEM_MONTH_COUNT = 6;

function buildHeatmap(
  dates: string[],
  firstWeekday: number,
  getLevel: (date: string) => HeatLevel,
): Heatmap {
  const weeks = splitIntoWeeks(dates, firstWeekday);
  const cells = weeks.flatMap((week, weekIndex) =>
    week.flatMap((date, dayIndex) =>
      date === null ? [] : [{ date, weekIndex, dayIndex, level: getLevel(date) }],
    ),
  );
  const wornDayCount = cells.filter(({ level }) => level > 0).length;
  return { cells, weekCount: weeks.length, wornDayCount };
}

function getLevelOfItemCount(itemCount: number): HeatLevel {
  return Math.min(3, Math.ceil(itemCount / 2)) as HeatLevel;
}

/** Levels 1, 2 and 3 are days with 1–2, 3–4 and 5 or more distinct items. */
export function buildMonthHeatmap(
  wears: WearEntry[],
  month: string,
  firstWeekday: number,
): Heatmap {
  return buildHeatmap(listMonthDates(month), firstWeekday, (date) =>
    getLevelOfItemCount(listDistinctItemIds(listWornEntriesOn(wears, date)).length),
  );
}

/** Covers the current month up to `today` and the five months before it. */
export function buildItemHeatmap(
  wears: WearEntry[],
  itemId: string,
  today: string,
  firstWeekday: number,
): Heatmap {
  const wearDates = new Set(indexWearDatesByItem(wears).get(itemId));
  const startDate = getFirstDate(addMonths(getMonth(today), 1 - ITEM_MONTH_COUNT));
  return buildHeatmap(listDates(startDate, today), firstWeekday, (date) =>
    wearDates.has(date) ? 3 : 0,
  );
}
