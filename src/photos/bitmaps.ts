import type { Rectangle } from '../domain/imaging/types';
import type { DisplayedPhoto } from '../domain/itemPhoto';
import { clampValue } from '../domain/numbers';
import type { Bitmap, ImageFormat, PixelRectangle } from '../services/PhotoServices';
import { assertEncodingSpace, writeDraftFile, type PipelineServices } from './draftFiles';

/** The longer sides of stored images, in pixels. */
export const PHOTO_SIZE = 1600;
const THUMBNAIL_SIZE = 400;

/** Calls `process` with the bitmap and then releases its native memory. */
export async function withBitmap<Result>(
  pendingBitmap: Promise<Bitmap>,
  process: (bitmap: Bitmap) => Result | Promise<Result>,
): Promise<Result> {
  const bitmap = await pendingBitmap;
  try {
    return await process(bitmap);
  } finally {
    bitmap.release();
  }
}

export function decodeFile(
  { files, images }: PipelineServices,
  path: string,
  maxSide = PHOTO_SIZE,
): Promise<Bitmap> {
  return images.decode(files.resolveUri(path), maxSide);
}

/** Converts `fractions` of the bitmap's size to a rectangle of at least one pixel inside it. */
export function toPixelRectangle(bitmap: Bitmap, fractions: Rectangle): PixelRectangle {
  const convertRange = (start: number, length: number, size: number): [number, number] => {
    const first = clampValue(Math.round(start * size), 0, size - 1);
    const end = Math.min(size, Math.round((start + length) * size));
    return [first, Math.max(1, end - first)];
  };
  const [x, width] = convertRange(fractions.x, fractions.width, bitmap.width);
  const [y, height] = convertRange(fractions.y, fractions.height, bitmap.height);
  return { x, y, width, height };
}

/** Writes `bitmap` to `drafts/` and returns its path. */
export async function writeBitmap(
  services: PipelineServices,
  bitmap: Bitmap,
  format: ImageFormat,
): Promise<string> {
  assertEncodingSpace(services.files);
  return writeDraftFile(services, await bitmap.encode(format), format);
}

export async function writeBitmapWithThumbnail(
  services: PipelineServices,
  bitmap: Bitmap,
  format: ImageFormat,
): Promise<DisplayedPhoto> {
  const uri = await writeBitmap(services, bitmap, format);
  // Scaling while decoding averages the pixels; on Android, shrink() samples them and aliases.
  const thumbnailUri = await withBitmap(decodeFile(services, uri, THUMBNAIL_SIZE), (thumbnail) =>
    writeBitmap(services, thumbnail, format),
  );
  return { uri, thumbnailUri, aspectRatio: bitmap.width / bitmap.height };
}
