import type { RgbaImage } from './types';

const OPAQUE_ALPHA = 128;
/** Rounded corners and stray pixels stay below this share; the surround of a cut-out exceeds it. */
const MINIMUM_TRANSPARENT_SHARE = 0.02;

export function isOpaque(image: RgbaImage, pixel: number): boolean {
  return image.data[pixel * 4 + 3] >= OPAQUE_ALPHA;
}

/** Returns whether the working copy `image` already has a transparent background. */
export function hasTransparency(image: RgbaImage): boolean {
  const pixelCount = image.width * image.height;
  let transparentCount = 0;
  for (let pixel = 0; pixel < pixelCount; pixel++) {
    if (!isOpaque(image, pixel)) {
      transparentCount++;
    }
  }
  return transparentCount > pixelCount * MINIMUM_TRANSPARENT_SHARE;
}
