import * as fc from 'fast-check';
import { buildData, buildItem, buildOutfit, context, PROPERTY_OPTIONS } from '../../test/builders';
import { archiveItems } from './archive';
import { createPlacement } from './flatLay/geometry';

const items = [buildItem(), buildItem(), buildItem()];
const itemIds = items.map(({ id }) => id);
const placements = itemIds.map((id, index) => createPlacement(id, index / 4, 0.5, 0.3));
const outfit = buildOutfit({ itemIds, placements });
const data = buildData({ items, outfits: [outfit] });

it('splits a sale price over the items without losing a hundredth', async () => {
  await fc.assert(
    fc.property(fc.nat(), (totalSalePrice) => {
      const sold = archiveItems(data, { itemIds, reason: 'sold', totalSalePrice }, context).items;
      expect(sold.reduce((sum, item) => sum + item.archive.salePrice, 0)).toBe(totalSalePrice);
    }),
    PROPERTY_OPTIONS,
  );
});
