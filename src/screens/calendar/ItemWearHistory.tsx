import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Fill, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { listCompanions } from '../../domain/calendar/companions';
import { buildItemHeatmap, type Heatmap } from '../../domain/calendar/heatmaps';
import { DAYS_PER_WEEK, getDayOfMonth } from '../../domain/calendar/months';
import type { ClothingItem } from '../../domain/records';
import { formatCount } from '../../domain/text';
import { indexWearDatesByItem } from '../../domain/wearHistory';
import { useAppData } from '../../hooks/useAppData';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { HeatmapGrid } from './HeatmapGrid';
import { ItemCountStrip } from './ItemCountStrip';

/** Renders nothing for an item that was never worn. */
export function ItemWearHistory({ item }: { item: ClothingItem }): ReactElement | null {
  const wasWorn = useAppData(({ wears }) => indexWearDatesByItem(wears).has(item.id));
  return wasWorn ? <History itemId={item.id} /> : null;
}

function History({ itemId }: { itemId: string }): ReactElement {
  const data = useAppData((current) => current);
  const today = useToday();
  const { firstWeekday } = useServices().locale;
  const companions = useMemo(() => listCompanions(data, itemId), [data, itemId]);
  const heatmap = useMemo(
    () => buildItemHeatmap(data.wears, itemId, today, firstWeekday),
    [data.wears, itemId, today, firstWeekday],
  );
  return (
    <>
      <Card $gap={8}>
        <Row>
          <Fill>
            <Text variant="section" role="heading">
              Last six months
            </Text>
          </Fill>
          <Text variant="detail" colour="textMuted">
            {heatmap.wornDayCount === 0 ? 'Not worn' : formatCount(heatmap.wornDayCount, 'wear')}
          </Text>
        </Row>
        <WeekColumns heatmap={heatmap} />
      </Card>
      <ItemCountStrip title="Often worn with" itemCounts={companions} unit="time" />
    </>
  );
}

function WeekColumns({ heatmap: { cells, weekCount } }: { heatmap: Heatmap }): ReactElement {
  const { formatDate } = useFormatters();
  const wornDates = cells.filter(({ level }) => level > 0).map(({ date }) => date);
  const dateList = wornDates.map((date) => formatDate(date, 'dayMonth')).join(', ');
  const monthStarts = cells.filter(({ date }) => getDayOfMonth(date) === 1);
  const endIndexes = [...monthStarts.slice(1).map(({ weekIndex }) => weekIndex), weekCount];
  return (
    <View accessible role="img" aria-label={dateList ? `Worn on ${dateList}` : 'No wears'}>
      <HeatmapGrid
        cells={cells.map(({ weekIndex, dayIndex, level }) => ({
          column: weekIndex,
          row: dayIndex,
          level,
        }))}
        columnCount={weekCount}
        rowCount={DAYS_PER_WEEK}
      />
      <Row $gap={0} style={{ marginTop: 4 }}>
        {monthStarts.map(({ date, weekIndex }, index) => (
          <Text
            key={date}
            variant="caption"
            colour="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={{ flexGrow: endIndexes[index] - weekIndex, flexBasis: 0, minWidth: 28 }}
          >
            {formatDate(date, 'month')}
          </Text>
        ))}
      </Row>
    </View>
  );
}
