import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Card, Column, Fill, Row } from '../../components/layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { countDaysBetween } from '../../domain/dates';
import { formatDuration } from '../../domain/formatters';
import { WEATHER_LABELS } from '../../domain/weather';
import type { Trip } from '../../domain/records';
import { joinParts } from '../../domain/text';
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
import { formatHiddenCount, ThumbnailRow } from './ThumbnailRow';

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
  const details = `${formatTripDates(useFormatters(), trip)} · ${WEATHER_LABELS[trip.weather]}`;
  const items = listTripItems(data, trip);
  const summary = formatTripSummary(data, trip);
  const progress = getPackingProgress(data, trip);
  const isPast = trip.endDate < today;
  const countdown = !isPast && formatCountdown(trip, today);
  const progressLabel = !isPast && progress.totalCount > 0 && formatPackingProgress(progress);
  return (
    <Touchable
      aria-label={joinParts([
        trip.name,
        details,
        countdown,
        formatHiddenCount(items),
        summary,
        progressLabel,
      ])}
      onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
    >
      <Card>
        <Row>
          <Fill>
            <Text variant="heading" numberOfLines={2}>
              {trip.name}
            </Text>
            <Text variant="detail" colour="textMuted">
              {details}
            </Text>
          </Fill>
          {countdown && <Badge label={countdown} />}
        </Row>
        {items.length > 0 && <ThumbnailRow items={items} />}
        <Column aria-hidden>
          <Row $wraps style={{ justifyContent: 'space-between' }}>
            <Text variant="control">{summary}</Text>
            {progressLabel && (
              <Text variant="detail" colour="textMuted">
                {progressLabel}
              </Text>
            )}
          </Row>
          {progressLabel && (
            <ProgressBar label="Packed" fraction={progress.packedCount / progress.totalCount} />
          )}
        </Column>
      </Card>
    </Touchable>
  );
}
