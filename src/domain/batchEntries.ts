import * as v from 'valibot';
import type { AppData, ChangeContext } from './appData';
import { NO_PHOTO } from './itemPhoto';
import { saveItem, type ItemInput } from './items';
import { resolveColour, suggestName, unsavedItemSchema } from './itemSuggestions';
import { MAX_LENGTH } from './limits';
import type { Category } from './records';
import { trimToNull } from './text';
import { validateLength } from './validation';

export const MAX_BATCH_SIZE = 50;

/** One picked photo of a batch import. */
export const batchEntrySchema = v.object({
  ...unsavedItemSchema.entries,
  /** The picker's temporary file. */
  sourceUri: v.string(),
  status: v.picklist(['waiting', 'ready', 'unreadable', 'writeFailed']),
});

export type BatchEntry = v.InferOutput<typeof batchEntrySchema>;

export function createBatchEntry(
  fields: Pick<BatchEntry, 'id' | 'categoryId' | 'sourceUri'>,
): BatchEntry {
  return {
    ...fields,
    name: null,
    colour: null,
    photo: NO_PHOTO,
    detectedColours: [],
    status: 'waiting',
  };
}

export function isReady(entry: BatchEntry): boolean {
  return entry.status === 'ready';
}

export function isWaiting(entry: BatchEntry): boolean {
  return entry.status === 'waiting';
}

export function validateBatchEntry(entry: BatchEntry): Record<'name' | 'colour', string | null> {
  return {
    name: validateLength(entry.name ?? '', MAX_LENGTH.name),
    colour: validateLength(entry.colour ?? '', MAX_LENGTH.colour),
  };
}

/** Returns the item that `entry` becomes. A blank name falls back to the suggested one. */
export function toItemInput(entry: BatchEntry, categories: Category[]): ItemInput {
  return {
    id: entry.id,
    name: trimToNull(entry.name ?? '') ?? suggestName(entry, categories),
    categoryId: entry.categoryId,
    colour: trimToNull(resolveColour(entry)),
    ...entry.photo,
  };
}

export function saveBatchEntries(
  data: AppData,
  entries: BatchEntry[],
  context: ChangeContext,
): AppData {
  return entries.reduce(
    (current, entry) => saveItem(current, toItemInput(entry, data.categories), context),
    data,
  );
}
