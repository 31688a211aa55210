import { useMemo, useState, type Dispatch, type SetStateAction } from 'react';
import { groupItemsByCategory } from '../../domain/categories';
import { findById } from '../../domain/collections';
import { filterItems, type ItemFilter } from '../../domain/itemFilter';
import { sortItems } from '../../domain/itemSort';
import type { ClothingItem } from '../../domain/records';
import { searchItems } from '../../domain/search';
import { useAppData } from '../../hooks/useAppData';
import { useUpdateSettings } from '../../hooks/useCommit';

export interface WardrobeQuery {
  /** Undefined for "All". */
  categoryId: string | undefined;
  selectCategory: (categoryId: string | null) => void;
  text: string;
  setText: (text: string) => void;
  filters: ItemFilter[];
  setFilters: Dispatch<SetStateAction<ItemFilter[]>>;
  /** The items that pass the category, filters and search, in the chosen order. */
  results: ClothingItem[];
}

export function useWardrobeQuery(): WardrobeQuery {
  const items = useAppData((data) => data.items);
  const wears = useAppData((data) => data.wears);
  const sort = useAppData((data) => data.settings.itemSort);
  const storedCategoryId = useAppData((data) => data.settings.lastCategoryFilter);
  const updateSettings = useUpdateSettings();
  // Also held here, so that browsing neither waits for the disk nor stops when it is full.
  const [chosenCategoryId, setChosenCategoryId] = useState(storedCategoryId);
  const categoryId = useAppData((data) => findById(data.categories, chosenCategoryId)?.id);
  const [text, setText] = useState('');
  const [filters, setFilters] = useState<ItemFilter[]>([]);

  const sortedItems = useMemo(() => sortItems({ items, wears }, sort), [items, wears, sort]);
  const results = useMemo(() => {
    const categoryItems =
      categoryId === undefined ? sortedItems : groupItemsByCategory(sortedItems).get(categoryId);
    return searchItems(filterItems(categoryItems ?? [], filters), text);
  }, [sortedItems, categoryId, filters, text]);

  function selectCategory(id: string | null): void {
    setChosenCategoryId(id);
    // In a later task, so that the write does not delay the first frame of the results.
    setTimeout(() => updateSettings({ lastCategoryFilter: id }));
  }

  return { categoryId, selectCategory, text, setText, filters, setFilters, results };
}
