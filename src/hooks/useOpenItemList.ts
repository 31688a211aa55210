import type { Identified } from '../domain/collections';
import { useAppNavigation } from './useAppNavigation';

/** The returned function opens a list of `items`, in their order. */
export function useOpenItemList(): (title: string, items: readonly Identified[]) => void {
  const navigation = useAppNavigation();
  return (title, items) =>
    navigation.navigate('ItemList', { title, itemIds: items.map(({ id }) => id) });
}
