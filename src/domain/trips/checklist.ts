import type { AppData, ChangeContext } from '../appData';
import { sortCategories } from '../categories';
import { groupByKey, removeWhere, resolveIds, toggleValue, updateWhere } from '../collections';
import { listLabels } from '../itemLabels';
import { MAX_LENGTH } from '../limits';
import type { ClothingItem, Trip } from '../records';
import { sortByName } from '../sorting';
import { formatCount, getNameKey } from '../text';
import { validateLength } from '../validation';
import { countTripDays, listTripEntries } from './trips';

export type ChecklistGrouping = 'category' | 'location';

export interface ChecklistGroup {
  key: string;
  title: string;
  items: ClothingItem[];
}

export interface PackingProgress {
  packedCount: number;
  totalCount: number;
}

/** Returns each item of the trip's days and each extra item, once. */
export function listTripItems(data: AppData, trip: Trip): ClothingItem[] {
  const dayItemIds = listTripEntries(data.wears, trip).flatMap((entry) => entry.itemIds);
  return resolveIds(data.items, [...new Set([...dayItemIds, ...trip.extraItemIds])]);
}

/** Returns "7 days, 11 items". */
export function formatTripSummary(data: AppData, trip: Trip): string {
  const itemCount = listTripItems(data, trip).length;
  return `${formatCount(countTripDays(trip), 'day')}, ${formatCount(itemCount, 'item')}`;
}

/** Counts items and free-text extras. The tick of an item that left the trip is ignored. */
export function getPackingProgress(data: AppData, trip: Trip): PackingProgress {
  const ticks = [
    ...listTripItems(data, trip).map(({ id }) => trip.packedItemIds.includes(id)),
    ...trip.extras.map(({ isPacked }) => isPacked),
  ];
  return { packedCount: ticks.filter(Boolean).length, totalCount: ticks.length };
}

export function formatPackingProgress({ packedCount, totalCount }: PackingProgress): string {
  return totalCount > 0 && packedCount === totalCount
    ? 'All packed'
    : `${packedCount} of ${totalCount} packed`;
}

function groupByCategory(data: AppData, items: ClothingItem[]): ChecklistGroup[] {
  const itemsByCategory = groupByKey(items, (item) => item.categoryId);
  return sortCategories(data.categories).map(({ id, name }) => ({
    key: id,
    title: name,
    items: itemsByCategory.get(id) ?? [],
  }));
}

function groupByLocation(items: ClothingItem[]): ChecklistGroup[] {
  const groups = listLabels(items, 'location').map(({ name, itemIds }) => ({
    key: `location:${name}`,
    title: name,
    items: resolveIds(items, itemIds),
  }));
  const unlocatedItems = items.filter((item) => item.location === null);
  return [...groups, { key: 'none', title: 'No location', items: unlocatedItems }];
}

export function groupChecklist(
  data: AppData,
  trip: Trip,
  grouping: ChecklistGrouping,
): ChecklistGroup[] {
  const items = sortByName(listTripItems(data, trip));
  const groups = grouping === 'category' ? groupByCategory(data, items) : groupByLocation(items);
  return groups.filter((group) => group.items.length > 0);
}

/** The parts of a trip that its checklist changes. */
export type ChecklistEdit = (
  trip: Trip,
) => Partial<Pick<Trip, 'extraItemIds' | 'packedItemIds' | 'extras'>>;

export function editChecklist(
  data: AppData,
  tripId: string,
  edit: ChecklistEdit,
  { now }: ChangeContext,
): AppData {
  const trips = updateWhere(
    data.trips,
    ({ id }) => id === tripId,
    (trip) => ({ ...trip, ...edit(trip), updatedAt: now }),
  );
  return { ...data, trips };
}

export function toggleItemPacked(itemId: string): ChecklistEdit {
  return (trip) => ({ packedItemIds: toggleValue(trip.packedItemIds, itemId) });
}

export function toggleExtraItem(itemId: string): ChecklistEdit {
  return (trip) => ({ extraItemIds: toggleValue(trip.extraItemIds, itemId) });
}

/** Returns the message for the user, or null when `text` can be added to the trip's extras. */
export function validateExtra(trip: Trip, text: string): string | null {
  if (text.trim() === '') {
    return 'Type what to pack';
  }
  const isListed = trip.extras.some((extra) => getNameKey(extra.text) === getNameKey(text));
  return isListed ? 'Already on the list' : validateLength(text, MAX_LENGTH.name);
}

/** Invalid `text` leaves the extras unchanged. */
export function addExtra(id: string, text: string): ChecklistEdit {
  const extra = { id, text: text.trim(), isPacked: false };
  return (trip) => (validateExtra(trip, text) ? {} : { extras: [...trip.extras, extra] });
}

export function toggleExtraPacked(extraId: string): ChecklistEdit {
  return (trip) => ({
    extras: updateWhere(
      trip.extras,
      ({ id }) => id === extraId,
      (extra) => ({ ...extra, isPacked: !extra.isPacked }),
    ),
  });
}

export function removeExtra(extraId: string): ChecklistEdit {
  return (trip) => ({ extras: removeWhere(trip.extras, ({ id }) => id === extraId) });
}

export function clearTicks(): ChecklistEdit {
  return (trip) => ({
    packedItemIds: [],
    extras: trip.extras.map((extra) => ({ ...extra, isPacked: false })),
  });
}
