import { useState, type ReactElement } from 'react';
import { FavouriteButton } from '../../components/FavouriteButton';
import { StackHeader } from '../../components/headers';
import { IconButton } from '../../components/IconButton';
import { ActionSheet, type SheetAction } from '../../components/overlays/ActionSheet';
import type { ClothingItem } from '../../domain/records';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useUpdateItems } from '../../hooks/useUpdateItems';
import { ArchiveSheet } from '../archive/ArchiveSheet';
import { useItemDeletion } from '../shared/useItemDeletion';

export function ItemDetailHeader({ item }: { item: ClothingItem }): ReactElement {
  const navigation = useAppNavigation();
  const updateItems = useUpdateItems();
  const requestDeletion = useItemDeletion();
  const [sheet, setSheet] = useState<'menu' | 'archive' | null>(null);
  const closeSheet = (): void => setSheet(null);

  async function handleDelete(): Promise<void> {
    if ((await requestDeletion([item])) === 'archiveRequested') {
      setSheet('archive');
    }
  }

  const archiveAction: SheetAction = {
    icon: 'archive-outline',
    label: 'Archive',
    detail: 'Sold, donated or worn out',
    onPress: () => setSheet('archive'),
  };
  const deleteAction: SheetAction = {
    icon: 'trash-outline',
    label: 'Delete',
    isDestructive: true,
    onPress: () => void handleDelete(),
  };

  return (
    <StackHeader onBack={navigation.goBack}>
      <FavouriteButton
        isFavourite={item.isFavourite}
        onChange={(isFavourite) => void updateItems([item.id], { isFavourite })}
      />
      <IconButton
        icon="create-outline"
        label="Edit"
        onPress={() => navigation.navigate('ItemEditor', { itemId: item.id })}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label="More actions"
        onPress={() => setSheet('menu')}
      />
      {sheet === 'menu' && (
        <ActionSheet
          title={item.name}
          actions={item.archive ? [deleteAction] : [archiveAction, deleteAction]}
          onClose={closeSheet}
        />
      )}
      {sheet === 'archive' && <ArchiveSheet itemIds={[item.id]} onClose={closeSheet} />}
    </StackHeader>
  );
}
