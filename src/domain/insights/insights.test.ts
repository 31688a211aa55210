import { buildData, buildItem, buildWear, TODAY } from '../../../test/builders';
import type { AppData } from '../appData';
import { addDays } from '../dates';
import type { ClothingItem } from '../records';
import { computeInsights, type Insights } from './insights';
import type { Period } from './periods';

function computeTestInsights(
  overrides: Partial<AppData>,
  period: Period = 'twelveMonths',
): Insights {
  return computeInsights(buildData(overrides), period, TODAY);
}

function buildWears(item: ClothingItem, ...dayOffsets: number[]) {
  return dayOffsets.map((offset) =>
    buildWear({ itemIds: [item.id], date: addDays(TODAY, offset) }),
  );
}

function buildSoldItem(price: number | null, salePrice: number | null): ClothingItem {
  return buildItem({ price, archive: { reason: 'sold', date: TODAY, salePrice } });
}

describe('money figures', () => {
  it('has no value when no item has a price', () => {
    expect(computeTestInsights({ items: [buildItem()] }).value.total).toBeNull();
  });

  it('treats a price of zero as a price', () => {
    const { value } = computeTestInsights({ items: [buildItem({ price: 0 })] });

    expect(value).toMatchObject({ total: 0, unpricedItems: [] });
  });

  it('reports items with no purchase date apart from spending', () => {
    const item = buildItem({ price: 4500 });

    expect(computeTestInsights({ items: [item] }, 'allTime').spending).toMatchObject({
      total: null,
      undatedItems: [item],
    });
  });

  it('computes the recovered share from the sales that have both prices', () => {
    const items = [buildSoldItem(8000, 2000), buildSoldItem(null, 500), buildSoldItem(9000, null)];

    expect(computeTestInsights({ items }).sales).toMatchObject({
      total: 2500,
      recoveredShare: 0.25,
    });
  });

  it('divides the price by all wears, whatever the period', () => {
    const item = buildItem({ price: 3000 });

    const { rankings } = computeTestInsights(
      { items: [item], wears: buildWears(item, 0, -100, -200) },
      'thirtyDays',
    );

    expect(rankings.bestCostPerWear).toEqual([{ item, value: 1000, totalWearCount: 3 }]);
  });
});

describe('wear bars', () => {
  const item = buildItem();

  it('splits 30 days into six intervals', () => {
    const wears = buildWears(item, 0, -4, -5, -29, -30);

    const { wearBars } = computeTestInsights({ items: [item], wears }, 'thirtyDays');

    expect(wearBars.map(({ value }) => value)).toEqual([1, 0, 0, 0, 1, 2]);
  });

  it('starts all time at the month of the first wear', () => {
    const wears = [buildWear({ itemIds: [item.id], date: '2020-05-17' })];

    expect(computeTestInsights({ items: [item], wears }, 'allTime').wearBars[0].startDate).toBe(
      '2020-05-01',
    );
  });
});

describe('breakdowns', () => {
  it('groups colour text under its named colour', () => {
    const items = ['Navy', 'dark navy', 'Floral', null].map((colour) => buildItem({ colour }));

    expect(computeTestInsights({ items }).breakdowns.colour).toMatchObject({
      rows: [
        { label: 'Navy', items: items.slice(0, 2) },
        { label: 'Other', items: [items[2]] },
      ],
      missingItems: [items[3]],
    });
  });

  it('groups brands that differ only in case', () => {
    const items = ['Arket', 'ARKET'].map((brand) => buildItem({ brand }));

    expect(computeTestInsights({ items }).breakdowns.brand.rows).toMatchObject([
      { label: 'Arket', items },
    ]);
  });
});

describe('items not worn for 90 days', () => {
  const coat = buildItem({ seasons: ['winter'] });
  const shorts = buildItem({ seasons: ['summer'] });
  const sandals = buildItem({ seasons: ['spring', 'summer'] });
  const tee = buildItem();

  it.each([
    [-89, []],
    [-90, [tee]],
  ])('applies the threshold to a last wear at day %d', (dayOffset, expected) => {
    const { idleItems } = computeTestInsights({ items: [tee], wears: buildWears(tee, dayOffset) });

    expect(idleItems.notWornLately).toEqual(expected);
  });

  it('lists summer clothes in January when summer clothes were worn lately', () => {
    const wears = [
      ...buildWears(coat, -180),
      ...buildWears(shorts, -300),
      ...buildWears(sandals, 0, -1, -2),
    ];

    const { idleItems } = computeTestInsights({ items: [coat, shorts, sandals], wears });

    expect(idleItems.notWornLately).toEqual([shorts]);
  });

  it('takes the season from the weather setting when few seasonal items were worn', () => {
    const settings = { ...buildData().settings, weather: 'cold' as const };

    const { idleItems } = computeTestInsights({
      items: [shorts],
      wears: buildWears(shorts, 0),
      settings,
    });

    expect(idleItems.currentSeasons).toEqual({ seasons: ['winter'], source: 'weather' });
  });
});
