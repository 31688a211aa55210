import * as fc from 'fast-check';
import {
  buildData,
  buildOccasion,
  buildOutfit,
  buildTrip,
  buildWear,
  context,
  PROPERTY_OPTIONS,
  TODAY,
} from '../../../test/builders';
import {
  buildGarment,
  buildGarments,
  createWardrobeArbitrary,
  enumerateOutfits,
  listBrokenRules,
} from '../../../test/wardrobeModel';
import type { AppData } from '../appData';
import { resolveIds } from '../collections';
import { addDays } from '../dates';
import { WEATHERS, type ClothingItem } from '../records';
import { formatTripSummary, listTripItems } from './checklist';
import { packTrip } from './packing';
import type { PackingStyle } from './packingSearch';
import { listTripDays } from './trips';

const trip = buildTrip({ weather: 'warm' });
const items = [
  ...buildGarments('tops', 8),
  ...buildGarments('bottoms', 4),
  ...buildGarments('shoes', 3),
];

function packWardrobe(overrides: Partial<AppData>, style: PackingStyle = 'fewest'): AppData {
  return packTrip(buildData({ items, trips: [trip], ...overrides }), trip.id, style, context);
}

function listDayItems(data: AppData): ClothingItem[][] {
  return listTripDays(data.wears, data.trips[0]).map(({ entries }) =>
    resolveIds(
      data.items,
      entries.flatMap((entry) => entry.itemIds),
    ),
  );
}

function sharesTop(first: ClothingItem[], second: ClothingItem[]): boolean {
  return first.some(
    (item) => ['tops', 'dresses'].includes(item.categoryId) && second.includes(item),
  );
}

/** Returns the fewest items that fill every day, or Infinity, by trying every subset of `items`. */
function findOptimalItemCount(
  candidates: ClothingItem[],
  outfitsByDay: ClothingItem[][][],
): number {
  let optimum = Infinity;
  for (let mask = 0; mask < 2 ** candidates.length; mask += 1) {
    const subset = candidates.filter((_, index) => (mask >> index) & 1);
    if (subset.length < optimum) {
      const lastOutfits = outfitsByDay.reduce(
        (previousOutfits, outfits) =>
          outfits.filter(
            (outfit) =>
              outfit.every((item) => subset.includes(item)) &&
              previousOutfits.some((previous) => !sharesTop(previous, outfit)),
          ),
        [[]],
      );
      optimum = lastOutfits.length > 0 ? subset.length : optimum;
    }
  }
  return optimum;
}

