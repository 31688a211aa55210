import type { ReactElement } from 'react';
import { MoreActionsButton } from '../../components/overlays/MoreActionsButton';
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
  const packedCount = useAppData((data) => getPackingProgress(data, trip).packedCount);
  const planCount = useAppData(
    (data) => listTripEntries(data.wears, trip).filter(({ status }) => status === 'planned').length,
  );
  const plans = formatCount(planCount, 'planned outfit');

  async function handleDuplicate(): Promise<void> {
    const copyId = generateId();
    if (
      await commit((data, context) => duplicateTrip(data, trip.id, copyId, context), 'Duplicated')
    ) {
      navigation.replace('TripDetail', { tripId: copyId });
    }
  }

  async function handleClearPlans(): Promise<void> {
    const message = `This removes ${plans} from the trip and the calendar.`;
    if (await confirm({ title: 'Clear the outfits?', message, confirmLabel: 'Clear' })) {
      await commit((data) => clearTripPlans(data, trip.id), 'Cleared');
    }
  }

  function handleUntickAll(): void {
    const { packedItemIds, extras } = trip;
    const restoreTicks = (): void => void edit(() => ({ packedItemIds, extras }));
    void edit(clearTicks(), 'Ticks cleared', { label: 'Undo', onPress: restoreTicks });
  }

  async function handleDelete(): Promise<void> {
    const subject = planCount > 0 ? `Its checklist and ${plans} go` : 'Its checklist goes';
    const isConfirmed = await confirm({
      title: `Delete “${trip.name}”?`,
      message: `${subject} too. Your clothes and what you wore stay.`,
      confirmLabel: 'Delete',
    });
    if (isConfirmed) {
      await commit((data) => deleteTrip(data, trip.id), 'Deleted');
    }
  }

  return (
    <MoreActionsButton
      title={trip.name}
      actions={[
        { label: 'Duplicate', icon: 'copy-outline', onPress: () => void handleDuplicate() },
        {
          label: 'Clear outfits',
          icon: 'refresh-outline',
          isDisabled: planCount === 0,
          onPress: () => void handleClearPlans(),
        },
        {
          label: 'Untick everything',
          icon: 'ellipse-outline',
          isDisabled: packedCount === 0,
          onPress: handleUntickAll,
        },
        {
          label: 'Delete',
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => void handleDelete(),
        },
      ]}
    />
  );
}
