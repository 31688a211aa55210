import type { GarmentRole } from '../garments';
import type { Placement } from '../records';

/** What the layout needs to know about an item. */
export interface LayoutPiece {
  itemId: string;
  role: GarmentRole;
  /** Width / height of its picture. */
  aspectRatio: number;
  /** True for a cut-out or an icon, which can overlap another piece without masking it. */
  isSilhouette: boolean;
}

/** In fractions of the canvas side. */
export interface Bounds {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Returns the unrotated bounds of a picture with `aspectRatio` at `placement`. */
export function getBounds(
  placement: Pick<Placement, 'x' | 'y' | 'size'>,
  aspectRatio: number,
): Bounds {
  'worklet';
  const width = placement.size * Math.min(1, aspectRatio);
  const height = placement.size / Math.max(1, aspectRatio);
  return { left: placement.x - width / 2, top: placement.y - height / 2, width, height };
}

export function getOverlapArea(first: Bounds, second: Bounds): number {
  const right = Math.min(first.left + first.width, second.left + second.width);
  const bottom = Math.min(first.top + first.height, second.top + second.height);
  const width = right - Math.max(first.left, second.left);
  const height = bottom - Math.max(first.top, second.top);
  return Math.max(0, width) * Math.max(0, height);
}

export function createPlacement(itemId: string, x: number, y: number, size: number): Placement {
  return { itemId, x, y, size, rotation: 0, isFlipped: false };
}
