import { useState } from 'react';
import type { AppData } from '../../domain/appData';
import { findById, resolveIds } from '../../domain/collections';
import {
  validateOutfitForm,
  type OutfitForm,
  type OutfitFormErrors,
} from '../../domain/outfitForm';
import type { OutfitInput } from '../../domain/outfits';
import { useAppEnvironment } from '../../hooks/useServices';
import type { StackParamList } from '../../navigation/routes';
import { useItemSelection } from '../shared/useItemSelection';

type BuilderParams = NonNullable<StackParamList['OutfitBuilder']>;

interface OutfitDraft {
  input: OutfitInput;
  errors: OutfitFormErrors;
  isDirty: boolean;
  toggleItem: (itemId: string) => void;
  changeField: (field: keyof OutfitForm, text: string) => void;
  /** Shows the errors and returns them. */
  validate: () => OutfitFormErrors;
}

function createInitialInput(data: AppData, params: BuilderParams, newId: string): OutfitInput {
  const outfit = findById(data.outfits, params.outfitId);
  return {
    id: outfit?.id ?? newId,
    name: outfit?.name ?? '',
    itemIds: resolveIds(data.items, outfit?.itemIds ?? params.itemIds ?? []).map(({ id }) => id),
    occasionName: findById(data.occasions, outfit?.occasionId ?? params.occasionId)?.name ?? '',
    notes: outfit?.notes ?? '',
  };
}

export function useOutfitDraft(params: BuilderParams): OutfitDraft {
  const { store, services } = useAppEnvironment();
  const [initialInput] = useState(() =>
    createInitialInput(store.getState().data, params, services.generateId()),
  );
  const { itemIds, toggleItem } = useItemSelection(initialInput.itemIds);
  const [changes, setChanges] = useState<Partial<OutfitForm>>({});
  const [errors, setErrors] = useState<OutfitFormErrors>({});
  const input = { ...initialInput, ...changes, itemIds };

  function changeField(field: keyof OutfitForm, text: string): void {
    setChanges((current) => ({ ...current, [field]: text }));
    setErrors((current) => ({ ...current, [field]: null }));
  }

  function validate(): OutfitFormErrors {
    const nextErrors = validateOutfitForm(input);
    setErrors(nextErrors);
    return nextErrors;
  }

  const isDirty = JSON.stringify(input) !== JSON.stringify(initialInput);
  return { input, errors, isDirty, toggleItem, changeField, validate };
}
