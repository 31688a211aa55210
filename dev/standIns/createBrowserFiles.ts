import { createStore, del, entries, set } from 'idb-keyval';
import type { FileStorage } from '../../src/services/FileStorage';
import { createMemoryFiles } from './createMemoryFiles';

const FREE_BYTES = 8 * 1024 ** 3;

/** A URI that fails to decode without a request, as a missing file does on a phone. */
const MISSING_FILE_URI = 'data:,';

/** Files in memory, mirrored to IndexedDB when `isPersistent` is true. */
export async function createBrowserFiles({
  isPersistent,
}: {
  isPersistent: boolean;
}): Promise<FileStorage> {
  const database = isPersistent ? createStore('cedar', 'files') : null;
  const contents = new Map(database ? await entries<string, Uint8Array>(database) : []);
  const objectUrls = new Map<string, string>();

  const files = createMemoryFiles(contents, async (path, bytes) => {
    if (database) {
      await (bytes ? set(path, bytes, database) : del(path, database));
    }
    URL.revokeObjectURL(objectUrls.get(path) ?? '');
    objectUrls.delete(path);
  });

  function resolveUri(path: string): string {
    const bytes = contents.get(path);
    if (!bytes) {
      return MISSING_FILE_URI;
    }
    const url = objectUrls.get(path) ?? URL.createObjectURL(new Blob([bytes.slice()]));
    objectUrls.set(path, url);
    return url;
  }

  return {
    ...files,
    resolveUri,
    deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
    // A browser has no cache directory: its temporary files are object URLs.
    clearTemporaryFiles: () => Promise.resolve(),
    getFreeBytes: () => FREE_BYTES,
  };
}
