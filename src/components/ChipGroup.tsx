import type { ReactElement } from 'react';
import { Chip } from './Chip';
import { Row } from './layout';
import type { SingleChoiceProps } from './SegmentedControl';

/** Wrapping chips of which one is selected. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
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
