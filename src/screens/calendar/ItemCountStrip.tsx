import type { ReactElement } from 'react';
import { ItemTile } from '../../components/items/ItemTile';
import { Section } from '../../components/Section';
import { TileStrip } from '../../components/TileStrip';
import type { ItemCount } from '../../domain/calendar/itemCounts';
import { formatCount } from '../../domain/text';
import { useOpenItem } from '../../hooks/useAppNavigation';

interface Props {
  title: string;
  itemCounts: ItemCount[];
  /** The singular noun of the captions. */
  unit: string;
}

const MAX_TILE_COUNT = 8;

/** The first items of a ranking, each with its count. Renders nothing when there are none. */
export function ItemCountStrip({ title, itemCounts, unit }: Props): ReactElement | null {
  const openItem = useOpenItem();
  if (itemCounts.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <TileStrip
        records={itemCounts.slice(0, MAX_TILE_COUNT).map((row) => ({ ...row, id: row.item.id }))}
        renderTile={({ item, count }) => (
          <ItemTile item={item} caption={formatCount(count, unit)} onPress={openItem} />
        )}
      />
    </Section>
  );
}
