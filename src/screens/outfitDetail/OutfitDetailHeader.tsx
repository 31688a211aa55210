import type { ReactElement } from 'react';
import { FavouriteButton } from '../../components/FavouriteButton';
import { StackHeader } from '../../components/headers';
import { IconButton } from '../../components/IconButton';
import { MoreActionsButton } from '../../components/overlays/MoreActionsButton';
import { addDays } from '../../domain/dates';
import { deleteOutfit, duplicateOutfit, updateOutfit } from '../../domain/outfits';
import type { Outfit } from '../../domain/records';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommit } from '../../hooks/useCommit';
import { useConfirm } from '../../hooks/useDialog';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';

interface Props {
  outfit: Outfit;
  isIncomplete: boolean;
  showsTitle: boolean;
}

export function OutfitDetailHeader({ outfit, isIncomplete, showsTitle }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { generateId } = useServices();
  const commit = useCommit();
  const confirm = useConfirm();
  const today = useToday();
  const outfitId = outfit.id;

  async function handleDuplicate(): Promise<void> {
    const copyId = generateId();
    if (
      await commit(
        (data, context) => duplicateOutfit(data, outfitId, copyId, context),
        'Duplicated',
      )
    ) {
      navigation.replace('OutfitDetail', { outfitId: copyId });
    }
  }

  async function handleDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete “${outfit.name}”?`,
      message: 'Its items stay in your wardrobe, and the days you wore it stay in your calendar.',
      confirmLabel: 'Delete',
    });
    if (isConfirmed) {
      await commit((data) => deleteOutfit(data, outfitId), 'Deleted');
    }
  }

  return (
    <StackHeader title={showsTitle ? outfit.name : undefined} onBack={navigation.goBack}>
      <FavouriteButton
        isFavourite={outfit.isFavourite}
        onChange={(isFavourite) =>
          void commit((data, context) => updateOutfit(data, outfitId, { isFavourite }, context))
        }
      />
      <IconButton
        icon="create-outline"
        label="Edit"
        onPress={() => navigation.navigate('OutfitBuilder', { outfitId })}
      />
      <MoreActionsButton
        title={outfit.name}
        actions={[
          {
            icon: 'calendar-outline',
            label: 'Plan for a day',
            isDisabled: isIncomplete,
            onPress: () => navigation.navigate('WearEditor', { date: addDays(today, 1), outfitId }),
          },
          {
            icon: 'copy-outline',
            label: 'Duplicate',
            isDisabled: isIncomplete,
            onPress: () => void handleDuplicate(),
          },
          {
            icon: 'trash-outline',
            label: 'Delete',
            isDestructive: true,
            onPress: () => void handleDelete(),
          },
        ]}
      />
    </StackHeader>
  );
}
