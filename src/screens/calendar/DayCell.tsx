import { memo, type ReactElement } from 'react';
import styled, { css } from 'styled-components/native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { DAYS_PER_WEEK, getDayOfMonth } from '../../domain/calendar/months';
import type { CalendarDay } from '../../domain/calendar/monthView';
import { formatCount, joinParts } from '../../domain/text';
import { getColour, RADIUS } from '../../theme/tokens';
import { DayPicture } from './DayPicture';

interface Props {
  day: CalendarDay;
  /** The date in words. */
  label: string;
  isToday: boolean;
  showsPicture: boolean;
  onPress: (date: string) => void;
}

export const DayCell = memo(function DayCell(props: Props): ReactElement {
  const { day, label, isToday, showsPicture, onPress } = props;
  const details = [
    label,
    isToday && 'today',
    day.status && `${formatCount(day.items.length, 'item')} ${day.status}`,
    day.trip?.name,
  ];
  const numberColour = day.status ? 'textPrimary' : 'textMuted';
  return (
    <Cell aria-label={joinParts(details)} onPress={() => onPress(day.date)}>
      <NumberFrame $isToday={isToday}>
        <Text
          variant="label"
          colour={isToday ? 'onPrimary' : numberColour}
          maxFontSizeMultiplier={1.4}
        >
          {getDayOfMonth(day.date)}
        </Text>
      </NumberFrame>
      <DayTile $status={day.status}>
        {showsPicture && day.status && <DayPicture items={day.items} />}
      </DayTile>
    </Cell>
  );
});

const Cell = styled(Touchable)`
  width: ${100 / DAYS_PER_WEEK}%;
  align-items: center;
  gap: 2px;
  padding: 0 2px;
`;

const NumberFrame = styled.View<{ $isToday: boolean }>`
  align-items: center;
  min-width: 28px;
  padding: 1px 4px;
  border-radius: ${RADIUS.full}px;
  background-color: ${({ theme, $isToday }) => ($isToday ? theme.colours.primary : 'transparent')};
`;

const plannedStyle = css`
  border: 1.5px dashed ${getColour('photoMark')};
`;

export const DayTile = styled.View<{ $status: CalendarDay['status'] }>`
  width: 100%;
  aspect-ratio: 1;
  border-radius: ${RADIUS.field - 2}px;
  background-color: ${({ theme, $status }) => theme.colours[$status ? 'photoBackground' : 'background']};
  ${({ $status }) => $status === 'planned' && plannedStyle}
`;
