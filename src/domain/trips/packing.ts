import type { AppData, ChangeContext } from '../appData';
import { findById } from '../collections';
import type { Piece } from '../ideas/scoring';
import { createOccasionMatcher } from '../ideas/usageHistory';
import type { Trip, WearEntry } from '../records';
import { listDayOptions } from './dayOptions';
import { chooseDayOptions, type PackingStyle } from './packingSearch';
import { listTripDays, type TripDay } from './trips';

const PACKED_ITEM_BONUS = 8;
const SHARED_OCCASION_BONUS = 4;

/** Returns true for a day that "Pack for me" fills. */
function isEmptyDay({ date, entries }: TripDay, today: string): boolean {
  return entries.length === 0 && date >= today;
}

export function countEmptyDays(wears: WearEntry[], trip: Trip, today: string): number {
  return listTripDays(wears, trip).filter((day) => isEmptyDay(day, today)).length;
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
 * Plans an outfit for each empty day of the trip. The empty days take the trip's occasions in turn.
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
  const emptyIndexes = days.flatMap((day, index) => (isEmptyDay(day, today) ? [index] : []));
  const wearCounts = countWears(trip, days);
  const occasionIds = trip.occasionIds.length > 0 ? trip.occasionIds : [null];
  const occasionMatchers = trip.occasionIds.map((id) => createOccasionMatcher(data, id));
  const getReuseBonus = ({ item }: Piece): number =>
    (wearCounts.has(item.id) ? PACKED_ITEM_BONUS : 0) +
    SHARED_OCCASION_BONUS * occasionMatchers.filter((matches) => matches(item)).length;
  const optionsByOccasion = occasionIds
    .slice(0, emptyIndexes.length)
    .map((occasionId) => listDayOptions(data, { trip, today, occasionId, getReuseBonus }));

  const emptyDays = emptyIndexes.map((dayIndex, emptyIndex) => ({
    options: optionsByOccasion[emptyIndex % optionsByOccasion.length],
    adjacentItemIds: [...listItemIds(days[dayIndex - 1]), ...listItemIds(days[dayIndex + 1])],
    followsEmptyDay: emptyIndexes[emptyIndex - 1] === dayIndex - 1,
  }));
  const plans = chooseDayOptions(emptyDays, wearCounts, style).flatMap((option, emptyIndex) => {
    if (!option) {
      return [];
    }
    const plan: WearEntry = {
      id: generateId(),
      date: days[emptyIndexes[emptyIndex]].date,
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
