import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Card, Column, Fill, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { findById, resolveIds } from '../../domain/collections';
import { describeUnavailableItems } from '../../domain/items';
import type { WearEntry } from '../../domain/records';
import { joinParts } from '../../domain/text';
import { useAppData } from '../../hooks/useAppData';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { formatHiddenCount, ThumbnailRow } from './ThumbnailRow';

interface Props {
  tripId: string;
  date: string;
  /** 1 for the first day of the trip. */
  dayNumber: number;
  /** Undefined for an empty day. */
  entry?: WearEntry;
}

export function TripDayCard({ tripId, date, dayNumber, entry }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { formatDate } = useFormatters();
  const items = resolveIds(
    useAppData((data) => data.items),
    entry?.itemIds ?? [],
  );
  const outfitName = useAppData((data) => findById(data.outfits, entry?.outfitId)?.name);
  const dateLabel = formatDate(date, 'weekdayShort');
  const details = joinParts([`Day ${dayNumber}`, entry ? outfitName : 'No outfit yet'], ' · ');
  const isWorn = entry?.status === 'worn';
  const warning = describeUnavailableItems(items).join(' · ');
  return (
    <Touchable
      aria-label={joinParts([
        dateLabel,
        details,
        isWorn && 'Worn',
        formatHiddenCount(items),
        warning,
      ])}
      accessibilityHint={joinParts(items.map(({ name }) => name))}
      onPress={() => navigation.navigate('WearEditor', { date, tripId, entryId: entry?.id })}
    >
      <Card $gap={10} $padding={14}>
        <Row>
          <Fill>
            <Column $gap={1}>
              <Text variant="bodyStrong">{dateLabel}</Text>
              <Text variant="detail" colour="textMuted" numberOfLines={1}>
                {details}
              </Text>
            </Column>
          </Fill>
          {isWorn && <Badge label="Worn" icon="checkmark" colour="success" />}
          {entry ? (
            <Icon name="chevron-forward" size={16} colour="textMuted" />
          ) : (
            <Icon name="add-circle-outline" size={24} colour="primary" />
          )}
        </Row>
        {entry && <ThumbnailRow items={items} />}
        {warning ? (
          <Text variant="detail" colour="warning">
            {warning}
          </Text>
        ) : null}
      </Card>
    </Touchable>
  );
}
