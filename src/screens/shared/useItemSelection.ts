import { useState } from 'react';
import { toggleValue } from '../../domain/collections';
import { MAX_OUTFIT_ITEMS } from '../../domain/limits';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';

interface ItemSelection {
  itemIds: string[];
  setItemIds: (itemIds: string[]) => void;
  /** Refuses, with a toast, an item beyond the size limit of an outfit. */
  toggleItem: (itemId: string) => void;
}

export function useItemSelection(initialIds: string[]): ItemSelection {
  const [itemIds, setItemIds] = useState(initialIds);
  const { playHaptic } = useServices();
  const showToast = useToast();

  function toggleItem(itemId: string): void {
    const nextIds = toggleValue(itemIds, itemId);
    if (nextIds.length > MAX_OUTFIT_ITEMS) {
      showToast(`Outfits can hold up to ${MAX_OUTFIT_ITEMS} items`);
      return;
    }
    playHaptic();
    setItemIds(nextIds);
  }

  return { itemIds, setItemIds, toggleItem };
}
