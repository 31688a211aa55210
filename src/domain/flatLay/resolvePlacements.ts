import type { Placement } from '../records';
import { computeAutoLayout } from './autoLayout';
import {
  createPlacement,
  getBounds,
  getOverlapArea,
  type Bounds,
  type LayoutPiece,
} from './geometry';
import { MAX_SIZE } from './regions';

const CANDIDATE_STEPS = [0, 0.25, 0.5, 0.75, 1];
const ADDED_PIECE_SCALE = 0.6;
const EDGE_MARGIN = 0.03;

/** Returns the position on a coarse grid where `piece` covers the least of `occupied`. */
function findEmptiestPlacement(piece: LayoutPiece, occupied: Bounds[]): Placement {
  const size = MAX_SIZE[piece.role] * ADDED_PIECE_SCALE;
  const { width, height } = getBounds({ x: 0, y: 0, size }, piece.aspectRatio);
  const getCentre = (step: number, side: number): number =>
    EDGE_MARGIN + side / 2 + step * (1 - side - 2 * EDGE_MARGIN);
  const sumCoveredFractions = (placement: Placement): number => {
    const bounds = getBounds(placement, piece.aspectRatio);
    return occupied.reduce(
      (sum, other) => sum + getOverlapArea(bounds, other) / (other.width * other.height),
      0,
    );
  };
  return CANDIDATE_STEPS.flatMap((row) =>
    CANDIDATE_STEPS.map((column) =>
      createPlacement(piece.itemId, getCentre(column, width), getCentre(row, height), size),
    ),
  ).reduce((best, next) => (sumCoveredFractions(next) < sumCoveredFractions(best) ? next : best));
}

/**
 * Returns one placement for each piece, back to front: the automatic layout when nothing is
 * `stored`, otherwise the stored placements with each other piece in the emptiest position.
 */
export function resolvePlacements(
  pieces: LayoutPiece[],
  stored: readonly Placement[],
): Placement[] {
  const aspectRatios = new Map(pieces.map((piece) => [piece.itemId, piece.aspectRatio]));
  const placements = stored.filter(({ itemId }) => aspectRatios.has(itemId));
  if (placements.length === 0) {
    return computeAutoLayout(pieces);
  }
  for (const piece of pieces) {
    if (!placements.some(({ itemId }) => itemId === piece.itemId)) {
      const occupied = placements.map((placement) =>
        getBounds(placement, aspectRatios.get(placement.itemId) ?? 1),
      );
      placements.push(findEmptiestPlacement(piece, occupied));
    }
  }
  return placements;
}
