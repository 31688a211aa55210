import type { ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { suggestLabels, type LabelField } from '../../domain/itemLabels';
import { useAppData } from '../../hooks/useAppData';

interface Props {
  field: LabelField;
  query: string;
  /** Values that are not suggested. */
  excludedValues?: readonly string[];
  onSelect: (value: string) => void;
}

const MAX_SUGGESTIONS = 12;

/** Chips for the values of `field` that are in use and match `query`. */
export function LabelSuggestions({
  field,
  query,
  excludedValues = [query],
  onSelect,
}: Props): ReactElement | null {
  const items = useAppData((data) => data.items);
  const suggestions = suggestLabels(items, field, query)
    .filter((value) => !excludedValues.includes(value))
    .slice(0, MAX_SUGGESTIONS);
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ChipRow extendsIntoGutter>
      {suggestions.map((value) => (
        <Chip key={value} label={value} onPress={() => onSelect(value)} />
      ))}
    </ChipRow>
  );
}
