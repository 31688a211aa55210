import type { ClothingItem } from '../records';
import { getCostPerWear } from '../wearHistory';
import type { ItemUsage } from './usage';

export interface RankedItem {
  item: ClothingItem;
  /** The figure that the items are ordered by. */
  value: number;
  /** Every wear, including those before the period. */
  totalWearCount: number;
}

export interface Rankings {
  /** `value` is the wear count in the period. */
  mostWorn: RankedItem[];
  /** `value` is the price divided by `totalWearCount`. */
  bestCostPerWear: RankedItem[];
  worstCostPerWear: RankedItem[];
  /** Left out of both cost rankings. */
  unpricedItems: ClothingItem[];
}

/** `wornUsage` has the items that were worn in the period. */
export function buildRankings(wornUsage: readonly ItemUsage[]): Rankings {
  const mostWorn: RankedItem[] = [];
  const bestCostPerWear: RankedItem[] = [];
  const unpricedItems: ClothingItem[] = [];
  for (const { item, wearCount, wearDates } of wornUsage) {
    const totalWearCount = wearDates.length;
    const costPerWear = getCostPerWear(item, totalWearCount);
    mostWorn.push({ item, value: wearCount, totalWearCount });
    if (costPerWear === null) {
      unpricedItems.push(item);
    } else {
      bestCostPerWear.push({ item, value: costPerWear, totalWearCount });
    }
  }
  mostWorn.sort((first, second) => second.value - first.value);
  bestCostPerWear.sort((first, second) => first.value - second.value);
  const worstCostPerWear = [...bestCostPerWear].reverse();
  return { mostWorn, bestCostPerWear, worstCostPerWear, unpricedItems };
}
