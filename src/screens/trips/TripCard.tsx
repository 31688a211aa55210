import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Card, Column, Fill, Row } from '../../components/layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { countDaysBetween } from '../../domain/dates';
import { formatDuration } from '../../domain/formatters';
import { WEATHER_LABELS } from '../../domain/ideas/weather';
import type { Trip } from '../../domain/records';
import {
  formatPackingProgress,
  formatTripSummary,
  getPackingProgress,
  listTripItems,
} from '../../domain/trips/checklist';
import { useAppData } from '../../hooks/useAppData';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { formatTripDates } from './formatTripDates';
import { ThumbnailRow } from './ThumbnailRow';

function formatCountdown({ startDate }: Trip, today: string): string {
  const dayCount = countDaysBetween(today, startDate);
  if (dayCount <= 0) {
    return `Day ${1 - dayCount}`;
  }
  return dayCount === 1 ? 'Tomorrow' : `In ${formatDuration(dayCount)}`;
}

export function TripCard({ trip, today }: { trip: Trip; today: string }): ReactElement {
  const navigation = useAppNavigation();
  const data = useAppData((appData) => appData);
  const dates = formatTripDates(useFormatters(), trip);
  const items = listTripItems(data, trip);
  const summary = formatTripSummary(data, trip);
  const progress = getPackingProgress(data, trip);
  const isPast = trip.endDate < today;
  const showsProgress = !isPast && progress.totalCount > 0;
  return (
    <Touchable
      aria-label={trip.name}
      accessibilityHint={`${dates}, ${summary}, ${formatPackingProgress(progress)}`}
      onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
    >
      <Card>
        <Row>
          <Fill>
            <Text variant="heading" numberOfLines={2}>
              {trip.name}
            </Text>
            <Text variant="detail" colour="textMuted">
              {dates} · {WEATHER_LABELS[trip.weather]}
            </Text>
          </Fill>
          {!isPast && <Badge label={formatCountdown(trip, today)} />}
        </Row>
        {items.length > 0 && <ThumbnailRow items={items} />}
        <Column aria-hidden>
          <Row $wraps style={{ justifyContent: 'space-between' }}>
            <Text variant="control">{summary}</Text>
            {showsProgress && (
              <Text variant="detail" colour="textMuted">
                {formatPackingProgress(progress)}
              </Text>
            )}
          </Row>
          {showsProgress && (
            <ProgressBar label="Packed" fraction={progress.packedCount / progress.totalCount} />
          )}
        </Column>
      </Card>
    </Touchable>
  );
}
