/** Fits pieces into one rectangular region of the canvas. */
import type { GarmentRole } from '../garments';
import { sumValues } from '../numbers';
import type { Placement } from '../records';
import { createPlacement, type Bounds, type LayoutPiece } from './geometry';

/** The largest size of each role, so that a hat is never as large as a coat. */
export const MAX_SIZE: Record<GarmentRole, number> = {
  onePiece: 0.95,
  bottom: 0.8,
  outerwear: 0.66,
  top: 0.56,
  other: 0.4,
  footwear: 0.36,
  accessory: 0.27,
};

/** Shorts and skirts are wider than they are long, so their width has its own limit. */
const MAX_BOTTOM_WIDTH = 0.42;
const CELL_FILL = 0.92;
/** The side of each piece in a cascade, as a fraction of the region. */
const CASCADE_FILL = 0.74;

function fitPiece(piece: LayoutPiece, cell: Bounds): Placement {
  const { aspectRatio, role } = piece;
  const maxWidth = Math.min(cell.width * CELL_FILL, role === 'bottom' ? MAX_BOTTOM_WIDTH : 1);
  const size = Math.min(
    MAX_SIZE[role],
    maxWidth / Math.min(1, aspectRatio),
    cell.height * CELL_FILL * Math.max(1, aspectRatio),
  );
  return createPlacement(
    piece.itemId,
    cell.left + cell.width / 2,
    cell.top + cell.height / 2,
    size,
  );
}

function fitColumns(pieces: LayoutPiece[], region: Bounds, columnCount: number): Placement[] {
  const width = region.width / columnCount;
  const height = region.height / Math.ceil(pieces.length / columnCount);
  return pieces.map((piece, index) => {
    const row = Math.floor(index / columnCount);
    const emptyCellCount = Math.max(0, (row + 1) * columnCount - pieces.length);
    const left = region.left + ((index % columnCount) + emptyCellCount / 2) * width;
    return fitPiece(piece, { left, top: region.top + row * height, width, height });
  });
}

function sumSizes(placements: Placement[]): number {
  return sumValues(placements.map(({ size }) => size));
}

/** Fits `pieces` into the grid that shows them largest. A short last row is centred. */
export function fitGrid(pieces: LayoutPiece[], region: Bounds): Placement[] {
  return pieces
    .map((_, index) => fitColumns(pieces, region, index + 1))
    .reduce((best, grid) => (sumSizes(grid) > sumSizes(best) ? grid : best), []);
}

/** Puts `back` in the top left of `region`, and `front` over it in the bottom right. */
export function fitCascade(back: LayoutPiece, front: LayoutPiece, region: Bounds): Placement[] {
  const width = region.width * CASCADE_FILL;
  const height = region.height * CASCADE_FILL;
  const frontCell = {
    left: region.left + region.width - width * 0.9,
    top: region.top + region.height - height * 0.9,
    width: width * 0.9,
    height: height * 0.9,
  };
  return [fitPiece(back, { ...region, width, height }), fitPiece(front, frontCell)];
}
