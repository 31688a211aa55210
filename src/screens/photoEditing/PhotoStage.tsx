import { Image } from 'expo-image';
import { useState, type ReactElement, type ReactNode } from 'react';
import styled from 'styled-components/native';
import type { CropEdit, Point, Size } from '../../domain/imaging/types';

interface Props {
  photoUri: string;
  /** Width over height, before `rotation`. */
  aspectRatio: number;
  rotation?: CropEdit['rotation'];
  /** Returns a layer that covers the rotated photo, of `size` points, and its margin. */
  renderOverlay: (size: Size) => ReactNode;
}

/** The overlay extends this far beyond the photo, so that a drag can start just outside it. */
const STAGE_MARGIN = 22;

/** Converts a touch on the overlay to fractions of the photo's `size`. */
export function toPhotoPoint({ x, y }: Point, size: Size): Point {
  'worklet';
  return { x: (x - STAGE_MARGIN) / size.width, y: (y - STAGE_MARGIN) / size.height };
}

/** Shows the whole photo as large as it fits, under an overlay. */
export function PhotoStage({
  photoUri,
  aspectRatio,
  rotation = 0,
  renderOverlay,
}: Props): ReactElement {
  const [space, setSpace] = useState<Size>({ width: 0, height: 0 });
  const isSideways = rotation % 180 !== 0;
  const rotatedRatio = isSideways ? 1 / aspectRatio : aspectRatio;
  const fittedWidth = Math.min(
    space.width - 2 * STAGE_MARGIN,
    (space.height - 2 * STAGE_MARGIN) * rotatedRatio,
  );
  // Even sides centre the rotated photo and its overlay on the same pixels.
  const [width, height] = [fittedWidth, fittedWidth / rotatedRatio].map(
    (side) => 2 * Math.floor(side / 2),
  );
  return (
    <Stage testID="photo-stage" onLayout={({ nativeEvent: { layout } }) => setSpace(layout)}>
      {Math.min(width, height) > 0 && (
        <>
          <Image
            accessible={false}
            accessibilityLabel=""
            source={{ uri: photoUri }}
            contentFit="fill"
            cachePolicy="memory"
            style={{
              width: isSideways ? height : width,
              height: isSideways ? width : height,
              transform: [{ rotate: `${rotation}deg` }],
            }}
          />
          <OverlaySlot>{renderOverlay({ width, height })}</OverlaySlot>
        </>
      )}
    </Stage>
  );
}

/** The root of an overlay. Its only child has the size and position of the photo. */
export const OverlayFrame = styled.View`
  padding: ${STAGE_MARGIN}px;
`;

const Stage = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
  overflow: hidden;
`;

const OverlaySlot = styled.View`
  position: absolute;
`;
