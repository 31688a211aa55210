import type { AppData, ChangeContext } from '../appData';
import type { WearEntry } from '../records';
import { deleteWear, saveWear } from '../wears';

/** The entries before and after one change. */
export interface WearRevision {
  before: WearEntry[];
  after: WearEntry[];
}

/** Reverts the entries that `revision` added, changed or deleted, and keeps all other changes. */
export function revertWears(
  data: AppData,
  { before, after }: WearRevision,
  context: ChangeContext,
): AppData {
  const previousIds = new Set(before.map(({ id }) => id));
  const unchangedEntries = new Set(after);
  const withoutAdded = after
    .filter(({ id }) => !previousIds.has(id))
    .reduce((result, { id }) => deleteWear(result, id), data);
  return before
    .filter((entry) => !unchangedEntries.has(entry))
    .reduce((result, entry) => saveWear(result, entry, context), withoutAdded);
}
