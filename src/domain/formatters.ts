import { countDaysBetween, toLocalDate } from './dates';
import { formatCount } from './text';

const DATE_STYLES = {
  /** 10 Jan 2027 */
  full: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Sunday 10 January */
  weekdayLong: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Sun 10 Jan */
  weekdayShort: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 10 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** January */
  monthLong: { month: 'long' },
  /** Jan 2027 */
  monthYearShort: { month: 'short', year: 'numeric' },
  /** Jan */
  month: { month: 'short' },
  /** S */
  weekdayInitial: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export interface Formatters {
  /** Formats a YYYY-MM-DD date. */
  formatDate: (date: string, style?: DateStyle) => string;
  /** Formats the local date of an ISO 8601 timestamp. */
  formatTimestamp: (timestamp: string) => string;
  /** Formats hundredths, without a fraction when the amount is whole. */
  formatPrice: (hundredths: number) => string;
  /** Formats a count with grouped digits. */
  formatNumber: (value: number) => string;
}

/** Each `Intl` instance is created on first use and reused, because construction is slow. */
export function createFormatters(languageTag: string, currency: string): Formatters {
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
  const priceFormats: Record<number, Intl.NumberFormat> = {};
  let numberFormat: Intl.NumberFormat | undefined;

  function formatDate(date: string, style: DateStyle = 'full'): string {
    dateFormats[style] ??= new Intl.DateTimeFormat(languageTag, {
      ...DATE_STYLES[style],
      timeZone: 'UTC',
    });
    return dateFormats[style].format(new Date(date));
  }

  function formatPrice(hundredths: number): string {
    const rounded = Math.round(hundredths);
    const digitCount = rounded % 100 === 0 ? 0 : 2;
    priceFormats[digitCount] ??= new Intl.NumberFormat(languageTag, {
      style: 'currency',
      currency,
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    });
    return priceFormats[digitCount].format(rounded / 100);
  }

  function formatNumber(value: number): string {
    numberFormat ??= new Intl.NumberFormat(languageTag);
    return numberFormat.format(value);
  }

  return {
    formatDate,
    formatNumber,
    formatTimestamp: (timestamp) => formatDate(toLocalDate(new Date(timestamp))),
    formatPrice,
  };
}

/** Returns "4 days", "6 weeks", "3 months" or "2 years". */
export function formatDuration(dayCount: number): string {
  if (dayCount < 14) {
    return formatCount(dayCount, 'day');
  }
  if (dayCount < 61) {
    return formatCount(Math.floor(dayCount / 7), 'week');
  }
  return dayCount < 730
    ? formatCount(Math.floor(dayCount / 30.4), 'month')
    : formatCount(Math.floor(dayCount / 365), 'year');
}

/** Returns "Today", "Yesterday" or "4 days ago" for a `date` that is not after `today`. */
export function formatDaysAgo(date: string, today: string): string {
  const dayCount = countDaysBetween(date, today);
  if (dayCount <= 0) {
    return 'Today';
  }
  return dayCount === 1 ? 'Yesterday' : `${formatDuration(dayCount)} ago`;
}
