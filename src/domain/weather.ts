import { SEASONS, WEATHERS, type ClothingItem, type Season, type Weather } from './records';

export const WEATHER_LABELS: Record<Weather, string> = { cold: 'Cold', mild: 'Mild', warm: 'Warm' };

export const WEATHER_SEASONS: Record<Weather, readonly Season[]> = {
  cold: ['winter'],
  mild: ['spring', 'autumn'],
  warm: ['summer'],
};

const UNSUITABLE_NAME_PATTERNS: Record<Weather, RegExp> = {
  cold: /shorts|sandal|linen|sundress|clog|ballet|swim|pyjama|slipper/i,
  mild: /shorts|sandal|parka|puffer|sheepskin|swim|pyjama|slipper/i,
  warm: /jumper|sweat|hood|fleece|wool|velvet|boots?\b|swim|pyjama|slipper/i,
};

export function suitsSeason({ seasons }: ClothingItem, season: Season): boolean {
  return seasons.length === 0 || seasons.includes(season);
}

export function suitsAnySeason(item: ClothingItem, seasons: readonly Season[]): boolean {
  return item.seasons.length === 0 || item.seasons.some((season) => seasons.includes(season));
}

/** Returns those of `seasons` that every item suits. */
export function listCommonSeasons(
  items: readonly ClothingItem[],
  seasons: readonly Season[] = SEASONS,
): Season[] {
  return seasons.filter((season) => items.every((item) => suitsSeason(item, season)));
}

export function listSuitableWeathers(item: ClothingItem): Weather[] {
  return WEATHERS.filter((weather) => suitsAnySeason(item, WEATHER_SEASONS[weather]));
}

/** Estimates from the name of an item without seasons, so that shorts rank last in the cold. */
export function isNameUnsuitable(item: ClothingItem, weather: Weather): boolean {
  return item.seasons.length === 0 && UNSUITABLE_NAME_PATTERNS[weather].test(item.name);
}
