import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { ItemImage } from '../../components/items/ItemImage';
import type { ClothingItem } from '../../domain/records';

const MAX_ITEM_COUNT = 4;
const GRID_STYLE: ViewStyle = {
  flex: 1,
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignContent: 'center',
  justifyContent: 'center',
  padding: 2,
};
const SINGLE_STYLE: ViewStyle = { width: '84%', height: '84%' };
const QUARTER_STYLE: ViewStyle = { width: '49%', height: '49%', padding: 1 };

/** Up to four items in a square parent. Unlike `Collage`, it is legible at 40 points. */
export function DayPicture({ items }: { items: ClothingItem[] }): ReactElement {
  return (
    <View aria-hidden style={GRID_STYLE}>
      {items.slice(0, MAX_ITEM_COUNT).map((item) => (
        <View key={item.id} style={items.length === 1 ? SINGLE_STYLE : QUARTER_STYLE}>
          <ItemImage item={item} />
        </View>
      ))}
    </View>
  );
}
