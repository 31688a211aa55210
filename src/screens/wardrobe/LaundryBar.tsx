import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { TILE_MARGIN } from '../../components/tileFrames';
import { Touchable } from '../../components/Touchable';
import { getActiveItems } from '../../domain/items';
import { useAppData } from '../../hooks/useAppData';
import { useUpdateItems } from '../../hooks/useUpdateItems';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';

export function LaundryBar({ onShowLaundry }: { onShowLaundry: () => void }): ReactElement | null {
  const items = useAppData((data) => getActiveItems(data.items));
  const updateItems = useUpdateItems();
  const itemIds = items.filter((item) => item.isInLaundry).map(({ id }) => id);
  if (itemIds.length === 0) {
    return null;
  }

  function markAllClean(): void {
    void updateItems(itemIds, { isInLaundry: false }, 'Laundry done', {
      label: 'Undo',
      onPress: () => void updateItems(itemIds, { isInLaundry: true }),
    });
  }

  return (
    <Bar $wraps $gap={0}>
      <Summary onPress={onShowLaundry}>
        <Icon name="water" size={14} colour="primary" />
        <Text variant="detail" colour="textMuted">
          {itemIds.length} in the laundry
        </Text>
      </Summary>
      <Button label="Everything's clean" variant="text" isCompact onPress={markAllClean} />
    </Bar>
  );
}

const Bar = styled(Row)`
  justify-content: space-between;
  margin: -6px 0 0 ${TILE_MARGIN}px;
`;

const Summary = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 6px;
  min-height: ${MIN_TOUCH_SIZE}px;
`;
