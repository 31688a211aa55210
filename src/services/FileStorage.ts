/** The app's own files. Each `path` is relative to the documents directory. */
export interface FileStorage {
  /** Returns the URI from which an image view loads `path`. */
  resolveUri: (path: string) => string;
  hasFile: (path: string) => boolean;
  readBytes: (path: string) => Promise<Uint8Array>;
  /** Creates parent directories. Not atomic. */
  writeBytes: (path: string, bytes: Uint8Array) => Promise<void>;
  /** Copies a temporary file, such as a picker result, to `path`. Creates parent directories. */
  importFile: (sourceUri: string, path: string) => Promise<void>;
  copyFile: (sourcePath: string, targetPath: string) => Promise<void>;
  /** Does nothing when the file is missing. */
  deleteFile: (path: string) => Promise<void>;
  /** Deletes a picker or image manipulator result. Does nothing when the file is missing. */
  deleteTemporaryFile: (uri: string) => Promise<void>;
  /** Returns the paths of the files in `directory`, or none when it is missing. */
  listFiles: (directory: string) => Promise<string[]>;
  getFreeBytes: () => number;
}
