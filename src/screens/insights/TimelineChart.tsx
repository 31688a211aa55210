import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Row } from '../../components/layout';
import { Stepper } from '../../components/Stepper';
import { SwipeArea } from '../../components/SwipeArea';
import { Text } from '../../components/Text';
import { useIsTablet } from '../../components/windowSize';
import { MONTHS_PER_YEAR } from '../../domain/calendar/months';
import { addDays } from '../../domain/dates';
import {
  paginateBars,
  SHORT_INTERVAL_DAY_COUNT,
  type Period,
  type TimelineBar,
} from '../../domain/insights/periods';
import { clampValue } from '../../domain/numbers';
import { useFormatters } from '../../hooks/useFormatters';
import { BarColumn } from './BarColumn';
import { BarRow } from './BarRow';

interface Props {
  /** What the bars measure, such as "wears". */
  name: string;
  period: Period;
  bars: TimelineBar[];
  isList: boolean;
  formatValue: (value: number) => string;
  onOpenBar: (bar: TimelineBar, intervalText: string) => void;
}

/** The most columns that are each 44 points wide on a 320-point screen. */
const PHONE_PAGE_SIZE = 6;

/** A longer value would overlap its neighbours, so only the highest bar is then labelled. */
const MAX_LABEL_LENGTH = 6;

/** One page of `bars` at a time, on one scale. It opens on the latest page that has a value. */
export function TimelineChart(props: Props): ReactElement {
  const { name, period, bars, isList, formatValue, onOpenBar } = props;
  const { formatDate } = useFormatters();
  const pageSize = useIsTablet() ? MONTHS_PER_YEAR : PHONE_PAGE_SIZE;
  const pages = paginateBars(bars, pageSize);
  const [chosenPageIndex, setChosenPageIndex] = useState(() =>
    pages.findLastIndex((page) => page.some(({ parts }) => parts.length > 0)),
  );
  const pageIndex = clampValue(chosenPageIndex, 0, pages.length - 1);
  const pageBars = pages[pageIndex];

  const isShort = period === 'thirtyDays';
  const maxValue = Math.max(1, ...bars.map(({ value }) => value));
  const pagePeak = Math.max(...pageBars.map(({ value }) => value));
  const labelsEveryBar = pageBars.every(
    ({ value }) => formatValue(value).length <= MAX_LABEL_LENGTH,
  );
  const stepPage = (step: number): void => setChosenPageIndex(pageIndex + step);

  function formatInterval({ startDate }: TimelineBar): string {
    const endDate = addDays(startDate, SHORT_INTERVAL_DAY_COUNT - 1);
    return isShort
      ? `${formatDate(startDate, 'dayMonth')} – ${formatDate(endDate, 'dayMonth')}`
      : formatDate(startDate, 'monthYearShort');
  }

  function renderRow(bar: TimelineBar): ReactElement {
    return (
      <BarRow
        key={bar.startDate}
        label={formatInterval(bar)}
        valueText={formatValue(bar.value)}
        fraction={bar.value / maxValue}
        onPress={() => onOpenBar(bar, formatInterval(bar))}
      />
    );
  }

  function renderColumn(bar: TimelineBar): ReactElement {
    const isPeak = bar.value === pagePeak;
    return (
      <BarColumn
        key={bar.startDate}
        accessibleName={`${formatValue(bar.value)}, ${formatInterval(bar)}`}
        axisLabel={formatDate(bar.startDate, isShort ? 'dayMonth' : 'month')}
        valueText={bar.value > 0 && (labelsEveryBar || isPeak) ? formatValue(bar.value) : ''}
        fraction={bar.value / maxValue}
        isHighlighted={isPeak}
        onPress={() => onOpenBar(bar, formatInterval(bar))}
      />
    );
  }

  const columns = <Row $gap={0}>{pageBars.map(renderColumn)}</Row>;
  return (
    <>
      {isList ? (
        pageBars.filter(({ parts }) => parts.length > 0).map(renderRow)
      ) : (
        <ColumnsFrame>
          {pages.length > 1 ? <SwipeArea onStep={stepPage}>{columns}</SwipeArea> : columns}
        </ColumnsFrame>
      )}
      {pages.length > 1 && (
        <Stepper
          unit={`${pageSize} months of ${name}`}
          hasPrevious={pageIndex > 0}
          hasNext={pageIndex < pages.length - 1}
          onStep={stepPage}
        >
          <Text variant="control" isCentred maxFontSizeMultiplier={1.4} aria-live="polite">
            {formatInterval(pageBars[0])} – {formatInterval(pageBars[pageBars.length - 1])}
          </Text>
        </Stepper>
      )}
    </>
  );
}

/** Extends into the padding of the card, to widen the columns. */
const ColumnsFrame = styled.View`
  margin: 0 -8px;
`;
