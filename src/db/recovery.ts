import type { AppData, CollectionName } from '../domain/appData';
import { indexById, type Identified } from '../domain/collections';
import { joinParts } from '../domain/text';
import { RECOVERED_CATEGORY_NAME } from './repairReferences';
import type { DataKey } from './serialise';

const KEY_LABELS: Record<DataKey, string> = {
  categories: 'categories',
  items: 'items',
  occasions: 'occasions',
  outfits: 'outfits',
  trips: 'trips',
  wears: 'calendar entries',
  pairingRules: 'pairing rules',
  settings: 'settings',
};

const MAX_LISTED_KEYS = 2;

export interface RecoveryReport {
  damagedKeys: DataKey[];
  /** The damaged keys for which the snapshot supplied something. */
  recoveredKeys: DataKey[];
  hasUncategorisedItems: boolean;
}

function addMissingRecords(data: AppData, snapshot: AppData, name: CollectionName): Identified[] {
  const index = indexById<Identified>(data[name]);
  const missingRecords = snapshot[name].filter(({ id }) => !index.has(id));
  return missingRecords.length > 0 ? [...data[name], ...missingRecords] : data[name];
}

/** Completes `keys` from `snapshot`. A valid live record is newer, so it is always kept. */
export function mergeSnapshot(data: AppData, snapshot: AppData, keys: DataKey[]): AppData {
  const merged = { ...data };
  for (const key of keys) {
    const value = key === 'settings' ? snapshot.settings : addMissingRecords(data, snapshot, key);
    Object.assign(merged, { [key]: value });
  }
  return merged;
}

function formatKeys(keys: DataKey[]): string {
  return keys.length > MAX_LISTED_KEYS
    ? 'wardrobe'
    : keys.map((key) => KEY_LABELS[key]).join(' and ');
}

/** Returns the text of the recovery notice, or null when there is nothing to report. */
export function describeRecovery(report: RecoveryReport): string | null {
  const { damagedKeys, recoveredKeys, hasUncategorisedItems } = report;
  const lostKeys = damagedKeys.filter((key) => !recoveredKeys.includes(key));
  const sentences = [
    recoveredKeys.length > 0 &&
      `Cedar recovered your ${formatKeys(recoveredKeys)} from its automatic copy on this device. Check your latest changes.`,
    lostKeys.length > 0 &&
      `Some of your ${formatKeys(lostKeys)} couldn't be read. If anything is missing, restore a backup in Settings.`,
    hasUncategorisedItems && `Items that lost their category are in “${RECOVERED_CATEGORY_NAME}”.`,
  ];
  return joinParts(sentences, ' ') || null;
}
