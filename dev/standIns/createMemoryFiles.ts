import type { FileStorage } from '../../src/services/FileStorage';

/** The operations of `FileStorage` that do not involve a URI or the size of the disk. */
type PathOperations = Omit<
  FileStorage,
  'resolveUri' | 'deleteTemporaryFile' | 'clearTemporaryFiles' | 'getFreeBytes'
>;

/** Awaited before each change to `contents`. `bytes` is null for a deletion. */
type ChangeListener = (path: string, bytes: Uint8Array | null) => Promise<void>;

export function createMemoryFiles(
  contents: Map<string, Uint8Array>,
  onChange?: ChangeListener,
): PathOperations {
  async function readBytes(path: string): Promise<Uint8Array> {
    const bytes = contents.get(path);
    if (!bytes) {
      throw new Error(`File "${path}" does not exist`);
    }
    return bytes;
  }

  async function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    await onChange?.(path, bytes);
    contents.set(path, bytes);
  }

  async function deleteFile(path: string): Promise<void> {
    await onChange?.(path, null);
    contents.delete(path);
  }

  async function listFiles(directory: string): Promise<string[]> {
    return [...contents.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  return {
    readBytes,
    writeBytes,
    deleteFile,
    listFiles,
    hasFile: (path) => contents.has(path),
    copyFile: async (sourcePath, targetPath) => writeBytes(targetPath, await readBytes(sourcePath)),
    async moveFile(sourcePath, targetPath) {
      if (contents.has(targetPath)) {
        throw new Error(`File "${targetPath}" already exists`);
      }
      await writeBytes(targetPath, await readBytes(sourcePath));
      await deleteFile(sourcePath);
    },
    async deleteDirectory(directory) {
      await Promise.all((await listFiles(directory)).map(deleteFile));
    },
  };
}
