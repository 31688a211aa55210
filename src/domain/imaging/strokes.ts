import type { Task } from './task';
import type { BrushStroke, Point, Size } from './types';

export const KEEP = 1;
export const REMOVE = -1;

/** The score of a kept pixel, which outweighs colour and outline. A removed pixel has its negative. */
export const PAINTED_PIXEL_SCORE = 500;

/** Returns `KEEP`, `REMOVE` or 0 for each pixel. A later stroke paints over an earlier one. */
export function* rasteriseStrokes(strokes: readonly BrushStroke[], size: Size): Task<Int8Array> {
  const constraints = new Int8Array(size.width * size.height);
  for (const stroke of strokes) {
    const value = stroke.mode === 'keep' ? KEEP : REMOVE;
    const radius = Math.max(1, stroke.radius * Math.max(size.width, size.height));
    const points = stroke.points.map(({ x, y }) => ({ x: x * size.width, y: y * size.height }));
    for (const [index, end] of points.entries()) {
      const start = points[Math.max(0, index - 1)];
      const discCount = Math.ceil(Math.hypot(end.x - start.x, end.y - start.y)) || 1;
      for (let disc = 1; disc <= discCount; disc++) {
        const x = start.x + ((end.x - start.x) * disc) / discCount;
        const y = start.y + ((end.y - start.y) * disc) / discCount;
        paintDisc(constraints, size, { x, y }, radius, value);
      }
      yield;
    }
  }
  return constraints;
}

function paintDisc(
  pixels: Int8Array,
  { width, height }: Size,
  centre: Point,
  radius: number,
  value: number,
): void {
  const bottom = Math.min(height, Math.round(centre.y + radius));
  for (let y = Math.max(0, Math.round(centre.y - radius)); y < bottom; y++) {
    const halfWidth = Math.sqrt(Math.max(0, radius ** 2 - (y + 0.5 - centre.y) ** 2));
    const left = Math.max(0, Math.round(centre.x - halfWidth));
    const right = Math.min(width, Math.round(centre.x + halfWidth));
    if (left < right) {
      pixels.fill(value, y * width + left, y * width + right);
    }
  }
}
