import { clampValue } from '../numbers';
import type { CropEdit, Point, Rectangle } from './types';

/** The sides of the crop rectangle that a drag moves. With all four, the rectangle keeps its size. */
export interface CropHandle {
  left?: boolean;
  top?: boolean;
  right?: boolean;
  bottom?: boolean;
}

export const NO_EDIT: CropEdit = { rotation: 0, crop: { x: 0, y: 0, width: 1, height: 1 } };
export const WHOLE_RECTANGLE: CropHandle = { left: true, top: true, right: true, bottom: true };

/** The smallest side of a crop, as a fraction of the photo's. */
export const MINIMUM_CROP_SIDE = 0.15;
/** Far below one pixel, and far above the rounding error of four rotations. */
const TOLERANCE = 1e-6;

export function isSameEdit(first: CropEdit, second: CropEdit): boolean {
  return (
    first.rotation === second.rotation &&
    (['x', 'y', 'width', 'height'] as const).every(
      (key) => Math.abs(first.crop[key] - second.crop[key]) < TOLERANCE,
    )
  );
}

/** Turns the photo by 90 degrees clockwise. The crop keeps the same part of it. */
export function rotateClockwise({ rotation, crop }: CropEdit): CropEdit {
  return {
    rotation: ((rotation + 90) % 360) as CropEdit['rotation'],
    crop: { x: 1 - crop.y - crop.height, y: crop.x, width: crop.height, height: crop.width },
  };
}

// A worklet captures other functions when it is defined, so each helper precedes its callers.

function dragRange(
  start: number,
  length: number,
  movesStart: boolean | undefined,
  movesEnd: boolean | undefined,
  distance: number,
): [start: number, length: number] {
  'worklet';
  const end = start + length;
  if (movesStart && movesEnd) {
    return [clampValue(start + distance, 0, 1 - length), length];
  }
  if (movesStart) {
    const newStart = Math.max(0, Math.min(end - MINIMUM_CROP_SIDE, start + distance));
    return [newStart, end - newStart];
  }
  if (movesEnd) {
    return [start, clampValue(length + distance, MINIMUM_CROP_SIDE, 1 - start)];
  }
  return [start, length];
}

/** Moves the sides in `handle` by `offset`, within the photo and down to the minimum size. */
export function dragCrop(crop: Rectangle, handle: CropHandle, offset: Point): Rectangle {
  'worklet';
  const [x, width] = dragRange(crop.x, crop.width, handle.left, handle.right, offset.x);
  const [y, height] = dragRange(crop.y, crop.height, handle.top, handle.bottom, offset.y);
  return { x, y, width, height };
}

/**
 * Returns the corner or side within `hitRadius` of `point`, the whole rectangle for a point farther
 * inside, and no side for a point farther outside.
 */
export function findCropHandle(crop: Rectangle, point: Point, hitRadius: Point): CropHandle {
  'worklet';
  const fromLeft = point.x - crop.x;
  const fromRight = crop.width - fromLeft;
  const fromTop = point.y - crop.y;
  const fromBottom = crop.height - fromTop;
  if (
    Math.min(fromLeft, fromRight) < -hitRadius.x ||
    Math.min(fromTop, fromBottom) < -hitRadius.y
  ) {
    return {};
  }
  // The middle third of a small rectangle stays free for moving it.
  const insetX = Math.min(hitRadius.x, crop.width / 3);
  const insetY = Math.min(hitRadius.y, crop.height / 3);
  const handle = {
    left: fromLeft < insetX,
    top: fromTop < insetY,
    right: fromRight < insetX,
    bottom: fromBottom < insetY,
  };
  return Object.values(handle).includes(true) ? handle : WHOLE_RECTANGLE;
}
