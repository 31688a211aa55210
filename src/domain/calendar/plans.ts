import { addDays, listDates } from '../dates';
import type { WearEntry } from '../records';
import { listWornEntriesOn } from '../wearHistory';
import { matchesSelection, type WearSelection } from './selection';

const RECENT_DAY_COUNT = 7;

/** A plan is due, and asks whether it was worn, from its date onwards. */
export function isDue(entry: WearEntry, today: string): boolean {
  return entry.status === 'planned' && entry.date <= today;
}

/** Returns the due plans, latest date first. */
export function listDuePlans(wears: WearEntry[], today: string): WearEntry[] {
  return wears
    .filter((entry) => isDue(entry, today))
    .sort((first, second) => Date.parse(second.date) - Date.parse(first.date));
}

/** Returns the last date, at most 7 days before `today`, on which `selection` was worn. */
export function findRecentWearDate(
  wears: WearEntry[],
  selection: WearSelection,
  today: string,
): string | null {
  const wasWornOn = (date: string): boolean =>
    listWornEntriesOn(wears, date).some((entry) => matchesSelection(entry, selection));
  return listDates(addDays(today, -RECENT_DAY_COUNT), today).findLast(wasWornOn) ?? null;
}
