/** One-tap logging, which reuses an entry of today where it can. */
import type { AppData, ChangeContext } from '../appData';
import { hasSameIds } from '../collections';
import { MAX_OUTFIT_ITEMS } from '../limits';
import type { WearEntry } from '../records';
import { listEntriesOn, listWornEntriesOn } from '../wearHistory';
import { saveWear } from '../wears';
import type { WearSelection } from './selection';

function isSingleItem({ itemIds, outfitId }: WearSelection): boolean {
  return itemIds.length === 1 && outfitId === null;
}

function acceptsSingleItem({ outfitId, tripId, note, itemIds }: WearEntry): boolean {
  return outfitId === null && tripId === null && note === null && itemIds.length < MAX_OUTFIT_ITEMS;
}

/** Returns the worn entry of `date` that already records `selection`. */
export function findLoggedEntry(
  wears: WearEntry[],
  selection: WearSelection,
  date: string,
): WearEntry | undefined {
  const { itemIds, outfitId } = selection;
  return listWornEntriesOn(wears, date).find((entry) =>
    isSingleItem(selection)
      ? entry.itemIds.includes(itemIds[0])
      : hasSameIds(entry.itemIds, itemIds) && (outfitId === null || entry.outfitId === outfitId),
  );
}

/**
 * Logs `selection` as worn today. A plan or wear of today with the same items is updated. A single
 * item joins today's last entry of loose items that has no note. Otherwise an entry is created.
 */
export function logWearToday(
  data: AppData,
  selection: WearSelection,
  context: ChangeContext,
): AppData {
  const { today } = context;
  if (findLoggedEntry(data.wears, selection, today)) {
    return data;
  }
  const sameEntry = listEntriesOn(data.wears, today).find((entry) =>
    hasSameIds(entry.itemIds, selection.itemIds),
  );
  const looseEntry = isSingleItem(selection)
    ? listWornEntriesOn(data.wears, today).findLast(acceptsSingleItem)
    : undefined;
  const existing = sameEntry ?? looseEntry;
  return saveWear(
    data,
    {
      id: existing?.id ?? context.generateId(),
      date: today,
      status: 'worn',
      itemIds: [...(existing?.itemIds ?? []), ...selection.itemIds],
      outfitId: selection.outfitId ?? existing?.outfitId,
    },
    context,
  );
}
