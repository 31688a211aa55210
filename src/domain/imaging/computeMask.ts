import { analyseImage, type ImageAnalysis } from './analyseImage';
import { isDoubtful } from './doubt';
import { labelSuperpixels } from './labelSuperpixels';
import { refineOutline } from './refineOutline';
import { removeSpecks } from './removeSpecks';
import { KEEP, rasteriseStrokes } from './strokes';
import { forEachRow, type Task } from './task';
import type { BrushStroke, GarmentMask, Mask, RgbaImage } from './types';

/** The longer side of the working copy that `computeMask` expects, in pixels. */
export const MASK_SIZE = 256;

/** Finds the garment in the working copy `image`. Every pixel under a stroke obeys that stroke. */
export function* computeMask(
  image: RgbaImage,
  strokes: readonly BrushStroke[] = [],
): Task<GarmentMask> {
  if (Math.max(image.width, image.height) > MASK_SIZE) {
    throw new RangeError(
      `image is ${image.width}x${image.height}, but its sides must not exceed ${MASK_SIZE} pixels.`,
    );
  }
  const analysis = yield* analyseImage(image);
  const constraints = yield* rasteriseStrokes(strokes, image);
  const { labels, colourScores } = yield* labelSuperpixels(analysis, constraints);
  const coarseMask = yield* expandLabels(analysis, labels, constraints);
  const refinedMask = yield* refineOutline(analysis, coarseMask, colourScores, constraints);
  const mask = yield* removeSpecks(refinedMask, constraints);
  return { ...mask, isDoubtful: isDoubtful(analysis, labels) };
}

/** Gives each pixel the label of its superpixel, or of the stroke that covers it. */
function* expandLabels(
  { lab: { width, height }, indexByPixel }: ImageAnalysis,
  labels: Uint8Array,
  constraints: Int8Array,
): Task<Mask> {
  const data = new Uint8Array(width * height);
  yield* forEachRow({ width, height }, (y) => {
    for (let pixel = y * width; pixel < (y + 1) * width; pixel++) {
      const constraint = constraints[pixel];
      data[pixel] = constraint === 0 ? labels[indexByPixel[pixel]] : Number(constraint === KEEP);
    }
  });
  return { width, height, data };
}
