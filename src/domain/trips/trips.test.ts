import {
  buildData,
  buildOccasion,
  buildOutfit,
  buildTrip,
  buildWear,
  context,
  TODAY,
} from '../../../test/builders';
import { buildGarment } from '../../../test/wardrobeModel';
import type { AppData } from '../appData';
import type { DateRange } from '../dates';
import { deleteItems, updateItems } from '../items';
import { deleteOccasion } from '../occasions';
import { deleteOutfit } from '../outfits';
import {
  addExtra,
  clearTicks,
  editChecklist,
  getPackingProgress,
  groupChecklist,
  listTripItems,
  toggleItemPacked,
  validateExtra,
} from './checklist';
import {
  deleteTrip,
  duplicateTrip,
  listDroppedPlans,
  listTripDays,
  partitionTrips,
  saveTrip,
  validateTripDates,
} from './trips';

const trip = buildTrip({
  startDate: '2027-01-09',
  endDate: '2027-01-13',
  occasionIds: ['work'],
  extraItemIds: ['Scarf'],
  packedItemIds: ['Tee', 'Scarf'],
  extras: [{ id: 'charger', text: 'Charger', isPacked: true }],
});
const tripId = trip.id;
const data = buildData({
  items: [
    buildGarment('Tee', 'tops', { location: 'Drawer' }),
    buildGarment('Shirt', 'tops'),
    buildGarment('Jeans', 'bottoms', { location: 'drawer' }),
    buildGarment('Scarf', 'accessories', { location: 'Attic' }),
  ],
  occasions: [buildOccasion({ id: 'work' })],
  outfits: [buildOutfit({ id: 'office', itemIds: ['Shirt', 'Jeans'] })],
  trips: [trip],
  wears: [
    buildWear({ id: 'worn', date: '2027-01-09', tripId, itemIds: ['Tee', 'Jeans'] }),
    buildWear({
      id: 'middle',
      date: '2027-01-11',
      status: 'planned',
      tripId,
      itemIds: ['Shirt', 'Jeans'],
      outfitId: 'office',
    }),
    buildWear({ id: 'last', date: '2027-01-13', status: 'planned', tripId, itemIds: ['Tee'] }),
  ],
});

function changeDates(range: Partial<DateRange>): AppData {
  return saveTrip(data, { ...trip, ...range }, context);
}

function mapDatesById({ wears }: AppData): Record<string, string> {
  return Object.fromEntries(wears.map(({ id, date }) => [id, date]));
}

describe('validation', () => {
  it.each([
    ['2027-01-01', null],
    ['2027-03-01', null],
    ['2027-03-02', 'A trip can last up to 60 days (now 61)'],
    ['2026-12-31', "The last day can't be before the first"],
  ])('validates 2027-01-01 to %s', (endDate, expected) => {
    expect(validateTripDates({ startDate: '2027-01-01', endDate })).toBe(expected);
  });

  it('does not save a blank name', () => {
    expect(saveTrip(data, { ...trip, name: '  ' }, context)).toBe(data);
  });
});

describe('changing the dates', () => {
  const movedRange = { startDate: '2027-02-09', endDate: '2027-02-13' };

  it('moves the plans with the trip, and not the worn entries', () => {
    expect(mapDatesById(changeDates(movedRange))).toEqual({
      worn: '2027-01-09',
      middle: '2027-02-11',
      last: '2027-02-13',
    });
  });

  it('detaches a worn entry that the trip no longer covers', () => {
    expect(changeDates(movedRange).wears[0]).toMatchObject({ id: 'worn', tripId: null });
  });

  it('keeps every date when the trip is extended at both ends', () => {
    expect(changeDates({ startDate: '2027-01-07', endDate: '2027-01-15' }).wears).toBe(data.wears);
  });

  it('deletes the plans of the removed days', () => {
    expect(Object.keys(mapDatesById(changeDates({ endDate: '2027-01-12' })))).toEqual([
      'worn',
      'middle',
    ]);
  });

  it('reports the plans that a moved and shortened trip loses', () => {
    const dropped = listDroppedPlans(data.wears, trip, { ...movedRange, endDate: '2027-02-11' });
    expect(dropped.map(({ id }) => id)).toEqual(['last']);
  });
});

