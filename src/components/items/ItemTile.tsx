import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { getUnavailableLabel } from '../../domain/items';
import type { ClothingItem, Layout } from '../../domain/records';
import { joinParts } from '../../domain/text';
import { ColourDot } from '../ColourDot';
import { GridCaption } from '../GridCaption';
import { Fill, Row } from '../layout';
import { CheckMark, SelectionOutline } from '../selectionMarks';
import { Text } from '../Text';
import { CardCaption, getNameLineCount, TILE_FRAMES } from '../tileFrames';
import { ItemStatusIcons, StatusCorner } from './ItemStatusIcons';
import { ItemThumbnail } from './ItemThumbnail';

interface Props {
  item: ClothingItem;
  layout?: Layout;
  /** Shown instead of the colour's name. Null omits the line in a grid. */
  caption?: string | null;
  /** When set, the tile is a checkbox. */
  isSelected?: boolean;
  /** Pass stable callbacks: the tile is memoised. */
  onPress: (itemId: string) => void;
  onLongPress?: (itemId: string) => void;
}

const SELECT_ACTIONS = [{ name: 'longpress', label: 'Select' }];

export const ItemTile = memo(function ItemTile({
  item,
  layout = 'grid',
  caption,
  isSelected,
  onPress,
  onLongPress,
}: Props): ReactElement {
  const Frame = TILE_FRAMES[layout];
  const status = [item.isFavourite && 'Favourite', getUnavailableLabel(item)];
  return (
    <Frame
      testID="item-tile"
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={joinParts([item.name, caption ?? item.colour, ...status])}
      aria-checked={isSelected}
      accessibilityActions={onLongPress && SELECT_ACTIONS}
      onAccessibilityAction={() => onLongPress?.(item.id)}
      onPress={() => onPress(item.id)}
      onLongPress={onLongPress && (() => onLongPress(item.id))}
    >
      {layout === 'rows' ? (
        <RowContent item={item} caption={caption} isSelected={isSelected} />
      ) : (
        <PictureContent item={item} caption={caption} isSelected={isSelected} layout={layout} />
      )}
    </Frame>
  );
});

type ContentProps = Pick<Props, 'item' | 'caption' | 'isSelected' | 'layout'>;

function RowContent({ item, caption, isSelected }: ContentProps): ReactElement {
  return (
    <>
      <ItemThumbnail item={item} size={44} />
      <Fill>
        <Text variant="bodyStrong" numberOfLines={getNameLineCount()}>
          {item.name}
        </Text>
      </Fill>
      <ItemStatusIcons item={item} />
      <TrailingCaption item={item} caption={caption} />
      {isSelected && <CheckMark />}
    </>
  );
}

function PictureContent({ item, caption, isSelected, layout }: ContentProps): ReactElement {
  const hasStatus = item.isFavourite || getUnavailableLabel(item) !== null;
  return (
    <>
      <ItemThumbnail item={item} isFullSize={layout === 'cards'}>
        {isSelected && <SelectionOutline />}
        {hasStatus && (
          <StatusCorner>
            <ItemStatusIcons item={item} />
          </StatusCorner>
        )}
      </ItemThumbnail>
      {layout === 'cards' ? (
        <CardCaption>
          <Fill>
            <Text variant="section" numberOfLines={2}>
              {item.name}
            </Text>
          </Fill>
          <TrailingCaption item={item} caption={caption} />
        </CardCaption>
      ) : (
        <GridCaption
          title={item.name}
          detail={caption === null ? undefined : (caption ?? item.colour ?? '')}
          leading={<ColourDot colour={item.colour} />}
        />
      )}
    </>
  );
}

function TrailingCaption({ item, caption }: ContentProps): ReactElement {
  return (
    <TrailingRow $gap={5}>
      <ColourDot colour={item.colour} />
      <Text variant="caption" colour="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.5}>
        {caption ?? item.colour}
      </Text>
    </TrailingRow>
  );
}

const TrailingRow = styled(Row)`
  max-width: 26%;
`;
