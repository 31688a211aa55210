import { forEachRow, type Task } from './task';
import type { RgbaImage, Size } from './types';

/** A CIELAB colour: lightness from 0 to 100, `a` from green to red, `b` from blue to yellow. */
export interface LabColour {
  l: number;
  a: number;
  b: number;
}

/** One row-major plane for each CIELAB channel. */
export interface LabImage extends Size {
  l: Float32Array;
  a: Float32Array;
  b: Float32Array;
}

const LINEAR_BY_BYTE = Float32Array.from({ length: 256 }, (_, byte) => {
  const value = byte / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
});

/** The CIELAB transfer function: a cube root with a linear segment near black. */
function applyTransferFunction(ratio: number): number {
  return ratio > 0.008856 ? Math.cbrt(ratio) : 7.787 * ratio + 16 / 116;
}

/** Converts sRGB bytes to CIELAB under the D65 white point. */
export function convertToLab(redByte: number, greenByte: number, blueByte: number): LabColour {
  const red = LINEAR_BY_BYTE[redByte];
  const green = LINEAR_BY_BYTE[greenByte];
  const blue = LINEAR_BY_BYTE[blueByte];
  const x = applyTransferFunction(0.43395 * red + 0.37621 * green + 0.18984 * blue);
  const y = applyTransferFunction(0.21267 * red + 0.71515 * green + 0.07218 * blue);
  const z = applyTransferFunction(0.01776 * red + 0.10947 * green + 0.87277 * blue);
  return { l: 116 * y - 16, a: 500 * (x - y), b: 200 * (y - z) };
}

export function* convertImageToLab({ width, height, data }: RgbaImage): Task<LabImage> {
  const l = new Float32Array(width * height);
  const a = new Float32Array(width * height);
  const b = new Float32Array(width * height);
  yield* forEachRow({ width, height }, (y) => {
    for (let pixel = y * width; pixel < (y + 1) * width; pixel++) {
      const colour = convertToLab(data[pixel * 4], data[pixel * 4 + 1], data[pixel * 4 + 2]);
      l[pixel] = colour.l;
      a[pixel] = colour.a;
      b[pixel] = colour.b;
    }
  });
  return { width, height, l, a, b };
}

/** Folds and shadows change lightness more than hue, so a difference in lightness counts half. */
export function measureDifference(dl: number, da: number, db: number): number {
  return Math.sqrt(0.25 * dl * dl + da * da + db * db);
}

export function measurePixelDifference(image: LabImage, first: number, second: number): number {
  const { l, a, b } = image;
  return measureDifference(l[first] - l[second], a[first] - a[second], b[first] - b[second]);
}