it('deletes the plans with the trip and keeps its worn entries', () => {
  expect(deleteTrip(data, tripId).wears).toEqual([{ ...data.wears[0], tripId: null }]);
});

it('lists a trip that ends today as upcoming', () => {
  const trips = [
    buildTrip({ startDate: TODAY, endDate: TODAY }),
    buildTrip({ startDate: '2027-01-01', endDate: '2027-01-09' }),
  ];
  expect(partitionTrips(trips, TODAY)).toEqual({ upcoming: [trips[0]], past: [trips[1]] });
});

describe('duplicateTrip', () => {
  const result = duplicateTrip(data, tripId, 'copy', context);
  const copy = result.trips[1];

  it('starts the copy after the original', () => {
    expect(copy).toMatchObject({
      name: 'Lisbon copy',
      startDate: '2027-01-14',
      endDate: '2027-01-18',
    });
  });

  it('copies every outfit as a plan', () => {
    const statuses = listTripDays(result.wears, copy).map(({ entries }) => entries[0]?.status);
    expect(statuses).toEqual(['planned', undefined, 'planned', undefined, 'planned']);
  });

  it('copies the checklist without ticks', () => {
    expect(getPackingProgress(result, copy)).toEqual({ packedCount: 0, totalCount: 5 });
  });
});

describe('checklist', () => {
  function listGroups(grouping: 'category' | 'location'): [string, string[]][] {
    return groupChecklist(data, trip, grouping).map(({ title, items }) => [
      title,
      items.map(({ id }) => id),
    ]);
  }

  it('lists each item once by category', () => {
    expect(listGroups('category')).toEqual([
      ['Tops', ['Shirt', 'Tee']],
      ['Bottoms', ['Jeans']],
      ['Accessories', ['Scarf']],
    ]);
  });

  it('lists each item once by location, ignoring case', () => {
    expect(listGroups('location')).toEqual([
      ['Attic', ['Scarf']],
      ['drawer', ['Jeans', 'Tee']],
      ['No location', ['Shirt']],
    ]);
  });

  it('counts items and extras in the progress', () => {
    const result = editChecklist(data, tripId, toggleItemPacked('Jeans'), context);
    expect(getPackingProgress(result, result.trips[0])).toEqual({ packedCount: 4, totalCount: 5 });
  });

  it('ignores the tick of an item that left the trip', () => {
    expect(getPackingProgress(data, { ...trip, extraItemIds: [] })).toEqual({
      packedCount: 2,
      totalCount: 4,
    });
  });

  it('clears every tick', () => {
    const result = editChecklist(data, tripId, clearTicks(), context);
    expect(getPackingProgress(result, result.trips[0]).packedCount).toBe(0);
  });

  it.each([
    [' ', 'Type what to pack'],
    ['charger ', 'Already on the list'],
    ['x'.repeat(61), 'Use 60 characters or fewer (now 61)'],
  ])('rejects the extra "%s"', (text, expected) => {
    expect(validateExtra(trip, text)).toBe(expected);
  });

  it('does not add an invalid extra', () => {
    expect(
      editChecklist(data, tripId, addExtra('new', 'Charger'), context).trips[0].extras,
    ).toEqual(trip.extras);
  });
});

describe('a trip stays valid', () => {
  it('when its items are deleted', () => {
    const result = deleteItems(data, ['Tee', 'Scarf']);
    expect(result.trips[0]).toMatchObject({ extraItemIds: [], packedItemIds: [] });
    expect(result.wears.map(({ itemIds }) => itemIds)).toEqual([['Jeans'], ['Shirt', 'Jeans']]);
  });

  it('when an item is archived', () => {
    const archive = { reason: 'sold' as const, date: TODAY, salePrice: null };
    const result = updateItems(data, ['Shirt'], () => ({ archive }), context);
    expect(listTripItems(result, trip)).toContainEqual(
      expect.objectContaining({ id: 'Shirt', archive }),
    );
  });

  it('when the outfit of a day is deleted', () => {
    const { entries } = listTripDays(deleteOutfit(data, 'office').wears, trip)[2];
    expect(entries).toMatchObject([{ outfitId: null, itemIds: ['Shirt', 'Jeans'] }]);
  });

  it('when its occasion is deleted', () => {
    expect(deleteOccasion(data, 'work').trips[0].occasionIds).toEqual([]);
  });
});
