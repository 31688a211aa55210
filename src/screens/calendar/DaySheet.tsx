import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Row } from '../../components/layout';
import { Sheet } from '../../components/overlays/Sheet';
import { Text } from '../../components/Text';
import { buildCalendarDay } from '../../domain/calendar/monthView';
import { getYear } from '../../domain/calendar/months';
import { listEntriesOn } from '../../domain/wearHistory';
import { useAppData } from '../../hooks/useAppData';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { WearEntryCard } from './WearEntryCard';

export function DaySheet({ date, onClose }: { date: string; onClose: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const { formatDate } = useFormatters();
  const wears = useAppData((data) => data.wears);
  const trip = useAppData((data) => buildCalendarDay(data, date).trip);
  const entries = listEntriesOn(wears, date);
  const isFuture = date > today;
  const verb = isFuture ? 'Plan' : 'Log';
  return (
    <Sheet
      title={formatDate(date, getYear(date) === getYear(today) ? 'weekdayLong' : 'full')}
      onClose={onClose}
      footer={
        <Button
          label={entries.length === 0 ? `${verb} an outfit` : `${verb} another outfit`}
          icon="add"
          variant={entries.length === 0 ? 'primary' : 'secondary'}
          onPress={() => navigation.navigate('WearEditor', { date })}
        />
      }
    >
      {trip && !entries.some((entry) => entry.tripId === trip.id) && (
        <Row>
          <Badge label={trip.name} icon="airplane" colour="accent" />
        </Row>
      )}
      {entries.map((entry) => (
        <WearEntryCard key={entry.id} entry={entry} />
      ))}
      {entries.length === 0 && (
        <Text colour="textMuted">
          {isFuture
            ? 'Nothing planned. Choose a saved outfit or a few items, and Cedar will ask on the day whether you wore them.'
            : 'Nothing logged. Choose a saved outfit or the items that you wore.'}
        </Text>
      )}
    </Sheet>
  );
}
