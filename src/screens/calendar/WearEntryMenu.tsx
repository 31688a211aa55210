import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { ActionSheet, type SheetAction } from '../../components/overlays/ActionSheet';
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
  const [overlay, setOverlay] = useState<'menu' | 'datePicker' | null>(null);
  const { id, outfitId } = entry;

  function moveEntry(date: string): void {
    setOverlay(null);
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
      onPress: () => setOverlay('datePicker'),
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
      <IconButton
        icon="ellipsis-horizontal"
        label="More actions"
        onPress={() => setOverlay('menu')}
      />
      {overlay === 'menu' && (
        <ActionSheet
          title={title}
          actions={actions.filter((action) => action !== false)}
          onClose={() => setOverlay(null)}
        />
      )}
      {overlay === 'datePicker' && (
        <DatePicker value={entry.date} onSelect={moveEntry} onDismiss={() => setOverlay(null)} />
      )}
    </>
  );
}
