import { getDeletionImpact } from '../../domain/deletionImpact';
import { deleteItems } from '../../domain/items';
import type { ClothingItem } from '../../domain/records';
import { formatCount, joinParts } from '../../domain/text';
import { useCommit } from '../../hooks/useCommit';
import { useDialog } from '../../hooks/useDialog';
import { useAppEnvironment } from '../../hooks/useServices';

type DeletionOutcome = 'deleted' | 'archiveRequested' | 'unchanged';

const DELETE_CHOICE = { label: 'Delete', variant: 'destructive' } as const;
const ARCHIVE_CHOICE = { label: 'Archive instead', variant: 'secondary' } as const;
const CANCEL_CHOICE = { label: 'Cancel', variant: 'secondary' } as const;

/** The returned function warns what goes with the items, and deletes them if the user agrees. */
export function useItemDeletion(): (items: ClothingItem[]) => Promise<DeletionOutcome> {
  const { store } = useAppEnvironment();
  const showDialog = useDialog();
  const commit = useCommit();

  return async (items) => {
    const itemIds = items.map(({ id }) => id);
    const { outfitCount, wearCount } = getDeletionImpact(store.getState().data, itemIds);
    const isSingle = items.length === 1;
    const offersArchive = wearCount > 0 && items.every((item) => item.archive === null);
    const sentences = [
      `${isSingle ? 'It is' : 'They are'} used in ${formatCount(outfitCount, 'outfit')}.`,
      wearCount > 0 && `${formatCount(wearCount, 'wear')} will be deleted too.`,
      offersArchive ? 'Archiving keeps the history.' : "This can't be undone.",
    ];
    const choice = await showDialog({
      title: isSingle ? `Delete “${items[0].name}”?` : `Delete ${items.length} items?`,
      message: joinParts(sentences, ' '),
      choices: [DELETE_CHOICE, ...(offersArchive ? [ARCHIVE_CHOICE] : []), CANCEL_CHOICE],
    });
    if (choice === ARCHIVE_CHOICE.label) {
      return 'archiveRequested';
    }
    const isDeleted =
      choice === DELETE_CHOICE.label &&
      (await commit((data) => deleteItems(data, itemIds), 'Deleted'));
    return isDeleted ? 'deleted' : 'unchanged';
  };
}
