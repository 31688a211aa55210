import * as v from 'valibot';
import { createInitialData, type AppData, type ChangeContext } from '../src/domain/appData';
import {
  itemSchema,
  occasionSchema,
  outfitSchema,
  tripSchema,
  wearSchema,
  type ClothingItem,
  type Occasion,
  type Outfit,
  type Trip,
  type WearEntry,
} from '../src/domain/records';

export const TODAY = '2027-01-10';
export const NOW = '2027-01-10T12:00:00.000Z';
export const EARLIER = '2026-06-01T12:00:00.000Z';

/** Options for `fc.assert`: the same cases on every run. */
export const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 100 };

let idCount = 0;

export function generateId(): string {
  idCount += 1;
  return `id-${idCount}`;
}

export const context: ChangeContext = { now: NOW, today: TODAY, generateId };

function buildCommonFields() {
  return { id: generateId(), createdAt: EARLIER, updatedAt: EARLIER };
}

/** The default categories have their lower-case names as ids: 'tops', 'bottoms' and so on. */
export function buildData(overrides: Partial<AppData> = {}): AppData {
  const data = createInitialData({ ...context, now: EARLIER });
  const categories = data.categories.map((category) => ({
    ...category,
    id: category.name.toLowerCase(),
  }));
  return { ...data, categories, ...overrides };
}

export function buildItem(fields: Partial<ClothingItem> = {}): ClothingItem {
  return v.parse(itemSchema, {
    ...buildCommonFields(),
    name: 'White tee',
    categoryId: 'tops',
    ...fields,
  });
}

export function buildOutfit(fields: Partial<Outfit> = {}): Outfit {
  return v.parse(outfitSchema, {
    ...buildCommonFields(),
    name: 'Office Monday',
    itemIds: [],
    ...fields,
  });
}

export function buildOccasion(fields: Partial<Occasion> = {}): Occasion {
  return v.parse(occasionSchema, { ...buildCommonFields(), name: 'Work', ...fields });
}

export function buildWear(fields: Partial<WearEntry> = {}): WearEntry {
  return v.parse(wearSchema, {
    ...buildCommonFields(),
    date: TODAY,
    status: 'worn',
    itemIds: [],
    ...fields,
  });
}

export function buildTrip(fields: Partial<Trip> = {}): Trip {
  return v.parse(tripSchema, {
    ...buildCommonFields(),
    name: 'Lisbon',
    startDate: '2027-02-01',
    endDate: '2027-02-07',
    weather: 'mild',
    ...fields,
  });
}
