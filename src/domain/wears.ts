import type { AppData, ChangeContext } from './appData';
import { findById, indexById, removeWhere, upsertRecord } from './collections';
import type { WearEntry } from './records';

export type WearInput = Pick<WearEntry, 'id' | 'date' | 'status' | 'itemIds'> &
  Partial<Pick<WearEntry, 'outfitId' | 'tripId' | 'note'>>;

/**
 * Creates or updates an entry. An entry after today is always a plan, and an entry that moves to
 * another date leaves its trip. An entry with no existing item leaves `data` unchanged.
 */
export function saveWear(data: AppData, input: WearInput, { now, today }: ChangeContext): AppData {
  const itemsById = indexById(data.items);
  const itemIds = [...new Set(input.itemIds)].filter((id) => itemsById.has(id));
  if (itemIds.length === 0) {
    return data;
  }
  const existing = findById(data.wears, input.id);
  const entry: WearEntry = {
    outfitId: null,
    note: null,
    createdAt: now,
    ...existing,
    tripId: existing?.date === input.date ? existing.tripId : null,
    ...input,
    itemIds,
    status: input.date > today ? 'planned' : input.status,
    updatedAt: now,
  };
  return { ...data, wears: upsertRecord(data.wears, entry) };
}

export function deleteWear(data: AppData, entryId: string): AppData {
  return { ...data, wears: removeWhere(data.wears, ({ id }) => id === entryId) };
}
