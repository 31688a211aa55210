import { useState, type ReactElement } from 'react';
import { FavouriteButton } from '../../components/FavouriteButton';
import { StackHeader } from '../../components/headers';
import { IconButton } from '../../components/IconButton';
import { MoreActionsButton } from '../../components/overlays/MoreActionsButton';
import type { ClothingItem } from '../../domain/records';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useUpdateItems } from '../../hooks/useUpdateItems';
import { ArchiveSheet } from '../archive/ArchiveSheet';
import { useItemDeletion } from '../shared/useItemDeletion';

interface Props {
  item: ClothingItem;
  showsTitle: boolean;
}

export function ItemDetailHeader({ item, showsTitle }: Props): ReactElement {
  const navigation = useAppNavigation();
  const updateItems = useUpdateItems();
  const requestDeletion = useItemDeletion();
  const [isArchiveSheetOpen, setIsArchiveSheetOpen] = useState(false);

  async function handleDelete(): Promise<void> {
    setIsArchiveSheetOpen((await requestDeletion([item])) === 'archiveRequested');
  }

  return (
    <StackHeader title={showsTitle ? item.name : undefined} onBack={navigation.goBack}>
      <FavouriteButton
        isFavourite={item.isFavourite}
        onChange={(isFavourite) => void updateItems([item.id], { isFavourite })}
      />
      <IconButton
        icon="create-outline"
        label="Edit"
        onPress={() => navigation.navigate('ItemEditor', { itemId: item.id })}
      />
      <MoreActionsButton
        title={item.name}
        actions={[
          item.archive === null && {
            icon: 'archive-outline',
            label: 'Archive',
            detail: 'Sold, donated or worn out',
            onPress: () => setIsArchiveSheetOpen(true),
          },
          {
            icon: 'trash-outline',
            label: 'Delete',
            isDestructive: true,
            onPress: () => void handleDelete(),
          },
        ]}
      />
      {isArchiveSheetOpen && (
        <ArchiveSheet itemIds={[item.id]} onClose={() => setIsArchiveSheetOpen(false)} />
      )}
    </StackHeader>
  );
}
