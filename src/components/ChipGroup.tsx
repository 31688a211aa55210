import type { ReactElement } from 'react';
import { Chip } from './Chip';
import type { IconName } from './Icon';
import { Row } from './layout';

interface Props<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Wrapping chips of which one is selected. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <Row role="radiogroup" aria-label={label} $wraps>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
