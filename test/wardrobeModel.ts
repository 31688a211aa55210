/** Generated wardrobes, and the outfit rules stated independently of the search under test. */
import * as fc from 'fast-check';
import type { AppData } from '../src/domain/appData';
import { COLOUR_NAMES } from '../src/domain/colours';
import { addDays } from '../src/domain/dates';
import { SEASONS, type ClothingItem, type Season, type Weather } from '../src/domain/records';
import {
  buildData,
  buildItem,
  buildOccasion,
  buildOutfit,
  buildWear,
  EARLIER,
  TODAY,
} from './builders';

const CATEGORY_IDS = [
  'tops',
  'tops',
  'tops',
  'bottoms',
  'bottoms',
  'dresses',
  'outerwear',
  'shoes',
  'shoes',
  'accessories',
];

const SEASONS_BY_WEATHER: Record<Weather, Season[]> = {
  cold: ['winter'],
  mild: ['spring', 'autumn'],
  warm: ['summer'],
};

/** Returns an item whose name is its id. */
export function buildGarment(
  id: string,
  categoryId: string,
  fields: Partial<ClothingItem> = {},
): ClothingItem {
  return buildItem({ id, name: id, categoryId, ...fields });
}

/** Returns `count` items with the ids `<categoryId>-1`, `<categoryId>-2` and so on. */
export function buildGarments(categoryId: string, count: number): ClothingItem[] {
  return Array.from({ length: count }, (_, index) =>
    buildGarment(`${categoryId}-${index + 1}`, categoryId),
  );
}

export function buildPairingRule(
  firstId: string,
  secondId: string,
): AppData['pairingRules'][number] {
  return { id: `${firstId}+${secondId}`, itemIds: [firstId, secondId], createdAt: EARLIER };
}

const itemFieldsArbitrary = fc.record({
  categoryId: fc.constantFrom(...CATEGORY_IDS),
  colour: fc.option(fc.constantFrom(...COLOUR_NAMES)),
  seasons: fc.oneof(fc.constant([]), fc.subarray([...SEASONS], { minLength: 1 })),
  isInLaundry: fc.nat(9).map((value) => value === 5),
  archive: fc
    .nat(9)
    .map((value) =>
      value === 5 ? { reason: 'sold' as const, date: TODAY, salePrice: null } : null,
    ),
});

/** Wardrobes with outfits, wears, pairing rules and the occasions 'work' and 'dinner'. */
export function createWardrobeArbitrary(
  minItemCount: number,
  maxItemCount: number,
): fc.Arbitrary<AppData> {
  return fc
    .array(itemFieldsArbitrary, { minLength: minItemCount, maxLength: maxItemCount, size: 'max' })
    .chain((itemFields) => {
      const items = itemFields.map((fields, index) =>
        buildGarment(`item-${index}`, fields.categoryId, fields),
      );
      const createGroupsArbitrary = (maxLength: number): fc.Arbitrary<string[][]> =>
        fc.array(
          fc.shuffledSubarray(
            items.map(({ id }) => id),
            { minLength: 2, maxLength },
          ),
          { maxLength: items.length, size: 'max' },
        );
      return fc
        .tuple(createGroupsArbitrary(4), createGroupsArbitrary(4), createGroupsArbitrary(2))
        .map(([outfitGroups, wearGroups, blockedPairs]) =>
          buildData({
            items,
            occasions: [
              buildOccasion({ id: 'work' }),
              buildOccasion({ id: 'dinner', name: 'Dinner' }),
            ],
            outfits: outfitGroups.map((itemIds, index) =>
              buildOutfit({ itemIds, occasionId: ['work', 'dinner', null][index % 3] }),
            ),
            wears: wearGroups.map((itemIds, index) =>
              buildWear({ itemIds, date: addDays(TODAY, -index) }),
            ),
            pairingRules: blockedPairs.map(([firstId, secondId]) =>
              buildPairingRule(firstId, secondId),
            ),
          }),
        );
    });
}

export function hasCategory(items: ClothingItem[], categoryId: string): boolean {
  return items.some((item) => item.categoryId === categoryId);
}

/** Returns the names of the rules that `items` break, apart from the rule about shoes. */
export function listBrokenRules(data: AppData, items: ClothingItem[], weather: Weather): string[] {
  const ids = items.map(({ id }) => id);
  const rules = {
    isWhole:
      hasCategory(items, 'dresses') ||
      (hasCategory(items, 'tops') && hasCategory(items, 'bottoms')),
    hasOuterwearWhenCold: weather !== 'cold' || hasCategory(items, 'outerwear'),
    isAvailable: items.every((item) => !item.isInLaundry && item.archive === null),
    sharesSeason: SEASONS_BY_WEATHER[weather].some((season) =>
      items.every(({ seasons }) => seasons.length === 0 || seasons.includes(season)),
    ),
    obeysPairingRules: !data.pairingRules.some((rule) =>
      rule.itemIds.every((id) => ids.includes(id)),
    ),
  };
  return Object.entries(rules)
    .filter(([, isObeyed]) => !isObeyed)
    .map(([name]) => name);
}

/** Enumerates every valid outfit: those with shoes, or all of them when none has shoes. */
export function enumerateOutfits(data: AppData, weather: Weather): ClothingItem[][] {
  const extendOutfits = (outfits: ClothingItem[][], categoryId: string): ClothingItem[][] =>
    outfits.flatMap((outfit) =>
      data.items.filter((item) => item.categoryId === categoryId).map((item) => [...outfit, item]),
    );
  const isValid = (outfit: ClothingItem[]): boolean =>
    listBrokenRules(data, outfit, weather).length === 0;
  const bases = [
    ...extendOutfits(extendOutfits([[]], 'tops'), 'bottoms'),
    ...extendOutfits([[]], 'dresses'),
  ];
  const outfits = (weather === 'cold' ? extendOutfits(bases, 'outerwear') : bases).filter(isValid);
  const outfitsWithShoes = extendOutfits(outfits, 'shoes').filter(isValid);
  return outfitsWithShoes.length > 0 ? outfitsWithShoes : outfits;
}
