/** Photos that are not saved yet live in `drafts/`. Saving copies them to `photos/`. */
import { DRAFT_DIRECTORY, PHOTO_DIRECTORY } from '../db/locations';
import { runCleanup } from '../db/runCleanup';
import { listPhotoPaths, replacePhotoPaths } from '../domain/itemPhoto';
import type { ItemPhoto } from '../domain/records';
import type { FileStorage } from '../services/FileStorage';
import type { ImageFormat, ImageProcessor } from '../services/PhotoServices';

export interface PipelineServices {
  files: FileStorage;
  images: ImageProcessor;
  generateId: () => string;
}

const EXTENSIONS: Record<ImageFormat, string> = { jpeg: '.jpg', png: '.png', webp: '.webp' };

/** Covers the largest encoded image several times. */
const MIN_FREE_BYTES = 20 * 1024 * 1024;

/** Android ignores a failed write while encoding, so a full disk would yield a truncated image. */
export function assertEncodingSpace(files: FileStorage): void {
  const freeBytes = files.getFreeBytes();
  if (freeBytes < MIN_FREE_BYTES) {
    throw new Error(`Encoding an image needs ${MIN_FREE_BYTES} free bytes; ${freeBytes} are free`);
  }
}

/** Returns the format in which a variant of the photo at `path` keeps its transparency. */
export function getPhotoFormat(path: string): ImageFormat {
  return path.endsWith(EXTENSIONS.jpeg) ? 'jpeg' : 'webp';
}

export async function writeDraftFile(
  { files, generateId }: PipelineServices,
  bytes: Uint8Array,
  format: ImageFormat,
): Promise<string> {
  const path = `${DRAFT_DIRECTORY}/${generateId()}${EXTENSIONS[format]}`;
  await files.writeBytes(path, bytes);
  return path;
}

/** Deletes every file in `drafts/` that `keptPhotos` do not reference. */
export async function deleteDraftFiles(files: FileStorage, keptPhotos: ItemPhoto[]): Promise<void> {
  const keptPaths = new Set(keptPhotos.flatMap(listPhotoPaths));
  const paths = await files.listFiles(DRAFT_DIRECTORY);
  await Promise.all(paths.filter((path) => !keptPaths.has(path)).map(files.deleteFile));
}

export function deleteTemporaryFiles(files: FileStorage, uris: string[]): Promise<void> {
  return runCleanup('delete the picked files', async () => {
    await Promise.all(uris.map(files.deleteTemporaryFile));
  });
}

/**
 * Copies the draft files of `photos` to new names in `photos/`, then calls `writeRecords` with the
 * photos under those names. The copies are deleted when a copy rejects, which rejects this call, or
 * when `writeRecords` returns false. The draft files remain, so the save can be retried.
 */
export async function savePhotos(
  { files, generateId }: PipelineServices,
  photos: ItemPhoto[],
  writeRecords: (savedPhotos: ItemPhoto[]) => Promise<boolean>,
): Promise<boolean> {
  const draftPaths = photos
    .flatMap(listPhotoPaths)
    .filter((path) => path.startsWith(`${DRAFT_DIRECTORY}/`));
  const copies = new Map<string, string>();
  let isSaved = false;
  try {
    for (const draftPath of draftPaths) {
      const extension = draftPath.slice(draftPath.lastIndexOf('.'));
      const savedPath = `${PHOTO_DIRECTORY}/${generateId()}${extension}`;
      copies.set(draftPath, savedPath);
      await files.copyFile(draftPath, savedPath);
    }
    isSaved = await writeRecords(photos.map((photo) => replacePhotoPaths(photo, copies)));
    return isSaved;
  } finally {
    if (!isSaved) {
      await Promise.all([...copies.values()].map(files.deleteFile));
    }
  }
}
