import { clampValue } from '../numbers';
import { buildEdgeModel, type EdgeColours } from './edgeModel';
import { forEachRow, type Task } from './task';
import { trimTransparentMargins } from './trim';
import type { Mask, RgbaImage, Size } from './types';

/** The largest longer side of an image for `renderCutout`, in pixels. */
export const CUTOUT_SIZE = 1024;

/** At this RGB distance between garment and background, colour has half of its influence. */
const HALF_CONFIDENCE_CONTRAST = 40;
/** The largest share of a pixel's opacity that its colour decides. The mask decides the rest. */
const COLOUR_INFLUENCE = 0.4;
/** The opacity rises between these two estimates, so the soft edge lies inside the garment. */
const TRANSPARENT_BELOW = 0.48;
const OPAQUE_ABOVE = 0.85;
/** The tint is 0 inside the garment and complete where the mask covers two thirds of a pixel. */
const TINT_SLOPE = 3;

/**
 * Returns the garment in `image` on a transparent background, trimmed to its bounds, or null when
 * `mask` is empty. `image` shows the same frame as `mask`, at any size.
 */
export function* renderCutout(image: RgbaImage, mask: Mask): Task<RgbaImage | null> {
  const { width, height } = image;
  const { coverage, edgeColours } = yield* buildEdgeModel(image, mask);
  const output = new Uint8Array(image.data.length);
  const scaleX = width / mask.width;
  const scaleY = height / mask.height;
  const getFirstColumn = (maskX: number): number => Math.ceil(maskX * scaleX - 0.5);

  yield* forEachRow(image, (y) => {
    const maskY = (y + 0.5) / scaleY;
    const maskRowStart = Math.floor(maskY) * mask.width;
    for (let maskX = 0; maskX < mask.width; maskX++) {
      const colours = edgeColours[maskRowStart + maskX];
      if (colours) {
        const end = getFirstColumn(maskX + 1);
        for (let x = getFirstColumn(maskX); x < end; x++) {
          const prior = interpolateBilinear(coverage, mask, (x + 0.5) / scaleX - 0.5, maskY - 0.5);
          matteEdgePixel(image.data, output, (y * width + x) * 4, prior, colours);
        }
      } else if (mask.data[maskRowStart + maskX]) {
        // Pixels inside the garment run up to the next edge pixel and are copied as one block.
        const start = (y * width + getFirstColumn(maskX)) * 4;
        while (maskX + 1 < mask.width && !edgeColours[maskRowStart + maskX + 1]) {
          maskX++;
        }
        output.set(image.data.subarray(start, (y * width + getFirstColumn(maskX + 1)) * 4), start);
      }
    }
  });
  return yield* trimTransparentMargins({ width, height, data: output });
}

/** Samples `values` bilinearly, and repeats the outermost values beyond the frame. */
function interpolateBilinear(
  values: Float32Array,
  { width, height }: Size,
  x: number,
  y: number,
): number {
  const left = x > 0 ? x | 0 : 0;
  const top = y > 0 ? y | 0 : 0;
  const dx = x > 0 && left < width - 1 ? x - left : 0;
  const dy = y > 0 && top < height - 1 ? y - top : 0;
  const upper = top * width + left;
  const lower = dy > 0 ? upper + width : upper;
  const step = dx > 0 ? 1 : 0;
  const upperValue = values[upper] + (values[upper + step] - values[upper]) * dx;
  const lowerValue = values[lower] + (values[lower + step] - values[lower]) * dx;
  return upperValue + (lowerValue - upperValue) * dy;
}

/**
 * Treats the pixel at `offset` as a mix of the garment and background colours. The garment's share
 * refines the opacity `prior`. Tinting the pixel with the garment's colour removes the halo.
 */
function matteEdgePixel(
  input: Uint8Array,
  output: Uint8Array,
  offset: number,
  prior: number,
  { garment, background }: EdgeColours,
): void {
  let projection = 0;
  let squaredContrast = 0;
  for (let channel = 0; channel < 3; channel++) {
    const difference = garment[channel] - background[channel];
    projection += (input[offset + channel] - background[channel]) * difference;
    squaredContrast += difference * difference;
  }
  const garmentShare = clampValue(projection / (squaredContrast + 1), 0, 1);
  const confidence =
    squaredContrast / (squaredContrast + HALF_CONFIDENCE_CONTRAST * HALF_CONFIDENCE_CONTRAST);
  const estimate = prior + COLOUR_INFLUENCE * confidence * (garmentShare - prior);
  const opacity = clampValue(
    (estimate - TRANSPARENT_BELOW) / (OPAQUE_ABOVE - TRANSPARENT_BELOW),
    0,
    1,
  );
  if (opacity > 0) {
    const tint = confidence * clampValue(TINT_SLOPE * (1 - prior), 0, 1);
    for (let channel = 0; channel < 3; channel++) {
      const value = input[offset + channel];
      output[offset + channel] = value + tint * (garment[channel] - value);
    }
    output[offset + 3] = opacity * input[offset + 3];
  }
}
