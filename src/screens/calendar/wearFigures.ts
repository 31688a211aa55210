import type { Figure } from '../../components/FigureRow';
import { formatDaysAgo } from '../../domain/formatters';

/** The wear count and last wear of an item or outfit. `wearDates` is in ascending order. */
export function buildWearFigures(wearDates: readonly string[], today: string): Figure[] {
  const lastDate = wearDates.at(-1);
  return [
    { label: wearDates.length === 1 ? 'Wear' : 'Wears', value: String(wearDates.length) },
    { label: 'Last worn', value: lastDate ? formatDaysAgo(lastDate, today) : 'Never' },
  ];
}
