import { useState, type ReactElement } from 'react';
import { ChipGroup } from '../../components/ChipGroup';
import { Card } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { RowGroup } from '../../components/RowGroup';
import { ScrollBody } from '../../components/ScrollBody';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { groupByKeys } from '../../domain/collections';
import type { Trip } from '../../domain/records';
import { formatCount } from '../../domain/text';
import {
  formatPackingProgress,
  getPackingProgress,
  groupChecklist,
  toggleExtraItem,
  toggleItemPacked,
  type ChecklistGrouping,
} from '../../domain/trips/checklist';
import { listTripEntries } from '../../domain/trips/trips';
import { useAppData } from '../../hooks/useAppData';
import { ChecklistRow } from './ChecklistRow';
import { TripExtras } from './TripExtras';
import { useChecklistEdit } from './useChecklistEdit';

const GROUPING_OPTIONS = [
  { value: 'category', label: 'By category' },
  { value: 'location', label: 'By location' },
] as const;

const CONTENT_STYLE = { gap: 12 };

export function TripChecklist({ trip }: { trip: Trip }): ReactElement {
  const data = useAppData((appData) => appData);
  const edit = useChecklistEdit(trip.id);
  const [grouping, setGrouping] = useState<ChecklistGrouping>('category');
  const groups = groupChecklist(data, trip, grouping);
  const progress = getPackingProgress(data, trip);
  const entriesByItem = groupByKeys(listTripEntries(data.wears, trip), ({ itemIds }) => itemIds);
  const laundryCount = groups
    .flatMap(({ items }) => items)
    .filter((item) => item.isInLaundry && !item.archive).length;

  return (
    <ScrollBody contentContainerStyle={CONTENT_STYLE}>
      {progress.totalCount === 0 ? (
        <Notice
          icon="briefcase-outline"
          message="Nothing to pack yet. Plan the outfits and their items appear here, or add your own below."
        />
      ) : (
        <Card>
          <Text variant="heading" role="heading" aria-live="polite">
            {formatPackingProgress(progress)}
          </Text>
          <ProgressBar label="Packed" fraction={progress.packedCount / progress.totalCount} />
          {laundryCount > 0 && (
            <Notice
              icon="water"
              colour="warning"
              message={`${formatCount(laundryCount, 'item is', 'items are')} in the laundry.`}
            />
          )}
        </Card>
      )}
      {groups.length > 0 && (
        <ChipGroup
          label="Grouping"
          options={GROUPING_OPTIONS}
          value={grouping}
          onChange={setGrouping}
        />
      )}
      {groups.map(({ key, title, items }) => (
        <Section key={key} title={title}>
          <RowGroup>
            {items.map((item) => {
              const outfitCount = entriesByItem.get(item.id)?.length;
              return (
                <ChecklistRow
                  key={item.id}
                  item={item}
                  label={item.name}
                  detail={outfitCount ? `In ${formatCount(outfitCount, 'outfit')}` : 'Extra'}
                  isPacked={trip.packedItemIds.includes(item.id)}
                  onToggle={() => void edit(toggleItemPacked(item.id))}
                  onRemove={outfitCount ? undefined : () => void edit(toggleExtraItem(item.id))}
                />
              );
            })}
          </RowGroup>
        </Section>
      ))}
      <TripExtras trip={trip} />
    </ScrollBody>
  );
}
