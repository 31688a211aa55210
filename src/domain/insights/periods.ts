import { addMonths, getFirstDate, getMonth, listMonths, MONTHS_PER_YEAR } from '../calendar/months';
import { addDays, type DateRange } from '../dates';

export const PERIODS = ['thirtyDays', 'twelveMonths', 'allTime'] as const;

export type Period = (typeof PERIODS)[number];

/** The length of a chart interval in the 30-day period. The other periods use months. */
export const SHORT_INTERVAL_DAY_COUNT = 5;

const SHORT_PERIOD_DAY_COUNT = 30;

/** One interval of a chart. */
export interface TimelineBar {
  startDate: string;
  value: number;
  /** The values that `value` is the sum of. */
  parts: DatedValue[];
}

/** An amount on one date, and the items that it comes from. */
export interface DatedValue {
  date: string;
  value: number;
  itemIds: string[];
}

export function getPeriodRange(period: Period, today: string): DateRange {
  const startDates: Record<Period, string> = {
    thirtyDays: addDays(today, 1 - SHORT_PERIOD_DAY_COUNT),
    twelveMonths: getFirstDate(addMonths(getMonth(today), 1 - MONTHS_PER_YEAR)),
    allTime: '0000-01-01',
  };
  return { startDate: startDates[period], endDate: today };
}

function listShortStartDates(today: string): string[] {
  const { startDate } = getPeriodRange('thirtyDays', today);
  return Array.from({ length: SHORT_PERIOD_DAY_COUNT / SHORT_INTERVAL_DAY_COUNT }, (_, index) =>
    addDays(startDate, index * SHORT_INTERVAL_DAY_COUNT),
  );
}

/** Covers the last twelve months, and any earlier month back to the first of `values`. */
function listMonthStartDates(values: readonly DatedValue[], today: string): string[] {
  const firstDate = values.reduce(
    (earliest, { date }) => (date < earliest ? date : earliest),
    getPeriodRange('twelveMonths', today).startDate,
  );
  return listMonths(getMonth(firstDate), getMonth(today)).map(getFirstDate);
}

/** Sums `values` by interval, oldest first. Every date must be in the range of `period`. */
export function buildTimeline(
  values: readonly DatedValue[],
  period: Period,
  today: string,
): TimelineBar[] {
  const isShort = period === 'thirtyDays';
  const startDates = isShort ? listShortStartDates(today) : listMonthStartDates(values, today);
  const bars = startDates.map<TimelineBar>((startDate) => ({ startDate, value: 0, parts: [] }));
  const barsByMonth = new Map(bars.map((bar) => [getMonth(bar.startDate), bar]));
  for (const part of values) {
    const bar = isShort
      ? bars.findLast(({ startDate }) => startDate <= part.date)
      : barsByMonth.get(getMonth(part.date));
    if (bar) {
      bar.value += part.value;
      bar.parts.push(part);
    }
  }
  return bars;
}

export function listBarItemIds(bars: readonly TimelineBar[]): string[] {
  return [...new Set(bars.flatMap(({ parts }) => parts).flatMap(({ itemIds }) => itemIds))];
}

/** Splits `bars` into pages, oldest first. Only the first page can have fewer than `pageSize`. */
export function paginateBars(bars: TimelineBar[], pageSize: number): TimelineBar[][] {
  const pages: TimelineBar[][] = [];
  for (let endIndex = bars.length; endIndex > 0; endIndex -= pageSize) {
    pages.unshift(bars.slice(Math.max(0, endIndex - pageSize), endIndex));
  }
  return pages;
}
