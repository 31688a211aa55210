import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { CardList } from '../../components/CardList';
import type { IconName } from '../../components/Icon';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { resolveIds } from '../../domain/collections';
import type { Trip, Weather } from '../../domain/records';
import { formatTripSummary } from '../../domain/trips/checklist';
import { listTripDays } from '../../domain/trips/trips';
import { WEATHER_LABELS } from '../../domain/weather';
import { useAppData } from '../../hooks/useAppData';
import { useFormatters } from '../../hooks/useFormatters';
import { formatTripDates } from './formatTripDates';
import { PackCard } from './PackCard';
import { TripDayCard } from './TripDayCard';

const WEATHER_ICONS: Record<Weather, IconName> = {
  cold: 'snow-outline',
  mild: 'partly-sunny-outline',
  warm: 'sunny-outline',
};

export function TripDays({ trip }: { trip: Trip }): ReactElement {
  const data = useAppData((appData) => appData);
  const formatters = useFormatters();
  const rows = listTripDays(data.wears, trip).flatMap(({ date, entries }, index) =>
    (entries.length > 0 ? entries : [undefined]).map((entry) => ({
      date,
      entry,
      dayNumber: index + 1,
    })),
  );
  return (
    <CardList
      data={rows}
      initialNumToRender={4}
      keyExtractor={({ date, entry }) => entry?.id ?? date}
      renderItem={({ item: row }) => <TripDayCard tripId={trip.id} {...row} />}
      ListHeaderComponent={
        <Column $gap={10}>
          <Column $gap={4}>
            <Text variant="title" role="heading" maxFontSizeMultiplier={1.5}>
              {trip.name}
            </Text>
            <Text colour="textMuted">{formatTripDates(formatters, trip)}</Text>
            <Row $gap={6} $wraps>
              <Badge label={WEATHER_LABELS[trip.weather]} icon={WEATHER_ICONS[trip.weather]} />
              {resolveIds(data.occasions, trip.occasionIds).map(({ id, name }) => (
                <Badge key={id} label={name} />
              ))}
            </Row>
          </Column>
          <Text variant="section" role="heading" aria-live="polite" style={{ marginTop: 4 }}>
            {formatTripSummary(data, trip)}
          </Text>
          <PackCard trip={trip} />
        </Column>
      }
    />
  );
}
