import type { ImageAnalysis } from './analyseImage';
import { findBoundaryBand } from './boundaryBand';
import { measurePixelDifference } from './lab';
import { findMinimumCut, type WeightedGraph } from './minimumCut';
import { PAINTED_PIXEL_SCORE } from './strokes';
import { forEachRow, type Task } from './task';
import type { Mask } from './types';

/** The outline can move by this many pixels. */
const BAND_RADIUS = 3;
/** Between two pixels of the band, the cost of the outline at any contrast... */
const LENGTH_COST = 1.5;
/** ...and its additional cost at no contrast, which halves at `HALF_COST_DIFFERENCE`. */
const FLAT_COST = 10;
const HALF_COST_DIFFERENCE = 5;

const NEIGHBOURS = [-1, 0, 1]
  .flatMap((dy) => [-1, 0, 1].map((dx) => ({ dx, dy, distance: Math.hypot(dx, dy) })))
  .filter(({ distance }) => distance > 0);

/** Moves the outline of `mask` from superpixel borders to the nearest edge, by a cut over pixels. */
export function* refineOutline(
  { lab, palette }: ImageAnalysis,
  mask: Mask,
  colourScores: Float32Array,
  constraints: Int8Array,
): Task<Mask> {
  const { width, height } = mask;
  const band = (yield* findBoundaryBand(mask, BAND_RADIUS)).data;
  const pixels: number[] = [];
  const nodeByPixel = new Int32Array(band.length);
  yield* forEachRow(mask, (y) => {
    for (let pixel = y * width; pixel < (y + 1) * width; pixel++) {
      if (band[pixel]) {
        nodeByPixel[pixel] = pixels.length;
        pixels.push(pixel);
      }
    }
  });

  const graph: WeightedGraph = { ends: [], weights: [] };
  const preferences = new Float32Array(pixels.length);
  const connectNode = (node: number): void => {
    const pixel = pixels[node];
    const x = pixel % width;
    const y = (pixel - x) / width;
    preferences[node] =
      colourScores[palette.indexByPixel[pixel]] + PAINTED_PIXEL_SCORE * constraints[pixel];
    for (const { dx, dy, distance } of NEIGHBOURS) {
      const neighbour = pixel + dy * width + dx;
      const isInside = x + dx >= 0 && x + dx < width && y + dy >= 0 && y + dy < height;
      if (!isInside || (band[neighbour] && neighbour < pixel)) {
        continue;
      }
      const contrast = measurePixelDifference(lab, pixel, neighbour) / HALF_COST_DIFFERENCE;
      const cost = (LENGTH_COST + FLAT_COST / (1 + contrast * contrast)) / distance;
      if (band[neighbour]) {
        graph.ends.push(node, nodeByPixel[neighbour]);
        graph.weights.push(cost);
      } else {
        // A neighbour outside the band keeps its label, so it attracts the pixel to that label.
        preferences[node] += mask.data[neighbour] ? cost : -cost;
      }
    }
  };
  for (let node = 0; node < pixels.length; node++) {
    connectNode(node);
    yield;
  }

  const labels = yield* findMinimumCut(graph, preferences);
  const data = mask.data.slice();
  pixels.forEach((pixel, node) => {
    data[pixel] = labels[node];
  });
  return { width, height, data };
}
