import { createMemoryFiles } from '../../dev/standIns/createMemoryFiles';
import type { FileStorage } from '../../src/services/FileStorage';

type FileOperation = 'read' | 'write' | 'move' | 'delete' | 'list';

export class FakeFiles implements FileStorage {
  /** The documents directory, by relative path. */
  readonly contents = new Map<string, Uint8Array>();
  /** The cache directory, by URI. */
  readonly temporaryFiles = new Map<string, Uint8Array>();
  /** Changes on iOS when the app is updated. */
  documentsPrefix = 'file:///container-1/Documents/';
  freeBytes = 64 * 1024 ** 3;

  /** Called before each asynchronous operation. The operation fails when it throws. */
  onOperation: (operation: FileOperation, path: string) => void = () => {};

  private readonly memory = createMemoryFiles(this.contents);
  private isWriteRejected = false;
  private temporaryFileCount = 0;

  /** Rejects writes and copies, as a full disk does. Moves and deletions still succeed. */
  rejectWrites(): void {
    this.isWriteRejected = true;
  }

  acceptWrites(): void {
    this.isWriteRejected = false;
  }

  addTemporaryFile(bytes: Uint8Array): string {
    this.temporaryFileCount += 1;
    const uri = `file:///cache/temporary-${this.temporaryFileCount}`;
    this.temporaryFiles.set(uri, bytes);
    return uri;
  }

  /** Reads a temporary file, or a URI from `resolveUri`. */
  readUri(uri: string): Uint8Array {
    const bytes = uri.startsWith(this.documentsPrefix)
      ? this.contents.get(uri.slice(this.documentsPrefix.length))
      : this.temporaryFiles.get(uri);
    if (!bytes) {
      throw new Error(`File "${uri}" does not exist`);
    }
    return bytes;
  }

  resolveUri = (path: string) => this.documentsPrefix + path;
  getFreeBytes = () => this.freeBytes;
  hasFile = this.memory.hasFile;
  readBytes = this.intercept('read', this.memory.readBytes);
  writeBytes = this.intercept('write', this.memory.writeBytes);
  copyFile = this.intercept('write', this.memory.copyFile);
  moveFile = this.intercept('move', this.memory.moveFile);
  deleteFile = this.intercept('delete', this.memory.deleteFile);
  deleteDirectory = this.intercept('delete', this.memory.deleteDirectory);
  listFiles = this.intercept('list', this.memory.listFiles);

  deleteTemporaryFile = async (uri: string) => {
    this.onOperation('delete', uri);
    this.temporaryFiles.delete(uri);
  };

  clearTemporaryFiles = async () => {
    this.onOperation('delete', 'file:///cache/');
    this.temporaryFiles.clear();
  };

  private intercept<Rest extends unknown[], Result>(
    operation: FileOperation,
    run: (path: string, ...rest: Rest) => Promise<Result>,
  ) {
    return async (path: string, ...rest: Rest): Promise<Result> => {
      this.onOperation(operation, path);
      if (operation === 'write' && this.isWriteRejected) {
        throw new Error(`No space left on device: "${path}"`);
      }
      return run(path, ...rest);
    };
  }
}
