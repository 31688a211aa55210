import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type {
  DocumentPicker,
  DocumentReader,
  DocumentWriter,
  ExternalDocument,
} from '../DocumentPicker';

const CANCELLATION_CODE = /^ERR_.*CANCELLED$/;

function openFileReader(file: File, onClose?: () => void): DocumentReader {
  const handle = file.open(FileMode.ReadOnly);
  return {
    size: file.size,
    // Synchronous, so that no other read moves the offset between the seek and the read.
    async read(offset, length) {
      handle.offset = offset;
      return handle.readBytesSync(length);
    },
    close() {
      handle.close();
      onClose?.();
    },
  };
}

async function openLocalCopy(file: File): Promise<DocumentReader> {
  const copy = new File(Paths.cache, 'document-copy');
  await file.copy(copy, { overwrite: true });
  return openFileReader(copy, () => copy.delete());
}

/** An Android content URI may not seek, so it is read through a local copy. */
function describeDocument(file: File, onFileClose?: () => void): ExternalDocument {
  const isContentUri = file.uri.startsWith('content:');
  return {
    localCopySize: isContentUri ? file.size : 0,
    openReader: async () =>
      isContentUri ? openLocalCopy(file) : openFileReader(file, onFileClose),
  };
}

async function pickDocument(): Promise<ExternalDocument | null> {
  const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
  // A file URI is the temporary copy that iOS makes, never the user's original.
  return file && describeDocument(file, () => file.delete());
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && 'code' in error && CANCELLATION_CODE.test(String(error.code))) {
      return null;
    }
    throw error;
  }
}

function findUnusedName(directory: Directory, fileName: string): string {
  const usedNames = new Set(directory.list().map(({ name }) => name));
  const { name, ext } = Paths.parse(fileName);
  let candidate = fileName;
  for (let suffix = 2; usedNames.has(candidate); suffix += 1) {
    candidate = `${name}-${suffix}${ext}`;
  }
  return candidate;
}

async function createDocument(fileName: string, mimeType: string): Promise<DocumentWriter | null> {
  const directory = await pickDirectory();
  if (!directory) {
    return null;
  }
  const unusedName = findUnusedName(directory, fileName);
  const file = directory.createFile(unusedName, mimeType);
  const handle = file.open(FileMode.WriteOnly);
  let isOpen = true;

  function closeHandle(): void {
    if (isOpen) {
      isOpen = false;
      handle.close();
    }
  }

  return {
    fileName: unusedName,
    write: (bytes) => handle.writeBytes(bytes),
    async close() {
      closeHandle();
      return describeDocument(file);
    },
    discard() {
      closeHandle();
      file.delete();
    },
  };
}

async function saveFile(fileName: string, mimeType: string, bytes: Uint8Array): Promise<boolean> {
  const writer = await createDocument(fileName, mimeType);
  if (!writer) {
    return false;
  }
  try {
    await writer.write(bytes);
    await writer.close();
    return true;
  } catch (error) {
    writer.discard();
    throw error;
  }
}

export function createDeviceDocuments(): DocumentPicker {
  return { pickDocument, createDocument, saveFile };
}
