import type { ReactElement } from 'react';
import { FigureRow } from '../../components/FigureRow';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import type { WearSummary } from '../../domain/calendar/monthView';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsFirstRender } from '../../components/useIsFirstRender';
import { useOpenItemList } from '../../hooks/useOpenItemList';
import { ItemCountStrip } from './ItemCountStrip';

interface Props {
  /** The name of the month or year. */
  name: string;
  summary: WearSummary;
  emptyMessage: string;
}

export function WearSummarySection({ name, summary, emptyMessage }: Props): ReactElement | null {
  const openItemList = useOpenItemList();
  const { formatNumber } = useFormatters();
  const isFirstRender = useIsFirstRender();
  const { dayCount, wearCount, itemCounts } = summary;
  if (dayCount === 0) {
    return <Notice icon="calendar-outline" message={emptyMessage} />;
  }
  if (isFirstRender) {
    return null;
  }
  const onPress = (): void =>
    openItemList(
      `Worn in ${name}`,
      itemCounts.map(({ item }) => item),
    );
  return (
    <>
      <Section title={`${name} in figures`}>
        <FigureRow
          figures={[
            { label: 'Days logged', value: String(dayCount), onPress },
            { label: 'Items worn', value: String(itemCounts.length), onPress },
            { label: 'Wears', value: formatNumber(wearCount), onPress },
          ]}
        />
      </Section>
      <ItemCountStrip title="Most worn" itemCounts={itemCounts} unit="wear" />
    </>
  );
}
