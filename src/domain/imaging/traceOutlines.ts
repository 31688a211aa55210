import { forEachRow, type Task } from './task';
import type { Mask, Point } from './types';

/** Returns the closed outlines of `mask`, holes included, through the midpoints of pixel sides. */
export function* traceOutlines(mask: Mask): Task<Point[][]> {
  const { width, height, data } = mask;
  // A corner is numbered like a pixel of an image that is one wider and one higher.
  const stride = width + 1;
  const nextCorners = new Map<number, number[]>();
  const addSide = (from: number, to: number): void => {
    nextCorners.set(from, [...(nextCorners.get(from) ?? []), to]);
  };

  // Each side between the garment and the background points clockwise around the garment.
  yield* forEachRow(mask, (y) => {
    for (let x = 0, pixel = y * width; x < width; x++, pixel++) {
      if (!data[pixel]) {
        continue;
      }
      const topLeft = y * stride + x;
      const bottomLeft = topLeft + stride;
      if (y === 0 || !data[pixel - width]) {
        addSide(topLeft, topLeft + 1);
      }
      if (x === width - 1 || !data[pixel + 1]) {
        addSide(topLeft + 1, bottomLeft + 1);
      }
      if (y === height - 1 || !data[pixel + width]) {
        addSide(bottomLeft + 1, bottomLeft);
      }
      if (x === 0 || !data[pixel - 1]) {
        addSide(bottomLeft, topLeft);
      }
    }
  });

  const outlines: Point[][] = [];
  for (const start of nextCorners.keys()) {
    const outline: Point[] = [];
    let from = start;
    for (let to = nextCorners.get(from)?.pop(); to !== undefined; to = nextCorners.get(to)?.pop()) {
      const x = ((from % stride) + (to % stride)) / 2;
      const y = (Math.floor(from / stride) + Math.floor(to / stride)) / 2;
      outline.push({ x, y });
      from = to;
    }
    if (outline.length > 0) {
      outlines.push(outline);
      yield;
    }
  }
  return outlines;
}
