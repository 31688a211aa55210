import { resolveIds } from '../../src/domain/collections';
import { MIN_OUTFIT_ITEMS } from '../../src/domain/limits';
import { TODAY } from '../../test/builders';
import { createSampleData } from './index';

describe.each(['sample', 'typical', 'large'] as const)('the %s data', (size) => {
  const data = createSampleData(size, { today: TODAY, seed: 7 });

  it('has only complete outfits', () => {
    const itemCounts = data.outfits.map(({ itemIds }) => resolveIds(data.items, itemIds).length);

    expect(Math.min(...itemCounts)).toBeGreaterThan(MIN_OUTFIT_ITEMS);
  });

  it('has no wear before the purchase of its items', () => {
    const earlyWears = data.wears.filter(({ date, itemIds }) =>
      resolveIds(data.items, itemIds).some(({ purchaseDate }) => purchaseDate! > date),
    );

    expect(earlyWears).toEqual([]);
  });

  it('has an entry for each day of the trip', () => {
    const [trip] = data.trips;

    const dates = data.wears.filter(({ tripId }) => tripId === trip.id).map(({ date }) => date);

    expect(dates).toEqual(['2027-01-22', '2027-01-23', '2027-01-24', '2027-01-25']);
  });
});

it('returns equal data for the same seed', () => {
  const options = { today: TODAY, seed: 3 };

  expect(createSampleData('typical', options)).toEqual(createSampleData('typical', options));
});
