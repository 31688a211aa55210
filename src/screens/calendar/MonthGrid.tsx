import type { ReactElement } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { Icon } from '../../components/Icon';
import { Column, Fill, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { DAYS_PER_WEEK } from '../../domain/calendar/months';
import { listTripSpans, type MonthView } from '../../domain/calendar/monthView';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsFirstRender } from '../../components/useIsFirstRender';
import { getColour, RADIUS } from '../../theme/tokens';
import { DayCell, DayTile } from './DayCell';

interface Props {
  weeks: MonthView['weeks'];
  today: string;
  /** Pass a stable callback: the cells are memoised. */
  onOpenDay: (date: string) => void;
}

const DAY_PERCENTAGE = 100 / DAYS_PER_WEEK;

export function MonthGrid({ weeks, today, onOpenDay }: Props): ReactElement {
  const { formatDate } = useFormatters();
  const isFirstRender = useIsFirstRender();
  // The second week of a month is always complete.
  const weekdayDates = weeks[1].flatMap((day) => day?.date ?? []);
  const hasPlans = weeks.flat().some((day) => day?.status === 'planned');
  return (
    <Column $gap={6} style={{ paddingBottom: 4 }}>
      <Row $gap={0} aria-hidden>
        {weekdayDates.map((date) => (
          <Fill key={date}>
            <Text variant="caption" colour="textMuted" isCentred maxFontSizeMultiplier={1.4}>
              {formatDate(date, 'weekdayInitial')}
            </Text>
          </Fill>
        ))}
      </Row>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex}>
          <Row $gap={0}>
            {week.map((day, dayIndex) =>
              day ? (
                <DayCell
                  key={dayIndex}
                  day={day}
                  label={formatDate(day.date, 'weekdayLong')}
                  isToday={day.date === today}
                  showsPicture={!isFirstRender}
                  onPress={onOpenDay}
                />
              ) : (
                <Fill key={dayIndex} />
              ),
            )}
          </Row>
          {listTripSpans(week).map(({ trip, startIndex, dayCount }) => (
            <View
              key={startIndex}
              aria-hidden
              style={{
                marginLeft: `${startIndex * DAY_PERCENTAGE}%`,
                width: `${dayCount * DAY_PERCENTAGE}%`,
              }}
            >
              <TripBand $gap={4}>
                {dayCount > 1 && <Icon name="airplane" size={11} colour="onPrimary" />}
                <Text
                  variant="caption"
                  colour="onPrimary"
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.2}
                >
                  {trip.name}
                </Text>
              </TripBand>
            </View>
          ))}
        </View>
      ))}
      {hasPlans && (
        <Legend aria-hidden $gap={6}>
          <LegendTile $status="planned" />
          <Text variant="caption" colour="textMuted">
            Planned
          </Text>
        </Legend>
      )}
    </Column>
  );
}

const TripBand = styled(Row)`
  justify-content: center;
  margin: 3px 2px 0;
  padding: 1px 4px;
  border-radius: ${RADIUS.full}px;
  background-color: ${getColour('accent')};
`;

const Legend = styled(Row)`
  justify-content: center;
  padding: 4px 0 0;
`;

const LegendTile = styled(DayTile)`
  width: 14px;
  border-radius: 4px;
  border-color: ${getColour('primary')};
  background-color: transparent;
`;
