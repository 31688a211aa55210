import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { ClothingItem } from '../../domain/records';
import { getColour, RADIUS } from '../../theme/tokens';
import { ChipRow } from '../ChipRow';
import { IconCircle } from '../IconCircle';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ItemThumbnail } from './ItemThumbnail';

interface Props {
  items: ClothingItem[];
  emptyMessage: string;
  onRemove: (itemId: string) => void;
}

const THUMBNAIL_SIZE = 60;

/** The selected items; tapping one removes it. Place it in a container with gutter padding. */
export function ItemTray({ items, emptyMessage, onRemove }: Props): ReactElement {
  if (items.length === 0) {
    return (
      <Placeholder>
        <Text variant="detail" colour="textMuted" isCentred>
          {emptyMessage}
        </Text>
      </Placeholder>
    );
  }
  return (
    <ChipRow extendsIntoGutter>
      {items.map((item) => (
        <Entry key={item.id} aria-label={`Remove ${item.name}`} onPress={() => onRemove(item.id)}>
          <ItemThumbnail item={item} size={THUMBNAIL_SIZE} />
          <RemoveMark>
            <IconCircle icon="close" colour="onPhotoMark" fill="photoMark" diameter={20} />
          </RemoveMark>
        </Entry>
      ))}
    </ChipRow>
  );
}

const Placeholder = styled.View`
  justify-content: center;
  min-height: ${THUMBNAIL_SIZE + 4}px;
  padding: 8px 12px;
  border: 1px dashed ${getColour('outline')};
  border-radius: ${RADIUS.tile}px;
`;

const Entry = styled(Touchable)`
  padding: 4px 4px 0 0;
`;

const RemoveMark = styled.View`
  position: absolute;
  top: 0;
  right: 0;
`;
