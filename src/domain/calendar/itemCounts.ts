import { indexById } from '../collections';
import type { ClothingItem } from '../records';

export interface ItemCount {
  item: ClothingItem;
  count: number;
}

/** Counts the occurrences of each id, most frequent first. Ids not in `items` are omitted. */
export function countItems(items: ClothingItem[], itemIds: readonly string[]): ItemCount[] {
  const itemsById = indexById(items);
  const countsById = new Map<string, ItemCount>();
  for (const id of itemIds) {
    const item = itemsById.get(id);
    if (item) {
      countsById.set(id, { item, count: (countsById.get(id)?.count ?? 0) + 1 });
    }
  }
  return [...countsById.values()].sort((first, second) => second.count - first.count);
}
