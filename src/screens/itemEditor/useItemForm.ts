import { useState } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import {
  BASIC_TEXT_FIELDS,
  DETAIL_TEXT_FIELDS,
  hasFormChanged,
  validateItemForm,
  type ItemForm,
  type ItemFormErrors,
  type ItemTextField,
} from '../../domain/itemForm';
import { useAppData } from '../../hooks/useAppData';

export interface ItemFormControl {
  form: ItemForm;
  /** Asynchronous work reads the current values from here, not from the `form` of its render. */
  store: StoreApi<ItemForm>;
  update: (changes: Partial<ItemForm>) => void;
  isDirty: boolean;
  /** Empty until `validate` has failed once; from then on they follow the typing. */
  errors: ItemFormErrors;
  /** The first invalid field. Each failed `validate` creates a new object. */
  focusRequest: { field: ItemTextField } | null;
  validate: () => boolean;
}

export function useItemForm(
  createInitialForm: () => ItemForm,
  recoveredForm: ItemForm | undefined,
): ItemFormControl {
  const categories = useAppData((data) => data.categories);
  const [initialForm] = useState(createInitialForm);
  const [store] = useState(() => createStore(() => recoveredForm ?? initialForm));
  const [focusRequest, setFocusRequest] = useState<ItemFormControl['focusRequest']>(null);
  const form = useStore(store);

  function validate(): boolean {
    const errors = validateItemForm(store.getState(), categories);
    const field = [...BASIC_TEXT_FIELDS, ...DETAIL_TEXT_FIELDS].find((name) => errors[name]);
    setFocusRequest(field ? { field } : null);
    return field === undefined;
  }

  return {
    form,
    store,
    update: store.setState,
    isDirty: hasFormChanged(form, initialForm),
    errors: focusRequest ? validateItemForm(form, categories) : {},
    focusRequest,
    validate,
  };
}
