/** Compares the indexed figures with a naive recount of generated wardrobes. */
import * as fc from 'fast-check';
import {
  buildData,
  buildItem,
  buildOutfit,
  buildWear,
  PROPERTY_OPTIONS,
  TODAY,
} from '../../../test/builders';
import type { AppData } from '../appData';
import { summariseWears } from '../calendar/monthView';
import { addDays } from '../dates';
import { SEASONS, type ClothingItem } from '../records';
import { computeInsights, type Insights } from './insights';
import { PERIODS, type Period } from './periods';

const START_DATES: Record<Period, string> = {
  thirtyDays: '2026-12-12',
  twelveMonths: '2026-02-01',
  allTime: '1970-01-01',
};
const ITEM_IDS = Array.from({ length: 12 }, (_, index) => `item-${index}`);

const date = fc
  .oneof(fc.integer({ min: -35, max: 0 }), fc.integer({ min: -800, max: 0 }))
  .map((offset) => addDays(TODAY, offset));
const price = fc.option(fc.nat(50_000), { freq: 3 });
const itemIds = fc.subarray(ITEM_IDS, { minLength: 1, maxLength: 4 });
const itemFields = fc.record({
  categoryId: fc.constantFrom('tops', 'bottoms', 'shoes'),
  colour: fc.constantFrom('Navy', 'Red', null),
  brand: fc.constantFrom('Arket', 'Muji', null),
  seasons: fc.subarray([...SEASONS]),
  price,
  purchaseDate: fc.option(date),
  archive: fc.oneof(
    { weight: 3, arbitrary: fc.constant(null) },
    {
      weight: 1,
      arbitrary: fc.record({ reason: fc.constantFrom('sold', 'donated'), date, salePrice: price }),
    },
  ),
});
const wardrobe = fc
  .record({
    items: fc
      .array(itemFields, { maxLength: ITEM_IDS.length, size: 'max' })
      .map((rows) => rows.map((fields, index) => buildItem({ ...fields, id: ITEM_IDS[index] }))),
    outfits: fc.array(fc.record({ itemIds }).map(buildOutfit), { maxLength: 3 }),
    wears: fc.array(
      fc.record({ date, itemIds, status: fc.constantFrom('worn', 'planned') }).map(buildWear),
      { maxLength: 50, size: 'max' },
    ),
  })
  .map(buildData);

interface Recount {
  data: AppData;
  insights: Insights;
  startDate: string;
  activeItems: ClothingItem[];
  listWearDates: (item: ClothingItem) => string[];
  countPeriodWears: (item: ClothingItem) => number;
}

async function checkWardrobes(check: (recount: Recount) => void): Promise<void> {
  const property = fc.property(wardrobe, fc.constantFrom(...PERIODS), (data, period) => {
    const startDate = START_DATES[period];
    const listWearDates = ({ id }: ClothingItem): string[] => {
      const entries = data.wears.filter(
        (wear) => wear.status === 'worn' && wear.itemIds.includes(id),
      );
      return [...new Set(entries.map((entry) => entry.date))];
    };
    check({
      data,
      insights: computeInsights(data, period, TODAY),
      startDate,
      activeItems: data.items.filter((item) => !item.archive),
      listWearDates,
      countPeriodWears: (item) => listWearDates(item).filter((day) => day >= startDate).length,
    });
  });
  await fc.assert(property, PROPERTY_OPTIONS);
}

function sumKnown(values: (number | null)[]): number | null {
  const known = values.filter((value) => value !== null);
  return known.length === 0 ? null : known.reduce((total, value) => total + value);
}

/** Returns the index of the last bar that starts on or before `day`. */
function findBarIndex(bars: Insights['wearBars'], day: string): number {
  return bars.findLastIndex((bar) => bar.startDate <= day);
}

it('recounts the value', async () => {
  await checkWardrobes(({ insights, activeItems }) => {
    expect(insights.value.total).toBe(sumKnown(activeItems.map((item) => item.price)));
    expect(insights.value.unpricedItems).toEqual(activeItems.filter((item) => item.price === null));
  });
});

it('recounts the worn items', async () => {
  await checkWardrobes(({ insights, activeItems, countPeriodWears }) => {
    expect(insights.wornItems).toEqual(activeItems.filter((item) => countPeriodWears(item) > 0));
  });
});

