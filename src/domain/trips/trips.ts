/** The outfit of a trip day is a wear entry with the trip's id, so it is also in the calendar. */
import type { AppData, ChangeContext } from '../appData';
import {
  findById,
  groupByKey,
  groupByKeys,
  memoiseByIdentity,
  removeWhere,
  resolveIds,
  updateWhere,
  upsertRecord,
} from '../collections';
import { addDays, countDaysBetween, isInRange, listDates, type DateRange } from '../dates';
import { MAX_LENGTH, MAX_TRIP_DAYS } from '../limits';
import type { Trip, WearEntry } from '../records';
import { createCopyName } from '../text';
import { validateName } from '../validation';

export type TripInput = DateRange & Pick<Trip, 'id' | 'name' | 'weather' | 'occasionIds'>;

export interface TripDay {
  date: string;
  entries: WearEntry[];
}

const groupEntriesByTrip = memoiseByIdentity((wears: WearEntry[]) =>
  groupByKeys(wears, (entry) => (entry.tripId ? [entry.tripId] : [])),
);

export function countTripDays({ startDate, endDate }: DateRange): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export function listTripEntries(wears: WearEntry[], trip: Trip): WearEntry[] {
  const entries = groupEntriesByTrip(wears).get(trip.id) ?? [];
  return entries.filter(({ date }) => isInRange(date, trip));
}

export function listTripDays(wears: WearEntry[], trip: Trip): TripDay[] {
  const entriesByDate = groupByKey(listTripEntries(wears, trip), ({ date }) => date);
  return listDates(trip.startDate, trip.endDate).map((date) => ({
    date,
    entries: entriesByDate.get(date) ?? [],
  }));
}

/** Current and future trips come soonest first, and past trips latest first. */
export function partitionTrips(trips: Trip[], today: string): { upcoming: Trip[]; past: Trip[] } {
  const sorted = [...trips].sort((first, second) =>
    countDaysBetween(second.startDate, first.startDate),
  );
  return {
    upcoming: sorted.filter(({ endDate }) => endDate >= today),
    past: sorted.filter(({ endDate }) => endDate < today).reverse(),
  };
}

/** Returns the message for the user, or null when the dates are valid. */
export function validateTripDates(range: DateRange): string | null {
  const dayCount = countTripDays(range);
  if (dayCount < 1) {
    return "The last day can't be before the first";
  }
  return dayCount > MAX_TRIP_DAYS
    ? `A trip can last up to ${MAX_TRIP_DAYS} days (now ${dayCount})`
    : null;
}

/** Returns 0 when the trip is only extended or shortened, and otherwise how far its start moves. */
function getPlanOffset(previous: DateRange, next: DateRange): number {
  const startOffset = countDaysBetween(previous.startDate, next.startDate);
  const endOffset = countDaysBetween(previous.endDate, next.endDate);
  return startOffset * endOffset > 0 ? startOffset : 0;
}

/** Returns the plans that saving `trip` with `range` deletes. */
export function listDroppedPlans(wears: WearEntry[], trip: Trip, range: DateRange): WearEntry[] {
  const offset = getPlanOffset(trip, range);
  return listTripEntries(wears, trip).filter(
    ({ status, date }) => status === 'planned' && !isInRange(addDays(date, offset), range),
  );
}

/** Deletes the plans that `isReleased` selects, and detaches the worn entries from their trip. */
function detachEntries(wears: WearEntry[], isReleased: (entry: WearEntry) => boolean): WearEntry[] {
  const remaining = removeWhere(wears, (entry) => entry.status === 'planned' && isReleased(entry));
  return updateWhere(remaining, isReleased, (entry) => ({ ...entry, tripId: null }));
}

/** Creates or updates a trip. Its plans move with it. Invalid input leaves `data` unchanged. */
export function saveTrip(data: AppData, input: TripInput, { now }: ChangeContext): AppData {
  if (validateName(input.name) ?? validateTripDates(input)) {
    return data;
  }
  const existing = findById(data.trips, input.id);
  const trip: Trip = {
    extraItemIds: [],
    packedItemIds: [],
    extras: [],
    createdAt: now,
    ...existing,
    ...input,
    name: input.name.trim(),
    occasionIds: resolveIds(data.occasions, input.occasionIds).map(({ id }) => id),
    updatedAt: now,
  };
  const offset = existing ? getPlanOffset(existing, trip) : 0;
  const movedWears = updateWhere(
    data.wears,
    (entry) => offset !== 0 && entry.tripId === trip.id && entry.status === 'planned',
    (entry) => ({ ...entry, date: addDays(entry.date, offset), updatedAt: now }),
  );
  const wears = detachEntries(
    movedWears,
    (entry) => entry.tripId === trip.id && !isInRange(entry.date, trip),
  );
  return { ...data, trips: upsertRecord(data.trips, trip), wears };
}

export function deleteTrip(data: AppData, tripId: string): AppData {
  return {
    ...data,
    trips: removeWhere(data.trips, ({ id }) => id === tripId),
    wears: detachEntries(data.wears, (entry) => entry.tripId === tripId),
  };
}

export function clearTripPlans(data: AppData, tripId: string): AppData {
  const isPlan = (entry: WearEntry): boolean =>
    entry.tripId === tripId && entry.status === 'planned';
  return { ...data, wears: removeWhere(data.wears, isPlan) };
}

/** The copy has no ticks, and starts on the day after the original ends, or tomorrow if later. */
export function duplicateTrip(
  data: AppData,
  tripId: string,
  copyId: string,
  { now, today, generateId }: ChangeContext,
): AppData {
  const original = findById(data.trips, tripId);
  if (!original || findById(data.trips, copyId)) {
    return data;
  }
  const startDate = addDays(original.endDate > today ? original.endDate : today, 1);
  const offset = countDaysBetween(original.startDate, startDate);
  const timestamps = { createdAt: now, updatedAt: now };
  const copy: Trip = {
    ...original,
    ...timestamps,
    id: copyId,
    name: createCopyName(original.name, MAX_LENGTH.name),
    startDate,
    endDate: addDays(original.endDate, offset),
    packedItemIds: [],
    extras: original.extras.map(({ text }) => ({ id: generateId(), text, isPacked: false })),
  };
  const plans = listTripEntries(data.wears, original).map((entry): WearEntry => ({
    ...entry,
    ...timestamps,
    id: generateId(),
    date: addDays(entry.date, offset),
    status: 'planned',
    tripId: copyId,
  }));
  return { ...data, trips: [...data.trips, copy], wears: [...data.wears, ...plans] };
}
