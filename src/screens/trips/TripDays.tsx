import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Badge } from '../../components/Badge';
import type { IconName } from '../../components/Icon';
import { Column, Row } from '../../components/layout';
import { BODY_CONTENT_STYLE } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { resolveIds } from '../../domain/collections';
import { WEATHER_LABELS } from '../../domain/weather';
import type { Trip, Weather } from '../../domain/records';
import { formatTripSummary } from '../../domain/trips/checklist';
import { listTripDays } from '../../domain/trips/trips';
import { useAppData } from '../../hooks/useAppData';
import { useFormatters } from '../../hooks/useFormatters';
import { formatTripDates } from './formatTripDates';
import { PackCard } from './PackCard';
import { TripDayCard } from './TripDayCard';

const CONTENT_STYLE = [BODY_CONTENT_STYLE, { gap: 10, paddingTop: 8 }];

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
    <FlatList
      data={rows}
      initialNumToRender={4}
      keyExtractor={({ date, entry }) => entry?.id ?? date}
      contentContainerStyle={CONTENT_STYLE}
      renderItem={({ item: row }) => <TripDayCard tripId={trip.id} {...row} />}
      ListHeaderComponent={
        <Column $gap={10}>
          <Column $gap={4}>
            <Text variant="title" role="heading">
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
