import * as v from 'valibot';
import { resolveIds } from '../../src/domain/collections';
import { addDays, listDates } from '../../src/domain/dates';
import {
  SEASONS,
  tripSchema,
  wearSchema,
  type ClothingItem,
  type Outfit,
  type Trip,
  type WearEntry,
} from '../../src/domain/records';
import { WEAR_NOTES } from './catalogue';
import { toTimestamp, type SampleContext } from './sampleContext';

const WEAR_PROBABILITY = 0.88;
const MAX_SEASON_ATTEMPTS = 6;
const PLAN_DAY_OFFSETS = [1, 3, 6];
const TRIP_START_OFFSET = 12;
const TRIP_DAY_COUNT = 4;

function createEntry(date: string, outfit: Outfit, { random, today }: SampleContext): WearEntry {
  const timestamp = toTimestamp(date < today ? date : addDays(today, -1));
  return v.parse(wearSchema, {
    id: random.generateId(),
    date,
    status: date < today ? 'worn' : 'planned',
    itemIds: outfit.itemIds,
    outfitId: outfit.id,
    note: random.getBoolean(0.08) ? random.pickValue(WEAR_NOTES) : null,
    createdAt: timestamp,
    updatedAt: timestamp,
  });
}

/** Uses the seasons of the northern hemisphere. */
function isInSeason(items: ClothingItem[], date: string): boolean {
  const monthsSinceMarch = (Number(date.slice(5, 7)) + 9) % 12;
  const season = SEASONS[Math.floor(monthsSinceMarch / 3)];
  return items.every(({ seasons }) => seasons.length === 0 || seasons.includes(season));
}

/** Returns wears on most of the `dayCount` days before today, then plans for the coming week. */
export function generateWears(
  dayCount: number,
  { items, outfits }: { items: ClothingItem[]; outfits: Outfit[] },
  context: SampleContext,
): WearEntry[] {
  const { random, today } = context;
  const oldestFirst = outfits.toSorted((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
  const pastDates = listDates(addDays(today, -dayCount), addDays(today, -1));
  const dates = [
    ...pastDates.filter(() => random.getBoolean(WEAR_PROBABILITY)),
    ...PLAN_DAY_OFFSETS.map((offset) => addDays(today, offset)),
  ];
  const entries: WearEntry[] = [];
  let existingCount = 0;
  for (const date of dates) {
    while (oldestFirst[existingCount]?.createdAt < date) {
      existingCount += 1;
    }
    const attempts = Array.from(
      { length: existingCount > 0 ? MAX_SEASON_ATTEMPTS : 0 },
      () => oldestFirst[random.getInteger(0, existingCount - 1)],
    );
    const outfit = attempts.find(
      ({ id, itemIds }) =>
        id !== entries.at(-1)?.outfitId && isInSeason(resolveIds(items, itemIds), date),
    );
    if (outfit) {
      entries.push(createEntry(date, outfit, context));
    }
  }
  return entries;
}

/** Returns a partly packed trip that starts in twelve days, and the plan for each of its days. */
export function generateTrip(
  outfits: Outfit[],
  context: SampleContext,
): { trip: Trip; entries: WearEntry[] } {
  const { random, today, occasionIds } = context;
  const tripOccasionIds = [occasionIds.Travel, occasionIds.Weekend];
  const tripOutfits = outfits
    .filter(({ occasionId }) => tripOccasionIds.some((id) => id === occasionId))
    .slice(0, TRIP_DAY_COUNT);
  const startDate = addDays(today, TRIP_START_OFFSET);
  const timestamp = toTimestamp(addDays(today, -1));
  const trip = v.parse(tripSchema, {
    id: random.generateId(),
    name: 'Lisbon',
    startDate,
    endDate: addDays(startDate, TRIP_DAY_COUNT - 1),
    weather: 'mild',
    occasionIds: tripOccasionIds,
    packedItemIds: tripOutfits[0].itemIds,
    extras: [
      { id: random.generateId(), text: 'Passport', isPacked: true },
      { id: random.generateId(), text: 'Phone charger', isPacked: false },
    ],
    createdAt: timestamp,
    updatedAt: timestamp,
  });
  const entries = tripOutfits.map((outfit, dayIndex) => ({
    ...createEntry(addDays(startDate, dayIndex), outfit, context),
    tripId: trip.id,
    note: null,
  }));
  return { trip, entries };
}
