import * as fc from 'fast-check';
import { buildItem, buildWear, PROPERTY_OPTIONS } from '../../test/builders';
import { filterItems, LAUNDRY_FILTER } from './itemFilter';
import { sortItems } from './itemSort';
import { searchItems } from './search';
import { sortByName, sortByNumber } from './sorting';
import { compareNames } from './text';

const coat = buildItem({
  name: 'Coat',
  colour: 'Navy',
  brand: 'Müller',
  price: 9000,
  seasons: ['winter'],
  tags: ['Smart'],
  createdAt: '2026-01-01T00:00:00.000Z',
});
const shorts = buildItem({
  name: 'shorts',
  colour: 'black',
  price: 1000,
  seasons: ['summer'],
  location: 'Loft',
  isInLaundry: true,
  createdAt: '2026-02-01T00:00:00.000Z',
});
const belt = buildItem({ name: 'Belt', isFavourite: true, createdAt: '2026-03-01T00:00:00.000Z' });
const items = [coat, shorts, belt];
const wears = [
  buildWear({ date: '2027-01-05', itemIds: [shorts.id] }),
  buildWear({ date: '2027-01-01', itemIds: [coat.id] }),
  buildWear({ date: '2027-01-02', itemIds: [coat.id] }),
  buildWear({ date: '2027-01-09', itemIds: [belt.id], status: 'planned' }),
];

describe('search', () => {
  it.each(['muller', 'NAVY', 'smart', 'navy  coat '])('matches %j', (query) => {
    expect(searchItems(items, query)).toEqual([coat]);
  });

  it('finds an item by its own name, whatever the characters', async () => {
    await fc.assert(
      fc.property(fc.string({ unit: 'grapheme', minLength: 1, maxLength: 5 }), (name) => {
        expect(searchItems([{ ...belt, name }], name)).toHaveLength(1);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('filters', () => {
  it.each([
    [{ field: 'colour', value: 'Black' }, [shorts]],
    [{ field: 'season', value: 'winter' }, [coat, belt]],
    [{ field: 'tags', value: 'smart' }, [coat]],
    [{ field: 'location', value: 'Loft' }, [shorts]],
    [{ field: 'favourite', value: 'Favourites' }, [belt]],
    [{ field: 'availability', value: 'Ready to wear' }, [coat, belt]],
    [LAUNDRY_FILTER, [shorts]],
  ])('applies %j', (filter, expected) => {
    expect(filterItems(items, [filter])).toEqual(expected);
  });

  it('matches any value of one field', () => {
    const filters = ['Black', 'Navy'].map((value) => ({ field: 'colour', value }));

    expect(filterItems(items, filters)).toEqual([coat, shorts]);
  });

  it('requires a match in every field', () => {
    expect(filterItems(items, [{ field: 'colour', value: 'Navy' }, LAUNDRY_FILTER])).toEqual([]);
  });
});

describe('sorting', () => {
  it.each([
    ['newest', [belt, shorts, coat]],
    ['name', [belt, coat, shorts]],
    ['colour', [shorts, coat, belt]],
    ['price', [coat, shorts, belt]],
    ['mostWorn', [coat, shorts, belt]],
    ['leastWorn', [belt, shorts, coat]],
    ['lastWorn', [shorts, coat, belt]],
    ['costPerWear', [shorts, coat, belt]],
  ])('orders by %s', (sort, expected) => {
    expect(sortItems({ items, wears }, sort)).toEqual(expected);
  });

  it('equals a stable comparator sort for numbers', async () => {
    await fc.assert(
      fc.property(
        fc.array(fc.record({ id: fc.nat(), key: fc.integer({ min: -3, max: 3 }) })),
        (rows) => {
          expect(sortByNumber(rows, ({ key }) => -key)).toEqual(
            rows.toSorted((first, second) => second.key - first.key),
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('puts names in collation order', async () => {
    await fc.assert(
      fc.property(fc.array(fc.record({ name: fc.string() })), (rows) => {
        const sorted = sortByName(rows);
        expect(
          sorted.slice(1).every(({ name }, index) => compareNames(sorted[index].name, name) <= 0),
        ).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
