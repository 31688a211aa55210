import type { AppData, ChangeContext } from './appData';
import {
  findById,
  groupByKey,
  memoiseByIdentity,
  removeWhere,
  updateWhere,
  upsertRecord,
} from './collections';
import { GARMENTS, type GarmentIcon, type GarmentRole } from './garments';
import type { Category, ClothingItem } from './records';
import { findByName, formatCount } from './text';

export type CategoryInput = Pick<Category, 'id' | 'name' | 'icon'>;

export const sortCategories = memoiseByIdentity((categories: Category[]): Category[] =>
  [...categories].sort((first, second) => first.sortOrder - second.sortOrder),
);

/** Includes archived items. */
export const groupItemsByCategory = memoiseByIdentity((items: ClothingItem[]) =>
  groupByKey(items, (item) => item.categoryId),
);

export function getItemIcon(
  categories: Category[],
  item: Pick<ClothingItem, 'categoryId'>,
): GarmentIcon {
  return findById(categories, item.categoryId)?.icon ?? 'hanger';
}

export function getItemRole(categories: Category[], item: ClothingItem): GarmentRole {
  return GARMENTS[getItemIcon(categories, item)].role;
}

/** Creates or updates a category. A name that another category has leaves `data` unchanged. */
export function saveCategory(data: AppData, input: CategoryInput, context: ChangeContext): AppData {
  const duplicate = findByName(data.categories, input.name);
  if (duplicate && duplicate.id !== input.id) {
    return data;
  }
  const existing = findById(data.categories, input.id) ?? {
    sortOrder: Math.max(-1, ...data.categories.map(({ sortOrder }) => sortOrder)) + 1,
    isDefault: false,
    createdAt: context.now,
  };
  const category = { ...existing, id: input.id, name: input.name.trim(), icon: input.icon };
  return { ...data, categories: upsertRecord(data.categories, category) };
}

export function reorderCategories(data: AppData, orderedIds: readonly string[]): AppData {
  const categories = updateWhere(
    data.categories,
    ({ id }) => orderedIds.includes(id),
    (category) => ({ ...category, sortOrder: orderedIds.indexOf(category.id) }),
  );
  return { ...data, categories };
}

/** Returns the message that says why the category cannot be deleted, or null when it can. */
export function validateCategoryDeletion(data: AppData, categoryId: string): string | null {
  const items = groupItemsByCategory(data.items).get(categoryId) ?? [];
  if (items.length === 0) {
    return data.categories.length > 1 ? null : 'Keep at least one category';
  }
  const message = `Move or delete its ${items.length} items first`;
  const archivedCount = items.filter((item) => item.archive).length;
  if (archivedCount === 0) {
    return message;
  }
  return archivedCount === items.length
    ? `${message}. It holds only archived items: find them in Settings, under Archive.`
    : `${message}. That includes ${formatCount(archivedCount, 'archived item')}.`;
}

export function deleteCategory(data: AppData, categoryId: string): AppData {
  if (validateCategoryDeletion(data, categoryId) !== null) {
    return data;
  }
  return { ...data, categories: removeWhere(data.categories, ({ id }) => id === categoryId) };
}
