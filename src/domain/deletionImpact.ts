import type { AppData } from './appData';
import { groupOutfitsByItem } from './outfits';
import { indexWearDatesByItem } from './wearHistory';

export interface DeletionImpact {
  /** Outfits that use at least one of the items. */
  outfitCount: number;
  wearCount: number;
}

export function getDeletionImpact(data: AppData, itemIds: readonly string[]): DeletionImpact {
  const outfitsByItem = groupOutfitsByItem(data.outfits);
  const wearDates = indexWearDatesByItem(data.wears);
  return {
    outfitCount: new Set(itemIds.flatMap((id) => outfitsByItem.get(id) ?? [])).size,
    wearCount: itemIds.reduce((sum, id) => sum + (wearDates.get(id)?.length ?? 0), 0),
  };
}
