import { buildData, context, generateId } from '../../../test/builders';
import { buildGarment } from '../../../test/wardrobeModel';
import { deleteItems } from '../items';
import { addPairingRule, deletePairingRule, isPairBlocked } from './pairingRules';

const wardrobe = buildData({
  items: [buildGarment('Tee', 'tops'), buildGarment('Jeans', 'bottoms')],
});
const data = addPairingRule(wardrobe, { id: generateId(), itemIds: ['Tee', 'Jeans'] }, context);

it('blocks a pair in either order', () => {
  expect(isPairBlocked(data.pairingRules, 'Jeans', 'Tee')).toBe(true);
});

it('stores a pair once', () => {
  expect(addPairingRule(data, { id: generateId(), itemIds: ['Jeans', 'Tee'] }, context)).toBe(data);
});

it('ignores a pair with an unknown item', () => {
  expect(addPairingRule(wardrobe, { id: generateId(), itemIds: ['Tee', 'unknown'] }, context)).toBe(
    wardrobe,
  );
});

it('allows the pair again after the rule is deleted', () => {
  const { pairingRules } = deletePairingRule(data, data.pairingRules[0].id);
  expect(isPairBlocked(pairingRules, 'Tee', 'Jeans')).toBe(false);
});

it('deletes the rule with either of its items', () => {
  expect(deleteItems(data, ['Jeans']).pairingRules).toEqual([]);
});
