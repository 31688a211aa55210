import { updateSettings, type AppData, type ChangeContext } from '../../domain/appData';
import { updateWhere } from '../../domain/collections';
import { listPhotoPaths, replacePhotoPaths } from '../../domain/itemPhoto';
import type { ExternalDocument } from '../../services/DocumentPicker';
import type { FileStorage } from '../../services/FileStorage';
import { getStagingPath, PHOTO_DIRECTORY } from '../locations';
import type { Job } from './createJob';
import type { Manifest } from './format';
import { openBackup, type OpenBackup } from './openBackup';
import { assertFreeSpace, readDocument } from './readDocument';

/** Free space for the records, their journal and the snapshot, in addition to the photos. */
const RESERVED_BYTES = 32 * 1024 ** 2;

/** A backup that passed every check. The wardrobe on the device is still unchanged. */
export interface StagedBackup {
  manifest: Manifest;
  data: AppData;
  /** The final paths of the photos that wait in the restore directory. */
  stagedPaths: string[];
}

interface StageRequest {
  files: FileStorage;
  context: ChangeContext;
  job: Job;
}

function areBytesEqual(first: Uint8Array, second: Uint8Array): boolean {
  let index = 0;
  while (index < first.length && first[index] === second[index]) {
    index += 1;
  }
  return index === first.length && index === second.length;
}

/** Reuses an identical photo on the device, and renames one whose path holds other bytes. */
async function stagePhotos(backup: OpenBackup, request: StageRequest): Promise<StagedBackup> {
  const { files, context } = request;
  const existingPaths = new Set(await files.listFiles(PHOTO_DIRECTORY));
  const newPhotos = [...backup.photos].filter(([path]) => !existingPaths.has(path));
  assertFreeSpace(
    files,
    newPhotos.reduce((total, [, entry]) => total + entry.size, RESERVED_BYTES),
  );

  const stagedPaths: string[] = [];
  const newPaths = new Map<string, string>();
  await backup.readPhotos(async (path, bytes) => {
    if (existingPaths.has(path)) {
      const existingBytes = await files.readBytes(path).catch(() => null);
      if (existingBytes && areBytesEqual(existingBytes, bytes)) {
        return;
      }
      const extension = /\.\w{1,8}$/.exec(path)?.[0] ?? '';
      newPaths.set(path, `${PHOTO_DIRECTORY}/${context.generateId()}${extension}`);
    }
    const finalPath = newPaths.get(path) ?? path;
    await files.writeBytes(getStagingPath(finalPath), bytes);
    stagedPaths.push(finalPath);
  });

  const { manifest, data } = backup;
  const items = updateWhere(
    data.items,
    (item) => listPhotoPaths(item).some((path) => newPaths.has(path)),
    (item) => replacePhotoPaths(item, newPaths),
  );
  return {
    manifest,
    data: updateSettings({ ...data, items }, { lastBackupAt: manifest.createdAt }),
    stagedPaths,
  };
}

/** Validates the whole of `document` and extracts its photos to the restore directory. */
export function stageBackup(
  document: ExternalDocument,
  request: StageRequest,
): Promise<StagedBackup> {
  return readDocument(document, request.files, async (reader) =>
    stagePhotos(await openBackup(reader, request.context, request.job), request),
  );
}
