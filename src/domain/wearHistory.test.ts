import { buildItem, buildWear, TODAY } from '../../test/builders';
import { getCostPerWear, indexWearDatesByItem, indexWearDatesByOutfit } from './wearHistory';

describe('indexWearDatesByItem', () => {
  it('counts an item once a day', () => {
    const wears = [buildWear({ itemIds: ['tee'] }), buildWear({ itemIds: ['tee', 'jeans'] })];

    expect(indexWearDatesByItem(wears).get('tee')).toEqual([TODAY]);
  });

  it('omits plans, including those in the past', () => {
    const wears = [buildWear({ itemIds: ['tee'], date: '2027-01-01', status: 'planned' })];

    expect(indexWearDatesByItem(wears).has('tee')).toBe(false);
  });

  it('sorts dates in ascending order', () => {
    const wears = [TODAY, '2026-12-01'].map((date) => buildWear({ itemIds: ['tee'], date }));

    expect(indexWearDatesByItem(wears).get('tee')).toEqual(['2026-12-01', TODAY]);
  });
});

describe('indexWearDatesByOutfit', () => {
  it('indexes only the entries that have an outfit', () => {
    const wears = [buildWear({ outfitId: 'office' }), buildWear({ date: '2026-12-01' })];

    expect([...indexWearDatesByOutfit(wears)]).toEqual([['office', [TODAY]]]);
  });
});

describe('getCostPerWear', () => {
  it.each([
    [4500, 3, 1500],
    [0, 3, 0],
    [null, 3, null],
    [4500, 0, null],
  ])('maps price %s and %d wears to %s', (price, wearCount, expected) => {
    expect(getCostPerWear(buildItem({ price }), wearCount)).toBe(expected);
  });
});
