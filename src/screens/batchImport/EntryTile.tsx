import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Icon } from '../../components/Icon';
import { ItemTile } from '../../components/items/ItemTile';
import { Text } from '../../components/Text';
import { GridCaption, TILE_MARGIN } from '../../components/tileFrames';
import { toItemInput, type BatchEntry } from '../../domain/batchEntries';
import { findById } from '../../domain/collections';
import { createItem } from '../../domain/items';
import { joinParts } from '../../domain/text';
import { useAppData } from '../../hooks/useAppData';
import { getColour, RADIUS } from '../../theme/tokens';

interface Props {
  entry: BatchEntry;
  /** From 1, in the order of picking. */
  position: number;
  onPress: (entryId: string) => void;
}

const PLACEHOLDERS = {
  waiting: { label: 'Waiting', icon: 'hourglass-outline', colour: 'textMuted' },
  unreadable: { label: "Couldn't read", icon: 'alert-circle-outline', colour: 'error' },
  writeFailed: { label: 'No space', icon: 'alert-circle-outline', colour: 'error' },
} as const;

export const EntryTile = memo(function EntryTile({
  entry,
  position,
  onPress,
}: Props): ReactElement {
  const categories = useAppData((data) => data.categories);
  if (entry.status === 'ready') {
    const item = createItem(toItemInput(entry, categories), '');
    const details = [findById(categories, entry.categoryId)?.name, item.colour];
    return <ItemTile item={item} caption={joinParts(details, ' · ')} onPress={onPress} />;
  }
  const { label, icon, colour } = PLACEHOLDERS[entry.status];
  return (
    <Frame accessible>
      <Square>
        <Icon name={icon} size={24} colour={colour} />
      </Square>
      <GridCaption>
        <Text variant="label" colour="textMuted" numberOfLines={1}>
          Photo {position}
        </Text>
        <Text variant="caption" colour={colour} numberOfLines={1}>
          {label}
        </Text>
      </GridCaption>
    </Frame>
  );
});

const Frame = styled.View`
  gap: 5px;
  margin: 0 ${TILE_MARGIN}px 12px;
`;

const Square = styled.View`
  width: 100%;
  aspect-ratio: 1;
  align-items: center;
  justify-content: center;
  border-radius: ${RADIUS.tile}px;
  background-color: ${getColour('surfaceMuted')};
`;
