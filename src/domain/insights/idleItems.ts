import type { AppData } from '../appData';
import { addDays } from '../dates';
import { getActiveItems } from '../items';
import type { ClothingItem } from '../records';
import { indexWearDatesByItem } from '../wearHistory';
import { inferCurrentSeasons, isInSeason, type CurrentSeasons } from './seasons';

export const IDLE_DAY_COUNT = 90;

/** Active items only. None of the lists depends on the period. */
export interface IdleItems {
  currentSeasons: CurrentSeasons;
  /** In season and last worn at least `IDLE_DAY_COUNT` days ago, earliest last wear first. */
  notWornLately: ClothingItem[];
  neverWorn: ClothingItem[];
  inNoOutfit: ClothingItem[];
}

export function findIdleItems(data: AppData, today: string): IdleItems {
  const items = getActiveItems(data.items);
  const wearDates = indexWearDatesByItem(data.wears);
  const currentSeasons = inferCurrentSeasons(data, today);
  const cutoffDate = addDays(today, -IDLE_DAY_COUNT);
  const outfitItemIds = new Set(data.outfits.flatMap((outfit) => outfit.itemIds));
  const notWornLately = items
    .flatMap((item) => {
      const lastDate = wearDates.get(item.id)?.at(-1);
      return lastDate && lastDate <= cutoffDate && isInSeason(item, currentSeasons.seasons)
        ? { item, lastWornTime: Date.parse(lastDate) }
        : [];
    })
    .sort((first, second) => first.lastWornTime - second.lastWornTime)
    .map(({ item }) => item);
  return {
    currentSeasons,
    notWornLately,
    neverWorn: items.filter(({ id }) => !wearDates.has(id)),
    inNoOutfit: items.filter(({ id }) => !outfitItemIds.has(id)),
  };
}
