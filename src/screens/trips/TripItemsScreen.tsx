import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { StackHeader } from '../../components/headers';
import { Screen } from '../../components/Screen';
import { findById } from '../../domain/collections';
import { toggleExtraItem } from '../../domain/trips/checklist';
import { listTripEntries } from '../../domain/trips/trips';
import { listDistinctItemIds } from '../../domain/wearHistory';
import { useAppData } from '../../hooks/useAppData';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/routes';
import { ItemPicker } from '../shared/ItemPicker';
import { useChecklistEdit } from './useChecklistEdit';

/** Chooses the extra items of a trip. Each tap is saved at once. */
export function TripItemsScreen({ navigation, route }: ScreenProps<'TripItems'>): ReactElement {
  const { tripId } = route.params;
  const trip = useAppData((data) => findById(data.trips, tripId));
  const wears = useAppData((data) => data.wears);
  const edit = useChecklistEdit(tripId);
  const showToast = useToast();
  const { playHaptic } = useServices();
  const dayItemIds = trip ? listDistinctItemIds(listTripEntries(wears, trip)) : [];

  function toggleItem(itemId: string): void {
    if (dayItemIds.includes(itemId)) {
      showToast('An outfit of this trip needs that item');
      return;
    }
    playHaptic();
    void edit(toggleExtraItem(itemId));
  }

  return (
    <Screen
      header={
        <StackHeader title="Items to pack" onBack={navigation.goBack}>
          <Button label="Done" isCompact onPress={navigation.goBack} />
        </StackHeader>
      }
    >
      <ItemPicker
        selectedIds={[...dayItemIds, ...(trip?.extraItemIds ?? [])]}
        onToggle={toggleItem}
      />
    </Screen>
  );
}
