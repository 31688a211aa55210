/** The current seasons come from the user's data, because the date alone implies a hemisphere. */
import type { AppData } from '../appData';
import { resolveIds } from '../collections';
import { SEASONS, type ClothingItem, type Season } from '../records';
import { WEATHER_SEASONS } from '../weather';
import { getPeriodRange } from './periods';
import { listDailyWears } from './usage';

export interface CurrentSeasons {
  seasons: Season[];
  source: 'recentWears' | 'weather';
}

const MIN_SEASONAL_WEAR_COUNT = 3;

function isSeasonal({ seasons }: ClothingItem): boolean {
  return seasons.length > 0 && seasons.length < SEASONS.length;
}

/**
 * Returns the season, or the tied seasons, with the most wears of seasonal items in the last 30
 * days. With fewer than three such wears, returns the seasons of `settings.weather`.
 */
export function inferCurrentSeasons(data: AppData, today: string): CurrentSeasons {
  const recentItemIds = listDailyWears(data, getPeriodRange('thirtyDays', today)).flatMap(
    ({ itemIds }) => itemIds,
  );
  const seasonalWears = resolveIds(data.items, recentItemIds).filter(isSeasonal);
  if (seasonalWears.length < MIN_SEASONAL_WEAR_COUNT) {
    return { seasons: [...WEATHER_SEASONS[data.settings.weather]], source: 'weather' };
  }
  const wearCounts = SEASONS.map(
    (season) => seasonalWears.filter((item) => item.seasons.includes(season)).length,
  );
  const maxCount = Math.max(...wearCounts);
  return {
    seasons: SEASONS.filter((_, index) => wearCounts[index] === maxCount),
    source: 'recentWears',
  };
}
