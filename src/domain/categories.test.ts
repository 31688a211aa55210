import { buildData, buildItem, buildOutfit, context } from '../../test/builders';
import { archiveItems } from './archive';
import { deleteCategory, validateCategoryDeletion } from './categories';
import { createPlacement } from './flatLay/geometry';
import { guessIcon } from './garments';

const items = [buildItem(), buildItem(), buildItem()];
const itemIds = items.map(({ id }) => id);
const placements = itemIds.map((id, index) => createPlacement(id, index / 4, 0.5, 0.3));
const outfit = buildOutfit({ itemIds, placements });
const data = buildData({ items, outfits: [outfit] });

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
