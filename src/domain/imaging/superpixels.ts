import type { LabImage } from './lab';
import { forEachRow, type Task } from './task';

/** The mean colour and position of a superpixel, and its area in pixels. */
export interface Superpixel {
  l: number;
  a: number;
  b: number;
  x: number;
  y: number;
  area: number;
}

export interface Superpixels {
  superpixels: Superpixel[];
  /** The index into `superpixels` of each pixel. */
  indexByPixel: Uint16Array;
}

/** The distance between the initial centres, in pixels. */
const SPACING = 8;
/** The colour difference that counts as much as a distance of `SPACING`. */
const COMPACTNESS = 5;
const SPATIAL_WEIGHT = (COMPACTNESS / SPACING) ** 2;
const ITERATION_COUNT = 2;

/** Groups pixels into small patches of similar colour by simple linear iterative clustering. */
export function* findSuperpixels(image: LabImage): Task<Superpixels> {
  const { width, height } = image;
  const columnCount = Math.ceil(width / SPACING);
  const rowCount = Math.ceil(height / SPACING);
  const indexByPixel = new Uint16Array(width * height);
  yield* forEachRow(image, (y) => {
    const rowStart = Math.floor((y * rowCount) / height) * columnCount;
    for (let x = 0; x < width; x++) {
      indexByPixel[y * width + x] = rowStart + (x * columnCount) / width;
    }
  });

  let superpixels = yield* averagePixels(image, indexByPixel, columnCount * rowCount);
  const distances = new Float32Array(width * height);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    distances.fill(Infinity);
    for (const [index, superpixel] of superpixels.entries()) {
      if (superpixel.area > 0) {
        assignNearbyPixels(image, superpixel, index, distances, indexByPixel);
        yield;
      }
    }
    superpixels = yield* averagePixels(image, indexByPixel, superpixels.length);
  }
  return { superpixels, indexByPixel };
}

/** Assigns to `index` each pixel near `centre` that has no nearer centre so far. */
function assignNearbyPixels(
  { width, height, l, a, b }: LabImage,
  centre: Superpixel,
  index: number,
  distances: Float32Array,
  indexByPixel: Uint16Array,
): void {
  const { l: centreL, a: centreA, b: centreB, x: centreX, y: centreY } = centre;
  const left = Math.max(0, Math.ceil(centreX - SPACING));
  const right = Math.min(width - 1, centreX + SPACING);
  const bottom = Math.min(height - 1, centreY + SPACING);
  for (let y = Math.max(0, Math.ceil(centreY - SPACING)); y <= bottom; y++) {
    const squaredDy = (y - centreY) * (y - centreY);
    for (let x = left, pixel = y * width + left; x <= right; x++, pixel++) {
      const dx = x - centreX;
      const spatialDistance = SPATIAL_WEIGHT * (dx * dx + squaredDy);
      if (spatialDistance < distances[pixel]) {
        const dl = l[pixel] - centreL;
        const da = a[pixel] - centreA;
        const db = b[pixel] - centreB;
        const distance = spatialDistance + dl * dl + da * da + db * db;
        if (distance < distances[pixel]) {
          distances[pixel] = distance;
          indexByPixel[pixel] = index;
        }
      }
    }
  }
}

function* averagePixels(
  image: LabImage,
  indexByPixel: Uint16Array,
  count: number,
): Task<Superpixel[]> {
  const sums = Array.from({ length: count }, () => ({ l: 0, a: 0, b: 0, x: 0, y: 0, area: 0 }));
  yield* forEachRow(image, (y) => {
    const { width, l, a, b } = image;
    for (let x = 0, pixel = y * width; x < width; x++, pixel++) {
      const sum = sums[indexByPixel[pixel]];
      sum.l += l[pixel];
      sum.a += a[pixel];
      sum.b += b[pixel];
      sum.x += x;
      sum.y += y;
      sum.area++;
    }
  });
  return sums.map(({ l, a, b, x, y, area }) => {
    const scale = 1 / Math.max(1, area);
    return { l: l * scale, a: a * scale, b: b * scale, x: x * scale, y: y * scale, area };
  });
}
