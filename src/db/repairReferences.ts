import { createInitialData, type AppData, type ChangeContext } from '../domain/appData';
import { saveCategory } from '../domain/categories';
import { indexById, updateWhere, type Identified } from '../domain/collections';
import { deleteItems } from '../domain/items';
import { deleteOccasion } from '../domain/occasions';
import { deleteOutfit } from '../domain/outfits';
import type { ClothingItem } from '../domain/records';
import { findByName } from '../domain/text';

export const RECOVERED_CATEGORY_NAME = 'Recovered';

function findUnknownIds(records: Identified[], idLists: (string | null)[][]): string[] {
  const index = indexById(records);
  const unknownIds = new Set<string>();
  for (const ids of idLists) {
    for (const id of ids) {
      if (id !== null && !index.has(id)) {
        unknownIds.add(id);
      }
    }
  }
  return [...unknownIds];
}

function recoverUncategorisedItems(data: AppData, context: ChangeContext): AppData {
  const categoriesById = indexById(data.categories);
  const isUncategorised = (item: ClothingItem): boolean => !categoriesById.has(item.categoryId);
  if (!data.items.some(isUncategorised)) {
    return data;
  }
  const name = RECOVERED_CATEGORY_NAME;
  const { id, icon } = findByName(data.categories, name) ?? {
    id: context.generateId(),
    icon: 'hanger' as const,
  };
  return {
    ...saveCategory(data, { id, name, icon }, context),
    items: updateWhere(data.items, isUncategorised, (item) => ({ ...item, categoryId: id })),
  };
}

/** Treats a record that is referenced but absent as deleted. */
function removeUnknownIds(data: AppData): AppData {
  const { outfits, wears, trips, pairingRules } = data;
  const itemIds = findUnknownIds(data.items, [
    ...[...outfits, ...wears, ...pairingRules].map((record) => record.itemIds),
    ...trips.map((trip) => [...trip.extraItemIds, ...trip.packedItemIds]),
  ]);
  const occasionIds = findUnknownIds(data.occasions, [
    outfits.map((outfit) => outfit.occasionId),
    ...trips.map((trip) => trip.occasionIds),
  ]);
  const outfitIds = findUnknownIds(outfits, [wears.map((entry) => entry.outfitId)]);
  const tripIds = findUnknownIds(trips, [wears.map((entry) => entry.tripId)]);

  let repaired = itemIds.length > 0 ? deleteItems(data, itemIds) : data;
  repaired = occasionIds.reduce(deleteOccasion, repaired);
  repaired = outfitIds.reduce(deleteOutfit, repaired);
  return {
    ...repaired,
    wears: updateWhere(
      repaired.wears,
      ({ tripId }) => tripId !== null && tripIds.includes(tripId),
      (entry) => ({ ...entry, tripId: null }),
    ),
  };
}

/** Returns `data` with at least one category and no dangling id. Intact arrays keep their identity. */
export function repairReferences(data: AppData, context: ChangeContext): AppData {
  const { categories } = data.categories.length > 0 ? data : createInitialData(context);
  return removeUnknownIds(recoverUncategorisedItems({ ...data, categories }, context));
}
