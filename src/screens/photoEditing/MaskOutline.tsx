import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { PHOTO_OVERLAY_COLOURS } from '../../theme/photoEditorColours';
import type { MaskPreview } from './useMaskPreview';

interface Props {
  preview: MaskPreview;
  /** The displayed size of the photo, in points. */
  photoWidth: number;
  photoHeight: number;
}

const OUTLINE_WIDTH = 1.5;

/** Dims the removed area and outlines the garment. It renders inside an `Svg`. */
export const MaskOutline = memo(function MaskOutline({
  preview,
  photoWidth,
  photoHeight,
}: Props): ReactElement {
  const { width, height } = preview.mask;
  const scale = photoWidth / width;
  const garmentPath = preview.outlines
    .map((outline) => `M${outline.map(({ x, y }) => `${x} ${y}`).join(' ')}Z`)
    .join('');
  return (
    <G transform={`scale(${scale} ${photoHeight / height})`}>
      <Path
        d={`M0 0H${width}V${height}H0Z${garmentPath}`}
        fillRule="evenodd"
        fill={PHOTO_OVERLAY_COLOURS.removedArea}
      />
      <Path
        d={garmentPath}
        fill="none"
        stroke={PHOTO_OVERLAY_COLOURS.garmentOutline}
        strokeWidth={OUTLINE_WIDTH / scale}
        strokeLinejoin="round"
      />
    </G>
  );
});
