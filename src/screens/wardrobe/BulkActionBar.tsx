import { useState, type ReactElement } from 'react';
import { Row } from '../../components/layout';
import { ActionSheet } from '../../components/overlays/ActionSheet';
import { ToolbarButton } from '../../components/ToolbarButton';
import { updateItems, type ItemChanges } from '../../domain/items';
import type { ClothingItem } from '../../domain/records';
import { formatCount } from '../../domain/text';
import { useCommit } from '../../hooks/useCommit';
import { ArchiveSheet } from '../archive/ArchiveSheet';
import { useItemDeletion } from '../shared/useItemDeletion';
import { BulkEditSheet, type BulkField } from './BulkEditSheet';

interface Props {
  items: ClothingItem[];
  /** Called after an action has been saved. */
  onDone: () => void;
}

export function BulkActionBar({ items, onDone }: Props): ReactElement {
  const commit = useCommit();
  const requestDeletion = useItemDeletion();
  const [sheet, setSheet] = useState<'menu' | 'archive' | BulkField | null>(null);
  const itemIds = items.map(({ id }) => id);
  const isDisabled = items.length === 0;
  const areAllInLaundry = !isDisabled && items.every((item) => item.isInLaundry);
  const closeSheet = (): void => setSheet(null);

  async function applyChanges(getChanges: (item: ClothingItem) => ItemChanges): Promise<boolean> {
    const isSaved = await commit(
      (data, context) => updateItems(data, itemIds, getChanges, context),
      `${formatCount(items.length, 'item')} updated`,
    );
    if (isSaved) {
      onDone();
    }
    return isSaved;
  }

  async function handleDelete(): Promise<void> {
    const outcome = await requestDeletion(items);
    if (outcome === 'deleted') {
      onDone();
    } else if (outcome === 'archiveRequested') {
      setSheet('archive');
    }
  }

  return (
    <Row $gap={0}>
      <ToolbarButton
        icon="create-outline"
        label="Edit"
        isDisabled={isDisabled}
        onPress={() => setSheet('menu')}
      />
      <ToolbarButton
        icon={areAllInLaundry ? 'sparkles-outline' : 'water-outline'}
        label={areAllInLaundry ? 'Clean' : 'Laundry'}
        isDisabled={isDisabled}
        onPress={() => void applyChanges(() => ({ isInLaundry: !areAllInLaundry }))}
      />
      <ToolbarButton
        icon="archive-outline"
        label="Archive"
        isDisabled={isDisabled}
        onPress={() => setSheet('archive')}
      />
      <ToolbarButton
        icon="trash-outline"
        label="Delete"
        colour="error"
        isDisabled={isDisabled}
        onPress={() => void handleDelete()}
      />
      {sheet === 'menu' && (
        <ActionSheet
          title={`Edit ${formatCount(items.length, 'item')}`}
          onClose={closeSheet}
          actions={[
            {
              icon: 'shirt-outline',
              label: 'Change category',
              onPress: () => setSheet('category'),
            },
            { icon: 'pricetag-outline', label: 'Add a tag', onPress: () => setSheet('tag') },
            { icon: 'leaf-outline', label: 'Set seasons', onPress: () => setSheet('seasons') },
            { icon: 'cube-outline', label: 'Set location', onPress: () => setSheet('location') },
          ]}
        />
      )}
      {sheet === 'archive' && (
        <ArchiveSheet itemIds={itemIds} onArchived={onDone} onClose={closeSheet} />
      )}
      {sheet !== null && sheet !== 'menu' && sheet !== 'archive' && (
        <BulkEditSheet field={sheet} onApply={applyChanges} onClose={closeSheet} />
      )}
    </Row>
  );
}
