import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { IconCircle } from '../../components/IconCircle';
import { ItemThumbnail } from '../../components/items/ItemThumbnail';
import { Column } from '../../components/layout';
import { Touchable } from '../../components/Touchable';
import type { ClothingItem } from '../../domain/records';
import { getColour, MIN_TOUCH_SIZE, RADIUS } from '../../theme/tokens';

interface Props {
  items: ClothingItem[];
  lockedIds: readonly string[];
  /** An item that can be neither unlocked nor swapped. */
  anchorId?: string;
  onPressItem: (itemId: string) => void;
  onToggleLock: (itemId: string) => void;
}

/** Three items are one large tile and two small ones; other counts fill one or two rows. */
export function IdeaTiles({
  items,
  lockedIds,
  anchorId,
  onPressItem,
  onToggleLock,
}: Props): ReactElement {
  function renderTile(item: ClothingItem): ReactElement {
    const isLocked = lockedIds.includes(item.id);
    const isAnchor = item.id === anchorId;
    const picture = (
      <Picture>
        <ItemThumbnail item={item} isFullSize />
      </Picture>
    );
    const lockMark = isLocked ? (
      <IconCircle icon="lock-closed" colour="onPhotoMark" fill="photoMark" diameter={28} />
    ) : (
      <IconCircle icon="lock-open-outline" colour="photoMark" fill="onPhotoMark" diameter={28} />
    );
    if (isAnchor) {
      return (
        <Tile key={item.id} accessible role="img" aria-label={`${item.name}, locked`}>
          {picture}
          <AnchorCorner>{lockMark}</AnchorCorner>
        </Tile>
      );
    }
    return (
      <Tile key={item.id}>
        <SwapTarget aria-label={`Swap ${item.name}`} onPress={() => onPressItem(item.id)}>
          {picture}
        </SwapTarget>
        <LockTarget
          role="checkbox"
          aria-label={`Lock ${item.name}`}
          aria-checked={isLocked}
          onPress={() => onToggleLock(item.id)}
        >
          {lockMark}
        </LockTarget>
      </Tile>
    );
  }

  if (items.length === 3) {
    return (
      <TileRow $aspectRatio={1.55}>
        <Stack $weight={2}>{renderTile(items[0])}</Stack>
        <Stack $weight={1}>{items.slice(1).map(renderTile)}</Stack>
      </TileRow>
    );
  }
  const rows = [items.slice(0, 2), items.slice(2)].filter((row) => row.length > 0);
  const tileAspectRatio = rows.length === 1 ? 1.03 : 1.16;
  return (
    <Column>
      {rows.map((row, rowIndex) => (
        <TileRow key={rowIndex} $aspectRatio={Math.max(row.length, 2) * tileAspectRatio}>
          {row.map(renderTile)}
        </TileRow>
      ))}
    </Column>
  );
}

const TileRow = styled.View<{ $aspectRatio: number }>`
  flex-direction: row;
  gap: 8px;
  width: 100%;
  aspect-ratio: ${({ $aspectRatio }) => $aspectRatio};
`;

const Stack = styled.View<{ $weight: number }>`
  flex: ${({ $weight }) => $weight};
  gap: 8px;
`;

const Tile = styled.View`
  flex: 1;
  align-items: center;
  overflow: hidden;
  border-radius: ${RADIUS.tile}px;
  background-color: ${getColour('photoBackground')};
`;

const SwapTarget = styled(Touchable)`
  width: 100%;
  height: 100%;
  align-items: center;
`;

const Picture = styled.View`
  height: 100%;
  aspect-ratio: 1;
`;

const CORNER_STYLE = `
  position: absolute;
  top: 0;
  right: 0;
  width: ${MIN_TOUCH_SIZE}px;
  height: ${MIN_TOUCH_SIZE}px;
  align-items: flex-end;
  padding: 5px;
`;

const LockTarget = styled(Touchable)`
  ${CORNER_STYLE}
`;

const AnchorCorner = styled.View`
  ${CORNER_STYLE}
`;
