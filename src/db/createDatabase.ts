import type { AppData, ChangeContext } from '../domain/appData';
import type { AppServices } from '../services/AppServices';
import { createAtomicWriter } from './createAtomicWriter';
import { createChunkedStorage } from './createChunkedStorage';
import { loadData, type LoadResult, type StoredValues } from './loadData';
import {
  DRAFT_DIRECTORY,
  ERASE_MARKER,
  JOURNAL_KEY,
  PHOTO_DIRECTORY,
  RESTORE_DIRECTORY,
  SNAPSHOT_DIRECTORY,
} from './locations';
import { DATA_KEYS, joinEntries, serialiseData } from './serialise';
import { createSnapshotWriter } from './snapshot';
import { assertLoadable } from './validateData';

const DIRECTORIES = [SNAPSHOT_DIRECTORY, PHOTO_DIRECTORY, DRAFT_DIRECTORY, RESTORE_DIRECTORY];

export type DatabaseServices = Pick<AppServices, 'storage' | 'files' | 'images'>;

/** The caller runs one operation at a time, and only `load` until a load has succeeded. */
export interface Database {
  /** Finishes an interrupted erase first. Rejects when a read fails or the data is newer. */
  load: (context: ChangeContext) => Promise<LoadResult>;
  /** Writes the keys that differ: all of them, or none. */
  save: (previous: AppData, next: AppData) => Promise<void>;
  /** Commits to an erase, which the next `load` performs. */
  markForErase: () => Promise<void>;
  writeSnapshot: () => Promise<void>;
}

export function createDatabase(services: DatabaseServices): Database {
  const { files, images } = services;
  const storage = createChunkedStorage(services.storage);
  let writer = createAtomicWriter(storage, { entries: [], staleKeys: [], backupEntries: [] });
  const snapshots = createSnapshotWriter(files, () => joinEntries(writer.getEntries()));
  let keysBeforeFailedRead: readonly string[] = [];

  async function readStoredValues(): Promise<StoredValues> {
    const keys = await services.storage.getAllKeys();
    // iOS drops a key whose read failed until the next launch, although its value still exists.
    const droppedKey = keysBeforeFailedRead.find((key) => !keys.includes(key));
    if (droppedKey !== undefined) {
      throw new Error(`Key "${droppedKey}" disappeared after a failed read`);
    }
    keysBeforeFailedRead = keys;
    const texts = new Map<string, string>();
    for (const key of [JOURNAL_KEY, ...DATA_KEYS]) {
      const text = await storage.getItem(key);
      if (text !== null) {
        texts.set(key, text);
      }
    }
    keysBeforeFailedRead = [];
    return { keys, texts };
  }

  async function eraseEverything(): Promise<void> {
    await snapshots.cancel();
    for (const directory of DIRECTORIES) {
      await files.deleteDirectory(directory);
    }
    await files.clearTemporaryFiles();
    await images.clearCache();
    const keys = (await services.storage.getAllKeys()).filter((key) => key !== JOURNAL_KEY);
    if (keys.length > 0) {
      await services.storage.multiRemove(keys);
    }
    await services.storage.multiRemove([JOURNAL_KEY]);
  }

  return {
    async load(context) {
      let stored = await readStoredValues();
      if (stored.texts.get(JOURNAL_KEY) === ERASE_MARKER) {
        await eraseEverything();
        stored = { keys: [], texts: new Map() };
      }
      const result = await loadData(stored, files, context);
      writer = createAtomicWriter(storage, result.writerState);
      await writer.synchronise();
      snapshots.schedule();
      return result;
    },

    async save(previous, next) {
      const changedKeys = DATA_KEYS.filter((key) => next[key] !== previous[key]);
      if (changedKeys.length > 0) {
        assertLoadable(previous, next);
        await writer.write(serialiseData(next, changedKeys));
        snapshots.schedule();
      }
    },

    markForErase: () => writer.writeEraseMarker(),
    writeSnapshot: snapshots.writeNow,
  };
}
