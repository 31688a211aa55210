import type { ToastAction } from '../../components/overlays/Toast';
import { editChecklist, type ChecklistEdit } from '../../domain/trips/checklist';
import { useCommit } from '../../hooks/useCommit';

/** The returned function writes `edit` to the trip, and takes the other arguments of `commit`. */
export function useChecklistEdit(
  tripId: string,
): (edit: ChecklistEdit, successMessage?: string, action?: ToastAction) => Promise<boolean> {
  const commit = useCommit();
  return (edit, successMessage, action) =>
    commit((data, context) => editChecklist(data, tripId, edit, context), successMessage, action);
}
