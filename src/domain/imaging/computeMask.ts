import { estimateDensities } from './colourModel';
import { convertImageToLab } from './lab';
import { buildPalette } from './palette';
import { rasteriseStrokes } from './strokes';
import type { Task } from './task';
import type { BrushStroke, GarmentMask, RgbaImage } from './types';

/** The longer side of the working copy that `computeMask` expects, in pixels. */
export const MASK_SIZE = 256;

/** Labels each pixel by whether its colour is more frequent at the centre or at the frame. */
export function* computeMask(
  image: RgbaImage,
  strokes: readonly BrushStroke[] = [],
): Task<GarmentMask> {
  const { width, height } = image;
  const { colours, indexByPixel } = yield* buildPalette(yield* convertImageToLab(image));
  const constraints = yield* rasteriseStrokes(strokes, image);
  const centreWeights = new Float32Array(colours.length);
  const frameWeights = new Float32Array(colours.length);
  indexByPixel.forEach((index, pixel) => {
    const x = Math.abs((pixel % width) / width - 0.5);
    const offset = Math.max(x, Math.abs(pixel / width / height - 0.5));
    centreWeights[index] += offset < 0.2 ? 1 : 0;
    frameWeights[index] += offset > 0.46 ? 1 : 0;
  });
  const centre = yield* estimateDensities(colours, centreWeights, 5);
  const frame = yield* estimateDensities(colours, frameWeights, 5);
  const data = Uint8Array.from(indexByPixel, (index, pixel) =>
    (constraints[pixel] || centre[index] - frame[index]) > 0 ? 1 : 0,
  );
  return { width, height, data, isDoubtful: !data.includes(1) };
}
