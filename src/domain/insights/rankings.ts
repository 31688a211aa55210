import type { ClothingItem, WearEntry } from '../records';
import { getCostPerWear, indexWearDatesByItem } from '../wearHistory';
import type { WearCounts } from './usage';

export interface RankedItem {
  item: ClothingItem;
  /** The figure that the items are ordered by. */
  value: number;
}

export interface Rankings {
  /** `value` is the wear count in the period. */
  mostWorn: RankedItem[];
  /** `value` is the price divided by all wears, including those before the period. */
  bestCostPerWear: RankedItem[];
  worstCostPerWear: RankedItem[];
  /** Left out of both cost rankings. */
  unpricedItems: ClothingItem[];
}

/** Ranks `wornItems`, the active items that were worn in the period of `wearCounts`. */
export function buildRankings(
  wornItems: ClothingItem[],
  wearCounts: WearCounts,
  wears: WearEntry[],
): Rankings {
  const wearDates = indexWearDatesByItem(wears);
  const bestCostPerWear = wornItems
    .map((item) => ({ item, value: getCostPerWear(item, wearDates.get(item.id)?.length ?? 0) }))
    .filter((row): row is RankedItem => row.value !== null)
    .sort((first, second) => first.value - second.value);
  return {
    mostWorn: wornItems
      .map((item) => ({ item, value: wearCounts.get(item.id) ?? 0 }))
      .sort((first, second) => second.value - first.value),
    bestCostPerWear,
    worstCostPerWear: [...bestCostPerWear].reverse(),
    unpricedItems: wornItems.filter((item) => item.price === null),
  };
}
