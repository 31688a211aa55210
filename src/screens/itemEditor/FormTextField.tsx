import { useEffect, useRef, type ReactElement } from 'react';
import type { TextInputInstance, TextInputProps } from 'react-native';
import { TextField } from '../../components/TextField';
import type { ItemTextField } from '../../domain/itemForm';
import type { ItemFormControl } from './useItemForm';

interface Props extends TextInputProps {
  label: string;
  field: ItemTextField;
  control: ItemFormControl;
}

/** A field of the item form. It takes the focus, and so scrolls into view, when it blocks Save. */
export function FormTextField({ field, control, ...inputProps }: Props): ReactElement {
  const { form, errors, focusRequest, update } = control;
  const inputRef = useRef<TextInputInstance>(null);
  useEffect(() => {
    if (focusRequest?.field === field) {
      inputRef.current?.focus();
    }
  }, [focusRequest, field]);
  return (
    <TextField
      ref={inputRef}
      value={form[field] ?? ''}
      error={errors[field]}
      onChangeText={(text) => update({ [field]: text })}
      {...inputProps}
    />
  );
}
