import { buildData } from '../../test/builders';
import { createItemForm } from './itemForm';
import { orderSwatches, suggestName, type UnsavedItem } from './itemSuggestions';

const navyItem: UnsavedItem = {
  ...createItemForm({ id: 'item', categoryId: 'tops' }),
  detectedColours: ['Navy', 'Black', 'Blue', 'Grey'],
};
const [tops] = buildData().categories;

describe('suggestName', () => {
  it.each([
    ['Tops', 'Navy top'],
    ['Bottoms', 'Navy bottoms'],
    ['Dresses', 'Navy dress'],
    ['Dress', 'Navy dress'],
    ['Outerwear', 'Navy jacket'],
    ['Shoes', 'Navy shoes'],
    ['Accessories', 'Navy accessory'],
    ['Skinny jeans', 'Navy skinny jeans'],
    ['Watches', 'Navy watch'],
  ])('names an item of %s "%s"', (name, expected) => {
    expect(suggestName(navyItem, [{ ...tops, name }])).toBe(expected);
  });

  it('uses the colour that the user typed', () => {
    expect(suggestName({ ...navyItem, colour: 'dark plum' }, [tops])).toBe('Dark plum top');
  });

  it('does not split an emoji at the length limit', () => {
    const item = { ...navyItem, colour: 'c'.repeat(30) };

    expect(suggestName(item, [{ ...tops, name: '👗'.repeat(15) }]).isWellFormed()).toBe(true);
  });

  it('suggests nothing before a photo has been analysed', () => {
    expect(suggestName({ ...navyItem, colour: 'Red', detectedColours: [] }, [tops])).toBe('');
  });
});

describe('orderSwatches', () => {
  it('moves the three best candidates to the front of the usual order', () => {
    const swatches = orderSwatches(navyItem.detectedColours);

    expect(swatches.slice(0, 5)).toEqual(['Navy', 'Black', 'Blue', 'White', 'Grey']);
  });
});
