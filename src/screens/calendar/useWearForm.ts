import { useState } from 'react';
import { createWearForm, type WearForm, type WearTarget } from '../../domain/calendar/wearForm';
import type { Outfit } from '../../domain/records';
import { useAppEnvironment } from '../../hooks/useServices';
import { useItemSelection } from '../shared/useItemSelection';

export type WearFormChanges = Partial<Omit<WearForm, 'id' | 'itemIds'>>;

interface WearFormState {
  form: WearForm;
  isDirty: boolean;
  changeForm: (changes: WearFormChanges) => void;
  toggleItem: (itemId: string) => void;
  /** Replaces the selected items with those of `outfit`. */
  selectOutfit: (outfit: Outfit) => void;
}

export function useWearForm(target: WearTarget): WearFormState {
  const { store, services } = useAppEnvironment();
  const [initialForm] = useState(() =>
    createWearForm(store.getState().data, target, services.generateId()),
  );
  const { itemIds, setItemIds, toggleItem } = useItemSelection(initialForm.itemIds);
  const [changes, setChanges] = useState<WearFormChanges>({});
  const form = { ...initialForm, ...changes, itemIds };

  function changeForm(nextChanges: WearFormChanges): void {
    setChanges((current) => ({ ...current, ...nextChanges }));
  }

  function selectOutfit(outfit: Outfit): void {
    services.playHaptic();
    setItemIds(outfit.itemIds);
    changeForm({ source: { id: outfit.id, itemIds: outfit.itemIds } });
  }

  const isDirty = JSON.stringify(form) !== JSON.stringify(initialForm);
  return { form, isDirty, changeForm, toggleItem, selectOutfit };
}
