import { buildData, buildItem, buildTrip, buildWear, TODAY } from '../../../test/builders';
import { listCompanions } from './companions';
import { buildItemHeatmap, buildMonthHeatmap } from './heatmaps';
import {
  buildCalendarDay,
  buildMonthView,
  listTripSpans,
  countStreakDays,
  summariseWears,
} from './monthView';

const [tee, jeans, coat] = ['tee', 'jeans', 'coat'].map((id) => buildItem({ id }));
const items = [tee, jeans, coat];

function buildWears(dates: string[], itemIds = ['tee']) {
  return dates.map((date) => buildWear({ date, itemIds }));
}

describe('buildCalendarDay', () => {
  const plan = buildWear({ itemIds: ['coat'], status: 'planned' });

  it('shows only the worn items of a day that also has a plan', () => {
    const data = buildData({ items, wears: [plan, buildWear({ itemIds: ['tee'] })] });

    expect(buildCalendarDay(data, TODAY)).toMatchObject({ status: 'worn', items: [tee] });
  });

  it('shows the planned items of a day without a wear', () => {
    const day = buildCalendarDay(buildData({ items, wears: [plan] }), TODAY);

    expect(day).toMatchObject({ status: 'planned', items: [coat] });
  });

  it('has the trip that ends on that date', () => {
    const trip = buildTrip({ startDate: '2027-01-08', endDate: TODAY });

    expect(buildCalendarDay(buildData({ trips: [trip] }), TODAY).trip).toBe(trip);
  });
});

describe('listTripSpans', () => {
  it('splits a trip at the end of a week', () => {
    const trip = buildTrip({ startDate: '2027-01-09', endDate: '2027-01-13' });

    const { weeks } = buildMonthView(buildData({ trips: [trip] }), '2027-01', 1);

    expect(weeks.flatMap(listTripSpans)).toEqual([
      { trip, startIndex: 5, dayCount: 2 },
      { trip, startIndex: 0, dayCount: 3 },
    ]);
  });
});

describe('summariseWears', () => {
  it('counts each item once a day within the month', () => {
    const wears = [
      ...buildWears(['2026-12-31', '2027-01-01', '2027-01-01']),
      ...buildWears(['2027-01-02'], ['jeans', 'tee']),
    ];

    expect(summariseWears(buildData({ items, wears }), '2027-01')).toEqual({
      dayCount: 2,
      wearCount: 3,
      itemCounts: [
        { item: tee, count: 2 },
        { item: jeans, count: 1 },
      ],
    });
  });
});

describe('countStreakDays', () => {
  it('stops at the first day without a wear', () => {
    expect(countStreakDays(buildWears([TODAY, '2027-01-09', '2027-01-07']), TODAY)).toBe(2);
  });

  it('continues from yesterday before today is logged', () => {
    expect(countStreakDays(buildWears(['2027-01-09', '2027-01-08']), TODAY)).toBe(2);
  });
});

describe('listCompanions', () => {
  const dates = ['2027-01-01', '2027-01-02'];

  it('lists the items that shared an entry on two days', () => {
    const wears = [...buildWears(dates, ['tee', 'jeans']), ...buildWears([TODAY], ['tee', 'coat'])];

    expect(listCompanions(buildData({ items, wears }), 'tee')).toEqual([{ item: jeans, count: 2 }]);
  });

  it('omits the other entries of those days', () => {
    const wears = [...buildWears(dates, ['tee']), ...buildWears(dates, ['coat'])];

    expect(listCompanions(buildData({ items, wears }), 'tee')).toEqual([]);
  });

  it('omits archived items', () => {
    const sold = buildItem({ archive: { reason: 'sold', date: TODAY, salePrice: null } });
    const data = buildData({ items: [tee, sold], wears: buildWears(dates, ['tee', sold.id]) });

    expect(listCompanions(data, 'tee')).toEqual([]);
  });
});

describe('heatmaps', () => {
  it('covers six months of an item, up to today', () => {
    const wears = buildWears(['2026-07-31', '2026-08-01', TODAY]);

    const { cells } = buildItemHeatmap(wears, 'tee', TODAY, 1);

    expect(cells.filter(({ level }) => level > 0)).toEqual([
      { date: '2026-08-01', weekIndex: 0, dayIndex: 5, level: 3 },
      { date: TODAY, weekIndex: 23, dayIndex: 6, level: 3 },
    ]);
  });

  it.each([
    [2, 1],
    [3, 2],
    [9, 3],
  ])('gives a day with %d items level %d', (itemCount, level) => {
    const itemIds = Array.from({ length: itemCount }, (_, index) => `item-${index}`);

    const { cells } = buildMonthHeatmap(buildWears(['2027-01-01'], itemIds), '2027-01', 1);

    expect(cells[0].level).toBe(level);
  });
});
