import { createContext } from 'react';
import type { Category } from '../../domain/records';

interface ItemImageSources {
  /** Resolves a stored photo path to a URI, or to null when the file is missing. */
  resolveUri: (path: string) => string | null;
  /** The source of each item's icon. */
  categories: Category[];
}

export const ItemImageContext = createContext<ItemImageSources>({
  resolveUri: (path) => path,
  categories: [],
});
