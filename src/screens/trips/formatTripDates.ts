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
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return `${formatDate(startDate, isSameYear ? 'dayMonth' : 'full')} – ${formatDate(endDate)}`;
}
