import * as fc from 'fast-check';
import * as v from 'valibot';
import {
  buildData,
  buildItem,
  buildOutfit,
  buildWear,
  context,
  EARLIER,
  PROPERTY_OPTIONS,
} from '../../test/builders';
import { archiveItems } from './archive';
import { deleteCategory, validateCategoryDeletion } from './categories';
import { matchColourName } from './colours';
import { createPlacement } from './flatLay/geometry';
import { guessIcon } from './garments';
import { listLabels, replaceLabel } from './itemLabels';
import { deleteItems } from './items';
import { deleteOutfit, duplicateOutfit, saveOutfit } from './outfits';
import { categorySchema, itemSchema, outfitSchema, settingsSchema } from './records';
import { createCopyName } from './text';

const items = [buildItem(), buildItem(), buildItem()];
const itemIds = items.map(({ id }) => id);
const placements = itemIds.map((id, index) => createPlacement(id, index / 4, 0.5, 0.3));
const outfit = buildOutfit({ itemIds, placements });
const data = buildData({ items, outfits: [outfit] });

describe('records with only the original fields', () => {
  const dates = { createdAt: EARLIER, updatedAt: EARLIER };

  it.each([
    [
      'category',
      categorySchema,
      { id: 'c', name: 'Tops', sortOrder: 0, isDefault: true, createdAt: EARLIER },
    ],
    [
      'item',
      itemSchema,
      {
        id: 'i',
        name: 'Tee',
        categoryId: 'c',
        colour: null,
        photoUri: null,
        notes: null,
        ...dates,
      },
    ],
    [
      'outfit',
      outfitSchema,
      { id: 'o', name: 'Look', itemIds: ['a', 'b'], occasionId: null, notes: null, ...dates },
    ],
    [
      'settings',
      settingsSchema,
      {
        startTab: 'outfits',
        wardrobeLayout: 'rows',
        outfitLayout: 'grid',
        lastCategoryFilter: null,
        schemaVersion: 1,
      },
    ],
  ])('load for %s', (_name, schema, record) => {
    expect(v.parse(schema, record)).toMatchObject(record);
  });
});

describe('categories', () => {
  it('keeps the last category', () => {
    const single = buildData({ categories: data.categories.slice(0, 1) });

    expect(deleteCategory(single, 'tops')).toBe(single);
  });

  it('says when only archived items block a deletion', () => {
    const archived = archiveItems(
      data,
      { itemIds, reason: 'donated', totalSalePrice: null },
      context,
    );

    expect(validateCategoryDeletion(archived, 'tops')).toMatch(/only archived items/);
  });

  it.each([
    ['Tops', 'tshirt'],
    ['T-shirts', 'tshirt'],
    ['Dress shoes', 'trainer'],
    ['Dresses', 'dress'],
    ['Swimwear', 'hanger'],
  ])('suggests an icon for %s', (name, icon) => {
    expect(guessIcon(name)).toBe(icon);
  });
});

describe('outfits', () => {
  const input = { id: outfit.id, name: 'Look', occasionName: '', notes: '' };

  it('refuses fewer than two distinct items', () => {
    expect(saveOutfit(data, { ...input, itemIds: [itemIds[0], itemIds[0]] }, context)).toBe(data);
  });

  it('keeps the other placements when an item is removed', () => {
    const next = saveOutfit(data, { ...input, itemIds: itemIds.slice(1) }, context);

    expect(next.outfits[0].placements).toEqual(placements.slice(1));
  });

  it('keeps the other placements when an item is deleted', () => {
    expect(deleteItems(data, [itemIds[0]]).outfits[0].placements).toEqual(placements.slice(1));
  });

  it('copies the arrangement to a duplicate', () => {
    expect(duplicateOutfit(data, outfit.id, 'copy', context).outfits[1].placements).toEqual(
      placements,
    );
  });

  it('keeps the items of a wear entry when its outfit is deleted', () => {
    const wears = [buildWear({ itemIds, outfitId: outfit.id })];

    expect(deleteOutfit({ ...data, wears }, outfit.id).wears).toMatchObject([
      { itemIds, outfitId: null },
    ]);
  });

  it('names a copy in at most 60 well-formed code units', async () => {
    await fc.assert(
      fc.property(
        fc.string({ unit: fc.constantFrom('a', ' ', '👗'), maxLength: 60, size: 'max' }),
        (name) => {
          const copyName = createCopyName(name, 60);
          expect(
            copyName.length <= 60 && copyName.isWellFormed() && copyName.endsWith(' copy'),
          ).toBe(true);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

it('splits a sale price over the items without losing a hundredth', async () => {
  await fc.assert(
    fc.property(fc.nat(), (totalSalePrice) => {
      const sold = archiveItems(data, { itemIds, reason: 'sold', totalSalePrice }, context).items;
      expect(sold.reduce((sum, item) => sum + item.archive.salePrice, 0)).toBe(totalSalePrice);
    }),
    PROPERTY_OPTIONS,
  );
});

describe('labels', () => {
  const tagged = buildData({
    items: [buildItem({ tags: ['Gym'] }), buildItem({ tags: ['gym', 'Old'] })],
  });

  it('lists spellings that differ in case once', () => {
    expect(listLabels(tagged.items, 'tags').map(({ name }) => name)).toEqual(['Gym', 'Old']);
  });

  it('renames every spelling', () => {
    const next = replaceLabel(tagged, 'tags', 'Gym', 'Sport', context);

    expect(next.items.map(({ tags }) => tags)).toEqual([['Sport'], ['Sport', 'Old']]);
  });
});

it.each([
  ['dark navy', 'Navy'],
  ['navy blue', 'Navy'],
  ['GRAY', 'Grey'],
  ['off-white', 'White'],
  ['tartan', null],
])('matches the colour text %j to %j', (text, name) => {
  expect(matchColourName(text)).toBe(name);
});
