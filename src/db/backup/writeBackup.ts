import type { AppData, ChangeContext } from '../../domain/appData';
import type { DocumentWriter, ExternalDocument } from '../../services/DocumentPicker';
import type { FileStorage } from '../../services/FileStorage';
import { collectPhotoPaths } from '../photoFiles';
import { DATA_KEYS, serialiseData } from '../serialise';
import { BackupError } from './BackupError';
import { createItemsCsv } from './createItemsCsv';
import type { Job } from './createJob';
import {
  CSV_PATH,
  FORMAT_NAME,
  FORMAT_VERSION,
  getDataPath,
  MANIFEST_PATH,
  type Manifest,
} from './format';
import { openBackup } from './openBackup';
import { readDocument } from './readDocument';
import { createArchiveWriter } from './zipArchive';

interface BackupRequest {
  data: AppData;
  files: FileStorage;
  context: ChangeContext;
  job: Job;
}

async function writeArchive(document: DocumentWriter, request: BackupRequest): Promise<Manifest> {
  const { data, files, context, job } = request;
  const archive = createArchiveWriter(document, new Date(context.now), job);
  const addText = (path: string, text: string): Promise<void> =>
    archive.add(path, new TextEncoder().encode(text));

  for (const [key, text] of serialiseData(data)) {
    await addText(getDataPath(key), text);
  }
  await addText(CSV_PATH, createItemsCsv(data));

  const photoPaths = [...collectPhotoPaths(data.items)];
  const missingPhotoPaths: string[] = [];
  for (const [index, path] of photoPaths.entries()) {
    // One photo that is missing or unreadable must not prevent a backup of everything else.
    const bytes = await files.readBytes(path).catch(() => null);
    if (bytes) {
      await archive.add(path, bytes);
    } else {
      missingPhotoPaths.push(path);
    }
    job.setFraction((index + 1) / photoPaths.length);
  }

  const manifest: Manifest = {
    format: FORMAT_NAME,
    formatVersion: FORMAT_VERSION,
    createdAt: context.now,
    keys: DATA_KEYS,
    missingPhotoPaths,
  };
  await addText(MANIFEST_PATH, JSON.stringify(manifest, null, 2));
  await archive.close();
  return manifest;
}

/** Applies every check of a restore to the saved file. */
async function verifyArchive(document: ExternalDocument, request: BackupRequest): Promise<void> {
  const { files, context, job } = request;
  await readDocument(document, files, async (reader) => {
    try {
      const backup = await openBackup(reader, context, job);
      await backup.readPhotos();
    } catch (cause) {
      throw new BackupError('verificationFailed', { cause });
    }
  });
}

/** Writes the backup, closes `document`, and reads it back. */
export async function writeBackup(
  document: DocumentWriter,
  request: BackupRequest,
): Promise<Manifest> {
  const manifest = await writeArchive(document, request);
  const savedDocument = await document.close();
  await request.job.startStage('verifying');
  await verifyArchive(savedDocument, request);
  return manifest;
}
