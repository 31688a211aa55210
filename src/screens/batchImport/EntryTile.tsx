import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { GridCaption } from '../../components/GridCaption';
import { Icon } from '../../components/Icon';
import { ItemTile } from '../../components/items/ItemTile';
import { PlaceholderSquare } from '../../components/items/PlaceholderSquare';
import { TILE_MARGIN } from '../../components/tileFrames';
import { toItemInput, type BatchEntry } from '../../domain/batchEntries';
import { findById } from '../../domain/collections';
import { createItem } from '../../domain/items';
import { joinParts } from '../../domain/text';
import { useAppData } from '../../hooks/useAppData';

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
      <PlaceholderSquare>
        <Icon name={icon} size={24} colour={colour} />
      </PlaceholderSquare>
      <GridCaption title={`Photo ${position}`} detail={label} detailColour={colour} />
    </Frame>
  );
});

const Frame = styled.View`
  gap: 5px;
  margin: 0 ${TILE_MARGIN}px 12px;
`;
