import { logWearToday } from '../../domain/calendar/wearToday';
import { useUndoableCommit } from './useUndoableCommit';

/** The returned function logs the items as worn today, with Undo, and resolves to true on success. */
export function useLogWear(): (itemIds: string[], outfitId?: string | null) => Promise<boolean> {
  const commit = useUndoableCommit();
  return (itemIds, outfitId = null) =>
    commit(
      (data, context) => logWearToday(data, { itemIds, outfitId }, context),
      'Logged for today',
      'Already logged for today',
    );
}
