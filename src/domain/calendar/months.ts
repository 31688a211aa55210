/** A month is a YYYY-MM string, which sorts as text. */
import { getWeekday } from '../dates';

export const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function getYear(dateOrMonth: string): number {
  return Number(dateOrMonth.slice(0, 4));
}

export function getDayOfMonth(date: string): number {
  return Number(date.slice(8));
}

export function getFirstDate(month: string): string {
  return `${month}-01`;
}

/** Returns the number of months from January of year 0 to `month`. */
function toMonthNumber(month: string): number {
  return getYear(month) * MONTHS_PER_YEAR + Number(month.slice(5, 7)) - 1;
}

function fromMonthNumber(monthNumber: number): string {
  const year = String(Math.floor(monthNumber / MONTHS_PER_YEAR)).padStart(4, '0');
  return `${year}-${String((monthNumber % MONTHS_PER_YEAR) + 1).padStart(2, '0')}`;
}

export function addMonths(month: string, monthCount: number): string {
  return fromMonthNumber(toMonthNumber(month) + monthCount);
}

/** Returns every month from `startMonth` to `endMonth`, inclusive. */
export function listMonths(startMonth: string, endMonth: string): string[] {
  const length = toMonthNumber(endMonth) - toMonthNumber(startMonth) + 1;
  return Array.from({ length }, (_, index) => addMonths(startMonth, index));
}

export function listYearMonths(year: number): string[] {
  return listMonths(`${year}-01`, `${year}-12`);
}

export function listMonthDates(month: string): string[] {
  const dayCount = new Date(Date.UTC(getYear(month), Number(month.slice(5)), 0)).getUTCDate();
  return Array.from(
    { length: dayCount },
    (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`,
  );
}

/** Returns the index of `date` in a week that starts on `firstWeekday` (0 for Sunday). */
function getIndexInWeek(date: string, firstWeekday: number): number {
  return (getWeekday(date) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

/** Splits consecutive `dates` into weeks of seven, with null before the first and after the last. */
export function splitIntoWeeks(dates: string[], firstWeekday: number): (string | null)[][] {
  const offset = getIndexInWeek(dates[0], firstWeekday);
  const weekCount = Math.ceil((offset + dates.length) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_, dayIndex) => dates[weekIndex * DAYS_PER_WEEK + dayIndex - offset] ?? null,
    ),
  );
}
