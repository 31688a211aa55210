import type { AppData, ChangeContext } from '../appData';
import { findById } from '../collections';
import { createOccasionMatcher } from '../ideas/history';
import type { Piece } from '../ideas/scoring';
import type { Trip, WearEntry } from '../records';
import { listDayOptions } from './dayOptions';
import { chooseDayOptions, type PackingStyle } from './packingSearch';
import { listTripDays, type TripDay } from './trips';

const PACKED_ITEM_BONUS = 8;
const SHARED_OCCASION_BONUS = 4;

/** Returns true for a day that "Pack for me" fills. */
function isOpenDay({ date, entries }: TripDay, today: string): boolean {
  return entries.length === 0 && date >= today;
}

export function countOpenDays(wears: WearEntry[], trip: Trip, today: string): number {
  return listTripDays(wears, trip).filter((day) => isOpenDay(day, today)).length;
}

function listItemIds(day: TripDay | undefined): string[] {
  return day?.entries.flatMap((entry) => entry.itemIds) ?? [];
}

function countWears(trip: Trip, days: TripDay[]): Map<string, number> {
  const wearCounts = new Map(trip.extraItemIds.map((id) => [id, 0]));
  for (const id of days.flatMap(listItemIds)) {
    wearCounts.set(id, (wearCounts.get(id) ?? 0) + 1);
  }
  return wearCounts;
}

/**
 * Plans an outfit for each open day of the trip. The open days take the trip's occasions in turn.
 * A day stays empty when the wardrobe has no outfit for it.
 */
export function packTrip(
  data: AppData,
  tripId: string,
  style: PackingStyle,
  { now, today, generateId }: ChangeContext,
): AppData {
  const trip = findById(data.trips, tripId);
  if (!trip) {
    return data;
  }
  const days = listTripDays(data.wears, trip);
  const openIndexes = days.flatMap((day, index) => (isOpenDay(day, today) ? [index] : []));
  const wearCounts = countWears(trip, days);
  const occasionIds = trip.occasionIds.length > 0 ? trip.occasionIds : [null];
  const occasionMatchers = trip.occasionIds.map((id) => createOccasionMatcher(data, id));
  const getReuseBonus = ({ item }: Piece): number =>
    (wearCounts.has(item.id) ? PACKED_ITEM_BONUS : 0) +
    SHARED_OCCASION_BONUS * occasionMatchers.filter((matches) => matches(item)).length;
  const optionsByOccasion = occasionIds
    .slice(0, openIndexes.length)
    .map((occasionId) => listDayOptions(data, { trip, today, occasionId, getReuseBonus }));

  const openDays = openIndexes.map((dayIndex, openIndex) => ({
    options: optionsByOccasion[openIndex % optionsByOccasion.length],
    adjacentItemIds: [...listItemIds(days[dayIndex - 1]), ...listItemIds(days[dayIndex + 1])],
    followsOpenDay: openIndexes[openIndex - 1] === dayIndex - 1,
  }));
  const plans = chooseDayOptions(openDays, wearCounts, style).flatMap((option, openIndex) => {
    if (!option) {
      return [];
    }
    const plan: WearEntry = {
      id: generateId(),
      date: days[openIndexes[openIndex]].date,
      status: 'planned',
      itemIds: option.pieces.map(({ item }) => item.id),
      outfitId: option.outfitId,
      tripId,
      note: null,
      createdAt: now,
      updatedAt: now,
    };
    return [plan];
  });
  return plans.length > 0 ? { ...data, wears: [...data.wears, ...plans] } : data;
}
