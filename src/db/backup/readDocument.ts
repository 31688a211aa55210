import type { DocumentReader, ExternalDocument } from '../../services/DocumentPicker';
import type { FileStorage } from '../../services/FileStorage';
import { runCleanup } from '../runCleanup';
import { BackupError } from './BackupError';

export function assertFreeSpace(files: FileStorage, requiredBytes: number): void {
  const missingBytes = requiredBytes - files.getFreeBytes();
  if (missingBytes > 0) {
    throw new BackupError('notEnoughSpace', { missingBytes });
  }
}

/** Opens `document`, passes it to `read`, and closes it. */
export async function readDocument<Result>(
  document: ExternalDocument,
  files: FileStorage,
  read: (reader: DocumentReader) => Promise<Result>,
): Promise<Result> {
  assertFreeSpace(files, document.localCopySize);
  const reader = await document.openReader().catch((cause: unknown) => {
    throw new BackupError('readFailed', { cause });
  });
  try {
    return await read(reader);
  } finally {
    await runCleanup('close the document', async () => reader.close());
  }
}
