import type { Change } from '../../domain/appData';
import { revertWears, type WearRevision } from '../../domain/calendar/revision';
import { useCommit, useWriteFeedback } from '../../hooks/useCommit';
import { useAppEnvironment } from '../../hooks/useServices';

/**
 * Like `useCommit`, for a `change` of wear entries only, with Undo in the toast. A change that
 * has no effect shows `unchangedMessage`, or nothing, instead.
 */
export function useUndoableCommit(): (
  change: Change,
  message: string,
  unchangedMessage?: string,
) => Promise<boolean> {
  const { store } = useAppEnvironment();
  const commit = useCommit();
  const reportResult = useWriteFeedback();

  return async (change, message, unchangedMessage) => {
    const revision: WearRevision = { before: [], after: [] };
    const result = await store.getState().commit((data, context) => {
      const changedData = change(data, context);
      revision.before = data.wears;
      revision.after = changedData.wears;
      return changedData;
    });
    if (revision.before === revision.after) {
      return reportResult(result, unchangedMessage);
    }
    return reportResult(result, message, {
      label: 'Undo',
      onPress: () => void commit((data, context) => revertWears(data, revision, context), 'Undone'),
    });
  };
}
