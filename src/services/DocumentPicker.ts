export interface DocumentReader {
  size: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  read: (offset: number, length: number) => Promise<Uint8Array>;
  close: () => void;
}

/** A file outside the app's own directories. */
export interface ExternalDocument {
  /** The free space that `openReader` needs, for a local copy of a file that cannot seek. */
  localCopySize: number;
  openReader: () => Promise<DocumentReader>;
}

export interface DocumentWriter {
  fileName: string;
  /** Appends `bytes`. */
  write: (bytes: Uint8Array) => Promise<void>;
  /** Closes the file and returns it, so that it can be read back. */
  close: () => Promise<ExternalDocument>;
  /** Deletes the file, before or after `close`. */
  discard: () => void;
}

/** Files at a location that the user picks. A cancelled picker gives null, or false. */
export interface DocumentPicker {
  pickDocument: () => Promise<ExternalDocument | null>;
  /** Never replaces a file: a `fileName` that is in use gets a numeric suffix. */
  createDocument: (fileName: string, mimeType: string) => Promise<DocumentWriter | null>;
  saveFile: (fileName: string, mimeType: string, bytes: Uint8Array) => Promise<boolean>;
}
