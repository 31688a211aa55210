import { useState, type ReactElement } from 'react';
import type { SheetAction } from '../../components/overlays/ActionSheet';
import { MoreActionsButton } from '../../components/overlays/MoreActionsButton';
import type { WearEntry } from '../../domain/records';
import { deleteWear, updateWear } from '../../domain/wears';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useUndoableCommit } from './useUndoableCommit';

/** The "More actions" button of an entry, with its menu and date picker. */
export function WearEntryMenu({ entry, title }: { entry: WearEntry; title: string }): ReactElement {
  const navigation = useAppNavigation();
  const commit = useUndoableCommit();
  const { DatePicker } = useServices();
  const { formatDate } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { id, outfitId } = entry;

  function moveEntry(date: string): void {
    setIsPickerOpen(false);
    if (date !== entry.date) {
      void commit(
        (data, context) => updateWear(data, id, { date }, context),
        `Moved to ${formatDate(date, 'weekdayShort')}`,
      );
    }
  }

  const actions: (SheetAction | false)[] = [
    {
      label: 'Edit',
      icon: 'create-outline',
      onPress: () => navigation.navigate('WearEditor', { date: entry.date, entryId: id }),
    },
    {
      label: 'Move to another day',
      icon: 'calendar-outline',
      onPress: () => setIsPickerOpen(true),
    },
    outfitId !== null && {
      label: 'Open outfit',
      icon: 'grid-outline',
      onPress: () => navigation.navigate('OutfitDetail', { outfitId }),
    },
    {
      label: 'Delete',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => void commit((data) => deleteWear(data, id), 'Deleted'),
    },
  ];

  return (
    <>
      <MoreActionsButton title={title} actions={actions} />
      {isPickerOpen && (
        <DatePicker
          value={entry.date}
          onSelect={moveEntry}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
