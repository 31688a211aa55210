import { measureDifference, measurePixelDifference, type LabImage } from './lab';
import type { WeightedGraph } from './minimumCut';
import type { Superpixels } from './superpixels';
import { forEachRow, type Task } from './task';

/** One node for each superpixel and one edge for each pair of neighbours. */
export interface SuperpixelGraph extends WeightedGraph {
  /** The length of the border that each edge stands for, in pixels. */
  lengths: number[];
  /** The number of pixels that each superpixel has on the frame of the photo. */
  frameLengths: Uint16Array;
}

interface Border {
  first: number;
  second: number;
  length: number;
  /** The sum of the colour differences between the pixels that face each other across it. */
  differenceSum: number;
}

/** The cost of one pixel of outline that follows no visible edge. */
export const INVISIBLE_OUTLINE_COST = 80;

/** A border counts as half visible at the geometric mean of this and the median contrast. */
const REFERENCE_CONTRAST = 3.6;
/** The median contrast of a noiseless image is 0, which would make every border an edge. */
const MINIMUM_MEDIAN_CONTRAST = 0.5;

/** Builds a graph in which an outline is cheap along visible edges and expensive elsewhere. */
export function* buildSuperpixelGraph(
  image: LabImage,
  { superpixels, indexByPixel }: Superpixels,
): Task<SuperpixelGraph> {
  const { width, height } = image;
  const bordersByKey = new Map<number, Border>();
  const frameLengths = new Uint16Array(superpixels.length);

  const extendBorder = (pixel: number, neighbour: number): void => {
    const first = Math.min(indexByPixel[pixel], indexByPixel[neighbour]);
    const second = Math.max(indexByPixel[pixel], indexByPixel[neighbour]);
    const key = first * superpixels.length + second;
    let border = bordersByKey.get(key);
    if (!border) {
      border = { first, second, length: 0, differenceSum: 0 };
      bordersByKey.set(key, border);
    }
    border.length++;
    border.differenceSum += measurePixelDifference(image, pixel, neighbour);
  };

  yield* forEachRow(image, (y) => {
    for (let x = 0, pixel = y * width; x < width; x++, pixel++) {
      const index = indexByPixel[pixel];
      if (x > 0 && index !== indexByPixel[pixel - 1]) {
        extendBorder(pixel, pixel - 1);
      }
      if (y > 0 && index !== indexByPixel[pixel - width]) {
        extendBorder(pixel, pixel - width);
      }
      if (x === 0 || y === 0 || x === width - 1 || y === height - 1) {
        frameLengths[index]++;
      }
    }
  });

  const borders = [...bordersByKey.values()];
  // A real edge is both sharp and a lasting change of colour. A shadow or a seam is only one of them.
  const contrasts = borders.map(({ first, second, length, differenceSum }) => {
    const [from, to] = [superpixels[first], superpixels[second]];
    const meanDifference = measureDifference(from.l - to.l, from.a - to.a, from.b - to.b);
    return Math.sqrt((differenceSum / length) * meanDifference);
  });
  yield;
  const medianContrast = Float32Array.from(contrasts).sort()[contrasts.length >> 1];
  const scale = Math.sqrt(REFERENCE_CONTRAST * Math.max(MINIMUM_MEDIAN_CONTRAST, medianContrast));
  return {
    ends: borders.flatMap(({ first, second }) => [first, second]),
    weights: borders.map(
      ({ length }, edge) =>
        (INVISIBLE_OUTLINE_COST * length) / (1 + (contrasts[edge] / scale) ** 3),
    ),
    lengths: borders.map(({ length }) => length),
    frameLengths,
  };
}
