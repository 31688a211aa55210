import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { GarmentIcon } from '../../domain/garments';
import { getGarmentPaints } from './garmentPaints';
import { GARMENT_SHAPES } from './garmentShapes';

interface GarmentIllustrationProps {
  icon: GarmentIcon;
  /** A #RRGGBB value, or null for a warm neutral. */
  colour: string | null;
}

/** Fills its parent and keeps its aspect ratio. It is decorative: the parent provides the label. */
export const GarmentIllustration = memo(function GarmentIllustration({
  icon,
  colour,
}: GarmentIllustrationProps): ReactElement {
  const { width, height, layers } = GARMENT_SHAPES[icon];
  const paints = getGarmentPaints(colour);
  return (
    <Svg
      testID={`garment-${icon}`}
      width="100%"
      height="100%"
      viewBox={`0 0 ${width} ${height}`}
      strokeLinecap="round"
      strokeLinejoin="round"
      aria-hidden
    >
      {layers.map(({ paint, path }, index) => (
        <Path key={index} d={path} {...paints[paint]} />
      ))}
    </Svg>
  );
});
