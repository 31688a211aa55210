/** Backup files for tests. fflate reads and rewrites them, independently of the app's library. */
import { unzipSync, zipSync } from 'fflate';
import type { AppData } from '../src/domain/appData';
import type { RestoreOptions } from '../src/store/backupTypes';
import type { AppState } from '../src/store/types';
import { buildPhotoFiles } from './fullWardrobe';
import { createDevice, launchStore, type Device } from './launchStore';

export type ZipEntries = Record<string, Uint8Array>;

export function buildJobOptions(overrides: Partial<RestoreOptions> = {}): RestoreOptions {
  return {
    signal: new AbortController().signal,
    onProgress: () => {},
    confirm: async () => true,
    ...overrides,
  };
}

export function getSavedFile({ documents }: Pick<Device, 'documents'>): Uint8Array {
  const [bytes] = documents.savedFiles.values();
  return bytes;
}

export async function createBackupFile(data: AppData, photos = buildPhotoFiles(data)) {
  const device = await createDevice(data, photos);
  const getState = await launchStore(device);
  expect(await getState().backUp(buildJobOptions())).toMatchObject({ status: 'done' });
  return getSavedFile(device);
}

export function restoreFile(
  device: Device,
  getState: () => AppState,
  file: Uint8Array,
  overrides?: Partial<RestoreOptions>,
) {
  device.documents.fileToPick = file;
  return getState().restore(buildJobOptions(overrides));
}

/** Unpacks `file` and packs it again with deflate. An entry that `edit` sets to null is dropped. */
export function repackArchive(
  file: Uint8Array,
  edit: (entries: ZipEntries) => Record<string, Uint8Array | null>,
): Uint8Array {
  const entries = Object.entries(edit(unzipSync(file))).filter(([, bytes]) => bytes !== null);
  return zipSync(Object.fromEntries(entries) as ZipEntries, { level: 6 });
}

export function encodeJson(value: unknown): Uint8Array {
  return new Uint8Array(Buffer.from(JSON.stringify(value)));
}

export function decodeText(bytes: Uint8Array): string {
  return Buffer.from(bytes).toString();
}
