import { sortCategories } from '../../../domain/categories';
import { findById } from '../../../domain/collections';
import { useAppData } from '../../../hooks/useAppData';

/** Returns `requestedId` when that category exists, otherwise the id of the first category. */
export function useInitialCategoryId(requestedId: string | undefined): string {
  return useAppData(
    ({ categories }) => (findById(categories, requestedId) ?? sortCategories(categories)[0]).id,
  );
}
