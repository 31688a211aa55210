import { hasSameIds } from '../collections';
import type { WearEntry } from '../records';

/** What is worn or planned: a saved outfit with its items, or loose items. */
export type WearSelection = Pick<WearEntry, 'itemIds' | 'outfitId'>;

/** True when `entry` has the saved outfit of `selection`, or exactly its items. */
export function matchesSelection(entry: WearEntry, selection: WearSelection): boolean {
  const hasSameOutfit = selection.outfitId !== null && entry.outfitId === selection.outfitId;
  return hasSameOutfit || hasSameIds(entry.itemIds, selection.itemIds);
}
