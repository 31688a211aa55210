import { useState } from 'react';
import type { ClothingItem } from '../../domain/records';
import { useServices } from '../../hooks/useServices';
import { useStableCallback } from '../../hooks/useStableCallback';

export interface BulkSelection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  /** Only those that pass the filters: an action never reaches an item that is not listed. */
  selectedItems: ClothingItem[];
  /** Starts selection mode if needed. Its identity is stable. */
  toggleItem: (itemId: string) => void;
  selectItems: (items: ClothingItem[]) => void;
  endSelection: () => void;
}

export function useBulkSelection(listedItems: ClothingItem[]): BulkSelection {
  const { playHaptic } = useServices();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);

  const toggleItem = useStableCallback((itemId: string) => {
    playHaptic();
    const nextIds = new Set(selectedIds);
    if (!nextIds.delete(itemId)) {
      nextIds.add(itemId);
    }
    setSelectedIds(nextIds);
  });

  return {
    selectedIds,
    selectedItems: selectedIds ? listedItems.filter(({ id }) => selectedIds.has(id)) : [],
    toggleItem,
    selectItems: (items) => setSelectedIds(new Set(items.map(({ id }) => id))),
    endSelection: () => setSelectedIds(null),
  };
}
