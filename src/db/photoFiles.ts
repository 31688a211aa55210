import { indexById } from '../domain/collections';
import { listPhotoPaths } from '../domain/itemPhoto';
import type { ClothingItem } from '../domain/records';
import type { FileStorage } from '../services/FileStorage';
import { isPhotoPath, PHOTO_DIRECTORY } from './locations';

export function collectPhotoPaths(items: ClothingItem[]): Set<string> {
  return new Set(items.flatMap(listPhotoPaths));
}

async function deleteUnreferenced(
  files: FileStorage,
  paths: string[],
  items: ClothingItem[],
): Promise<void> {
  if (paths.length === 0) {
    return;
  }
  const referencedPaths = collectPhotoPaths(items);
  for (const path of paths) {
    if (!referencedPaths.has(path) && isPhotoPath(path)) {
      await files.deleteFile(path);
    }
  }
}

/** Deletes the files that `previousItems` reference and `items` do not. */
export function deleteReplacedPhotos(
  files: FileStorage,
  previousItems: ClothingItem[],
  items: ClothingItem[],
): Promise<void> {
  const itemsById = indexById(items);
  const replacedPaths = previousItems
    .filter((previous) => itemsById.get(previous.id) !== previous)
    .flatMap((previous) => {
      const item = itemsById.get(previous.id);
      const keptPaths = item ? listPhotoPaths(item) : [];
      return listPhotoPaths(previous).filter((path) => !keptPaths.includes(path));
    });
  return deleteUnreferenced(files, replacedPaths, items);
}

/** Deletes the files that an interrupted save or deletion left in the photo directory. */
export async function sweepPhotos(files: FileStorage, items: ClothingItem[]): Promise<void> {
  await deleteUnreferenced(files, await files.listFiles(PHOTO_DIRECTORY), items);
}
