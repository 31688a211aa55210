import type { ToastAction } from '../components/overlays/Toast';
import { updateItems, type ItemChanges } from '../domain/items';
import { useCommit } from './useCommit';

/** The returned function applies `changes` to the items in one write. */
export function useUpdateItems(): (
  itemIds: readonly string[],
  changes: ItemChanges,
  successMessage?: string,
  action?: ToastAction,
) => Promise<boolean> {
  const commit = useCommit();
  return (itemIds, changes, successMessage, action) =>
    commit(
      (data, context) => updateItems(data, itemIds, () => changes, context),
      successMessage,
      action,
    );
}
