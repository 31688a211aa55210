import { createInitialData, type AppData, type ChangeContext } from '../domain/appData';
import { indexById } from '../domain/collections';
import type { FileStorage } from '../services/FileStorage';
import type { WriterState } from './createAtomicWriter';
import { findUnusedBackupKey, isBackupKey, JOURNAL_KEY, PHOTO_DIRECTORY } from './locations';
import { migrateData } from './migrations';
import { describeRecovery, mergeSnapshot, type RecoveryReport } from './recovery';
import { repairReferences } from './repairReferences';
import {
  DATA_KEYS,
  parseJson,
  parseRawData,
  serialiseData,
  type DataKey,
  type RawData,
} from './serialise';
import { readSnapshot } from './snapshot';
import { validateData } from './validateData';

export interface StoredValues {
  keys: readonly string[];
  /** The text of each data key, and of the journal key, that exists. */
  texts: ReadonlyMap<string, string>;
}

export interface LoadResult {
  data: AppData;
  recoveryNotice: string | null;
  /** False when damaged data, now or under a backup key, may reference more photos. */
  canSweepPhotos: boolean;
  writerState: WriterState;
}

type Recovery = { data: AppData } & Omit<RecoveryReport, 'hasUncategorisedItems'>;

function parseTexts(texts: StoredValues['texts']): RawData {
  const raw: RawData = {};
  for (const key of DATA_KEYS) {
    const text = texts.get(key);
    if (text !== undefined) {
      raw[key] = parseJson(text);
    }
  }
  return raw;
}

/** Validates `raw`, and completes the damaged and missing keys from the snapshot. */
async function recoverData(raw: RawData, defaults: AppData, files: FileStorage): Promise<Recovery> {
  const live = validateData(raw, defaults);
  const incompleteKeys = DATA_KEYS.filter((key) => !(key in raw) || live.damagedKeys.includes(key));
  const rawSnapshot = incompleteKeys.length > 0 ? await readSnapshot(files) : null;
  if (!rawSnapshot) {
    const isFirstLaunch =
      Object.keys(raw).length === 0 && (await files.listFiles(PHOTO_DIRECTORY)).length === 0;
    return isFirstLaunch
      ? { data: defaults, damagedKeys: [], recoveredKeys: [] }
      : { ...live, recoveredKeys: [] };
  }
  const snapshot = validateData(migrateData(rawSnapshot), defaults).data;
  const data = mergeSnapshot(live.data, snapshot, incompleteKeys);
  const recoveredKeys = incompleteKeys.filter((key) => data[key] !== live.data[key]);
  // A missing collection that is also empty in the snapshot has lost nothing.
  const damagedKeys = incompleteKeys.filter((key) => key in raw || recoveredKeys.includes(key));
  return { data, damagedKeys, recoveredKeys };
}

/** Reads nothing but the snapshot and writes nothing. Throws `NewerVersionError`. */
export async function loadData(
  { keys, texts }: StoredValues,
  files: FileStorage,
  context: ChangeContext,
): Promise<LoadResult> {
  const journal = parseRawData(texts.get(JOURNAL_KEY) ?? '');
  const storedRaw = { ...parseTexts(texts), ...journal };
  const raw = migrateData(storedRaw);
  const recovery = await recoverData(raw, createInitialData(context), files);
  const data = repairReferences(recovery.data, context);

  const categoriesById = indexById(recovery.data.categories);
  const recoveryNotice = describeRecovery({
    ...recovery,
    hasUncategorisedItems: recovery.data.items.some((item) => !categoriesById.has(item.categoryId)),
  });

  const isRepaired = (key: DataKey): boolean =>
    recovery.damagedKeys.includes(key) || data[key] !== recovery.data[key];
  const needsFullRewrite = texts.has(JOURNAL_KEY) || raw !== storedRaw;
  const staleKeys = DATA_KEYS.filter(
    (key) => needsFullRewrite || !texts.has(key) || isRepaired(key),
  );
  // A missing key gets an empty backup, which stops later launches from sweeping its photos.
  const backedUpKeys = recoveryNotice === null ? [] : DATA_KEYS.filter(isRepaired);
  return {
    data,
    recoveryNotice,
    canSweepPhotos: recoveryNotice === null && !keys.some(isBackupKey),
    writerState: {
      entries: [
        ...new Map([
          ...[...texts].filter(([key]) => key !== JOURNAL_KEY),
          ...serialiseData(data, staleKeys),
        ]),
      ],
      staleKeys,
      backupEntries: backedUpKeys.map((key) => [
        findUnusedBackupKey(key, keys),
        texts.get(key) ?? '',
      ]),
    },
  };
}
