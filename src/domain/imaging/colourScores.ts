import type { ImageAnalysis } from './analyseImage';
import { estimateDensities } from './gaussianMixture';
import { KEEP, REMOVE } from './strokes';
import { forEachRow, type Task } from './task';

/** How much the pixels of each superpixel count as samples of the garment and of the background. */
export interface SampleWeights {
  garment: readonly number[];
  background: readonly number[];
}

const GARMENT_COMPONENT_COUNT = 5;
const BACKGROUND_COMPONENT_COUNT = 8;
/** A painted pixel is certain, so it counts as this many samples. */
const PAINTED_SAMPLE_WEIGHT = 4;
/** Added to both densities, so that a colour that is rare on both sides scores about 0. */
const MINIMUM_DENSITY = 1e-5;
const MAXIMUM_SCORE = 4;

/**
 * Returns a score for each palette colour, from `MAXIMUM_SCORE` for a colour that occurs only in the
 * garment samples to its negative for one that occurs only in the background samples.
 */
export function* scoreColours(
  { lab, palette, indexByPixel }: ImageAnalysis,
  weights: SampleWeights,
  constraints: Int8Array,
): Task<Float32Array> {
  const { colours, indexByPixel: colourByPixel } = palette;
  const garmentCounts = new Float32Array(colours.length);
  const backgroundCounts = new Float32Array(colours.length);
  yield* forEachRow(lab, (y) => {
    const { garment, background } = weights;
    for (let pixel = y * lab.width, end = pixel + lab.width; pixel < end; pixel++) {
      const colour = colourByPixel[pixel];
      if (constraints[pixel] === KEEP) {
        garmentCounts[colour] += PAINTED_SAMPLE_WEIGHT;
      } else if (constraints[pixel] === REMOVE) {
        backgroundCounts[colour] += PAINTED_SAMPLE_WEIGHT;
      } else {
        garmentCounts[colour] += garment[indexByPixel[pixel]];
        backgroundCounts[colour] += background[indexByPixel[pixel]];
      }
    }
  });

  const garment = yield* estimateDensities(colours, garmentCounts, GARMENT_COMPONENT_COUNT);
  const background = yield* estimateDensities(
    colours,
    backgroundCounts,
    BACKGROUND_COMPONENT_COUNT,
  );
  return garment.map((density, colour) => {
    const difference = density - background[colour];
    return (MAXIMUM_SCORE * difference) / (density + background[colour] + 2 * MINIMUM_DENSITY);
  });
}
