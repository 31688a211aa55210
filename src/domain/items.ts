import type { AppData, ChangeContext } from './appData';
import { findById, memoiseByIdentity, removeWhere, updateWhere, upsertRecord } from './collections';
import { NO_PHOTO } from './itemPhoto';
import type { ClothingItem, Season } from './records';

export type ItemChanges = Partial<Omit<ClothingItem, 'id' | 'createdAt' | 'updatedAt'>>;
export type ItemInput = ItemChanges & Pick<ClothingItem, 'id' | 'name' | 'categoryId'>;

export const SEASON_LABELS: Record<Season, string> = {
  spring: 'Spring',
  summer: 'Summer',
  autumn: 'Autumn',
  winter: 'Winter',
};

export function formatSeasons(seasons: readonly Season[]): string {
  return seasons.map((season) => SEASON_LABELS[season]).join(', ');
}

export function createItem(input: ItemInput, now: string): ClothingItem {
  return {
    colour: null,
    notes: null,
    ...NO_PHOTO,
    brand: null,
    size: null,
    price: null,
    purchaseDate: null,
    seasons: [],
    tags: [],
    location: null,
    isFavourite: false,
    isInLaundry: false,
    archive: null,
    ...input,
    createdAt: now,
    updatedAt: now,
  };
}

/** Creates the item, or updates the fields of `input` when its id exists. */
export function saveItem(data: AppData, input: ItemInput, { now }: ChangeContext): AppData {
  const existing = findById(data.items, input.id);
  const item = existing ? { ...existing, ...input, updatedAt: now } : createItem(input, now);
  return { ...data, items: upsertRecord(data.items, item) };
}

export function updateItems(
  data: AppData,
  itemIds: Iterable<string>,
  getChanges: (item: ClothingItem) => ItemChanges,
  { now }: ChangeContext,
): AppData {
  const ids = new Set(itemIds);
  const items = updateWhere(
    data.items,
    ({ id }) => ids.has(id),
    (item) => ({ ...item, ...getChanges(item), updatedAt: now }),
  );
  return { ...data, items };
}

/** Deletes the items and every reference to them. A wear entry with no item left is deleted. */
export function deleteItems(data: AppData, itemIds: Iterable<string>): AppData {
  const ids = new Set(itemIds);
  const isDeleted = (id: string): boolean => ids.has(id);
  const isAffected = (record: { itemIds: string[] }): boolean => record.itemIds.some(isDeleted);
  return {
    ...data,
    items: removeWhere(data.items, ({ id }) => isDeleted(id)),
    outfits: updateWhere(data.outfits, isAffected, (outfit) => ({
      ...outfit,
      itemIds: removeWhere(outfit.itemIds, isDeleted),
      placements: removeWhere(outfit.placements, ({ itemId }) => isDeleted(itemId)),
    })),
    wears: removeWhere(
      updateWhere(data.wears, isAffected, (entry) => ({
        ...entry,
        itemIds: removeWhere(entry.itemIds, isDeleted),
      })),
      (entry) => entry.itemIds.length === 0,
    ),
    trips: updateWhere(
      data.trips,
      (trip) => trip.extraItemIds.some(isDeleted) || trip.packedItemIds.some(isDeleted),
      (trip) => ({
        ...trip,
        extraItemIds: removeWhere(trip.extraItemIds, isDeleted),
        packedItemIds: removeWhere(trip.packedItemIds, isDeleted),
      }),
    ),
    pairingRules: removeWhere(data.pairingRules, isAffected),
  };
}

/** Returns the items that are not archived. */
export const getActiveItems = memoiseByIdentity((items: ClothingItem[]): ClothingItem[] =>
  items.filter((item) => item.archive === null),
);

export function isAvailable(item: ClothingItem): boolean {
  return item.archive === null && !item.isInLaundry;
}

/** Returns why the item cannot be worn, or null when it can. */
export function getUnavailableLabel(item: ClothingItem): string | null {
  if (item.archive) {
    return 'Archived';
  }
  return item.isInLaundry ? 'In the laundry' : null;
}

/** Returns "White tee: in the laundry" for each item that cannot be worn. */
export function describeUnavailableItems(items: readonly ClothingItem[]): string[] {
  return items.flatMap((item) => {
    const label = getUnavailableLabel(item);
    return label === null ? [] : `${item.name}: ${label.toLowerCase()}`;
  });
}
