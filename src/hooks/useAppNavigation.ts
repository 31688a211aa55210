import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { AppNavigation } from '../navigation/routes';

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** Returns a stable callback for `ItemTile`. It pushes, because one item can link to another. */
export function useOpenItem(): (itemId: string) => void {
  const navigation = useAppNavigation();
  return useCallback(
    (itemId) => {
      // The second tap of a double tap arrives after this screen has lost focus.
      if (navigation.isFocused()) {
        navigation.dispatch(StackActions.push('ItemDetail', { itemId }));
      }
    },
    [navigation],
  );
}

/** Returns a stable callback for `OutfitTile`. */
export function useOpenOutfit(): (outfitId: string) => void {
  const navigation = useAppNavigation();
  return useCallback((outfitId) => navigation.navigate('OutfitDetail', { outfitId }), [navigation]);
}
