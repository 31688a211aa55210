import type { AppData, ChangeContext } from './appData';
import {
  findById,
  groupByKeys,
  memoiseByIdentity,
  removeWhere,
  resolveIds,
  updateWhere,
  upsertRecord,
} from './collections';
import { MAX_LENGTH, MAX_OUTFIT_ITEMS, MIN_OUTFIT_ITEMS } from './limits';
import { ensureOccasion } from './occasions';
import type { CanvasBackground, ClothingItem, Outfit, OutfitSort } from './records';
import { sortByName, sortLatestFirst } from './sorting';
import { createCopyName, findByName, trimToNull } from './text';

export interface OutfitInput {
  id: string;
  name: string;
  itemIds: string[];
  /** Blank for no occasion. */
  occasionName: string;
  notes: string;
}

const DEFAULT_BACKGROUNDS: CanvasBackground[] = ['sand', 'sky', 'mint', 'rose', 'lilac'];

export const groupOutfitsByItem = memoiseByIdentity((outfits: Outfit[]) =>
  groupByKeys(outfits, (outfit) => outfit.itemIds),
);

const OUTFIT_SORTERS: Record<OutfitSort, (outfits: Outfit[]) => Outfit[]> = {
  updated: memoiseByIdentity((outfits) => sortLatestFirst(outfits, (outfit) => outfit.updatedAt)),
  name: memoiseByIdentity((outfits) => sortByName(outfits)),
};

export function sortOutfits(outfits: Outfit[], sort: OutfitSort): Outfit[] {
  return OUTFIT_SORTERS[sort](outfits);
}

export function isIncomplete(outfit: Outfit, items: ClothingItem[]): boolean {
  return resolveIds(items, outfit.itemIds).length < MIN_OUTFIT_ITEMS;
}

export function getOutfitBackground(outfit: Pick<Outfit, 'id' | 'background'>): CanvasBackground {
  const lastCode = outfit.id.charCodeAt(outfit.id.length - 1) || 0;
  return outfit.background ?? DEFAULT_BACKGROUNDS[lastCode % DEFAULT_BACKGROUNDS.length];
}

/** Creates or updates an outfit. An item count outside the limits leaves `data` unchanged. */
export function saveOutfit(data: AppData, input: OutfitInput, context: ChangeContext): AppData {
  const itemIds = resolveIds(data.items, [...new Set(input.itemIds)]).map(({ id }) => id);
  if (itemIds.length < MIN_OUTFIT_ITEMS || itemIds.length > MAX_OUTFIT_ITEMS) {
    return data;
  }
  const { occasions } = ensureOccasion(data, input.occasionName, context);
  const existing = findById(data.outfits, input.id);
  const outfit: Outfit = {
    id: input.id,
    name: input.name.trim(),
    itemIds,
    occasionId: findByName(occasions, input.occasionName)?.id ?? null,
    notes: trimToNull(input.notes),
    createdAt: existing?.createdAt ?? context.now,
    updatedAt: context.now,
    isFavourite: existing?.isFavourite ?? false,
    background: existing?.background ?? null,
    placements: existing?.placements.filter(({ itemId }) => itemIds.includes(itemId)) ?? [],
  };
  return { ...data, occasions, outfits: upsertRecord(data.outfits, outfit) };
}

export function updateOutfit(
  data: AppData,
  outfitId: string,
  changes: Partial<Pick<Outfit, 'itemIds' | 'isFavourite' | 'background' | 'placements'>>,
  { now }: ChangeContext,
): AppData {
  const outfits = updateWhere(
    data.outfits,
    ({ id }) => id === outfitId,
    (outfit) => ({ ...outfit, ...changes, updatedAt: now }),
  );
  return { ...data, outfits };
}

export function duplicateOutfit(
  data: AppData,
  outfitId: string,
  copyId: string,
  { now }: ChangeContext,
): AppData {
  const original = findById(data.outfits, outfitId);
  if (!original || isIncomplete(original, data.items)) {
    return data;
  }
  const copy = {
    ...original,
    id: copyId,
    name: createCopyName(original.name, MAX_LENGTH.name),
    background: getOutfitBackground(original),
    createdAt: now,
    updatedAt: now,
  };
  return { ...data, outfits: upsertRecord(data.outfits, copy) };
}

/** Wear entries of the outfit keep their own item ids. */
export function deleteOutfit(data: AppData, outfitId: string): AppData {
  return {
    ...data,
    outfits: removeWhere(data.outfits, ({ id }) => id === outfitId),
    wears: updateWhere(
      data.wears,
      (entry) => entry.outfitId === outfitId,
      (entry) => ({ ...entry, outfitId: null }),
    ),
  };
}
