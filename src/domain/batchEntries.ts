import * as v from 'valibot';
import type { AppData, ChangeContext } from './appData';
import { findById } from './collections';
import { NO_PHOTO } from './itemPhoto';
import { saveItem } from './items';
import { resolveColour, suggestName, unsavedItemSchema } from './itemSuggestions';
import type { Category } from './records';
import { trimToNull } from './text';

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

/** Returns the typed name, or the suggested name when none is typed. */
export function resolveEntryName(entry: BatchEntry, categories: Category[]): string {
  const categoryName = findById(categories, entry.categoryId)?.name ?? '';
  return trimToNull(entry.name ?? '') ?? suggestName(entry, categoryName);
}

export function saveBatchEntries(
  data: AppData,
  entries: BatchEntry[],
  context: ChangeContext,
): AppData {
  const saveEntry = (current: AppData, entry: BatchEntry): AppData => {
    const input = {
      id: entry.id,
      name: resolveEntryName(entry, data.categories),
      categoryId: entry.categoryId,
      colour: trimToNull(resolveColour(entry)),
      ...entry.photo,
    };
    return saveItem(current, input, context);
  };
  return entries.reduce(saveEntry, data);
}
