import type { PaintName } from './types';

/** SVG presentation attributes. */
interface Paint {
  fill: string;
  fillOpacity?: number;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
}

/** Materials look the same in every theme, so their colours are not theme tokens. */
const MATERIALS = {
  undyed: '#C4AD8D',
  shade: '#17110D',
  highlight: '#FFFFFF',
  rubber: '#F8F4EB',
  rubberOutline: '#A89F90',
  leather: '#4A382B',
  brass: '#D2AC5F',
  brassOutline: '#9C7A38',
};

/** Below this luma (0 to 255), seams are lighter than the fabric. */
const DARK_FABRIC_LUMA = 70;
/** Above this luma, laces are darker than the fabric. */
const PALE_FABRIC_LUMA = 210;
const OUTLINE_WIDTH = 1.5;
const SEAM_WIDTH = 1.1;

function parseChannels(hexColour: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(hexColour.slice(offset, offset + 2), 16));
}

function mixColours(baseColour: string, addedColour: string, addedFraction: number): string {
  const addedChannels = parseChannels(addedColour);
  const channels = parseChannels(baseColour).map((channel, index) =>
    Math.round(channel + (addedChannels[index] - channel) * addedFraction),
  );
  return `rgb(${channels.join(',')})`;
}

function getLuma(hexColour: string): number {
  const [red, green, blue] = parseChannels(hexColour);
  return 0.299 * red + 0.587 * green + 0.114 * blue;
}

/** Derives every paint from `colour`, a #RRGGBB value. Null selects an undyed fabric. */
export function getGarmentPaints(colour: string | null): Record<PaintName, Paint> {
  const fabric = colour ?? MATERIALS.undyed;
  const isDark = getLuma(fabric) < DARK_FABRIC_LUMA;
  const isPale = getLuma(fabric) > PALE_FABRIC_LUMA;
  const darkenFabric = (fraction: number): string => mixColours(fabric, MATERIALS.shade, fraction);
  const lightenFabric = (fraction: number): string =>
    mixColours(fabric, MATERIALS.highlight, fraction);
  const outline = {
    stroke: isDark ? lightenFabric(0.14) : darkenFabric(0.4),
    strokeWidth: OUTLINE_WIDTH,
  };
  const seam = {
    fill: 'none',
    stroke: isDark ? lightenFabric(0.2) : darkenFabric(0.27),
    strokeWidth: SEAM_WIDTH,
  };
  return {
    fabric: { ...outline, fill: fabric },
    trim: { ...outline, fill: isDark ? lightenFabric(0.05) : darkenFabric(0.05) },
    lining: { ...outline, fill: darkenFabric(isDark ? 0.6 : 0.26) },
    shadow: { fill: MATERIALS.shade, fillOpacity: isDark ? 0.24 : 0.1 },
    seam,
    stitch: { ...seam, strokeWidth: 0.9, strokeDasharray: '2.4 2.6' },
    knit: { ...seam, stroke: isDark ? lightenFabric(0.12) : darkenFabric(0.15) },
    fringe: { fill: 'none', stroke: darkenFabric(0.16), strokeWidth: 2.4 },
    button: { ...outline, fill: lightenFabric(isDark ? 0.4 : 0.6), strokeWidth: 0.8 },
    sole: { ...outline, fill: MATERIALS.rubber, stroke: MATERIALS.rubberOutline },
    lace: { fill: 'none', stroke: isPale ? darkenFabric(0.3) : MATERIALS.rubber, strokeWidth: 3.2 },
    leather: { ...outline, fill: MATERIALS.leather, stroke: MATERIALS.leather },
    metal: { fill: MATERIALS.brass, stroke: MATERIALS.brassOutline, strokeWidth: 0.8 },
    wire: { fill: 'none', stroke: MATERIALS.brassOutline, strokeWidth: 3.2 },
  };
}
