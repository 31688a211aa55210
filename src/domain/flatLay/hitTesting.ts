/** Finds what a touch on the canvas controls. Points are in canvas sides. All are worklets. */
import type { Point } from '../imaging/types';
import { clampValue } from '../numbers';
import type { Placement } from '../records';
import type { Transform } from './edits';
import { getBounds } from './geometry';

export type Handle = 'resize' | 'rotate';

export interface DragTarget {
  itemId: string;
  /** Null when the piece itself is dragged. */
  handle: Handle | null;
}

interface Scene {
  placements: Placement[];
  aspectRatios: Record<string, number>;
  selectedId: string | null;
  handleRadius: number;
}

const HANDLE_EDGE_MARGIN = 0.045;
const RADIANS_PER_DEGREE = Math.PI / 180;

function rotateVector(vector: Point, degrees: number): Point {
  'worklet';
  const cosine = Math.cos(degrees * RADIANS_PER_DEGREE);
  const sine = Math.sin(degrees * RADIANS_PER_DEGREE);
  return { x: vector.x * cosine - vector.y * sine, y: vector.x * sine + vector.y * cosine };
}

/** The resize handle is at the bottom right corner and the rotate handle at the top right. */
export function getHandlePosition(
  placement: Placement,
  aspectRatio: number,
  handle: Handle,
): Point {
  'worklet';
  const { width, height } = getBounds(placement, aspectRatio);
  const corner = { x: width / 2, y: (handle === 'resize' ? height : -height) / 2 };
  const offset = rotateVector(corner, placement.rotation);
  return {
    x: clampValue(placement.x + offset.x, HANDLE_EDGE_MARGIN, 1 - HANDLE_EDGE_MARGIN),
    y: clampValue(placement.y + offset.y, HANDLE_EDGE_MARGIN, 1 - HANDLE_EDGE_MARGIN),
  };
}

function getDistance(first: Point, second: Point): number {
  'worklet';
  return Math.hypot(first.x - second.x, first.y - second.y);
}

function containsPoint(placement: Placement, aspectRatio: number, point: Point): boolean {
  'worklet';
  const { width, height } = getBounds(placement, aspectRatio);
  const offset = { x: point.x - placement.x, y: point.y - placement.y };
  const local = rotateVector(offset, -placement.rotation);
  return Math.abs(local.x) <= width / 2 && Math.abs(local.y) <= height / 2;
}

/** In order of priority: a handle of the selected piece, that piece, then the front piece. */
export function findDragTarget(scene: Scene, point: Point): DragTarget | null {
  'worklet';
  const { placements, aspectRatios, selectedId, handleRadius } = scene;
  const selected = placements.find(({ itemId }) => itemId === selectedId);
  if (selected) {
    const getHandleDistance = (handle: Handle): number =>
      getDistance(point, getHandlePosition(selected, aspectRatios[selected.itemId], handle));
    const handle = getHandleDistance('resize') <= getHandleDistance('rotate') ? 'resize' : 'rotate';
    // On a small piece the handles are within reach of its centre, which must still move it.
    if (getHandleDistance(handle) <= Math.min(handleRadius, getDistance(point, selected))) {
      return { itemId: selected.itemId, handle };
    }
  }
  const hits = placements.filter((placement) =>
    containsPoint(placement, aspectRatios[placement.itemId], point),
  );
  const hit = hits.find((placement) => placement === selected) ?? hits[hits.length - 1];
  return hit ? { itemId: hit.itemId, handle: null } : null;
}

/** Returns the change that a finger makes when it moves from `start` to `end`. */
export function getDragTransform(
  centre: Point,
  handle: Handle | null,
  start: Point,
  end: Point,
): Transform {
  'worklet';
  if (handle === null) {
    return { x: end.x - start.x, y: end.y - start.y };
  }
  if (handle === 'resize') {
    return { scale: getDistance(centre, end) / Math.max(0.001, getDistance(centre, start)) };
  }
  const getAngle = (point: Point): number => Math.atan2(point.y - centre.y, point.x - centre.x);
  return { rotation: (getAngle(end) - getAngle(start)) / RADIANS_PER_DEGREE };
}
