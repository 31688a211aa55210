import { screen } from '@testing-library/react-native';
import { buildData, buildItem } from './builders';

export const tee = buildItem({ name: 'White tee', colour: 'White', price: 1500 });
export const scarf = buildItem({
  name: 'Écharpe (wool)',
  categoryId: 'accessories',
  colour: 'dark navy',
});
export const jeans = buildItem({
  name: 'Jeans',
  categoryId: 'bottoms',
  colour: 'Navy',
  price: 6000,
});
export const data = buildData({ items: [tee, scarf, jeans] });

export function listTileNames() {
  return screen
    .queryAllByTestId('item-tile')
    .map(({ props }) => props.accessibilityLabel.split(', ')[0]);
}
