import { buildWear, TODAY } from '../../../test/builders';
import { findRecentWearDate, listDuePlans } from './plans';

describe('listDuePlans', () => {
  it('lists the plans up to today, latest first', () => {
    const plans = ['2027-01-02', '2027-01-11', TODAY].map((date) =>
      buildWear({ date, status: 'planned' }),
    );

    const duePlans = listDuePlans([...plans, buildWear()], TODAY);

    expect(duePlans.map(({ date }) => date)).toEqual([TODAY, '2027-01-02']);
  });
});

describe('findRecentWearDate', () => {
  const selection = { itemIds: ['tee', 'jeans'], outfitId: 'office' };

  it.each([
    ['2027-01-03', '2027-01-03'],
    ['2027-01-02', null],
  ])('maps a wear on %s to %s on 10 January', (date, expected) => {
    expect(findRecentWearDate([buildWear({ ...selection, date })], selection, TODAY)).toBe(
      expected,
    );
  });

  it('matches the same items logged loose', () => {
    const wears = [buildWear({ itemIds: ['jeans', 'tee'] })];

    expect(findRecentWearDate(wears, selection, TODAY)).toBe(TODAY);
  });

  it('matches the outfit after its items changed', () => {
    const wears = [buildWear({ itemIds: ['coat', 'tee'], outfitId: 'office' })];

    expect(findRecentWearDate(wears, selection, TODAY)).toBe(TODAY);
  });

  it('ignores plans', () => {
    const wears = [buildWear({ ...selection, status: 'planned' })];

    expect(findRecentWearDate(wears, selection, TODAY)).toBeNull();
  });
});
