/** Brands, sizes, tags and locations: free text on items, listed and renamed by value. */
import type { AppData, ChangeContext } from './appData';
import { memoiseByIdentity } from './collections';
import { updateItems } from './items';
import type { ClothingItem } from './records';
import { searchRecords } from './search';
import { compareNames, findByName, foldText, getNameKey } from './text';

export type LabelField = 'brand' | 'size' | 'tags' | 'location';
export type ManagedLabelField = 'tags' | 'location';

export interface LabelUsage {
  name: string;
  itemIds: string[];
}

function createLabelIndex(field: LabelField): (items: ClothingItem[]) => LabelUsage[] {
  return memoiseByIdentity((items: ClothingItem[]) => {
    const usageByKey = new Map<string, LabelUsage>();
    const usageByName = new Map<string, LabelUsage>();
    for (const item of items) {
      const value = item[field] ?? [];
      for (const name of typeof value === 'string' ? [value] : value) {
        let usage = usageByName.get(name);
        if (!usage) {
          const key = getNameKey(name);
          usage = usageByKey.get(key) ?? { name, itemIds: [] };
          usageByKey.set(key, usage);
          usageByName.set(name, usage);
        }
        usage.itemIds.push(item.id);
      }
    }
    return [...usageByKey.values()].sort((first, second) => compareNames(first.name, second.name));
  });
}

const LABEL_INDEXES = {
  brand: createLabelIndex('brand'),
  size: createLabelIndex('size'),
  tags: createLabelIndex('tags'),
  location: createLabelIndex('location'),
};

/** Returns the values of `field` in use, by name. Values that differ only in case are one. */
export function listLabels(items: ClothingItem[], field: LabelField): LabelUsage[] {
  return LABEL_INDEXES[field](items);
}

function findLabel(items: ClothingItem[], field: LabelField, name: string): LabelUsage | undefined {
  return findByName(listLabels(items, field), name);
}

/** Returns the spelling of `text` that is already in use, otherwise `text` trimmed. */
export function resolveLabel(items: ClothingItem[], field: LabelField, text: string): string {
  return findLabel(items, field, text)?.name ?? text.trim();
}

/** Returns the values of `field` that match `query`, most used first. */
export function suggestLabels(items: ClothingItem[], field: LabelField, query: string): string[] {
  return [...searchRecords(listLabels(items, field), query, ({ name }) => foldText(name))]
    .sort((first, second) => second.itemIds.length - first.itemIds.length)
    .map(({ name }) => name);
}

export function addTag(tags: string[], tag: string): string[] {
  const key = getNameKey(tag);
  return tags.some((existing) => getNameKey(existing) === key) ? tags : [...tags, tag];
}

/** Replaces `name` with `replacement` on every item; a null `replacement` deletes the label. */
export function replaceLabel(
  data: AppData,
  field: ManagedLabelField,
  name: string,
  replacement: string | null,
  context: ChangeContext,
): AppData {
  const key = getNameKey(name);
  const replaceTag = (tags: string[]): string[] =>
    tags
      .map((tag) => (getNameKey(tag) === key ? replacement : tag))
      .filter((tag) => tag !== null)
      .reduce(addTag, []);
  return updateItems(
    data,
    findLabel(data.items, field, name)?.itemIds ?? [],
    (item) => (field === 'tags' ? { tags: replaceTag(item.tags) } : { location: replacement }),
    context,
  );
}
