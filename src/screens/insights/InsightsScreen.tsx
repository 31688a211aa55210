import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Deferred } from '../../components/Deferred';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/headers';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SegmentBar } from '../../components/SegmentBar';
import { computeInsights } from '../../domain/insights/insights';
import { PERIODS, type Period } from '../../domain/insights/periods';
import { useAppData } from '../../hooks/useAppData';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { BreakdownCard } from './BreakdownCard';
import { IdleItemsCard } from './IdleItemsCard';
import { OmittedItemsLink } from './OmittedItemsLink';
import { OverviewCard } from './OverviewCard';
import { CostPerWearCard, MostWornCard } from './rankingCards';
import { SalesCard } from './SalesCard';
import { TimelineCard } from './TimelineCard';

const PERIOD_LABELS: Record<Period, string> = {
  thirtyDays: '30 days',
  twelveMonths: '12 months',
  allTime: 'All time',
};
const PERIOD_OPTIONS = PERIODS.map((value) => ({ value, label: PERIOD_LABELS[value] }));

const CONTENT_STYLE = { gap: 12 };

export function InsightsScreen({ navigation }: ScreenProps<'Insights'>): ReactElement {
  const hasItems = useAppData((data) => data.items.length > 0);
  const [period, setPeriod] = useState<Period>('twelveMonths');
  return (
    <Screen header={<StackHeader title="Insights" onBack={navigation.goBack} />}>
      {hasItems ? (
        <>
          <SegmentBar
            isCentred
            label="Period"
            options={PERIOD_OPTIONS}
            value={period}
            onChange={setPeriod}
          />
          <InsightCards period={period} />
        </>
      ) : (
        <EmptyState
          icon="stats-chart-outline"
          title="No insights yet"
          message="Add your clothes and log what you wear to see what you use, what you don't and what it cost."
        >
          <Button label="Add your first item" onPress={() => navigation.navigate('ItemEditor')} />
        </EmptyState>
      )}
    </Screen>
  );
}

function InsightCards({ period }: { period: Period }): ReactElement {
  const data = useAppData((current) => current);
  const today = useToday();
  const { formatNumber, formatPrice } = useFormatters();
  const insights = useMemo(() => computeInsights(data, period, today), [data, period, today]);
  const { spending, rankings } = insights;
  return (
    <ScrollBody contentContainerStyle={CONTENT_STYLE}>
      <OverviewCard insights={insights} />
      <Deferred>
        <TimelineCard
          key={`wears-${period}`}
          icon="calendar-outline"
          title="Wears"
          listTitle="Worn"
          period={period}
          bars={insights.wearBars}
          formatValue={formatNumber}
          emptyHint="Log outfits in the Calendar, on the Outfits tab, to see your wears over time."
        />
        <BreakdownCard breakdowns={insights.breakdowns} />
        <MostWornCard rankings={rankings} />
        <CostPerWearCard rankings={rankings} />
        <IdleItemsCard idleItems={insights.idleItems} />
        <TimelineCard
          key={`spending-${period}`}
          icon="wallet-outline"
          title="Spending"
          listTitle="Bought"
          period={period}
          bars={spending.bars}
          formatValue={formatPrice}
          emptyHint="No purchases in this period. Give your items a price and a purchase date to see what you spend."
        >
          <OmittedItemsLink items={spending.unpricedItems} fieldName="price" />
          <OmittedItemsLink items={spending.undatedItems} fieldName="purchase date" />
        </TimelineCard>
        <SalesCard sales={insights.sales} />
      </Deferred>
    </ScrollBody>
  );
}
