import type { AppData, ChangeContext } from './appData';
import { memoiseByIdentity } from './collections';
import { updateItems } from './items';
import type { ArchiveReason, ClothingItem } from './records';
import { sortLatestFirst } from './sorting';

export const ARCHIVE_REASON_LABELS: Record<ArchiveReason, string> = {
  sold: 'Sold',
  donated: 'Donated',
  wornOut: 'Worn out',
  other: 'Other',
};

export interface ArchiveInput {
  itemIds: readonly string[];
  reason: ArchiveReason;
  /** Hundredths received for all the items together; stored only when they were sold. */
  totalSalePrice: number | null;
}

/** The sale price is split evenly, and the first item takes the remainder. */
export function archiveItems(
  data: AppData,
  { itemIds, reason, totalSalePrice }: ArchiveInput,
  context: ChangeContext,
): AppData {
  function getSalePrice(item: ClothingItem): number | null {
    if (reason !== 'sold' || totalSalePrice === null) {
      return null;
    }
    const remainder = item.id === itemIds[0] ? totalSalePrice % itemIds.length : 0;
    return Math.floor(totalSalePrice / itemIds.length) + remainder;
  }
  return updateItems(
    data,
    itemIds,
    (item) => ({
      isInLaundry: false,
      archive: { reason, date: context.today, salePrice: getSalePrice(item) },
    }),
    context,
  );
}

/** Most recently archived first. */
export const getArchivedItems = memoiseByIdentity((items: ClothingItem[]): ClothingItem[] =>
  sortLatestFirst(
    items.filter((item) => item.archive !== null),
    (item) => item.archive?.date ?? '',
  ),
);
