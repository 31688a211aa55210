/** A copy of the records in the documents directory, because AsyncStorage can reset itself. */
import type { FileStorage } from '../services/FileStorage';
import { createQueue } from './createQueue';
import { SNAPSHOT_DIRECTORY } from './locations';
import { runCleanup } from './runCleanup';
import { parseRawData, type RawData } from './serialise';

export const SNAPSHOT_DELAY_MS = 1000;

const TEMPORARY_PATH = `${SNAPSHOT_DIRECTORY}/next.tmp`;
const SEQUENCE_PATTERN = /\/(\d+)\.json$/;

export interface SnapshotWriter {
  /** Writes after a delay, so that consecutive saves share one snapshot and never wait for it. */
  schedule: () => void;
  /** Cancels a scheduled write and waits for a running one. */
  cancel: () => Promise<void>;
  writeNow: () => Promise<void>;
}

function getSnapshotPath(sequence: number): string {
  return `${SNAPSHOT_DIRECTORY}/${sequence}.json`;
}

/** Returns the sequence numbers of the complete snapshots, newest first. */
async function listSequences(files: FileStorage): Promise<number[]> {
  return (await files.listFiles(SNAPSHOT_DIRECTORY))
    .map((path) => Number(SEQUENCE_PATTERN.exec(path)?.[1]))
    .filter(Number.isInteger)
    .sort((first, second) => second - first);
}

/** Moves the snapshot to a new name, because a move that overwrites deletes its target first. */
async function replaceSnapshot(files: FileStorage, text: string): Promise<void> {
  const sequences = await listSequences(files);
  await files.writeBytes(TEMPORARY_PATH, new TextEncoder().encode(text));
  await files.moveFile(TEMPORARY_PATH, getSnapshotPath((sequences[0] ?? 0) + 1));
  for (const sequence of sequences) {
    await files.deleteFile(getSnapshotPath(sequence));
  }
}

/** Returns the newest snapshot that parses, or null. */
export async function readSnapshot(files: FileStorage): Promise<RawData | null> {
  for (const sequence of await listSequences(files)) {
    const bytes = await files.readBytes(getSnapshotPath(sequence));
    const raw = parseRawData(new TextDecoder().decode(bytes));
    if (raw) {
      return raw;
    }
  }
  return null;
}

export function createSnapshotWriter(files: FileStorage, getText: () => string): SnapshotWriter {
  const enqueue = createQueue();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function clearTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function writeNow(): Promise<void> {
    clearTimer();
    return enqueue(() => runCleanup('write the snapshot', () => replaceSnapshot(files, getText())));
  }

  return {
    writeNow,
    schedule() {
      timer ??= setTimeout(() => void writeNow(), SNAPSHOT_DELAY_MS);
    },
    cancel() {
      clearTimer();
      return enqueue(() => Promise.resolve());
    },
  };
}
