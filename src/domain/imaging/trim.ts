import { forEachRow, type Task } from './task';
import type { RgbaImage } from './types';

/** Crops `image` to its visible pixels. Returns null when every pixel is fully transparent. */
export function* trimTransparentMargins(image: RgbaImage): Task<RgbaImage | null> {
  const bounds = { left: image.width, right: -1, top: image.height, bottom: -1 };
  yield* forEachRow(image, (y) => {
    const row = image.data.subarray(y * image.width * 4, (y + 1) * image.width * 4);
    const left = findVisibleColumn(row, 0, 1);
    if (left !== null) {
      bounds.left = Math.min(bounds.left, left);
      bounds.right = Math.max(bounds.right, findVisibleColumn(row, image.width - 1, -1) ?? left);
      bounds.top = Math.min(bounds.top, y);
      bounds.bottom = y;
    }
  });
  if (bounds.bottom < 0) {
    return null;
  }

  const width = bounds.right - bounds.left + 1;
  const height = bounds.bottom - bounds.top + 1;
  const data = new Uint8Array(width * height * 4);
  yield* forEachRow({ width, height }, (y) => {
    const start = ((bounds.top + y) * image.width + bounds.left) * 4;
    data.set(image.data.subarray(start, start + width * 4), y * width * 4);
  });
  return { width, height, data };
}

function findVisibleColumn(row: Uint8Array, startColumn: number, direction: 1 | -1): number | null {
  const { length } = row;
  for (let alpha = startColumn * 4 + 3; alpha > 0 && alpha < length; alpha += direction * 4) {
    if (row[alpha] > 0) {
      return alpha >> 2;
    }
  }
  return null;
}
