import type { ImageAnalysis } from './analyseImage';
import { scoreColours, type SampleWeights } from './colourScores';
import { findMinimumCut } from './minimumCut';
import { PAINTED_PIXEL_SCORE } from './strokes';
import type { Superpixel } from './superpixels';
import { forEachRow, type Task } from './task';
import type { Size } from './types';

export interface SuperpixelLabels {
  /** 1 for each superpixel of the garment, otherwise 0. */
  labels: Uint8Array;
  /** The scores of the palette colours that produced `labels`. */
  colourScores: Float32Array;
}

const ITERATION_COUNT = 3;
/** The first garment samples fade with the distance from the centre, to 1/e at this offset. */
const CENTRE_SAMPLE_OFFSET = 0.45;
/** Position favours the garment up to this offset from the centre, and the background beyond it. */
const NEUTRAL_OFFSET = 0.75;
const POSITION_SCORE_SLOPE = 4;
/** Position cannot outvote colour at the centre, where the floor shows between trouser legs. */
const MAXIMUM_POSITION_SCORE = 1;
/** The cost of each garment pixel on the frame. It is finite, so a sleeve can leave the photo. */
const FRAME_PIXEL_COST = 30;

/**
 * Separates garment from background as GrabCut does: it alternates between fitting a colour model
 * to each side and finding the cheapest outline under those models. The first models come from the
 * centre and the frame of the photo.
 */
export function* labelSuperpixels(
  analysis: ImageAnalysis,
  constraints: Int8Array,
): Task<SuperpixelLabels> {
  const { lab, superpixels, graph } = analysis;
  const offsets = superpixels.map((superpixel) => measureCentreOffset(superpixel, lab));
  const priors = Float32Array.from(superpixels, ({ area }, index) => {
    const positionScore = POSITION_SCORE_SLOPE * (NEUTRAL_OFFSET - offsets[index]);
    const frameCost = FRAME_PIXEL_COST * graph.frameLengths[index];
    return area * Math.min(MAXIMUM_POSITION_SCORE, positionScore) - frameCost;
  });

  let weights: SampleWeights = {
    garment: offsets.map((offset) =>
      offset < NEUTRAL_OFFSET ? Math.exp(-((offset / CENTRE_SAMPLE_OFFSET) ** 2)) : 0,
    ),
    background: Array.from(graph.frameLengths, (length) => (length > 0 ? 1 : 0)),
  };
  for (let iteration = 1; ; iteration++) {
    const colourScores = yield* scoreColours(analysis, weights, constraints);
    const preferences = yield* addPixelScores(priors, analysis, colourScores, constraints);
    const labels = yield* findMinimumCut(graph, preferences);
    if (iteration === ITERATION_COUNT) {
      return { labels, colourScores };
    }
    weights = { garment: [...labels], background: Array.from(labels, (label) => 1 - label) };
  }
}

/** Returns 0 at the centre and 1 at the middle of each side. Equal offsets form a rounded rectangle. */
function measureCentreOffset({ x, y }: Superpixel, { width, height }: Size): number {
  const horizontal = Math.abs((2 * x + 1) / width - 1);
  const vertical = Math.abs((2 * y + 1) / height - 1);
  return Math.cbrt(horizontal ** 3 + vertical ** 3);
}

function* addPixelScores(
  priors: Float32Array,
  { lab, palette, indexByPixel }: ImageAnalysis,
  colourScores: Float32Array,
  constraints: Int8Array,
): Task<Float32Array> {
  const sums = priors.slice();
  const colourByPixel = palette.indexByPixel;
  yield* forEachRow(lab, (y) => {
    for (let pixel = y * lab.width, end = pixel + lab.width; pixel < end; pixel++) {
      sums[indexByPixel[pixel]] +=
        colourScores[colourByPixel[pixel]] + PAINTED_PIXEL_SCORE * constraints[pixel];
    }
  });
  return sums;
}
