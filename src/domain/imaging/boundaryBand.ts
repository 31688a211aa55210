import { forEachRow, type Task } from './task';
import type { Mask } from './types';

/** Returns a mask of the pixels within `radius` of a pixel that has the other label. */
export function* findBoundaryBand(mask: Mask, radius: number): Task<Mask> {
  const { width, height, data } = mask;
  const band = new Uint8Array(data.length);
  const markRectangle = (left: number, top: number, right: number, bottom: number): void => {
    for (let y = Math.max(0, top); y <= Math.min(height - 1, bottom); y++) {
      band.fill(1, y * width + Math.max(0, left), y * width + Math.min(width, right + 1));
    }
  };
  yield* forEachRow(mask, (y) => {
    for (let x = 0, pixel = y * width; x < width; x++, pixel++) {
      if (x > 0 && data[pixel] !== data[pixel - 1]) {
        markRectangle(x - radius, y - radius + 1, x + radius - 1, y + radius - 1);
      }
      if (y > 0 && data[pixel] !== data[pixel - width]) {
        markRectangle(x - radius + 1, y - radius, x + radius - 1, y + radius - 1);
      }
    }
  });
  return { width, height, data: band };
}
