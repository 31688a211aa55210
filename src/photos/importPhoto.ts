import type { CropEdit } from '../domain/imaging';
import { NO_PHOTO } from '../domain/itemPhoto';
import type { ItemPhoto } from '../domain/records';
import type { Bitmap, ImageFormat } from '../services/PhotoServices';
import {
  decodeFile,
  PHOTO_SIZE,
  toPixelRectangle,
  withBitmap,
  writeBitmap,
  writeBitmapWithThumbnail,
} from './bitmaps';
import { assertEncodingSpace, getPhotoFormat, type PipelineServices } from './draftFiles';
import { readPixels } from './readPixels';

const ALPHA_SAMPLE_SIZE = 64;

/** Below 255, because scaling can leave the edge pixels of an opaque photo slightly transparent. */
const MIN_OPAQUE_ALPHA = 128;

export type DraftPhoto = ItemPhoto & { photoUri: string };

class UnreadablePhotoError extends Error {
  constructor(cause: unknown) {
    super('The file cannot be decoded as an image', { cause });
    this.name = 'UnreadablePhotoError';
  }
}

/** Once its source has been decoded, a photo can only fail to be written. */
export function classifyPhotoError(error: unknown): 'unreadable' | 'writeFailed' {
  return error instanceof UnreadablePhotoError ? 'unreadable' : 'writeFailed';
}

/** Marks a failure of `pendingBitmap` as a fault of the file and not of the disk. */
export function requireReadable(pendingBitmap: Promise<Bitmap>): Promise<Bitmap> {
  return pendingBitmap.catch((error: unknown) => {
    throw new UnreadablePhotoError(error);
  });
}

async function selectFormat(bitmap: Bitmap): Promise<ImageFormat> {
  const { data } = await withBitmap(bitmap.shrink(ALPHA_SAMPLE_SIZE), readPixels);
  const hasAlpha = data.some((sample, index) => index % 4 === 3 && sample < MIN_OPAQUE_ALPHA);
  return hasAlpha ? 'webp' : 'jpeg';
}

async function writePhoto(
  services: PipelineServices,
  bitmap: Bitmap,
  format: ImageFormat,
): Promise<DraftPhoto> {
  const written = await writeBitmapWithThumbnail(services, bitmap, format);
  return {
    ...NO_PHOTO,
    photoUri: written.uri,
    thumbnailUri: written.thumbnailUri,
    photoAspectRatio: written.aspectRatio,
  };
}

/** Re-encodes the image at `sourceUri` into `drafts/`, upright and without metadata. */
export async function importPhoto(
  services: PipelineServices,
  sourceUri: string,
): Promise<DraftPhoto> {
  assertEncodingSpace(services.files);
  const source = requireReadable(services.images.decode(sourceUri, PHOTO_SIZE));
  return withBitmap(source, async (bitmap) =>
    writePhoto(services, bitmap, await selectFormat(bitmap)),
  );
}

export function measureAspectRatio(services: PipelineServices, path: string): Promise<number> {
  return withBitmap(
    requireReadable(decodeFile(services, path)),
    ({ width, height }) => width / height,
  );
}

/** Applies `edit` to the uncropped photo at `sourcePath`. The result has no cut-out. */
export function cropPhoto(
  services: PipelineServices,
  sourcePath: string,
  edit: CropEdit,
): Promise<DraftPhoto> {
  const format = getPhotoFormat(sourcePath);
  const cropRotated = async (rotated: Bitmap): Promise<DraftPhoto> => {
    const rectangle = toPixelRectangle(rotated, edit.crop);
    if (rectangle.width === rotated.width && rectangle.height === rotated.height) {
      return writePhoto(services, rotated, format);
    }
    const photo = await withBitmap(rotated.crop(rectangle), (cropped) =>
      writePhoto(services, cropped, format),
    );
    const uncroppedUri =
      edit.rotation === 0 ? sourcePath : await writeBitmap(services, rotated, format);
    return { ...photo, uncroppedUri };
  };
  return withBitmap(requireReadable(decodeFile(services, sourcePath)), (source) =>
    withBitmap(source.rotate(edit.rotation), cropRotated),
  );
}
