import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Divider } from '../../components/layout';
import type { Sales } from '../../domain/insights/money';
import { formatCount } from '../../domain/text';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenItemList } from '../../hooks/useOpenItemList';
import { CardHint, InsightCard } from './InsightCard';
import { OmittedItemsLink } from './OmittedItemsLink';
import { ValueRow } from './ValueRow';

export function SalesCard({ sales }: { sales: Sales }): ReactElement {
  const { total, pricedItems, unpricedItems, comparableItems, recoveredShare } = sales;
  const { formatPrice } = useFormatters();
  const openItemList = useOpenItemList();
  return (
    <InsightCard icon="cash-outline" title="Sales">
      {total === null ? (
        <CardHint>
          When you sell an item, archive it as sold with its sale price to see what came back.
        </CardHint>
      ) : (
        <View>
          <ValueRow
            label="Brought back"
            detail={`${formatCount(pricedItems.length, 'item')} sold`}
            value={formatPrice(total)}
            onPress={() => openItemList('Sold', pricedItems)}
          />
          {recoveredShare !== null && (
            <>
              <Divider />
              <ValueRow
                label="Of what you paid"
                detail={`For ${formatCount(comparableItems.length, 'item')} with both prices`}
                value={`${Math.round(recoveredShare * 100)}%`}
                onPress={() => openItemList('Sold', comparableItems)}
              />
            </>
          )}
        </View>
      )}
      <OmittedItemsLink items={unpricedItems} fieldName="sale price" />
    </InsightCard>
  );
}
