import type { ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { Text } from '../../components/Text';
import { getFilterLabel, toggleFilter } from '../../domain/itemFilter';
import { formatCount } from '../../domain/text';
import type { WardrobeQuery } from './useWardrobeQuery';

export function ActiveFilters({ query }: { query: WardrobeQuery }): ReactElement | null {
  const { filters, setFilters, results } = query;
  if (filters.length === 0) {
    return null;
  }
  return (
    <ChipRow>
      <Text variant="label" colour="textMuted" aria-live="polite">
        {formatCount(results.length, 'result')}
      </Text>
      {filters.map((filter) => (
        <Chip
          key={`${filter.field} ${filter.value}`}
          label={getFilterLabel(filter)}
          accessibleName={`Remove filter ${getFilterLabel(filter)}`}
          trailingIcon="close"
          onPress={() => setFilters(toggleFilter(filters, filter))}
        />
      ))}
    </ChipRow>
  );
}
