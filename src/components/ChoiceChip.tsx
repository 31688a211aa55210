import { memo, type ReactElement } from 'react';
import { Chip } from './Chip';

interface Props {
  /** Null for the choice that filters nothing. */
  id: string | null;
  label: string;
  count?: number;
  isSelected: boolean;
  /** Pass a stable callback: the chip is memoised, so that a choice renders only two chips. */
  onSelect: (id: string | null) => void;
}

export const ChoiceChip = memo(function ChoiceChip({
  id,
  onSelect,
  ...props
}: Props): ReactElement {
  return <Chip role="radio" onPress={() => onSelect(id)} {...props} />;
});
