import type { ColourName } from '../domain/colours';
import {
  computeMask,
  CUTOUT_SIZE,
  hasTransparency,
  MASK_SIZE,
  rankColours,
  renderCutout,
  runTask,
  type GarmentMask,
  type Mask,
  type RgbaImage,
} from '../domain/imaging';
import type { ItemPhoto } from '../domain/records';
import type { PixelRectangle } from '../services/PhotoServices';
import {
  decodeFile,
  PHOTO_SIZE,
  toPixelRectangle,
  withBitmap,
  writeBitmapWithThumbnail,
} from './bitmaps';
import { assertEncodingSpace, writeDraftFile, type PipelineServices } from './draftFiles';
import { encodePng } from './encodePng';
import { requireReadable } from './importPhoto';
import { readPixels, type ProfiledImage } from './readPixels';

/** Decoding dominates the time of a cut-out and is linear in this pixel count. */
const MAX_CUTOUT_PIXELS = 320_000;

/** The mask pixels kept around the garment, from which the edge model samples the background. */
const REGION_MARGIN = 6;

export interface PhotoAnalysis {
  /** Null when the photo is already transparent. */
  mask: GarmentMask | null;
  /** Best first. */
  colours: ColourName[];
}

export function readWorkingImage(
  services: PipelineServices,
  path: string,
  signal?: AbortSignal,
): Promise<RgbaImage> {
  return withBitmap(requireReadable(decodeFile(services, path, MASK_SIZE)), (bitmap) =>
    readPixels(bitmap, signal),
  );
}

export async function analysePhoto(
  services: PipelineServices,
  path: string,
  signal?: AbortSignal,
): Promise<PhotoAnalysis> {
  const image = await readWorkingImage(services, path, signal);
  const mask = hasTransparency(image) ? null : await runTask(computeMask(image), signal);
  return { mask, colours: await runTask(rankColours(image, mask), signal) };
}

/** Returns the bounds of the garment with a margin, or null when `mask` is empty. */
function findGarmentRegion({ width, height, data }: Mask): PixelRectangle | null {
  const firstPixel = data.indexOf(1);
  if (firstPixel < 0) {
    return null;
  }
  const top = Math.floor(firstPixel / width);
  const bottom = Math.floor(data.lastIndexOf(1) / width);
  let left = width;
  let right = 0;
  for (let y = top; y <= bottom; y++) {
    const row = data.subarray(y * width, (y + 1) * width);
    if (row.includes(1)) {
      left = Math.min(left, row.indexOf(1));
      right = Math.max(right, row.lastIndexOf(1));
    }
  }
  const x = Math.max(0, left - REGION_MARGIN);
  const y = Math.max(0, top - REGION_MARGIN);
  return {
    x,
    y,
    width: Math.min(width, right + 1 + REGION_MARGIN) - x,
    height: Math.min(height, bottom + 1 + REGION_MARGIN) - y,
  };
}

function cropMask(mask: Mask, { x, y, width, height }: PixelRectangle): Mask {
  const data = new Uint8Array(width * height);
  for (let row = 0; row < height; row++) {
    const start = (y + row) * mask.width + x;
    data.set(mask.data.subarray(start, start + width), row * width);
  }
  return { width, height, data };
}

/** Reads `region` of the photo, in mask coordinates, at the largest scale within the limits. */
function readRegion(
  services: PipelineServices,
  path: string,
  mask: Mask,
  region: PixelRectangle,
  signal?: AbortSignal,
): Promise<ProfiledImage> {
  const scale = Math.min(
    Math.sqrt(MAX_CUTOUT_PIXELS / (region.width * region.height)),
    CUTOUT_SIZE / Math.max(region.width, region.height),
  );
  const maxSide = Math.min(PHOTO_SIZE, Math.floor(scale * Math.max(mask.width, mask.height)));
  const fractions = {
    x: region.x / mask.width,
    y: region.y / mask.height,
    width: region.width / mask.width,
    height: region.height / mask.height,
  };
  return withBitmap(decodeFile(services, path, maxSide), (photo) =>
    withBitmap(photo.crop(toPixelRectangle(photo, fractions)), (cropped) =>
      readPixels(cropped, signal),
    ),
  );
}

/**
 * Writes the garment of the photo at `path` to `drafts/`. The result is selected unless `mask` is
 * doubtful, and is null when `mask` is null or empty.
 */
export async function createCutout(
  services: PipelineServices,
  path: string,
  mask: GarmentMask | null,
  signal?: AbortSignal,
): Promise<ItemPhoto['cutout']> {
  const region = mask && findGarmentRegion(mask);
  if (!region) {
    return null;
  }
  assertEncodingSpace(services.files);
  const source = await readRegion(services, path, mask, region, signal);
  const garment = await runTask(renderCutout(source, cropMask(mask, region)), signal);
  if (!garment) {
    return null;
  }
  const png = await runTask(encodePng({ ...garment, colourProfile: source.colourProfile }), signal);
  const pngPath = await writeDraftFile(services, png, 'png');
  try {
    const written = await withBitmap(decodeFile(services, pngPath), (bitmap) =>
      writeBitmapWithThumbnail(services, bitmap, 'webp'),
    );
    return { ...written, isSelected: !mask.isDoubtful };
  } finally {
    await services.files.deleteFile(pngPath);
  }
}
