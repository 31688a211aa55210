import type { AppData } from './appData';
import { memoiseByIdentity } from './collections';
import { COLOUR_NAMES, matchColourName } from './colours';
import { getActiveItems } from './items';
import type { ClothingItem, ItemSort } from './records';
import { sortByName, sortByNumber, sortLatestFirst } from './sorting';
import { getCostPerWear, indexWearDatesByItem } from './wearHistory';

export const ITEM_SORT_LABELS: Record<ItemSort, string> = {
  newest: 'Newest',
  name: 'Name',
  colour: 'Colour',
  price: 'Price',
  mostWorn: 'Most worn',
  leastWorn: 'Least worn',
  lastWorn: 'Last worn',
  costPerWear: 'Cost per wear',
};

export const sortNewestFirst = memoiseByIdentity((items: ClothingItem[]): ClothingItem[] =>
  sortLatestFirst(getActiveItems(items), (item) => item.createdAt),
);

function getColourRank(item: ClothingItem): number {
  const name = matchColourName(item.colour);
  return name === null ? Infinity : COLOUR_NAMES.indexOf(name);
}

/** Returns the items that are not archived. Ties are newest first, and unknown values are last. */
export function sortItems(
  { items, wears }: Pick<AppData, 'items' | 'wears'>,
  sort: ItemSort,
): ClothingItem[] {
  const newestFirst = sortNewestFirst(items);
  switch (sort) {
    case 'newest':
      return newestFirst;
    case 'name':
      return sortByName(newestFirst);
    case 'colour':
      return sortByNumber(newestFirst, getColourRank);
    case 'price':
      return sortByNumber(newestFirst, ({ price }) => (price === null ? Infinity : -price));
  }
  const wearDates = indexWearDatesByItem(wears);
  const countWears = (item: ClothingItem): number => wearDates.get(item.id)?.length ?? 0;
  switch (sort) {
    case 'mostWorn':
      return sortByNumber(newestFirst, (item) => -countWears(item));
    case 'leastWorn':
      return sortByNumber(newestFirst, countWears);
    case 'lastWorn':
      return sortLatestFirst(newestFirst, (item) => wearDates.get(item.id)?.at(-1) ?? '');
    case 'costPerWear':
      return sortByNumber(
        newestFirst,
        (item) => getCostPerWear(item, countWears(item)) ?? Infinity,
      );
  }
}
