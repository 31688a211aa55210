import type { AppData } from '../appData';
import { addDays } from '../dates';
import type { ClothingItem } from '../records';
import { suitsAnySeason } from '../weather';
import { inferCurrentSeasons, type CurrentSeasons } from './seasons';
import type { ItemUsage } from './usage';

export const IDLE_DAY_COUNT = 90;

/** Active items only. None of the lists depends on the period. */
export interface IdleItems {
  currentSeasons: CurrentSeasons;
  /** In season and last worn at least `IDLE_DAY_COUNT` days ago, earliest last wear first. */
  notWornLately: ClothingItem[];
  neverWorn: ClothingItem[];
  inNoOutfit: ClothingItem[];
}

function listNotWornSince(usage: readonly ItemUsage[], cutoffDate: string): ClothingItem[] {
  return usage
    .filter(({ wearDates }) => wearDates[wearDates.length - 1] <= cutoffDate)
    .map(({ item, wearDates }) => ({ item, time: Date.parse(wearDates[wearDates.length - 1]) }))
    .sort((first, second) => first.time - second.time)
    .map(({ item }) => item);
}

export function findIdleItems(
  data: AppData,
  usage: readonly ItemUsage[],
  today: string,
): IdleItems {
  const currentSeasons = inferCurrentSeasons(data, today);
  const outfitItemIds = new Set<string>();
  data.outfits.forEach((outfit) => outfit.itemIds.forEach((id) => outfitItemIds.add(id)));
  const wornInSeason = usage.filter(
    ({ item, wearDates }) => wearDates.length > 0 && suitsAnySeason(item, currentSeasons.seasons),
  );
  return {
    currentSeasons,
    notWornLately: listNotWornSince(wornInSeason, addDays(today, -IDLE_DAY_COUNT)),
    neverWorn: usage.filter(({ wearDates }) => wearDates.length === 0).map(({ item }) => item),
    inNoOutfit: usage.filter(({ item }) => !outfitItemIds.has(item.id)).map(({ item }) => item),
  };
}
