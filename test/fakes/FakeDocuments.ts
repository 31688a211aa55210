import type {
  DocumentPicker,
  DocumentWriter,
  ExternalDocument,
} from '../../src/services/DocumentPicker';

export class FakeDocuments implements DocumentPicker {
  /** The files in the directory that the user picks, by name. */
  readonly savedFiles = new Map<string, Uint8Array>();
  /** The file that the user picks to open; null cancels that picker. */
  fileToPick: Uint8Array | null = null;
  isSaveCancelled = false;
  openReaderCount = 0;

  /** Called before each operation. The operation fails when it throws. */
  onOperation: (operation: 'open' | 'read' | 'write', name: string) => void = () => {};

  pickDocument = async (): Promise<ExternalDocument | null> => {
    const bytes = this.fileToPick;
    return bytes && this.describeDocument('picked.zip', () => bytes);
  };

  createDocument = async (fileName: string): Promise<DocumentWriter | null> => {
    if (this.isSaveCancelled) {
      return null;
    }
    const parts: Uint8Array[] = [];
    this.savedFiles.set(fileName, new Uint8Array());
    return {
      fileName,
      write: async (bytes) => {
        this.onOperation('write', fileName);
        parts.push(bytes.slice());
      },
      close: async () => {
        this.savedFiles.set(fileName, new Uint8Array(Buffer.concat(parts)));
        return this.describeDocument(fileName, () => this.savedFiles.get(fileName)!);
      },
      discard: () => void this.savedFiles.delete(fileName),
    };
  };

  saveFile = async (fileName: string, _mimeType: string, bytes: Uint8Array): Promise<boolean> => {
    if (this.isSaveCancelled) {
      return false;
    }
    this.onOperation('write', fileName);
    this.savedFiles.set(fileName, bytes);
    return true;
  };

  /** Needs a local copy, as an Android content URI does. */
  private describeDocument(name: string, getBytes: () => Uint8Array): ExternalDocument {
    return {
      localCopySize: getBytes().length,
      openReader: async () => {
        this.onOperation('open', name);
        this.openReaderCount += 1;
        return {
          size: getBytes().length,
          read: async (offset, length) => {
            this.onOperation('read', name);
            return new Uint8Array(getBytes().subarray(offset, offset + length));
          },
          close: () => void (this.openReaderCount -= 1),
        };
      },
    };
  }
}
