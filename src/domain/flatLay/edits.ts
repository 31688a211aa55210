/** Edits to the placements of a flat lay. Functions marked as worklets also run on the UI thread. */
import { clampValue } from '../numbers';
import type { Placement } from '../records';

/** A relative change. `x` and `y` are in canvas sides, and `rotation` is in degrees. */
export interface Transform {
  x?: number;
  y?: number;
  scale?: number;
  rotation?: number;
}

/** The centre stays this far inside the canvas, so that a piece can always be reached. */
const EDGE_MARGIN = 0.04;
const MIN_SIZE = 0.08;
const MAX_SIZE = 1.1;

export function transformPiece(
  placements: Placement[],
  itemId: string | null,
  transform: Transform,
): Placement[] {
  'worklet';
  return placements.map((placement) =>
    placement.itemId === itemId
      ? {
          ...placement,
          x: clampValue(placement.x + (transform.x ?? 0), EDGE_MARGIN, 1 - EDGE_MARGIN),
          y: clampValue(placement.y + (transform.y ?? 0), EDGE_MARGIN, 1 - EDGE_MARGIN),
          size: clampValue(placement.size * (transform.scale ?? 1), MIN_SIZE, MAX_SIZE),
          rotation: (placement.rotation + (transform.rotation ?? 0)) % 360,
        }
      : placement,
  );
}

export function flipPiece(placements: Placement[], itemId: string): Placement[] {
  return placements.map((placement) =>
    placement.itemId === itemId ? { ...placement, isFlipped: !placement.isFlipped } : placement,
  );
}

/** Moves a piece one layer: a `step` of 1 is forward, and -1 is backward. */
export function moveLayer(placements: Placement[], itemId: string, step: 1 | -1): Placement[] {
  const index = placements.findIndex((placement) => placement.itemId === itemId);
  const targetIndex = index + step;
  if (index === -1 || targetIndex < 0 || targetIndex >= placements.length) {
    return placements;
  }
  const reordered = [...placements];
  reordered[index] = placements[targetIndex];
  reordered[targetIndex] = placements[index];
  return reordered;
}

export function arePlacementsEqual(first: Placement[], second: Placement[]): boolean {
  const fields = ['itemId', 'x', 'y', 'size', 'rotation', 'isFlipped'];
  return JSON.stringify(first, fields) === JSON.stringify(second, fields);
}
