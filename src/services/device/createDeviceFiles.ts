import { Directory, File, Paths } from 'expo-file-system';
import type { FileStorage } from '../FileStorage';

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

export function createDeviceFiles(): FileStorage {
  const root = Paths.document;
  const getFile = (path: string): File => new File(root, path);

  function prepareTarget(path: string): File {
    const file = getFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  return {
    resolveUri: (path) => Paths.join(root, path),
    hasFile: (path) => getFile(path).exists,
    readBytes: async (path) => getFile(path).bytes(),
    async writeBytes(path, bytes) {
      const file = prepareTarget(path);
      await file.write(bytes);
      // Android ignores a short write, which a disk that fills up produces.
      if (file.size !== bytes.length) {
        throw new Error(`Wrote ${file.size} of ${bytes.length} bytes to "${path}"`);
      }
    },
    copyFile: async (sourcePath, targetPath) =>
      getFile(sourcePath).copy(prepareTarget(targetPath), { overwrite: true }),
    moveFile: async (sourcePath, targetPath) => getFile(sourcePath).move(prepareTarget(targetPath)),
    deleteFile: async (path) => deleteIfPresent(getFile(path)),
    deleteDirectory: async (directory) => deleteIfPresent(new Directory(root, directory)),
    deleteTemporaryFile: async (uri) => deleteIfPresent(new File(uri)),
    clearTemporaryFiles: async () => Paths.cache.list().forEach(deleteIfPresent),
    async listFiles(directory) {
      // `list` would create a native object and parse a URL for each of thousands of photos.
      const entry = new Directory(root, directory);
      return (entry.exists ? (entry.info().files ?? []) : []).map((name) => `${directory}/${name}`);
    },
    getFreeBytes: () => Paths.availableDiskSpace,
  };
}
