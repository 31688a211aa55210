import { memo, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { ColourDot } from '../../components/ColourDot';
import { Field } from '../../components/Field';
import { Fill, Row } from '../../components/layout';
import { Sheet } from '../../components/overlays/Sheet';
import {
  getFilterLabel,
  hasFilter,
  listFilterGroups,
  toggleFilter,
  type ItemFilter,
} from '../../domain/itemFilter';
import { ITEM_SORT_LABELS, sortNewestFirst } from '../../domain/itemSort';
import { ITEM_SORTS } from '../../domain/records';
import { formatCount } from '../../domain/text';
import { useAppData } from '../../hooks/useAppData';
import { useUpdateSettings } from '../../hooks/useCommit';
import type { WardrobeQuery } from './useWardrobeQuery';

interface Props {
  query: WardrobeQuery;
  onClose: () => void;
}

const SORT_OPTIONS = ITEM_SORTS.map((value) => ({ value, label: ITEM_SORT_LABELS[value] }));

export function FilterSheet({ query, onClose }: Props): ReactElement {
  const { filters, setFilters, results } = query;
  const sort = useAppData((data) => data.settings.itemSort);
  const groups = useAppData((data) => listFilterGroups(sortNewestFirst(data.items)));
  const updateSettings = useUpdateSettings();
  return (
    <Sheet
      title="Filter and sort"
      onClose={onClose}
      footer={
        <Row>
          <Button
            label="Clear"
            variant="secondary"
            isDisabled={filters.length === 0}
            onPress={() => setFilters([])}
          />
          <Fill>
            <Button label={`Show ${formatCount(results.length, 'item')}`} onPress={onClose} />
          </Fill>
        </Row>
      }
    >
      <Field label="Sort by">
        <ChipGroup
          label="Sort order"
          options={SORT_OPTIONS}
          value={sort}
          onChange={(itemSort) => updateSettings({ itemSort })}
        />
      </Field>
      {groups.map(({ title, options }) => (
        <Field key={title} label={title}>
          <Row $wraps>
            {options.map((option) => (
              <FilterChip
                key={option.value}
                filter={option}
                isSelected={hasFilter(filters, option)}
                setFilters={setFilters}
              />
            ))}
          </Row>
        </Field>
      ))}
    </Sheet>
  );
}

interface FilterChipProps extends Pick<WardrobeQuery, 'setFilters'> {
  filter: ItemFilter;
  isSelected: boolean;
}

const FilterChip = memo(function FilterChip({
  filter,
  isSelected,
  setFilters,
}: FilterChipProps): ReactElement {
  return (
    <Chip
      role="checkbox"
      label={getFilterLabel(filter)}
      leading={filter.field === 'colour' && <ColourDot colour={filter.value} size={14} />}
      isSelected={isSelected}
      onPress={() => setFilters((filters) => toggleFilter(filters, filter))}
    />
  );
});
