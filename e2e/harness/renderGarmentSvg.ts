import { createElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { getGarmentPaints } from '../../src/components/garments/garmentPaints';
import { GARMENT_SHAPES } from '../../src/components/garments/garmentShapes';
import type { GarmentIcon } from '../../src/domain/garments';

/** Returns the markup of `GarmentIllustration` as an SVG element that is centred in `frame`. */
export function renderGarmentSvg(
  icon: GarmentIcon,
  colour: string | null,
  frame: { x: number; y: number; width: number; height: number },
): string {
  const { width, height, layers } = GARMENT_SHAPES[icon];
  const paints = getGarmentPaints(colour);
  return renderToStaticMarkup(
    createElement(
      'svg',
      {
        ...frame,
        viewBox: `0 0 ${width} ${height}`,
        strokeLinecap: 'round',
        strokeLinejoin: 'round',
      },
      ...layers.map(({ paint, path }) => createElement('path', { d: path, ...paints[paint] })),
    ),
  );
}
