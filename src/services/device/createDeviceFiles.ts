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
    getFileSize: (path) => getFile(path).size ?? 0,
    readBytes: async (path) => getFile(path).bytes(),
    readText: async (path) => getFile(path).text(),
    writeBytes: async (path, bytes) => prepareTarget(path).write(bytes),
    writeText: async (path, text) => prepareTarget(path).write(text),
    importFile: async (sourceUri, path) =>
      new File(sourceUri).copy(prepareTarget(path), { overwrite: true }),
    copyFile: async (sourcePath, targetPath) =>
      getFile(sourcePath).copy(prepareTarget(targetPath), { overwrite: true }),
    moveFile: async (sourcePath, targetPath) => getFile(sourcePath).move(prepareTarget(targetPath)),
    deleteFile: async (path) => deleteIfPresent(getFile(path)),
    deleteDirectory: async (directory) => deleteIfPresent(new Directory(root, directory)),
    deleteTemporaryFile: async (uri) => deleteIfPresent(new File(uri)),
    clearTemporaryFiles: async () => Paths.cache.list().forEach(deleteIfPresent),
    async listFiles(path) {
      const directory = new Directory(root, path);
      return directory.exists ? directory.list().map(({ name }) => `${path}/${name}`) : [];
    },
    getFreeBytes: () => Paths.availableDiskSpace,
  };
}
