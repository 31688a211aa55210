/** Random changes to every collection, and the invariants that must hold after any of them. */
import * as fc from 'fast-check';
import { updateSettings, type AppData, type ChangeContext } from '../src/domain/appData';
import { deleteCategory, reorderCategories, saveCategory } from '../src/domain/categories';
import type { Identified } from '../src/domain/collections';
import { addDays } from '../src/domain/dates';
import { addPairingRule, deletePairingRule } from '../src/domain/ideas/pairingRules';
import { deleteItems, saveItem, updateItems } from '../src/domain/items';
import { deleteOccasion, renameOccasion } from '../src/domain/occasions';
import { deleteOutfit, duplicateOutfit, saveOutfit } from '../src/domain/outfits';
import { LAYOUTS } from '../src/domain/records';
import { getNameKey } from '../src/domain/text';
import { editChecklist } from '../src/domain/trips/checklist';
import { deleteTrip, saveTrip } from '../src/domain/trips/trips';
import { deleteWear, saveWear } from '../src/domain/wears';

const inputArbitrary = fc.record({
  index: fc.nat(9),
  name: fc.constantFrom('Work', 'work', 'Été', 'ÉTÉ', 'Tops', '=1+1', '🧣 "scarf"'),
});

type Input = { index: number; name: string; newId: string; photoUri: string };
type RandomChange = (data: AppData, input: Input, context: ChangeContext) => AppData;

/** Returns an existing id, or an unknown one when `records` is empty. */
function pickId(records: Identified[], index: number): string {
  return records[index % records.length]?.id ?? 'unknown';
}

function pickItemIds({ items }: AppData, index: number): string[] {
  return [0, 1, 2].map((offset) => pickId(items, index + offset));
}

const CHANGES = {
  addItem: (data, { newId, name, index, photoUri }, context) =>
    saveItem(
      data,
      { id: newId, name, photoUri, categoryId: pickId(data.categories, index) },
      context,
    ),
  replacePhoto: (data, { index, photoUri }, context) =>
    updateItems(data, [pickId(data.items, index)], () => ({ photoUri }), context),
  deleteItem: (data, { index }) => deleteItems(data, [pickId(data.items, index)]),
  addCategory: (data, { newId, name }, context) =>
    saveCategory(data, { id: newId, name, icon: 'hat' }, context),
  reverseCategories: (data) =>
    reorderCategories(data, data.categories.map(({ id }) => id).reverse()),
  deleteCategory: (data, { index }) => deleteCategory(data, pickId(data.categories, index)),
  addOutfit: (data, { newId, name, index }, context) =>
    saveOutfit(
      data,
      { id: newId, name, itemIds: pickItemIds(data, index), occasionName: name, notes: name },
      context,
    ),
  duplicateOutfit: (data, { newId, index }, context) =>
    duplicateOutfit(data, pickId(data.outfits, index), newId, context),
  deleteOutfit: (data, { index }) => deleteOutfit(data, pickId(data.outfits, index)),
  renameOccasion: (data, { index, name }) =>
    renameOccasion(data, pickId(data.occasions, index), name),
  deleteOccasion: (data, { index }) => deleteOccasion(data, pickId(data.occasions, index)),
  addWear: (data, { newId, index }, context) =>
    saveWear(
      data,
      {
        id: newId,
        date: addDays(context.today, index - 5),
        status: 'worn',
        itemIds: pickItemIds(data, index),
        outfitId: pickId(data.outfits, index),
        tripId: data.trips[index % 3]?.id ?? null,
      },
      context,
    ),
  deleteWear: (data, { index }) => deleteWear(data, pickId(data.wears, index)),
  addTrip: (data, { newId, name, index }, context) =>
    saveTrip(
      data,
      {
        id: newId,
        name,
        startDate: context.today,
        endDate: addDays(context.today, index),
        weather: 'mild',
        occasionIds: [pickId(data.occasions, index)],
      },
      context,
    ),
  packItems: (data, { index }, context) =>
    editChecklist(
      data,
      pickId(data.trips, index),
      () => ({ extraItemIds: data.items.slice(0, index).map(({ id }) => id) }),
      context,
    ),
  deleteTrip: (data, { index }) => deleteTrip(data, pickId(data.trips, index)),
  addPairingRule: (data, { newId, index }, context) =>
    addPairingRule(
      data,
      { id: newId, itemIds: [pickId(data.items, index), pickId(data.items, index + 1)] },
      context,
    ),
  deletePairingRule: (data, { index }) => deletePairingRule(data, pickId(data.pairingRules, index)),
  changeLayout: (data, { index }) => updateSettings(data, { outfitLayout: LAYOUTS[index % 3] }),
} satisfies Record<string, RandomChange>;

export const changeArbitrary = fc.record({
  changeName: fc.constantFrom(...(Object.keys(CHANGES) as (keyof typeof CHANGES)[])),
  input: inputArbitrary,
});

export function getChange(changeName: keyof typeof CHANGES): RandomChange {
  return CHANGES[changeName];
}

function expectKnownIds(records: Identified[], ids: (string | null)[]): void {
  const knownIds = [null, ...records.map(({ id }) => id)];
  expect(ids.filter((id) => !knownIds.includes(id))).toEqual([]);
}

export function expectInvariants(data: AppData): void {
  const { categories, items, occasions, outfits, trips, wears, pairingRules } = data;
  expect(categories.length).toBeGreaterThan(0);
  for (const records of [categories, occasions]) {
    expect(new Set(records.map(({ name }) => getNameKey(name))).size).toBe(records.length);
  }
  expectKnownIds(
    categories,
    items.map((item) => item.categoryId),
  );
  expectKnownIds(items, [
    ...[...outfits, ...wears, ...pairingRules].flatMap((record) => record.itemIds),
    ...outfits.flatMap((outfit) => outfit.placements.map(({ itemId }) => itemId)),
    ...trips.flatMap((trip) => [...trip.extraItemIds, ...trip.packedItemIds]),
  ]);
  expectKnownIds(occasions, [
    ...outfits.map((outfit) => outfit.occasionId),
    ...trips.flatMap((trip) => trip.occasionIds),
  ]);
  expectKnownIds(
    outfits,
    wears.map((entry) => entry.outfitId),
  );
  expectKnownIds(
    trips,
    wears.map((entry) => entry.tripId),
  );
}
