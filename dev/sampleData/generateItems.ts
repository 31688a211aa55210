import * as v from 'valibot';
import { COLOUR_NAMES } from '../../src/domain/colours';
import { addDays } from '../../src/domain/dates';
import { ARCHIVE_REASONS, itemSchema, type ClothingItem } from '../../src/domain/records';
import {
  BRANDS,
  CATEGORY_NAMES,
  CATEGORY_TEMPLATES,
  LOCATIONS,
  NEUTRAL_COLOURS,
  TAGS,
  type CategoryTemplate,
} from './catalogue';
import type { ItemDraft } from './drafts';
import type { Random } from './random';
import { toTimestamp, type SampleContext } from './sampleContext';

const NEWEST_ITEM_AGE_DAYS = 30;

const WEIGHTED_CATEGORY_NAMES = CATEGORY_NAMES.flatMap((name) =>
  Array.from({ length: CATEGORY_TEMPLATES[name].weight }, () => name),
);

export function generateItemDrafts(itemCount: number, random: Random): ItemDraft[] {
  return Array.from({ length: itemCount }, (_, index) => {
    const categoryName = WEIGHTED_CATEGORY_NAMES[(index * 11) % WEIGHTED_CATEGORY_NAMES.length];
    return {
      name: random.pickValue(CATEGORY_TEMPLATES[categoryName].itemNames),
      categoryName,
      colour: random.pickValue(random.getBoolean(0.4) ? NEUTRAL_COLOURS : COLOUR_NAMES),
      tags: TAGS.filter(() => random.getBoolean(0.1)),
      isFavourite: random.getBoolean(0.1),
      isInLaundry: random.getBoolean(0.05),
      isArchived: random.getBoolean(0.05),
    };
  });
}

function generateArchive(price: number, { random, today }: SampleContext): ClothingItem['archive'] {
  const reason = random.pickValue(ARCHIVE_REASONS);
  return {
    reason,
    date: addDays(today, -random.getInteger(1, NEWEST_ITEM_AGE_DAYS - 1)),
    salePrice: reason === 'sold' ? Math.round(price / 300) * 100 : null,
  };
}

/** Completes `drafts`, which are newest first, with purchases spread over `purchaseDayCount`. */
export function createItems(
  drafts: ItemDraft[],
  purchaseDayCount: number,
  context: SampleContext,
): ClothingItem[] {
  const { random, today, categoryIds } = context;
  return drafts.map(({ categoryName, isArchived, ...fields }, index) => {
    const template: CategoryTemplate = CATEGORY_TEMPLATES[categoryName];
    const ageDays = NEWEST_ITEM_AGE_DAYS + Math.floor((index / drafts.length) * purchaseDayCount);
    const purchaseDate = addDays(today, -ageDays);
    const price = Math.round(template.typicalPrice * (0.6 + random.getFraction() * 0.8)) * 100;
    return v.parse(itemSchema, {
      id: random.generateId(),
      categoryId: categoryIds[categoryName],
      createdAt: toTimestamp(purchaseDate),
      updatedAt: toTimestamp(purchaseDate),
      brand: random.pickValue(BRANDS),
      size: random.pickValue(template.sizes),
      price,
      purchaseDate,
      seasons: template.seasons,
      location: random.pickValue(LOCATIONS),
      ...fields,
      ...(isArchived && { archive: generateArchive(price, context), isInLaundry: false }),
    });
  });
}
