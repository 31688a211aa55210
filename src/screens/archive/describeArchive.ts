import { ARCHIVE_REASON_LABELS } from '../../domain/archive';
import type { Formatters } from '../../domain/formatters';
import type { ClothingItem } from '../../domain/records';

/** Returns "Sold for £20 · 10 Jan 2027". */
export function describeArchive(
  { reason, salePrice, date }: NonNullable<ClothingItem['archive']>,
  { formatDate, formatPrice }: Formatters,
): string {
  const label = reason === 'other' ? 'Archived' : ARCHIVE_REASON_LABELS[reason];
  const sale = salePrice === null ? '' : ` for ${formatPrice(salePrice)}`;
  return `${label}${sale} · ${formatDate(date)}`;
}
