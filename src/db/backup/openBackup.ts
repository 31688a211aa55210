import * as v from 'valibot';
import { createInitialData, type AppData, type ChangeContext } from '../../domain/appData';
import type { DocumentReader } from '../../services/DocumentPicker';
import { isPhotoPath } from '../locations';
import { migrateData, NewerVersionError } from '../migrations';
import { collectPhotoPaths } from '../photoFiles';
import { repairReferences } from '../repairReferences';
import { DATA_KEYS, type RawData } from '../serialise';
import { validateData } from '../validateData';
import { BackupError } from './BackupError';
import type { Job } from './createJob';
import {
  CSV_PATH,
  FORMAT_VERSION,
  getDataPath,
  MANIFEST_PATH,
  manifestHeaderSchema,
  manifestSchema,
  type Manifest,
} from './format';
import { openArchive, type ArchiveEntry, type ArchiveReader } from './zipArchive';

/** Files that macOS and Windows add to a directory, or to an archive of it. */
const SYSTEM_FILE_PATTERN = /(^|\/)(__MACOSX\/.*|\._[^/]*|\.DS_Store|Thumbs\.db|desktop\.ini)$/i;
const ESCAPING_PATH_PATTERN = /^\/|^[a-z]:|(^|\/)\.\.\//i;
const DATA_PATH_PATTERN = /^data\/\w+\.json$/;

type EntriesByPath = Map<string, ArchiveEntry>;

/** A backup whose records are valid. Its photos have not been read yet. */
export interface OpenBackup {
  manifest: Manifest;
  data: AppData;
  /** The photos that the items reference and the archive holds. */
  photos: EntriesByPath;
  /** Reads one photo at a time, and checks every checksum that has not been checked yet. */
  readPhotos: (onPhoto?: (path: string, bytes: Uint8Array) => Promise<void>) => Promise<void>;
}

async function readJson(archive: ArchiveReader, { name }: ArchiveEntry): Promise<unknown> {
  let value: unknown;
  await archive.readEntries([name], async (_name, bytes) => {
    try {
      value = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
    } catch (cause) {
      throw new BackupError('invalidData', { path: name, cause });
    }
  });
  return value;
}

/** A backup that was unpacked and packed again can have wrapping directories. */
function findManifestEntry(entries: ArchiveEntry[]): ArchiveEntry {
  const entry = entries.find(({ name }) => `/${name}`.endsWith(`/${MANIFEST_PATH}`));
  if (!entry) {
    throw new BackupError('notBackup');
  }
  return entry;
}

function parseManifest(value: unknown): Manifest {
  if (!v.is(manifestHeaderSchema, value)) {
    throw new BackupError('notBackup');
  }
  if (value.formatVersion > FORMAT_VERSION) {
    throw new BackupError('newerFormat');
  }
  if (!v.is(manifestSchema, value)) {
    throw new BackupError('invalidData', { path: MANIFEST_PATH });
  }
  return value;
}

function isExpectedPath(path: string): boolean {
  return (
    [MANIFEST_PATH, CSV_PATH].includes(path) || DATA_PATH_PATTERN.test(path) || isPhotoPath(path)
  );
}

function indexEntries(entries: ArchiveEntry[], root: string): EntriesByPath {
  const entriesByPath: EntriesByPath = new Map();
  for (const entry of entries) {
    const path = entry.name.slice(root.length);
    const isInsideRoot = entry.name.startsWith(root) && !ESCAPING_PATH_PATTERN.test(entry.name);
    if (!isInsideRoot || !isExpectedPath(path) || entriesByPath.has(path)) {
      throw new BackupError('unexpectedEntry', { path: entry.name });
    }
    entriesByPath.set(path, entry);
  }
  return entriesByPath;
}

function requireEntry(entries: EntriesByPath, path: string): ArchiveEntry {
  const entry = entries.get(path);
  if (!entry) {
    throw new BackupError('missingEntry', { path });
  }
  return entry;
}

async function readRawData(
  archive: ArchiveReader,
  entries: EntriesByPath,
  keys: string[],
): Promise<RawData> {
  const values: [string, unknown][] = [];
  for (const key of keys) {
    values.push([key, await readJson(archive, requireEntry(entries, getDataPath(key)))]);
  }
  try {
    return migrateData(Object.fromEntries(values));
  } catch (cause) {
    throw new BackupError(cause instanceof NewerVersionError ? 'newerFormat' : 'invalidData', {
      cause,
    });
  }
}

/** Unlike a load, accepts no invalid record: the user still has the current wardrobe. */
function parseData(raw: RawData, context: ChangeContext): AppData {
  // A collection that this release does not know would be dropped.
  if (Object.keys(raw).some((key) => !DATA_KEYS.some((dataKey) => dataKey === key))) {
    throw new BackupError('newerFormat');
  }
  const { data, damagedKeys } = validateData(raw, createInitialData(context));
  if (damagedKeys.length > 0) {
    throw new BackupError('invalidData', { path: getDataPath(damagedKeys[0]) });
  }
  return repairReferences(data, context);
}

function selectPhotos(entries: EntriesByPath, manifest: Manifest, data: AppData): EntriesByPath {
  const missingPaths = new Set(manifest.missingPhotoPaths);
  const paths = [...collectPhotoPaths(data.items)];
  if (!paths.every(isPhotoPath)) {
    throw new BackupError('invalidData', { path: getDataPath('items') });
  }
  return new Map(
    paths
      .filter((path) => !missingPaths.has(path))
      .map((path) => [path, requireEntry(entries, path)]),
  );
}

/** Checks the structure, the limits and every record. Rejects with a `BackupError`. */
export async function openBackup(
  document: DocumentReader,
  context: ChangeContext,
  job: Job,
): Promise<OpenBackup> {
  const archive = await openArchive(document, job);
  const entries = archive.entries.filter(({ name }) => !SYSTEM_FILE_PATTERN.test(name));
  const manifestEntry = findManifestEntry(entries);
  const manifest = parseManifest(await readJson(archive, manifestEntry));
  const root = manifestEntry.name.slice(0, -MANIFEST_PATH.length);
  const entriesByPath = indexEntries(entries, root);
  const data = parseData(await readRawData(archive, entriesByPath, manifest.keys), context);
  const photos = selectPhotos(entriesByPath, manifest, data);
  return {
    manifest,
    data,
    photos,
    readPhotos(onPhoto) {
      const names = [CSV_PATH, ...photos.keys()].map((path) => root + path);
      let readCount = 0;
      return archive.readEntries(names, async (name, bytes) => {
        const path = name.slice(root.length);
        if (photos.has(path)) {
          await onPhoto?.(path, bytes);
        }
        readCount += 1;
        job.setFraction(readCount / names.length);
      });
    },
  };
}
