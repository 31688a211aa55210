import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Card, Fill, Row } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useIsFirstRender } from '../../components/useIsFirstRender';
import { findLoggedEntry } from '../../domain/calendar/wearToday';
import type { Idea } from '../../domain/ideas/suggestions';
import { useAppData } from '../../hooks/useAppData';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useLogWear } from '../calendar/useLogWear';
import { IdeaTiles } from './IdeaTiles';
import { PairSheet } from './PairSheet';
import { SwapSheet } from './SwapSheet';
import type { IdeaSession } from './useIdeaSession';

interface Props {
  title: string;
  idea: Idea;
  session: IdeaSession;
  anchorId?: string;
}

export function IdeaCard({ title, idea, session, anchorId }: Props): ReactElement {
  const navigation = useAppNavigation();
  const logWear = useExclusiveAction(useLogWear());
  const { playHaptic } = useServices();
  const { formatDate } = useFormatters();
  const [swappedId, setSwappedId] = useState<string | null>(null);
  const [isPairSheetOpen, setIsPairSheetOpen] = useState(false);
  const { request, lockedIds } = session;
  // The first use of `Intl.DateTimeFormat` loads locale data, which would delay the idea.
  const dateLabel = useIsFirstRender() ? 'Today' : formatDate(request.today, 'weekdayLong');
  const itemIds = idea.items.map(({ id }) => id);
  const swappedItem = idea.items.find(({ id }) => id === swappedId);
  const isWorn = useAppData(
    (data) => findLoggedEntry(data.wears, { itemIds, outfitId: null }, request.today) !== undefined,
  );
  const onlyIdeaNote = itemIds.every((id) => lockedIds.includes(id))
    ? 'Unlock a piece to see something else.'
    : "There's no other outfit for these choices yet.";
  const note = session.isOnlyIdea ? onlyIdeaNote : idea.footwearNote;

  return (
    <Card>
      <Row>
        <Fill>
          <Text variant="detail" colour="textMuted">
            {dateLabel}
          </Text>
          <Text variant="heading" role="heading">
            {title}
          </Text>
        </Fill>
        <IconButton
          icon="thumbs-down-outline"
          label="Don't pair these"
          colour="textMuted"
          isPlain
          onPress={() => {
            session.keepItems();
            setIsPairSheetOpen(true);
          }}
        />
      </Row>
      <IdeaTiles
        items={idea.items}
        lockedIds={lockedIds}
        anchorId={anchorId}
        onPressItem={setSwappedId}
        onToggleLock={(itemId) => {
          playHaptic();
          session.toggleLock(itemId);
        }}
      />
      <Text colour="textMuted" aria-live="polite">
        {idea.reason}
      </Text>
      {note && <Notice icon="information-circle-outline" message={note} />}
      <Row>
        <Fill>
          <Button
            label={isWorn ? 'Worn today' : 'Wear this'}
            icon={isWorn ? 'checkmark' : undefined}
            isDisabled={isWorn}
            onPress={() => logWear(itemIds)}
          />
        </Fill>
        <IconButton
          icon="shuffle"
          label="Shuffle"
          onPress={() => {
            playHaptic();
            session.shuffle();
          }}
        />
        <IconButton
          icon="bookmark-outline"
          label="Save"
          onPress={() => {
            session.keepItems();
            navigation.navigate('OutfitBuilder', {
              itemIds,
              occasionId: request.occasionId ?? undefined,
            });
          }}
        />
      </Row>
      <Text variant="caption" colour="textMuted" isCentred>
        Tap a piece to swap it, or its lock to keep it.
      </Text>
      {swappedItem && (
        <SwapSheet
          item={swappedItem}
          ideaItems={idea.items}
          request={request}
          onReplace={(replacementId) => session.replaceItem(swappedItem.id, replacementId)}
          onClose={() => setSwappedId(null)}
        />
      )}
      {isPairSheetOpen && (
        <PairSheet items={idea.items} onClose={() => setIsPairSheetOpen(false)} />
      )}
    </Card>
  );
}
