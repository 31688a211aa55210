import type { ImageAnalysis } from './analyseImage';
import { INVISIBLE_OUTLINE_COST } from './superpixelGraph';

const MINIMUM_AREA_SHARE = 0.03;
const MAXIMUM_FRAME_SHARE = 0.35;
const MAXIMUM_INVISIBLE_SHARE = 0.1;
/** The outline's length over the square root of the area: 4 for a square, about 8 for trousers. */
const MAXIMUM_RAGGEDNESS = 15;

/**
 * Returns whether the superpixels with label 1 are unlikely to be a whole garment and nothing else:
 * they are tiny, cover much of the frame, are ragged, or have an outline that follows no edge.
 */
export function isDoubtful(
  { graph, superpixels, lab: { width, height } }: ImageAnalysis,
  labels: Uint8Array,
): boolean {
  let area = 0;
  let frameLength = 0;
  superpixels.forEach((superpixel, index) => {
    area += labels[index] * superpixel.area;
    frameLength += labels[index] * graph.frameLengths[index];
  });

  let outlineLength = 0;
  let invisibleLength = 0;
  graph.lengths.forEach((length, edge) => {
    if (labels[graph.ends[2 * edge]] !== labels[graph.ends[2 * edge + 1]]) {
      outlineLength += length;
      invisibleLength += graph.weights[edge] / INVISIBLE_OUTLINE_COST;
    }
  });

  return (
    area < MINIMUM_AREA_SHARE * width * height ||
    frameLength > MAXIMUM_FRAME_SHARE * 2 * (width + height) ||
    outlineLength > MAXIMUM_RAGGEDNESS * Math.sqrt(area) ||
    invisibleLength > MAXIMUM_INVISIBLE_SHARE * outlineLength
  );
}
