import { convertIndexedToRgb, decode, type DecodedPng } from 'fast-png';
import { TaskCancelledError, type RgbaImage } from '../domain/imaging';
import type { Bitmap } from '../services/PhotoServices';
import { withBitmap } from './bitmaps';

export interface ProfiledImage extends RgbaImage {
  /** The ICC profile of the pixels, such as an iPhone's Display P3. Absent means sRGB. */
  colourProfile?: Uint8Array;
}

/** fast-png decodes synchronously. A strip of this size takes about 20 ms without a JIT compiler. */
const PIXELS_PER_STRIP = 10_000;

/** Returns one whole array element for each sample: palettes and packed greys are expanded. */
function unpackSamples(png: DecodedPng): Pick<DecodedPng, 'data' | 'channels' | 'depth'> {
  if (!png.palette && png.depth >= 8) {
    return png;
  }
  const levelCount = 2 ** png.depth;
  const palette =
    png.palette ??
    Array.from({ length: levelCount }, (_, level) => [(level * 255) / (levelCount - 1)]);
  return { data: convertIndexedToRgb({ ...png, palette }), channels: palette[0].length, depth: 8 };
}

/** Converts a PNG of any bit depth and channel count to 8-bit RGBA. */
export function convertToRgba(png: DecodedPng): Uint8Array {
  const { data, channels, depth } = unpackSamples(png);
  if (channels === 4 && depth === 8) {
    return new Uint8Array(data);
  }
  const rgba = new Uint8Array(png.width * png.height * 4);
  const shift = depth - 8;
  const colourStep = channels >= 3 ? 1 : 0;
  const hasAlpha = channels % 2 === 0;
  for (let source = 0, target = 0; target < rgba.length; source += channels, target += 4) {
    rgba[target] = data[source] >> shift;
    rgba[target + 1] = data[source + colourStep] >> shift;
    rgba[target + 2] = data[source + 2 * colourStep] >> shift;
    rgba[target + 3] = hasAlpha ? data[source + channels - 1] >> shift : 255;
  }
  return rgba;
}

/** Reads the bitmap as horizontal PNG strips, so that the UI runs between them. */
export async function readPixels(bitmap: Bitmap, signal?: AbortSignal): Promise<ProfiledImage> {
  const { width, height } = bitmap;
  const image: ProfiledImage = { width, height, data: new Uint8Array(width * height * 4) };
  const rowsPerStrip = Math.ceil(PIXELS_PER_STRIP / width);
  for (let y = 0; y < height; y += rowsPerStrip) {
    if (signal?.aborted) {
      throw new TaskCancelledError();
    }
    const rectangle = { x: 0, y, width, height: Math.min(rowsPerStrip, height - y) };
    const png = decode(await withBitmap(bitmap.crop(rectangle), (strip) => strip.encode('png')));
    image.data.set(convertToRgba(png), y * width * 4);
    // The profile of a greyscale PNG is not valid for RGB pixels.
    if (png.channels >= 3) {
      image.colourProfile = png.iccEmbeddedProfile?.profile;
    }
  }
  return image;
}
