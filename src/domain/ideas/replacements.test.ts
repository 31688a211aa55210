import { buildData, buildOutfit, context, TODAY } from '../../../test/builders';
import { buildGarment, buildPairingRule } from '../../../test/wardrobeModel';
import type { AppData } from '../appData';
import type { Outfit } from '../records';
import { applyReplacement, listReplacements } from './replacements';

const tee = buildGarment('Tee', 'tops', { colour: 'Red', seasons: ['summer'] });
const jeans = buildGarment('Jeans', 'bottoms', { isInLaundry: true });
const skirt = buildGarment('Skirt', 'bottoms', { colour: 'Orange' });
const chinos = buildGarment('Chinos', 'bottoms', { colour: 'Navy' });
const outfit = buildOutfit({ itemIds: ['Tee', 'Jeans'] });
const data = buildData({ items: [tee, jeans, skirt, chinos], outfits: [outfit] });

function listCandidateIds(overrides: Partial<AppData>, target: Outfit = outfit): string[][] {
  return listReplacements({ ...data, ...overrides }, target, TODAY).map(({ candidates }) =>
    candidates.map(({ id }) => id),
  );
}

describe('listReplacements', () => {
  it('is empty for a whole outfit of available items', () => {
    expect(listCandidateIds({}, buildOutfit({ itemIds: ['Tee', 'Skirt'] }))).toEqual([]);
  });

  it('ranks items of the same role for an unavailable item', () => {
    expect(listCandidateIds({})).toEqual([['Chinos', 'Skirt']]);
  });

  it('omits an item that shares no season with the rest', () => {
    expect(
      listCandidateIds({ items: [tee, jeans, skirt, { ...chinos, seasons: ['winter'] }] }),
    ).toEqual([['Skirt']]);
  });

  it('omits an item that a pairing rule rejects', () => {
    expect(listCandidateIds({ pairingRules: [buildPairingRule('Chinos', 'Tee')] })).toEqual([
      ['Skirt'],
    ]);
  });

  it('offers the missing role for an Incomplete outfit', () => {
    expect(listCandidateIds({}, buildOutfit({ itemIds: ['Tee'] }))).toEqual([['Chinos', 'Skirt']]);
  });

  it('offers a top for an outfit with no item left', () => {
    expect(listCandidateIds({}, buildOutfit({ itemIds: [] }))).toEqual([['Tee']]);
  });
});

describe('applyReplacement', () => {
  const input = { outfitId: outfit.id, replacedId: 'Jeans', itemId: 'Chinos' };

  it('gives the new item the placement of the replaced item', () => {
    const placement = { itemId: 'Jeans', x: 0.7, y: 0.6, size: 0.5, rotation: 10, isFlipped: true };
    const arranged = { ...data, outfits: [{ ...outfit, placements: [placement] }] };
    expect(applyReplacement(arranged, input, context).outfits[0]).toMatchObject({
      itemIds: ['Tee', 'Chinos'],
      placements: [{ ...placement, itemId: 'Chinos' }],
    });
  });

  it('appends the item when it replaces none', () => {
    const { outfits } = applyReplacement(data, { ...input, replacedId: null }, context);
    expect(outfits[0].itemIds).toEqual(['Tee', 'Jeans', 'Chinos']);
  });

  it('ignores an item that the outfit already has', () => {
    expect(applyReplacement(data, { ...input, itemId: 'Tee' }, context)).toBe(data);
  });
});
