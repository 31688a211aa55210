/**
 * Calendar dates are local YYYY-MM-DD strings, which sort as text. Arithmetic on them is in UTC,
 * so the time zone and daylight saving do not affect it.
 */
const MILLISECONDS_PER_DAY = 86_400_000;

/** Both dates are inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export function isInRange(date: string, { startDate, endDate }: DateRange): boolean {
  return date >= startDate && date <= endDate;
}

export function toLocalDate(instant: Date): string {
  const utcMidnight = Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate());
  return fromDayNumber(utcMidnight / MILLISECONDS_PER_DAY);
}

/** Returns noon of `date` in the device's time zone. Midnight does not exist on every date. */
export function toLocalNoon(date: string): Date {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

/** Returns the number of days from 1970-01-01 to `date`. */
export function toDayNumber(date: string): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

function fromDayNumber(dayNumber: number): string {
  return new Date(dayNumber * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function addDays(date: string, dayCount: number): string {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Positive when `endDate` is later than `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

/** Returns every date from `startDate` to `endDate`, inclusive. */
export function listDates(startDate: string, endDate: string): string[] {
  const length = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length }, (_, index) => addDays(startDate, index));
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}
