import type { KeyValueStorage } from '../services/KeyValueStorage';
import { ERASE_MARKER, JOURNAL_KEY } from './locations';
import { runCleanup } from './runCleanup';
import { joinEntries } from './serialise';

type Entries = [string, string][];

export interface WriterState {
  /** The value that each key must have. */
  entries: Entries;
  /** The keys whose stored value may differ from `entries`. */
  staleKeys: string[];
  /** Damaged values, which are written before any other key changes. */
  backupEntries: Entries;
}

export interface AtomicWriter {
  /** Writes all of `changes`, or rejects with the previous values in force. */
  write: (changes: Entries) => Promise<void>;
  /** Writes the stale keys, if there are any. On failure, the next `write` includes them. */
  synchronise: () => Promise<void>;
  writeEraseMarker: () => Promise<void>;
  getEntries: () => Entries;
}

/**
 * Makes `multiSet` atomic. The previous values go to the journal key first, and a load prefers
 * them for as long as that key exists, so a write takes effect when the journal is removed.
 */
export function createAtomicWriter(storage: KeyValueStorage, state: WriterState): AtomicWriter {
  const values = new Map(state.entries);
  const staleKeys = new Set(state.staleKeys);
  let { backupEntries } = state;

  async function writeEntries(changes: Entries): Promise<void> {
    // One key is replaced atomically, but after a failure an old journal may need to be replaced.
    const needsJournal = changes.length > 1 || staleKeys.size > 0;
    changes.forEach(([key]) => staleKeys.add(key));
    const previousEntries = [...values].filter(([key]) => staleKeys.has(key));
    if (backupEntries.length > 0) {
      await storage.multiSet(backupEntries);
      backupEntries = [];
    }
    if (needsJournal) {
      await storage.multiSet([[JOURNAL_KEY, joinEntries(previousEntries)]]);
    }
    await storage.multiSet([...new Map([...previousEntries, ...changes])]);
    if (needsJournal) {
      await storage.multiRemove([JOURNAL_KEY]);
    }
    changes.forEach(([key, value]) => values.set(key, value));
    staleKeys.clear();
  }

  async function synchronise(): Promise<void> {
    if (staleKeys.size > 0) {
      await runCleanup(`rewrite ${[...staleKeys].join(', ')}`, () => writeEntries([]));
    }
  }

  return {
    synchronise,
    getEntries: () => [...values],
    async write(changes) {
      try {
        await writeEntries(changes);
      } catch (error) {
        await synchronise();
        throw error;
      }
    },
    async writeEraseMarker() {
      try {
        await storage.multiSet([[JOURNAL_KEY, ERASE_MARKER]]);
      } catch (error) {
        // iOS keeps a rejected value in memory and can persist it later, so it is overwritten.
        staleKeys.add('settings');
        await synchronise();
        throw error;
      }
    },
  };
}
