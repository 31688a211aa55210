import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { ActionSheet } from '../../components/overlays/ActionSheet';
import type { Trip } from '../../domain/records';
import { formatCount } from '../../domain/text';
import { clearTicks, getPackingProgress } from '../../domain/trips/checklist';
import {
  clearTripPlans,
  deleteTrip,
  duplicateTrip,
  listTripEntries,
} from '../../domain/trips/trips';
import { useAppData } from '../../hooks/useAppData';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommit } from '../../hooks/useCommit';
import { useConfirm } from '../../hooks/useDialog';
import { useServices } from '../../hooks/useServices';
import { useChecklistEdit } from './useChecklistEdit';

export function TripMenu({ trip }: { trip: Trip }): ReactElement {
  const navigation = useAppNavigation();
  const commit = useCommit();
  const edit = useChecklistEdit(trip.id);
  const confirm = useConfirm();
  const { generateId } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const packedCount = useAppData((data) => getPackingProgress(data, trip).packedCount);
  const planCount = useAppData(
    (data) => listTripEntries(data.wears, trip).filter(({ status }) => status === 'planned').length,
  );
  const plans = formatCount(planCount, 'planned outfit');

  async function duplicate(): Promise<void> {
    const copyId = generateId();
    if (
      await commit((data, context) => duplicateTrip(data, trip.id, copyId, context), 'Duplicated')
    ) {
      navigation.replace('TripDetail', { tripId: copyId });
    }
  }

  async function clearPlans(): Promise<void> {
    const message = `This removes ${plans} from the trip and the calendar.`;
    if (await confirm({ title: 'Clear the outfits?', message, confirmLabel: 'Clear' })) {
      await commit((data) => clearTripPlans(data, trip.id), 'Cleared');
    }
  }

  function untickAll(): void {
    const { packedItemIds, extras } = trip;
    const undo = (): void => void edit(() => ({ packedItemIds, extras }));
    void edit(clearTicks(), 'Ticks cleared', { label: 'Undo', onPress: undo });
  }

  async function deleteAfterConfirmation(): Promise<void> {
    const subject = planCount > 0 ? `Its checklist and ${plans} go` : 'Its checklist goes';
    const isConfirmed = await confirm({
      title: `Delete ${trip.name}?`,
      message: `${subject} too. Your clothes and what you wore stay.`,
      confirmLabel: 'Delete',
    });
    if (isConfirmed) {
      await commit((data) => deleteTrip(data, trip.id), 'Deleted');
    }
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More actions" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet
          title={trip.name}
          onClose={() => setIsOpen(false)}
          actions={[
            { label: 'Duplicate', icon: 'copy-outline', onPress: () => void duplicate() },
            {
              label: 'Clear outfits',
              icon: 'refresh-outline',
              isDisabled: planCount === 0,
              onPress: () => void clearPlans(),
            },
            {
              label: 'Untick everything',
              icon: 'ellipse-outline',
              isDisabled: packedCount === 0,
              onPress: untickAll,
            },
            {
              label: 'Delete',
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => void deleteAfterConfirmation(),
            },
          ]}
        />
      )}
    </>
  );
}
