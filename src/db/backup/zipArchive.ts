/** The only module that imports zip.js. It avoids the classes that need a full `Blob`. */
import {
  ERR_ENCRYPTED,
  ERR_EOCDR_NOT_FOUND,
  ERR_INVALID_CRC32,
  ERR_UNSUPPORTED_COMPRESSION,
  Reader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
  type Entry,
} from '@zip.js/zip.js/index-native.cjs';
import type { DocumentReader, DocumentWriter } from '../../services/DocumentPicker';
import { BackupError, toBackupError, type BackupFailure } from './BackupError';
import type { Job } from './createJob';
import { MAX_ENTRY_BYTES, MAX_ENTRY_COUNT, MAX_TOTAL_BYTES } from './format';

/** Hermes has neither workers nor native compression streams. */
const CODEC_OPTIONS = { useWebWorkers: false, useCompressionStream: false };

/** The first bytes of a local file header. */
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

const FAILURES_BY_MESSAGE: Partial<Record<string, BackupFailure>> = {
  [ERR_EOCDR_NOT_FOUND]: 'truncated',
  [ERR_INVALID_CRC32]: 'badChecksum',
  [ERR_ENCRYPTED]: 'unsupportedPacking',
  [ERR_UNSUPPORTED_COMPRESSION]: 'unsupportedPacking',
};

export interface ArchiveEntry {
  /** As stored, with forward slashes. Not safe to use as a file path. */
  name: string;
  /** The declared size after inflation, which a read enforces. */
  size: number;
}

export interface ArchiveReader {
  /** The files, without the directories. */
  entries: ArchiveEntry[];
  /** Reads the named entries one at a time, in the order of the archive, and checks each CRC-32. */
  readEntries: (
    names: Iterable<string>,
    onEntry: (name: string, bytes: Uint8Array) => Promise<unknown>,
  ) => Promise<void>;
}

export interface ArchiveWriter {
  add: (name: string, bytes: Uint8Array) => Promise<void>;
  close: () => Promise<unknown>;
}

type ByteSource = Pick<DocumentReader, 'size' | 'read'>;

/** Yields to the UI between chunks. */
class DocumentSource extends Reader<null> {
  private readonly document: ByteSource;
  private readonly job: Job;

  constructor(document: ByteSource, job: Job) {
    super(null);
    this.document = document;
    this.job = job;
    this.size = document.size;
  }

  override async readUint8Array(offset: number, length: number): Promise<Uint8Array> {
    await this.job.yieldIfDue();
    const availableLength = Math.max(0, Math.min(length, this.size - offset));
    if (availableLength > MAX_ENTRY_BYTES) {
      throw new BackupError('tooLarge');
    }
    return this.document.read(offset, availableLength).catch((cause: unknown) => {
      throw new BackupError('readFailed', { cause });
    });
  }
}

function throwBackupError(error: unknown, path?: string): never {
  const failure = error instanceof Error ? FAILURES_BY_MESSAGE[error.message] : undefined;
  throw failure
    ? new BackupError(failure, { path, cause: error })
    : toBackupError(error, 'damagedArchive');
}

/** Parses the central directory on each call, because zip.js needs 3 KB to keep one entry. */
async function visitEntries(
  source: DocumentSource,
  job: Job,
  visit: (entry: Entry) => Promise<'continue' | 'stop'>,
): Promise<void> {
  const entries = new ZipReader(source, {
    ...CODEC_OPTIONS,
    checkCrc32: true,
    // The check keeps every entry that was read in memory. MAX_TOTAL_BYTES bounds the output.
    checkOverlappingEntry: false,
    // The caller accepts only the exact paths of the format, and names any other in its error.
    filenameValidation: 'tolerant',
    normalizeFilename: (name) => name.replaceAll('\\', '/'),
  }).getEntriesGenerator();
  for (;;) {
    const next = await entries.next().catch(throwBackupError);
    if (next.done || (await visit(next.value)) === 'stop') {
      return;
    }
    await job.yieldIfDue();
  }
}

async function listEntries(source: DocumentSource, job: Job): Promise<ArchiveEntry[]> {
  const entries: ArchiveEntry[] = [];
  let entryCount = 0;
  let totalSize = 0;
  await visitEntries(source, job, async ({ filename, uncompressedSize: size, directory }) => {
    entryCount += 1;
    totalSize += size;
    if (size > MAX_ENTRY_BYTES || entryCount > MAX_ENTRY_COUNT || totalSize > MAX_TOTAL_BYTES) {
      throw new BackupError('tooLarge');
    }
    if (!directory) {
      entries.push({ name: filename, size });
    }
    return 'continue';
  });
  return entries;
}

/** Lists the files from the central directory and checks the limits, without inflating any. */
export async function openArchive(document: DocumentReader, job: Job): Promise<ArchiveReader> {
  const source = new DocumentSource(document, job);
  const signature = await source.readUint8Array(0, ZIP_SIGNATURE.length);
  if (ZIP_SIGNATURE.some((byte, index) => signature[index] !== byte)) {
    throw new BackupError('notZip');
  }
  return {
    entries: await listEntries(source, job),
    readEntries(names, onEntry) {
      const unreadNames = new Set(names);
      return visitEntries(source, job, async (entry) => {
        if (!entry.directory && unreadNames.delete(entry.filename)) {
          const bytes = await entry
            .getData(new Uint8ArrayWriter())
            .catch((error: unknown) => throwBackupError(error, entry.filename));
          await onEntry(entry.filename, bytes);
        }
        return unreadNames.size > 0 ? 'continue' : 'stop';
      });
    },
  };
}

export function createArchiveWriter(document: DocumentWriter, date: Date, job: Job): ArchiveWriter {
  const output = new WritableStream<Uint8Array>({ write: (bytes) => document.write(bytes) });
  const writer = new ZipWriter(output, {
    ...CODEC_OPTIONS,
    // Photos are compressed already.
    level: 0,
    // Tools that read a ZIP as a stream cannot find the end of a stored entry with a descriptor.
    dataDescriptor: false,
    lastModDate: date,
  });
  return {
    async add(name, bytes) {
      const input: ByteSource = {
        size: bytes.length,
        read: async (offset, length) => bytes.subarray(offset, offset + length),
      };
      await writer.add(name, new DocumentSource(input, job));
    },
    close: () => writer.close(),
  };
}
