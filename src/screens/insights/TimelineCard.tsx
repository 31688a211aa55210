import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import type { IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { MONTHS_PER_YEAR } from '../../domain/calendar/months';
import { addDays } from '../../domain/dates';
import {
  listBarItemIds,
  SHORT_INTERVAL_DAY_COUNT,
  type Period,
  type TimelineBar,
} from '../../domain/insights/periods';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { BarColumn } from './BarColumn';
import { BarRow } from './BarRow';
import { CardHint, InsightCard } from './InsightCard';

interface Props {
  icon: IconName;
  title: string;
  period: Period;
  bars: TimelineBar[];
  /** Starts the title of the list that a bar opens, such as "Worn". */
  listTitle: string;
  formatValue: (value: number) => string;
  emptyHint: string;
  /** Footnotes. */
  children?: ReactNode;
}

const MAX_LABEL_LENGTH = 3;

/** A column chart of twelve intervals at a time, with the same figures as a list. */
export function TimelineCard(props: Props): ReactElement {
  const { icon, title, period, bars, listTitle, formatValue, emptyHint, children } = props;
  const navigation = useAppNavigation();
  const { formatDate } = useFormatters();
  const [isList, setIsList] = useState(false);
  /** 0 is the latest page. */
  const [pageIndex, setPageIndex] = useState(0);

  const isShort = period === 'thirtyDays';
  const pageCount = Math.ceil(bars.length / MONTHS_PER_YEAR);
  const endIndex = bars.length - Math.min(pageIndex, pageCount - 1) * MONTHS_PER_YEAR;
  const pageBars = bars.slice(Math.max(0, endIndex - MONTHS_PER_YEAR), endIndex);
  const maxValue = Math.max(1, ...pageBars.map(({ value }) => value));
  const totalText = formatValue(bars.reduce((total, { value }) => total + value, 0));
  const hasValues = bars.some(({ parts }) => parts.length > 0);
  const peakBar = pageBars.find(({ value }) => value === maxValue);

  function formatInterval({ startDate }: TimelineBar): string {
    const endDate = addDays(startDate, SHORT_INTERVAL_DAY_COUNT - 1);
    return isShort
      ? `${formatDate(startDate, 'dayMonth')} – ${formatDate(endDate, 'dayMonth')}`
      : formatDate(startDate, 'monthYearShort');
  }

  function openBars(selectedBars: TimelineBar[], listName: string): void {
    navigation.navigate('ItemList', { title: listName, itemIds: listBarItemIds(selectedBars) });
  }

  function getBarProps(bar: TimelineBar): { fraction: number; onPress: () => void } {
    return {
      fraction: bar.value / maxValue,
      onPress: () => openBars([bar], `${listTitle}, ${formatInterval(bar)}`),
    };
  }

  // Long values would overlap, so the chart then labels only its highest bar.
  const labelsEveryBar = isShort || formatValue(maxValue).length <= MAX_LABEL_LENGTH;
  return (
    <InsightCard
      icon={icon}
      title={title}
      subtitle={isShort ? 'Five days to a bar' : 'By month'}
      action={
        hasValues && (
          <IconButton
            icon={isList ? 'bar-chart-outline' : 'list-outline'}
            label={`Show ${title.toLowerCase()} as a ${isList ? 'chart' : 'list'}`}
            onPress={() => setIsList(!isList)}
          />
        )
      }
    >
      {hasValues ? (
        <View>
          <Total onPress={() => openBars(bars, listTitle)}>
            <Text variant="title" maxFontSizeMultiplier={1.5}>
              {totalText}
            </Text>
            <Text variant="detail" colour="textMuted">
              in total
            </Text>
          </Total>
          {isList ? (
            pageBars
              .filter(({ parts }) => parts.length > 0)
              .map((bar) => (
                <BarRow
                  key={bar.startDate}
                  label={formatInterval(bar)}
                  valueText={formatValue(bar.value)}
                  {...getBarProps(bar)}
                />
              ))
          ) : (
            <Columns>
              {pageBars.map((bar) => (
                <BarColumn
                  key={bar.startDate}
                  accessibleName={`${formatValue(bar.value)}, ${formatInterval(bar)}`}
                  axisLabel={formatDate(bar.startDate, isShort ? 'dayMonth' : 'monthInitial')}
                  valueText={
                    bar.value > 0 && (labelsEveryBar || bar === peakBar)
                      ? formatValue(bar.value)
                      : ''
                  }
                  isHighlighted={bar === peakBar}
                  {...getBarProps(bar)}
                />
              ))}
            </Columns>
          )}
          {pageCount > 1 && (
            <Stepper
              unit={`12 months of ${title.toLowerCase()}`}
              hasPrevious={pageIndex < pageCount - 1}
              hasNext={pageIndex > 0}
              onStep={(step) => setPageIndex(pageIndex - step)}
            >
              <Text variant="control" isCentred aria-live="polite">
                {formatInterval(pageBars[0])} – {formatInterval(pageBars[pageBars.length - 1])}
              </Text>
            </Stepper>
          )}
        </View>
      ) : (
        <CardHint>{emptyHint}</CardHint>
      )}
      {children}
    </InsightCard>
  );
}

const Total = styled(Touchable)`
  flex-direction: row;
  align-items: baseline;
  align-self: flex-start;
  gap: 6px;
  min-height: ${MIN_TOUCH_SIZE}px;
  padding-top: 4px;
`;

const Columns = styled.View`
  flex-direction: row;
  margin: 0 -4px;
`;
