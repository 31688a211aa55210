import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useShallow } from 'zustand/react/shallow';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ItemThumbnail } from '../../components/items/ItemThumbnail';
import { Card, Column, Divider, Fill, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { isDue } from '../../domain/calendar/plans';
import { findById, resolveIds } from '../../domain/collections';
import type { WearEntry } from '../../domain/records';
import { formatCount } from '../../domain/text';
import { deleteWear, updateWear } from '../../domain/wears';
import { useAppData } from '../../hooks/useAppData';
import { useOpenItem } from '../../hooks/useAppNavigation';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useToday } from '../../hooks/useToday';
import { RecentWearNotice } from './RecentWearNotice';
import { useUndoableCommit } from './useUndoableCommit';
import { WearEntryMenu } from './WearEntryMenu';

export function WearEntryCard({ entry }: { entry: WearEntry }): ReactElement {
  const today = useToday();
  const openItem = useOpenItem();
  const items = useAppData(useShallow((data) => resolveIds(data.items, entry.itemIds)));
  const outfitName = useAppData((data) => findById(data.outfits, entry.outfitId)?.name);
  const tripName = useAppData((data) => findById(data.trips, entry.tripId)?.name);
  const title =
    outfitName ?? (items.length === 1 ? items[0].name : formatCount(items.length, 'item'));
  const isWorn = entry.status === 'worn';
  return (
    <Card testID="wear-entry">
      <Row>
        <Fill>
          <Text variant="section" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="detail" colour={isWorn ? 'success' : 'textMuted'}>
            {isWorn ? 'Worn' : 'Planned'}
          </Text>
        </Fill>
        <WearEntryMenu entry={entry} title={title} />
      </Row>
      <ThumbnailGrid $gap={0} $wraps>
        {items.map((item) => (
          <ThumbnailButton key={item.id} aria-label={item.name} onPress={() => openItem(item.id)}>
            <ItemThumbnail item={item} />
          </ThumbnailButton>
        ))}
      </ThumbnailGrid>
      {tripName ? (
        <Row>
          <Badge label={tripName} icon="airplane" colour="accent" />
        </Row>
      ) : null}
      {entry.note ? <Text colour="textMuted">{entry.note}</Text> : null}
      {!isWorn && entry.date >= today && <RecentWearNotice selection={entry} />}
      {isDue(entry, today) && <PlanQuestion entryId={entry.id} />}
    </Card>
  );
}

function PlanQuestion({ entryId }: { entryId: string }): ReactElement {
  const commit = useUndoableCommit();
  const answerQuestion = useExclusiveAction((wasWorn: boolean) =>
    wasWorn
      ? commit(
          (data, context) => updateWear(data, entryId, { status: 'worn' }, context),
          'Marked as worn',
        )
      : commit((data) => deleteWear(data, entryId), 'Plan removed'),
  );
  return (
    <Column $gap={12}>
      <Divider />
      <Row $wraps style={{ rowGap: 8 }}>
        <Text variant="bodyStrong" style={{ flexGrow: 1 }}>
          Did you wear this?
        </Text>
        <Row>
          <Button label="No" variant="secondary" isCompact onPress={() => answerQuestion(false)} />
          <Button label="Yes" isCompact onPress={() => answerQuestion(true)} />
        </Row>
      </Row>
    </Column>
  );
}

const ThumbnailGrid = styled(Row)`
  margin: -3px;
`;

const ThumbnailButton = styled(Touchable)`
  width: 25%;
  max-width: 100px;
  padding: 3px;
`;
