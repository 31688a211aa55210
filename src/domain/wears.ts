import type { AppData, ChangeContext } from './appData';
import { findById, indexById, removeWhere, upsertRecord } from './collections';
import type { WearEntry } from './records';

export type WearInput = Pick<WearEntry, 'id' | 'date' | 'status' | 'itemIds'> &
  Partial<Pick<WearEntry, 'outfitId' | 'tripId' | 'note'>>;

/**
 * Creates or updates an entry. An entry after today is always a plan, and an entry that moves to
 * another date leaves its trip. An omitted optional field keeps its value. An entry with no
 * existing item leaves `data` unchanged.
 */
export function saveWear(data: AppData, input: WearInput, { now, today }: ChangeContext): AppData {
  const itemsById = indexById(data.items);
  const itemIds = [...new Set(input.itemIds)].filter((id) => itemsById.has(id));
  if (itemIds.length === 0) {
    return data;
  }
  const existing = findById(data.wears, input.id);
  const {
    outfitId = existing?.outfitId,
    tripId = existing?.date === input.date ? existing.tripId : null,
    note = existing?.note ?? null,
  } = input;
  const entry: WearEntry = {
    id: input.id,
    date: input.date,
    status: input.date > today ? 'planned' : input.status,
    itemIds,
    outfitId: findById(data.outfits, outfitId)?.id ?? null,
    tripId,
    note,
    createdAt: existing?.createdAt ?? now,
    updatedAt: now,
  };
  return { ...data, wears: upsertRecord(data.wears, entry) };
}

export function deleteWear(data: AppData, entryId: string): AppData {
  return { ...data, wears: removeWhere(data.wears, ({ id }) => id === entryId) };
}

/** Changes the date or status of an entry. An unknown `entryId` leaves `data` unchanged. */
export function updateWear(
  data: AppData,
  entryId: string,
  changes: Partial<Pick<WearEntry, 'date' | 'status'>>,
  context: ChangeContext,
): AppData {
  const entry = findById(data.wears, entryId);
  if (!entry) {
    return data;
  }
  const { id, date, status, itemIds } = entry;
  return saveWear(data, { id, date, status, itemIds, ...changes }, context);
}
