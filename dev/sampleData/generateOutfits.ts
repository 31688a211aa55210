import * as v from 'valibot';
import { groupByKeys } from '../../src/domain/collections';
import { addDays } from '../../src/domain/dates';
import { outfitSchema, type ClothingItem, type Outfit } from '../../src/domain/records';
import { NEUTRAL_COLOURS, OCCASION_NAMES, OUTFIT_NAMES, type CategoryName } from './catalogue';
import type { OutfitDraft } from './drafts';
import { toTimestamp, type SampleContext } from './sampleContext';

/** Each formula is one item from each category; the seasons of its categories overlap. */
const OUTFIT_FORMULAS: CategoryName[][] = [
  ['Tops', 'Bottoms', 'Shoes'],
  ['Tops', 'Skirts', 'Shoes', 'Accessories'],
  ['Tops', 'Bottoms', 'Shoes', 'Hats'],
  ['Shirts', 'Bottoms', 'Shoes', 'Accessories'],
  ['Outerwear', 'Shirts', 'Bottoms', 'Boots'],
  ['Knitwear', 'Skirts', 'Boots'],
  ['Outerwear', 'Knitwear', 'Bottoms', 'Shoes', 'Scarves'],
  ['Dresses', 'Shoes', 'Accessories'],
];

/** The fraction of each category, oldest first, that even the oldest outfit can use. */
const OLDEST_ITEM_FRACTION = 0.15;
const MAX_COLOUR_ATTEMPTS = 8;

function isNeutralItem(item: ClothingItem): boolean {
  return NEUTRAL_COLOURS.some((colour) => colour === item.colour);
}

/** Later outfits use older items only, so that every year of the history has outfits to wear. */
export function generateOutfitDrafts(
  outfitCount: number,
  items: ClothingItem[],
  { random, categoryIds }: SampleContext,
): OutfitDraft[] {
  const itemsByCategoryId = groupByKeys(
    items.filter(({ archive }) => archive === null),
    ({ categoryId }) => [categoryId],
  );

  function pickItem(name: CategoryName, ageFraction: number, isAccent: boolean): ClothingItem {
    const candidates = itemsByCategoryId.get(categoryIds[name]) ?? [];
    const firstIndex = Math.floor(candidates.length * ageFraction);
    const attempts = Array.from(
      { length: MAX_COLOUR_ATTEMPTS },
      () => candidates[random.getInteger(firstIndex, candidates.length - 1)],
    );
    return attempts.find((item) => isAccent || isNeutralItem(item)) ?? attempts[0];
  }

  return Array.from({ length: outfitCount }, (_, outfitIndex) => {
    const ageFraction = (outfitIndex / outfitCount) * (1 - OLDEST_ITEM_FRACTION);
    const formula = random.pickValue(OUTFIT_FORMULAS);
    const accentCategoryName = random.pickValue(formula);
    const occasionName = random.pickValue(OCCASION_NAMES);
    return {
      name: random.pickValue(OUTFIT_NAMES[occasionName]),
      occasionName,
      items: formula.map((name) => pickItem(name, ageFraction, name === accentCategoryName)),
      isFavourite: random.getBoolean(0.1),
    };
  });
}

/** An outfit is created with its newest item. `drafts` are in "recently updated" order. */
export function createOutfits(drafts: OutfitDraft[], context: SampleContext): Outfit[] {
  const { random, today, occasionIds } = context;
  return drafts.map(({ items, occasionName, ...fields }, index) => {
    const createdAt = items.map((item) => item.createdAt).reduce(getLaterTimestamp);
    return v.parse(outfitSchema, {
      id: random.generateId(),
      itemIds: items.map(({ id }) => id),
      occasionId: occasionIds[occasionName],
      createdAt,
      updatedAt: getLaterTimestamp(createdAt, toTimestamp(addDays(today, -2 * (index + 1)))),
      ...fields,
    });
  });
}

function getLaterTimestamp(first: string, second: string): string {
  return first > second ? first : second;
}
