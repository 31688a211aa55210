import { getYear } from '../../domain/calendar/months';
import type { DateRange } from '../../domain/dates';
import type { Formatters } from '../../domain/formatters';

/** Returns "22 Jan – 25 Jan 2027". */
export function formatTripDates(
  { formatDate }: Formatters,
  { startDate, endDate }: DateRange,
): string {
  if (startDate === endDate) {
    return formatDate(startDate);
  }
  const isSameYear = getYear(startDate) === getYear(endDate);
  return `${formatDate(startDate, isSameYear ? 'dayMonth' : 'full')} – ${formatDate(endDate)}`;
}
