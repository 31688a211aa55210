import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { GarmentIcon } from '../../domain/garments';
import { getGarmentPaints } from './garmentPaints';
import { GARMENT_SHAPES } from './garmentShapes';

interface GarmentIllustrationProps {
  icon: GarmentIcon;
  /** A #RRGGBB value, or null for a warm neutral. */
  colour: string | null;
}

/** There is one for each icon and named colour. React skips an element that it already shows. */
const drawings = new Map<string, ReactElement>();

function drawGarment({ icon, colour }: GarmentIllustrationProps): ReactElement {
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
}

/** Fills its parent and keeps its aspect ratio. It is decorative: the parent provides the label. */
export function GarmentIllustration(props: GarmentIllustrationProps): ReactElement {
  const key = `${props.icon} ${props.colour}`;
  const drawing = drawings.get(key) ?? drawGarment(props);
  drawings.set(key, drawing);
  return drawing;
}
