import { COLOUR_NAMES, type ColourName } from '../colours';
import { clampValue } from '../numbers';
import { SHADES } from './colourShades';
import { findDominantColours } from './dominantColours';
import { convertToLab, type LabColour } from './lab';
import { forEachRow, type Task } from './task';
import { isOpaque } from './transparency';
import type { Mask, RgbaImage } from './types';

/** One pixel in this many is sampled. A prime does not lock on to the period of a stripe. */
const SAMPLE_STRIDE = 13;
/** The brightest part of a well-exposed photo, above this quantile, has `WHITE_LIGHTNESS`. */
const WHITE_QUANTILE = 0.98;
const WHITE_LIGHTNESS = 92;
/** A photo without anything white is not underexposed, so the correction is limited. */
const MAXIMUM_GAIN = 1.2;
/** The distance added to a secondary colour, which puts its name after that of the main colour. */
const SECONDARY_COLOUR_PENALTY = 3;

/**
 * Returns every named colour, the best match for the garment first. With a null `mask`, the garment
 * is the opaque part of `image`. With an empty one, it is the whole image.
 */
export function* rankColours(image: RgbaImage, mask: Mask | null): Task<ColourName[]> {
  const { width, data } = image;
  const photoSamples: LabColour[] = [];
  const garmentSamples: LabColour[] = [];
  yield* forEachRow(image, (y) => {
    const firstPixel = Math.ceil((y * width) / SAMPLE_STRIDE) * SAMPLE_STRIDE;
    for (let pixel = firstPixel; pixel < (y + 1) * width; pixel += SAMPLE_STRIDE) {
      if (isOpaque(image, pixel)) {
        const sample = convertToLab(data[pixel * 4], data[pixel * 4 + 1], data[pixel * 4 + 2]);
        photoSamples.push(sample);
        if (mask?.data[pixel]) {
          garmentSamples.push(sample);
        }
      }
    }
  });

  const samples = garmentSamples.length > 0 ? garmentSamples : photoSamples;
  const dominantColours = yield* findDominantColours(samples);
  // Without a background, nothing shows how the photo was exposed.
  const gain = mask ? estimateExposureGain(photoSamples) : 1;
  return sortNames(
    dominantColours.map(({ colour: { l, a, b } }) => ({ l: l * gain, a: a * gain, b: b * gain })),
  );
}

/** A camera exposes for the average, so a white garment that fills the frame comes out grey. */
function estimateExposureGain(samples: readonly LabColour[]): number {
  const lightnesses = Float32Array.from(samples, ({ l }) => l).sort();
  const white = lightnesses[Math.floor(WHITE_QUANTILE * samples.length)];
  return clampValue(WHITE_LIGHTNESS / white, 1, MAXIMUM_GAIN);
}

/** Sorts the names by their distance to the nearest of `colours`, of which the first is the main. */
function sortNames(colours: readonly LabColour[]): ColourName[] {
  const distancesByColour = colours.map((colour) =>
    COLOUR_NAMES.map((name) =>
      Math.min(...SHADES[name].map((shade) => measureDistance(colour, parseHexColour(shade)))),
    ),
  );
  const bestDistances = distancesByColour.map((distances) => Math.min(...distances));
  const getRank = (nameIndex: number): number =>
    Math.min(
      ...distancesByColour.map(
        (distances, index) =>
          distances[nameIndex] - bestDistances[index] + index * SECONDARY_COLOUR_PENALTY,
      ),
    );
  return COLOUR_NAMES.map((name, nameIndex) => ({ name, rank: getRank(nameIndex) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ name }) => name);
}

function parseHexColour(hex: string): LabColour {
  const value = parseInt(hex.slice(1), 16);
  return convertToLab(value >> 16, (value >> 8) & 0xff, value & 0xff);
}

/** The CIE94 colour difference with its constants for textiles, at the mean chroma of the two. */
function measureDistance(first: LabColour, second: LabColour): number {
  const firstChroma = Math.hypot(first.a, first.b);
  const secondChroma = Math.hypot(second.a, second.b);
  const meanChroma = (firstChroma + secondChroma) / 2;
  const chromaDifference = firstChroma - secondChroma;
  const squaredHueDifference =
    (first.a - second.a) ** 2 + (first.b - second.b) ** 2 - chromaDifference ** 2;
  return Math.hypot(
    (first.l - second.l) / 2,
    chromaDifference / (1 + 0.048 * meanChroma),
    Math.sqrt(Math.max(0, squaredHueDifference)) / (1 + 0.014 * meanChroma),
  );
}