it('recounts each wear bar', async () => {
  await checkWardrobes(({ data, insights: { wearBars }, startDate, listWearDates }) => {
    const expected = wearBars.map(() => 0);
    for (const day of data.items.flatMap(listWearDates).filter((other) => other >= startDate)) {
      expected[findBarIndex(wearBars, day)] += 1;
    }

    expect(wearBars.map(({ value }) => value)).toStrictEqual(expected);
  });
});

it('recounts each spending bar', async () => {
  await checkWardrobes(({ data, insights: { spending }, startDate }) => {
    const expected = spending.bars.map(() => 0);
    for (const item of data.items) {
      if (item.price !== null && item.purchaseDate && item.purchaseDate >= startDate) {
        expected[findBarIndex(spending.bars, item.purchaseDate)] += item.price;
      }
    }

    expect(spending.bars.map(({ value }) => value)).toStrictEqual(expected);
  });
});

it('recounts the sales', async () => {
  await checkWardrobes(({ data, insights, startDate }) => {
    const salePrices = data.items.map(({ archive }) =>
      archive?.reason === 'sold' && archive.date >= startDate ? archive.salePrice : null,
    );

    expect(insights.sales.total).toBe(sumKnown(salePrices));
  });
});

it.each(['category', 'colour', 'brand'] as const)('recounts the %s breakdown', async (field) => {
  await checkWardrobes(({ insights, activeItems, countPeriodWears }) => {
    const { rows, missingItems } = insights.breakdowns[field];
    for (const row of rows) {
      const items = activeItems.filter((item) =>
        field === 'category'
          ? item.categoryId === row.label.toLowerCase()
          : item[field] === row.label,
      );
      expect(row).toMatchObject({ items, wornCount: items.filter(countPeriodWears).length });
    }
    expect([...rows.flatMap((row) => row.items), ...missingItems]).toHaveLength(activeItems.length);
  });
});

it('recounts the most worn ranking', async () => {
  await checkWardrobes(({ insights, activeItems, countPeriodWears }) => {
    const expected = activeItems
      .map((item) => ({ item, value: countPeriodWears(item) }))
      .filter(({ value }) => value > 0)
      .sort((first, second) => second.value - first.value);

    expect(insights.rankings.mostWorn).toMatchObject(expected);
  });
});

it('recounts the cost per wear rankings', async () => {
  await checkWardrobes(
    ({ insights: { rankings }, activeItems, listWearDates, countPeriodWears }) => {
      const expected = activeItems
        .filter((item) => item.price !== null && countPeriodWears(item) > 0)
        .map((item) => ({ item, value: item.price! / listWearDates(item).length }))
        .sort((first, second) => first.value - second.value);

      expect(rankings.bestCostPerWear).toMatchObject(expected);
      expect(rankings.worstCostPerWear).toMatchObject(expected.toReversed());
    },
  );
});

it('recounts the items not worn for 90 days', async () => {
  await checkWardrobes(({ insights: { idleItems }, activeItems, listWearDates }) => {
    const expected = activeItems.filter(
      (item) =>
        listWearDates(item).length > 0 &&
        listWearDates(item).every((day) => day <= '2026-10-12') &&
        (item.seasons.length === 0 ||
          idleItems.currentSeasons.seasons.some((season) => item.seasons.includes(season))),
    );

    expect(new Set(idleItems.notWornLately)).toEqual(new Set(expected));
  });
});

it('recounts the items never worn', async () => {
  await checkWardrobes(({ insights, activeItems, listWearDates }) => {
    const expected = activeItems.filter((item) => listWearDates(item).length === 0);

    expect(insights.idleItems.neverWorn).toEqual(expected);
  });
});

it('recounts the items in no outfit', async () => {
  await checkWardrobes(({ data, insights, activeItems }) => {
    const expected = activeItems.filter(({ id }) =>
      data.outfits.every((outfit) => !outfit.itemIds.includes(id)),
    );

    expect(insights.idleItems.inNoOutfit).toEqual(expected);
  });
});

it('recounts the wears of a calendar month', async () => {
  await checkWardrobes(({ data, listWearDates }) => {
    const days = data.items.flatMap(listWearDates).filter((day) => day.startsWith('2026-12'));

    expect(summariseWears(data, '2026-12').wearCount).toBe(days.length);
  });
});
