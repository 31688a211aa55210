import { use, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { getBounds, type LayoutPiece } from '../../domain/flatLay/geometry';
import { resolvePlacements } from '../../domain/flatLay/resolvePlacements';
import type { ClothingItem, Placement } from '../../domain/records';
import { ItemImage } from '../items/ItemImage';
import { ItemImageContext } from '../items/ItemImageContext';
import { createLayoutPiece } from './createLayoutPiece';

interface Props {
  items: ClothingItem[];
  /** The stored arrangement; empty for the automatic layout. */
  placements: readonly Placement[];
  isFullSize?: boolean;
  /** Called once for each item that has a photo file. */
  onPhotoLoadEnd?: () => void;
}

/** Rounds the corners of a plain photo. */
const PLAIN_PHOTO_STYLE: ViewStyle = { borderRadius: 6, overflow: 'hidden' };

/** Draws the items in percentages of a square parent, so it needs no measurement. */
export function FlatLay({ items, placements, isFullSize, onPhotoLoadEnd }: Props): ReactElement {
  const { categories } = use(ItemImageContext);
  const pieces = items.map((item) => createLayoutPiece(categories, item));
  return (
    <>
      {resolvePlacements(pieces, placements).map((placement, layerIndex) => {
        const index = items.findIndex(({ id }) => id === placement.itemId);
        return (
          // The layer index is the key, so that a recycled list cell reuses its views.
          <View key={layerIndex} style={getPieceStyle(pieces[index], placement)}>
            <ItemImage item={items[index]} isFullSize={isFullSize} onLoadEnd={onPhotoLoadEnd} />
          </View>
        );
      })}
    </>
  );
}

function getPieceStyle(piece: LayoutPiece, placement: Placement): ViewStyle {
  const { left, top, width, height } = getBounds(placement, piece.aspectRatio);
  return {
    position: 'absolute',
    left: `${left * 100}%`,
    top: `${top * 100}%`,
    width: `${width * 100}%`,
    height: `${height * 100}%`,
    transform: [{ rotate: `${placement.rotation}deg` }, { scaleX: placement.isFlipped ? -1 : 1 }],
    ...(!piece.isSilhouette && PLAIN_PHOTO_STYLE),
  };
}
