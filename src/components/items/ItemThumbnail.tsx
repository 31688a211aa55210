import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import styled from 'styled-components/native';
import { getDisplayedPhoto, isSilhouette } from '../../domain/itemPhoto';
import { getColour, RADIUS } from '../../theme/tokens';
import { ItemImage, type ItemAppearance } from './ItemImage';

interface Props {
  item: ItemAppearance;
  /** The side in points. By default the thumbnail fills the width of its parent. */
  size?: number;
  isFullSize?: boolean;
  /** Absolutely positioned badges. */
  children?: ReactNode;
}

const SILHOUETTE_STYLE: ViewStyle = { width: '84%', height: '84%' };

/** An item's picture on a rounded square. */
export function ItemThumbnail({ item, size, isFullSize, children }: Props): ReactElement {
  const borderRadius = size === undefined ? RADIUS.tile : Math.min(RADIUS.tile, size / 4);
  return (
    <Square style={{ width: size ?? '100%', borderRadius }}>
      <View style={getPictureStyle(item, borderRadius / 2)}>
        <ItemImage item={item} isFullSize={isFullSize} />
      </View>
      {children}
    </Square>
  );
}

/** A plain photo gets a box of its own proportions, so that its corners can be rounded. */
function getPictureStyle(item: ItemAppearance, borderRadius: number): ViewStyle {
  const photo = getDisplayedPhoto(item);
  if (photo === null || isSilhouette(item)) {
    return SILHOUETTE_STYLE;
  }
  return {
    width: `${90 * Math.min(1, photo.aspectRatio)}%`,
    height: `${90 / Math.max(1, photo.aspectRatio)}%`,
    borderRadius,
    overflow: 'hidden',
  };
}

const Square = styled.View`
  aspect-ratio: 1;
  align-items: center;
  justify-content: center;
  background-color: ${getColour('photoBackground')};
`;
