import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { createPlacement } from '../../domain/flatLay/geometry';
import type { CanvasBackground, ClothingItem, Placement } from '../../domain/records';
import { getColour, RADIUS } from '../../theme/tokens';
import { Text } from '../Text';
import { Canvas } from './Canvas';
import { FlatLay } from './FlatLay';

interface Props {
  items: ClothingItem[];
  background?: CanvasBackground;
  placements?: readonly Placement[];
  /** The side in points. By default the collage fills the width of its parent. */
  size?: number;
}

export const MAX_THUMBNAILS = 4;
const QUADRANT_CENTRES = [0.275, 0.725];
const QUADRANT_SIZE = 0.39;

/** The flat lay of up to four items; of more, the first four and "+N". */
export function Collage({
  items,
  background = 'sand',
  placements = [],
  size,
}: Props): ReactElement {
  const hiddenCount = items.length - MAX_THUMBNAILS;
  const shownItems = items.slice(0, MAX_THUMBNAILS);
  return (
    <Canvas
      testID="collage"
      aria-hidden
      $background={background}
      style={size !== undefined && { width: size, borderRadius: Math.min(RADIUS.tile, size / 4) }}
    >
      <FlatLay
        items={shownItems}
        placements={hiddenCount > 0 ? shownItems.map(placeInQuadrant) : placements}
      />
      {hiddenCount > 0 && (
        <HiddenCount>
          <Text variant="label" allowFontScaling={false}>
            +{hiddenCount}
          </Text>
        </HiddenCount>
      )}
    </Canvas>
  );
}

function placeInQuadrant(item: ClothingItem, index: number): Placement {
  const x = QUADRANT_CENTRES[index % 2];
  const y = QUADRANT_CENTRES[Math.floor(index / 2)];
  return createPlacement(item.id, x, y, QUADRANT_SIZE);
}

const HiddenCount = styled.View`
  position: absolute;
  right: 3%;
  bottom: 3%;
  padding: 1px 6px;
  border-radius: ${RADIUS.full}px;
  background-color: ${getColour('surface')};
`;
