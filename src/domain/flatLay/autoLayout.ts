/**
 * The automatic flat lay has two columns. The left has outerwear and tops above shoes, the right has
 * bottoms and one-pieces, and accessories fill the shorter column. Space is shared by weight.
 */
import type { GarmentRole } from '../garments';
import { sumValues } from '../numbers';
import type { Placement } from '../records';
import { getBounds, type Bounds, type LayoutPiece } from './geometry';
import { fitCascade, fitGrid } from './regions';

/** The pieces of one horizontal band of a column. */
type Band = LayoutPiece[];

const WEIGHT: Record<GarmentRole, number> = {
  onePiece: 1.6,
  bottom: 1.25,
  outerwear: 1.1,
  top: 1,
  other: 0.6,
  footwear: 0.55,
  accessory: 0.35,
};

const MARGIN = 0.07;
const MAX_ENLARGEMENT = 1.15;
/** Keeps a single accessory visible below many garments. */
const MIN_BAND_SHARE = 0.22;
/** The least weight of a column that has shoes, so that they stay low when they are alone in it. */
const MIN_FOOTWEAR_COLUMN_WEIGHT = 1.2;

function sumWeights(pieces: LayoutPiece[]): number {
  return sumValues(pieces.map(({ role }) => WEIGHT[role]));
}

function isCascade(band: Band): boolean {
  return (
    band.length === 2 &&
    band[0].role === 'outerwear' &&
    band[1].role === 'top' &&
    band.every((piece) => piece.isSilhouette)
  );
}

function splitIntoColumns(pieces: LayoutPiece[]): Band[][] {
  const selectRoles = (...roles: GarmentRole[]): LayoutPiece[] =>
    roles.flatMap((role) => pieces.filter((piece) => piece.role === role));
  const upper = selectRoles('outerwear', 'top');
  const long = selectRoles('onePiece', 'bottom');
  const footwear = selectRoles('footwear');
  const small = selectRoles('other', 'accessory');
  if (upper.length === 0 || long.length === 0) {
    return [[upper], [small, footwear], [long]];
  }
  const leftSmall: LayoutPiece[] = [];
  const rightSmall: LayoutPiece[] = [];
  for (const piece of small) {
    const leftWeight = sumWeights([...upper, ...footwear, ...leftSmall]);
    (leftWeight < sumWeights([...long, ...rightSmall]) ? leftSmall : rightSmall).push(piece);
  }
  return [
    [upper, [...leftSmall, ...footwear]],
    [long, rightSmall],
  ];
}

function layOutColumn(bands: Band[], left: number, width: number): Placement[] {
  const pieces = bands.flat();
  const hasFootwear = pieces.some(({ role }) => role === 'footwear');
  const minWeight = MIN_BAND_SHARE * sumWeights(pieces);
  const weights = bands.map((band) =>
    band.length > 0 ? Math.max(minWeight, sumWeights(band)) : 0,
  );
  const totalWeight = Math.max(sumValues(weights), hasFootwear ? MIN_FOOTWEAR_COLUMN_WEIGHT : 0);
  let top = 1 - sumValues(weights) / totalWeight;
  return bands.flatMap((band, index) => {
    const region = { left, top, width, height: weights[index] / totalWeight };
    top += region.height;
    return isCascade(band) ? fitCascade(band[0], band[1], region) : fitGrid(band, region);
  });
}

/** Scales and centres the composition inside the margins. */
function centreOnCanvas(placements: Placement[], bounds: Bounds[]): Placement[] {
  const left = Math.min(...bounds.map((box) => box.left));
  const top = Math.min(...bounds.map((box) => box.top));
  const right = Math.max(...bounds.map((box) => box.left + box.width));
  const bottom = Math.max(...bounds.map((box) => box.top + box.height));
  const scale = Math.min(MAX_ENLARGEMENT, (1 - 2 * MARGIN) / Math.max(right - left, bottom - top));
  return placements.map((placement) => ({
    ...placement,
    x: 0.5 + (placement.x - (left + right) / 2) * scale,
    y: 0.5 + (placement.y - (top + bottom) / 2) * scale,
    size: placement.size * scale,
  }));
}

/** Returns one placement for each piece, back to front. */
export function computeAutoLayout(pieces: LayoutPiece[]): Placement[] {
  const columns = splitIntoColumns(pieces).filter((bands) => bands.flat().length > 0);
  const weights = columns.map((bands) => sumWeights(bands.flat()) ** 0.7);
  const totalWeight = sumValues(weights);
  let left = 0;
  const placements = columns.flatMap((bands, index) => {
    const width = weights[index] / totalWeight;
    left += width;
    return layOutColumn(bands, left - width, width);
  });
  const aspectRatios = new Map(pieces.map((piece) => [piece.itemId, piece.aspectRatio]));
  const bounds = placements.map((placement) =>
    getBounds(placement, aspectRatios.get(placement.itemId) ?? 1),
  );
  return centreOnCanvas(placements, bounds);
}
