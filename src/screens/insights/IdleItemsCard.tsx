import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Icon } from '../../components/Icon';
import { ItemThumbnail } from '../../components/items/ItemThumbnail';
import { Divider, Fill, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { IDLE_DAY_COUNT, type IdleItems } from '../../domain/insights/idleItems';
import type { CurrentSeasons } from '../../domain/insights/seasons';
import type { ClothingItem } from '../../domain/records';
import { joinParts } from '../../domain/text';
import { useOpenItemList } from '../../hooks/useOpenItemList';
import { InsightCard } from './InsightCard';

const THUMBNAIL_COUNT = 5;

function describeSeasons({ seasons, source }: CurrentSeasons): string {
  const reason = source === 'weather' ? 'the weather chosen in Today' : 'what you wore lately';
  return `Clothes for ${seasons.join(' and ')}, going by ${reason}.`;
}

export function IdleItemsCard({ idleItems }: { idleItems: IdleItems }): ReactElement {
  return (
    <InsightCard icon="moon-outline" title="Waiting to be worn">
      <IdleGroup
        title={`Not worn for ${IDLE_DAY_COUNT} days`}
        items={idleItems.notWornLately}
        detail={describeSeasons(idleItems.currentSeasons)}
        emptyDetail="None so far: keep logging wears."
      />
      <Divider />
      <IdleGroup
        title="Never worn"
        items={idleItems.neverWorn}
        emptyDetail="You have worn everything."
      />
      <Divider />
      <IdleGroup
        title="In no outfit"
        items={idleItems.inNoOutfit}
        emptyDetail="Everything is in an outfit."
      />
    </InsightCard>
  );
}

interface IdleGroupProps {
  title: string;
  items: ClothingItem[];
  detail?: string;
  emptyDetail: string;
}

function IdleGroup({ title, items, detail, emptyDetail }: IdleGroupProps): ReactElement {
  const openItemList = useOpenItemList();
  const isEmpty = items.length === 0;
  const detailText = joinParts([detail, isEmpty && emptyDetail], ' ');
  const heading = (
    <Fill>
      <Text variant="bodyStrong">{title}</Text>
      {detailText ? (
        <Text variant="detail" colour="textMuted">
          {detailText}
        </Text>
      ) : null}
    </Fill>
  );
  if (isEmpty) {
    return (
      <Row>
        {heading}
        <Icon name="checkmark-circle" colour="success" />
      </Row>
    );
  }
  return (
    <Group
      aria-label={joinParts([title, detail, items.length])}
      onPress={() => openItemList(title, items)}
    >
      <Row>
        {heading}
        <Text colour="textMuted">{items.length}</Text>
        <Icon name="chevron-forward" size={16} colour="textMuted" />
      </Row>
      <Row $gap={0} aria-hidden>
        {items.slice(0, THUMBNAIL_COUNT).map((item) => (
          <ThumbnailSlot key={item.id}>
            <ItemThumbnail item={item} />
          </ThumbnailSlot>
        ))}
      </Row>
    </Group>
  );
}

const Group = styled(Touchable)`
  gap: 8px;
`;

const ThumbnailSlot = styled.View`
  width: ${100 / THUMBNAIL_COUNT}%;
  max-width: 84px;
  padding-right: 6px;
`;
