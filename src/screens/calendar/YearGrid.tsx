import type { ReactElement } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { buildMonthHeatmap, type HeatLevel } from '../../domain/calendar/heatmaps';
import { DAYS_PER_WEEK, getFirstDate, listYearMonths } from '../../domain/calendar/months';
import { formatCount } from '../../domain/text';
import { useAppData } from '../../hooks/useAppData';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { HeatmapGrid } from './HeatmapGrid';

interface Props {
  year: number;
  currentMonth: string;
  onOpenMonth: (month: string) => void;
}

const MAX_WEEKS_PER_MONTH = 6;
const LEGEND_CELLS = ([0, 1, 2, 3] satisfies HeatLevel[]).map((level) => ({
  column: level,
  row: 0,
  level,
}));

export function YearGrid({ year, currentMonth, onOpenMonth }: Props): ReactElement {
  const wears = useAppData((data) => data.wears);
  const { firstWeekday } = useServices().locale;
  const { formatDate } = useFormatters();
  return (
    <View>
      <Row $gap={0} $wraps>
        {listYearMonths(year).map((month) => {
          const { cells, wornDayCount } = buildMonthHeatmap(wears, month, firstWeekday);
          const firstDate = getFirstDate(month);
          return (
            <MonthButton
              key={month}
              aria-label={`${formatDate(firstDate, 'monthYearShort')}, ${formatCount(wornDayCount, 'day')} logged`}
              onPress={() => onOpenMonth(month)}
            >
              <Text
                variant="label"
                colour={month === currentMonth ? 'accent' : 'textPrimary'}
                maxFontSizeMultiplier={1.4}
              >
                {formatDate(firstDate, 'month')}
              </Text>
              <HeatmapGrid
                cells={cells.map(({ weekIndex, dayIndex, level }) => ({
                  column: dayIndex,
                  row: weekIndex,
                  level,
                }))}
                columnCount={DAYS_PER_WEEK}
                rowCount={MAX_WEEKS_PER_MONTH}
              />
            </MonthButton>
          );
        })}
      </Row>
      <Legend aria-hidden>
        <Text variant="caption" colour="textMuted">
          No items
        </Text>
        <View style={{ width: 56 }}>
          <HeatmapGrid cells={LEGEND_CELLS} columnCount={LEGEND_CELLS.length} rowCount={1} />
        </View>
        <Text variant="caption" colour="textMuted">
          5 or more
        </Text>
      </Legend>
    </View>
  );
}

const MonthButton = styled(Touchable)`
  width: 25%;
  gap: 3px;
  padding: 2px 5px 6px;
`;

const Legend = styled(Row)`
  justify-content: center;
  padding: 4px 0;
`;
