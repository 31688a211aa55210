import { findBoundaryBand } from './boundaryBand';
import type { Task } from './task';
import type { Mask, RgbaImage } from './types';

type Rgb = [red: number, green: number, blue: number];

/** The colours on both sides of the outline, near one mask pixel. */
export interface EdgeColours {
  garment: Rgb;
  background: Rgb;
}

export interface EdgeModel {
  /** The mask after a blur, from 0 to 1. Its 0.5 contour is a smooth outline. */
  coverage: Float32Array;
  /** Defined for the mask pixels that lie near the outline. */
  edgeColours: (EdgeColours | undefined)[];
}

/** The distance from the outline, in mask pixels, within which the output is matted. */
const BAND_RADIUS = 2;
const SAMPLE_RADIUS = 3;
/** Pixels that touch the outline mix both colours, so they count only where there are no others. */
const MIXED_SAMPLE_WEIGHT = 0.01;
const BLUR_KERNEL = [1 / 16, 4 / 16, 6 / 16, 4 / 16, 1 / 16];

/** Describes the surroundings of the outline of `mask`, with colours sampled from `image`. */
export function* buildEdgeModel(image: RgbaImage, mask: Mask): Task<EdgeModel> {
  const band = yield* findBoundaryBand(mask, BAND_RADIUS);
  const mixed = yield* findBoundaryBand(mask, 1);
  const coverage = Float32Array.from(mask.data);
  const edgeColours = new Array<EdgeColours | undefined>(mask.data.length).fill(undefined);
  for (let pixel = band.data.indexOf(1); pixel >= 0; pixel = band.data.indexOf(1, pixel + 1)) {
    const x = pixel % mask.width;
    const y = (pixel - x) / mask.width;
    coverage[pixel] = blurAt(mask, x, y);
    edgeColours[pixel] = sampleEdgeColours(image, mask, mixed, x, y);
    yield;
  }
  return { coverage, edgeColours };
}

function blurAt({ width, height, data }: Mask, x: number, y: number): number {
  let sum = 0;
  for (let dy = -2; dy <= 2; dy++) {
    const rowStart = Math.min(height - 1, Math.max(0, y + dy)) * width;
    for (let dx = -2; dx <= 2; dx++) {
      if (data[rowStart + Math.min(width - 1, Math.max(0, x + dx))]) {
        sum += BLUR_KERNEL[dx + 2] * BLUR_KERNEL[dy + 2];
      }
    }
  }
  return sum;
}

function sampleEdgeColours(
  image: RgbaImage,
  mask: Mask,
  mixed: Mask,
  centreX: number,
  centreY: number,
): EdgeColours {
  const { data } = image;
  const scaleX = image.width / mask.width;
  const scaleY = image.height / mask.height;
  const left = Math.max(0, centreX - SAMPLE_RADIUS);
  const right = Math.min(mask.width - 1, centreX + SAMPLE_RADIUS);
  const bottom = Math.min(mask.height - 1, centreY + SAMPLE_RADIUS);
  const background = { red: 0, green: 0, blue: 0, weight: 0 };
  const garment = { ...background };
  for (let y = Math.max(0, centreY - SAMPLE_RADIUS); y <= bottom; y++) {
    const rowStart = Math.floor((y + 0.5) * scaleY) * image.width;
    for (let x = left, pixel = y * mask.width + left; x <= right; x++, pixel++) {
      const offset = (rowStart + (((x + 0.5) * scaleX) | 0)) * 4;
      const weight = mixed.data[pixel] ? MIXED_SAMPLE_WEIGHT : 1;
      const sum = mask.data[pixel] ? garment : background;
      sum.red += weight * data[offset];
      sum.green += weight * data[offset + 1];
      sum.blue += weight * data[offset + 2];
      sum.weight += weight;
    }
  }
  const getMean = ({ red, green, blue, weight }: typeof garment): Rgb => [
    red / weight,
    green / weight,
    blue / weight,
  ];
  return { garment: getMean(garment), background: getMean(background) };
}
