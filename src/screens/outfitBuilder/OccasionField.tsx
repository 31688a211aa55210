import { useState, type ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { Field } from '../../components/Field';
import { Column } from '../../components/layout';
import { TextField } from '../../components/TextField';
import { sortOccasions } from '../../domain/occasions';
import { findByName } from '../../domain/text';
import { useAppData } from '../../hooks/useAppData';

interface Props {
  name: string;
  error?: string | null;
  onChange: (name: string) => void;
}

/** Chips for the existing occasions, and a text field for a new one. */
export function OccasionField({ name, error, onChange }: Props): ReactElement {
  const occasions = useAppData((data) => sortOccasions(data.occasions));
  const [isTyping, setIsTyping] = useState(occasions.length === 0);
  const selectedId = findByName(occasions, name)?.id;

  const chips = occasions.map((occasion) => (
    <Chip
      key={occasion.id}
      role="radio"
      label={occasion.name}
      isSelected={occasion.id === selectedId}
      onPress={() => onChange(occasion.id === selectedId ? '' : occasion.name)}
    />
  ));

  function startTyping(): void {
    onChange('');
    setIsTyping(true);
  }

  if (isTyping) {
    return (
      <Column $gap={2}>
        <TextField
          label="Occasion"
          placeholder="Work, weekend, wedding…"
          value={name}
          error={error}
          autoFocus={occasions.length > 0}
          returnKeyType="done"
          onChangeText={onChange}
        />
        {chips.length > 0 && <ChipRow extendsIntoGutter>{chips}</ChipRow>}
      </Column>
    );
  }
  return (
    <Field label="Occasion">
      <ChipRow extendsIntoGutter>
        <Chip icon="add" label="New" accessibleName="New occasion" onPress={startTyping} />
        {chips}
      </ChipRow>
    </Field>
  );
}
