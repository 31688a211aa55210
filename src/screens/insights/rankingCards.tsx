import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ItemThumbnail } from '../../components/items/ItemThumbnail';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { RankedItem, Rankings } from '../../domain/insights/rankings';
import { formatCount } from '../../domain/text';
import { useOpenItem } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenItemList } from '../../hooks/useOpenItemList';
import { CardHint, InsightCard } from './InsightCard';
import { OmittedItemsLink } from './OmittedItemsLink';
import { ValueRow } from './ValueRow';

const VISIBLE_ROW_COUNT = 5;

const COST_OPTIONS = [
  { value: 'bestCostPerWear', label: 'Best' },
  { value: 'worstCostPerWear', label: 'Worst' },
] as const;

export function MostWornCard({ rankings }: { rankings: Rankings }): ReactElement {
  return (
    <InsightCard icon="trophy-outline" title="Most worn">
      <RankingList
        title="Most worn"
        rows={rankings.mostWorn}
        describeRow={({ value, item }) => ({
          value: formatCount(value, 'wear'),
          detail: item.brand ?? undefined,
        })}
        emptyHint="Log what you wear for a week, and your favourites will show here."
      />
    </InsightCard>
  );
}

export function CostPerWearCard({ rankings }: { rankings: Rankings }): ReactElement {
  const { formatPrice } = useFormatters();
  const [order, setOrder] = useState<(typeof COST_OPTIONS)[number]['value']>('bestCostPerWear');
  return (
    <InsightCard
      icon="pricetag-outline"
      title="Cost per wear"
      subtitle="Price divided by every wear so far"
    >
      {rankings[order].length > 1 && (
        <SegmentedControl label="Order" options={COST_OPTIONS} value={order} onChange={setOrder} />
      )}
      <RankingList
        title={`${order === 'bestCostPerWear' ? 'Best' : 'Worst'} cost per wear`}
        rows={rankings[order]}
        describeRow={({ value, totalWearCount }) => ({
          value: formatPrice(value),
          detail: `${formatPrice(value * totalWearCount)} · ${formatCount(totalWearCount, 'wear')}`,
        })}
        emptyHint="Add a price to the items that you wear to see which earn their keep."
      />
      <OmittedItemsLink items={rankings.unpricedItems} fieldName="price" />
    </InsightCard>
  );
}

interface RankingListProps {
  /** The title of the full list. */
  title: string;
  rows: RankedItem[];
  describeRow: (row: RankedItem) => { value: string; detail?: string };
  emptyHint: string;
}

function RankingList({ title, rows, describeRow, emptyHint }: RankingListProps): ReactElement {
  const openItem = useOpenItem();
  const openItemList = useOpenItemList();
  if (rows.length === 0) {
    return <CardHint>{emptyHint}</CardHint>;
  }
  return (
    <View>
      {rows.slice(0, VISIBLE_ROW_COUNT).map((row) => (
        <ValueRow
          key={row.item.id}
          label={row.item.name}
          leading={<ItemThumbnail item={row.item} size={44} />}
          onPress={() => openItem(row.item.id)}
          {...describeRow(row)}
        />
      ))}
      {rows.length > VISIBLE_ROW_COUNT && (
        <Button
          label={`See all ${rows.length}`}
          variant="text"
          isCompact
          onPress={() =>
            openItemList(
              title,
              rows.map(({ item }) => item),
            )
          }
        />
      )}
    </View>
  );
}
