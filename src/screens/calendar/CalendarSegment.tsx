import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Card, Row } from '../../components/layout';
import { ScrollBody } from '../../components/ScrollBody';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Stepper } from '../../components/Stepper';
import { SwipeArea } from '../../components/SwipeArea';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsNarrowWindow } from '../../components/windowSize';
import {
  addMonths,
  getFirstDate,
  getMonth,
  getYear,
  MONTHS_PER_YEAR,
} from '../../domain/calendar/months';
import { buildMonthView, summariseWears } from '../../domain/calendar/monthView';
import { useAppData } from '../../hooks/useAppData';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { DaySheet } from './DaySheet';
import { DuePlans } from './DuePlans';
import { MonthGrid } from './MonthGrid';
import { MonthPickerSheet } from './MonthPickerSheet';
import { TodayBanner } from './TodayBanner';
import { WearSummarySection } from './WearSummarySection';
import { YearGrid } from './YearGrid';

const UNIT_OPTIONS = [
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
] as const;

const CONTENT_STYLE = { gap: 12 };

/** Extends into the gutter, so that a day is 44 points wide on a 320-point screen. */
const NARROW_CARD_STYLE = { marginHorizontal: -12, paddingLeft: 1, paddingRight: 1 };

export function CalendarSegment(): ReactElement {
  const data = useAppData((current) => current);
  const today = useToday();
  const isNarrow = useIsNarrowWindow();
  const isFocused = useIsFocused();
  const { formatDate } = useFormatters();
  const { firstWeekday } = useServices().locale;
  const [unit, setUnit] = useState<'month' | 'year'>('month');
  /** Null follows the current month. */
  const [chosenMonth, setChosenMonth] = useState<string | null>(null);
  const [openDate, setOpenDate] = useState<string | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const currentMonth = getMonth(today);
  const month = chosenMonth ?? currentMonth;
  const year = getYear(month);
  const isYear = unit === 'year';
  const title = isYear ? String(year) : formatDate(getFirstDate(month), 'monthYear');
  const monthView = useMemo(
    () => buildMonthView(data, month, firstWeekday),
    [data, month, firstWeekday],
  );
  const summary = useMemo(
    () => (isYear ? summariseWears(data, String(year)) : monthView.summary),
    [data, isYear, year, monthView],
  );

  function showMonth(nextMonth: string | null): void {
    setChosenMonth(nextMonth);
    setUnit('month');
    setIsPickerOpen(false);
  }

  function stepCalendar(step: number): void {
    setChosenMonth(addMonths(month, step * (isYear ? MONTHS_PER_YEAR : 1)));
  }

  return (
    <ScrollBody contentContainerStyle={CONTENT_STYLE}>
      <TodayBanner today={today} onOpenDay={setOpenDate} />
      <DuePlans today={today} />
      <Toolbar>
        <UnitControl>
          <SegmentedControl
            label="Calendar view"
            options={UNIT_OPTIONS}
            value={unit}
            onChange={setUnit}
          />
        </UnitControl>
        <Button
          label="Today"
          icon="today-outline"
          variant="secondary"
          isCompact
          onPress={() => showMonth(null)}
        />
      </Toolbar>
      <Card $padding={6} $gap={0} style={isNarrow && NARROW_CARD_STYLE}>
        <Stepper unit={unit} onStep={stepCalendar}>
          <TitleButton
            aria-label={title}
            accessibilityHint="Goes to a month"
            onPress={() => setIsPickerOpen(true)}
          >
            <Text
              variant="section"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
              aria-live="polite"
            >
              {title}
            </Text>
            <Icon name="chevron-down" size={14} colour="textMuted" />
          </TitleButton>
        </Stepper>
        <SwipeArea onStep={stepCalendar}>
          {isYear ? (
            <YearGrid year={year} currentMonth={currentMonth} onOpenMonth={showMonth} />
          ) : (
            <MonthGrid key={month} weeks={monthView.weeks} today={today} onOpenDay={setOpenDate} />
          )}
        </SwipeArea>
      </Card>
      <WearSummarySection
        name={isYear ? title : formatDate(getFirstDate(month), 'monthLong')}
        summary={summary}
        emptyMessage={
          isYear
            ? `Nothing logged in ${title}. Open a month, then tap a day.`
            : 'Tap a day to log what you wore, or to plan what you will wear.'
        }
      />
      {/* A sheet covers every screen, so it is hidden while one that it opened is on top. */}
      {openDate && isFocused && <DaySheet date={openDate} onClose={() => setOpenDate(null)} />}
      {isPickerOpen && (
        <MonthPickerSheet
          month={month}
          onSelect={showMonth}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </ScrollBody>
  );
}

const Toolbar = styled(Row)`
  justify-content: space-between;
`;

const UnitControl = styled.View`
  flex-shrink: 1;
  width: 170px;
`;

const TitleButton = styled(Touchable)`
  flex-direction: row;
  flex-shrink: 1;
  align-items: center;
  gap: 4px;
  min-height: ${MIN_TOUCH_SIZE}px;
  padding: 0 8px;
`;
