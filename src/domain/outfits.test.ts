import * as fc from 'fast-check';
import {
  buildData,
  buildItem,
  buildOutfit,
  buildWear,
  context,
  PROPERTY_OPTIONS,
} from '../../test/builders';
import { createPlacement } from './flatLay/geometry';
import { deleteItems } from './items';
import { deleteOutfit, duplicateOutfit, saveOutfit } from './outfits';
import { createCopyName } from './text';

const items = [buildItem(), buildItem(), buildItem()];
const itemIds = items.map(({ id }) => id);
const placements = itemIds.map((id, index) => createPlacement(id, index / 4, 0.5, 0.3));
const outfit = buildOutfit({ itemIds, placements });
const data = buildData({ items, outfits: [outfit] });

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
