/** The app's own files. Each `path` is relative to the documents directory. */
export interface FileStorage {
  /** Returns the URI from which an image view loads `path`. */
  resolveUri: (path: string) => string;
  hasFile: (path: string) => boolean;
  readBytes: (path: string) => Promise<Uint8Array>;
  /** Creates parent directories. Not atomic. */
  writeBytes: (path: string, bytes: Uint8Array) => Promise<void>;
  /** Creates parent directories and replaces an existing target. Not atomic. */
  copyFile: (sourcePath: string, targetPath: string) => Promise<void>;
  /** Atomic. Creates parent directories. Rejects when the target exists. */
  moveFile: (sourcePath: string, targetPath: string) => Promise<void>;
  /** Does nothing when the file is missing. */
  deleteFile: (path: string) => Promise<void>;
  /** Deletes `directory` and its contents. Does nothing when it is missing. */
  deleteDirectory: (directory: string) => Promise<void>;
  /** Deletes a picker or image manipulator result. Does nothing when the file is missing. */
  deleteTemporaryFile: (uri: string) => Promise<void>;
  /** Empties the cache directory. */
  clearTemporaryFiles: () => Promise<void>;
  /** Returns the paths of the files in `directory`, or none when it is missing. */
  listFiles: (directory: string) => Promise<string[]>;
  getFreeBytes: () => number;
}
