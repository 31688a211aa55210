import type { AppData } from './appData';
import { groupItemsByCategory } from './categories';
import { sortNewestFirst } from './itemSort';
import { groupOutfitsByItem } from './outfits';
import { indexWearDatesByItem } from './wearHistory';

/** Fills the memoised indexes that most screens read, so that no first tap has to. */
export function buildIndexes({ items, outfits, wears }: AppData): void {
  groupItemsByCategory(sortNewestFirst(items));
  groupOutfitsByItem(outfits);
  indexWearDatesByItem(wears);
}
