import type { ReactElement } from 'react';
import { ItemThumbnail } from '../../components/items/ItemThumbnail';
import { Row } from '../../components/layout';
import type { ClothingItem } from '../../domain/records';

export function formatPair(items: readonly ClothingItem[]): string {
  return items.map(({ name }) => name).join(' and ');
}

export function PairThumbnails({ items }: { items: readonly ClothingItem[] }): ReactElement {
  return (
    <Row $gap={4}>
      {items.map((item) => (
        <ItemThumbnail key={item.id} item={item} size={48} />
      ))}
    </Row>
  );
}
