import { addMonths, getFirstDate, getMonth, listMonths, MONTHS_PER_YEAR } from '../calendar/months';
import { groupByKeys } from '../collections';
import { addDays, countDaysBetween, type DateRange } from '../dates';

export const PERIODS = ['thirtyDays', 'twelveMonths', 'allTime'] as const;

export type Period = (typeof PERIODS)[number];

/** The length of a chart interval in the 30-day period. The other periods use months. */
export const SHORT_INTERVAL_DAY_COUNT = 5;

const SHORT_PERIOD_DAY_COUNT = 30;

/** One interval of a chart. */
export interface TimelineBar {
  startDate: string;
  value: number;
  itemIds: string[];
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

interface Intervals {
  startDates: string[];
  getStartDate: (date: string) => string;
}

function createShortIntervals(today: string): Intervals {
  const { startDate } = getPeriodRange('thirtyDays', today);
  const startDates = Array.from(
    { length: SHORT_PERIOD_DAY_COUNT / SHORT_INTERVAL_DAY_COUNT },
    (_, index) => addDays(startDate, index * SHORT_INTERVAL_DAY_COUNT),
  );
  return {
    startDates,
    getStartDate: (date) =>
      startDates[Math.floor(countDaysBetween(startDate, date) / SHORT_INTERVAL_DAY_COUNT)],
  };
}

/** Covers the last twelve months, and any earlier month back to the first of `values`. */
function createMonthIntervals(values: readonly DatedValue[], today: string): Intervals {
  const firstDate = values.reduce(
    (earliest, { date }) => (date < earliest ? date : earliest),
    getPeriodRange('twelveMonths', today).startDate,
  );
  return {
    startDates: listMonths(getMonth(firstDate), getMonth(today)).map(getFirstDate),
    getStartDate: (date) => getFirstDate(getMonth(date)),
  };
}

/** Sums `values` by interval, oldest first. Every date must be in the range of `period`. */
export function buildTimeline(
  values: readonly DatedValue[],
  period: Period,
  today: string,
): TimelineBar[] {
  const { startDates, getStartDate } =
    period === 'thirtyDays' ? createShortIntervals(today) : createMonthIntervals(values, today);
  const valuesByStartDate = groupByKeys(values, ({ date }) => [getStartDate(date)]);
  return startDates.map((startDate) => {
    const intervalValues = valuesByStartDate.get(startDate) ?? [];
    return {
      startDate,
      value: intervalValues.reduce((total, { value }) => total + value, 0),
      itemIds: [...new Set(intervalValues.flatMap(({ itemIds }) => itemIds))],
    };
  });
}