describe('on generated wardrobes', () => {
  const tripArbitrary = fc
    .record({ weather: fc.constantFrom(...WEATHERS), lastIndex: fc.nat(5) })
    .map(({ weather, lastIndex }) => ({
      ...trip,
      weather,
      endDate: addDays(trip.startDate, lastIndex),
    }));
  const styleArbitrary = fc.constantFrom<PackingStyle>('fewest', 'varied');
  const packedArbitrary = fc
    .tuple(
      createWardrobeArbitrary(8, 40),
      tripArbitrary,
      fc.subarray(['work', 'dinner']),
      styleArbitrary,
    )
    .map(([data, generatedTrip, occasionIds, style]) =>
      packWardrobe({ ...data, trips: [{ ...generatedTrip, occasionIds }] }, style),
    );

  it('plans only outfits that break no rule', async () => {
    await fc.assert(
      fc.property(packedArbitrary, (data) => {
        const outfits = listDayItems(data).filter((outfit) => outfit.length > 0);
        expect(
          outfits.flatMap((outfit) => listBrokenRules(data, outfit, data.trips[0].weather)),
        ).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('plans no top on two days in a row', async () => {
    await fc.assert(
      fc.property(packedArbitrary, (data) => {
        const days = listDayItems(data);
        expect(days.slice(1).filter((day, index) => sharesTop(days[index], day))).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('is within one item of the brute-force optimum', async () => {
    await fc.assert(
      fc.property(
        createWardrobeArbitrary(8, 12),
        tripArbitrary,
        fc.boolean(),
        (wardrobe, generatedTrip, hasFirstDay) => {
          const outfits = enumerateOutfits(wardrobe, generatedTrip.weather);
          const fixedOutfits = hasFirstDay ? outfits.slice(-1) : [];
          const wears = fixedOutfits.map((outfit) =>
            buildWear({
              date: trip.startDate,
              status: 'planned',
              tripId: trip.id,
              itemIds: outfit.map(({ id }) => id),
            }),
          );
          const data = packWardrobe({ ...wardrobe, wears, trips: [generatedTrip] });
          const days = listDayItems(data);
          const outfitsByDay = days.map((_, index) =>
            index === 0 && hasFirstDay ? fixedOutfits : outfits,
          );
          const optimum = findOptimalItemCount(wardrobe.items, outfitsByDay);
          fc.pre(optimum < Infinity);

          expect(days).not.toContainEqual([]);
          expect(listTripItems(data, generatedTrip).length).toBeLessThanOrEqual(optimum + 1);
        },
      ),
      { ...PROPERTY_OPTIONS, numRuns: 300 },
    );
  });

  it('is within one item of the brute-force optimum for two occasions', async () => {
    const occasionIds = ['work', 'dinner'];
    await fc.assert(
      fc.property(createWardrobeArbitrary(10, 12), tripArbitrary, (wardrobe, generatedTrip) => {
        const data = packWardrobe({ ...wardrobe, trips: [{ ...generatedTrip, occasionIds }] });
        const outfits = enumerateOutfits(wardrobe, generatedTrip.weather);
        const outfitsByOccasion = occasionIds.map((occasionId) => {
          const savedIds = wardrobe.outfits
            .filter((outfit) => outfit.occasionId === occasionId)
            .flatMap((outfit) => outfit.itemIds);
          return outfits.filter((outfit) => outfit.every(({ id }) => savedIds.includes(id)));
        });
        const days = listDayItems(data);
        const optimum = findOptimalItemCount(
          wardrobe.items,
          days.map((_, index) => outfitsByOccasion[index % 2]),
        );
        fc.pre(optimum < Infinity);

        expect(days).not.toContainEqual([]);
        expect(listTripItems(data, generatedTrip).length).toBeLessThanOrEqual(optimum + 1);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

it('packs two tops, a bottom and shoes for the fewest items', () => {
  expect(formatTripSummary(packWardrobe({}), trip)).toBe('7 days, 4 items');
});

it('packs a top for each day and three bottoms for more variety', () => {
  expect(formatTripSummary(packWardrobe({}, 'varied'), trip)).toBe('7 days, 11 items');
});

it('fills the longest trip', () => {
  const longTrip = { ...trip, endDate: addDays(trip.startDate, 59) };
  expect(packWardrobe({ trips: [longTrip] }).wears).toHaveLength(60);
});

describe('with a day that has an outfit', () => {
  const itemIds = ['tops-8', 'bottoms-4', 'shoes-3'];
  const plan = buildWear({ date: '2027-02-04', status: 'planned', tripId: trip.id, itemIds });
  const data = packWardrobe({ wears: [plan] });

  it('keeps that day', () => {
    expect(listTripDays(data.wears, trip)[3].entries).toEqual([plan]);
  });

  it('reuses its items', () => {
    expect(formatTripSummary(data, trip)).toBe('7 days, 4 items');
  });

  it('avoids its top on the day before and the day after', () => {
    const days = listDayItems(data);
    expect([...days[2], ...days[4]].map(({ id }) => id)).not.toContain('tops-8');
  });
});

it('reuses an extra item', () => {
  const data = packWardrobe({ trips: [{ ...trip, extraItemIds: ['shoes-2'] }] });
  expect(data.wears.every(({ itemIds }) => itemIds.includes('shoes-2'))).toBe(true);
});

it('takes the occasions in turn and links their saved outfits', () => {
  const data = packWardrobe({
    occasions: [buildOccasion({ id: 'work' }), buildOccasion({ id: 'dinner', name: 'Dinner' })],
    outfits: [
      buildOutfit({
        id: 'office',
        occasionId: 'work',
        itemIds: ['tops-1', 'bottoms-1', 'shoes-1'],
      }),
      buildOutfit({
        id: 'bistro',
        occasionId: 'dinner',
        itemIds: ['tops-2', 'bottoms-2', 'shoes-1'],
      }),
    ],
    trips: [{ ...trip, endDate: '2027-02-03', occasionIds: ['work', 'dinner'] }],
  });
  expect(data.wears.map(({ outfitId }) => outfitId)).toEqual(['office', 'bistro', 'office']);
});

it('leaves every second day empty with a single top', () => {
  const data = packWardrobe({
    items: [buildGarment('Tee', 'tops'), buildGarment('Jeans', 'bottoms')],
  });
  expect(listDayItems(data).map((day) => day.length)).toEqual([2, 0, 2, 0, 2, 0, 2]);
});

it('plans no day before today', () => {
  const data = packWardrobe({
    trips: [{ ...trip, startDate: addDays(TODAY, -2), endDate: TODAY }],
  });
  expect(data.wears.map(({ date }) => date)).toEqual([TODAY]);
});
