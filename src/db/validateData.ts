import * as v from 'valibot';
import {
  COLLECTION_NAMES,
  COLLECTION_SCHEMAS,
  type AppData,
  type CollectionName,
} from '../domain/appData';
import { indexById, type Identified } from '../domain/collections';
import { settingsSchema } from '../domain/records';
import type { DataKey, RawData } from './serialise';

/** The keys that every release has written. Any other collection is empty when it is absent. */
const REQUIRED_KEYS: DataKey[] = ['categories', 'items', 'outfits', 'occasions', 'settings'];

export interface ValidatedData {
  /** The valid records. Invalid settings are replaced by `defaults.settings`. */
  data: AppData;
  /** The keys that are missing, have the wrong shape, or hold an invalid record. */
  damagedKeys: DataKey[];
}

/** Omits each invalid record, and each record whose id an earlier one has. */
function selectValidRecords(name: CollectionName, values: unknown[]): Identified[] {
  const schema: v.GenericSchema<unknown, Identified> = COLLECTION_SCHEMAS[name];
  const recordsById = new Map<string, Identified>();
  for (const value of values) {
    const result = v.safeParse(schema, value);
    if (result.success && !recordsById.has(result.output.id)) {
      recordsById.set(result.output.id, result.output);
    }
  }
  return [...recordsById.values()];
}

export function validateData(raw: RawData, defaults: AppData): ValidatedData {
  const data = { ...defaults };
  const damagedKeys: DataKey[] = [];
  for (const name of COLLECTION_NAMES) {
    const values = name in raw || REQUIRED_KEYS.includes(name) ? raw[name] : [];
    const records = Array.isArray(values) ? selectValidRecords(name, values) : [];
    Object.assign(data, { [name]: records });
    if (!Array.isArray(values) || records.length < values.length) {
      damagedKeys.push(name);
    }
  }
  const settings = v.safeParse(settingsSchema, raw.settings);
  if (settings.success) {
    data.settings = settings.output;
  } else {
    damagedKeys.push('settings');
  }
  return { data, damagedKeys };
}

function assertRoundTrip(key: DataKey, schema: v.GenericSchema, record: object): void {
  const { issues } = v.safeParse(schema, JSON.parse(JSON.stringify(record)));
  if (issues) {
    throw new Error(`Invalid ${v.getDotPath(issues[0])} in "${key}": ${issues[0].message}`);
  }
}

/** Throws when `next` has a new or changed record that the next load would reject. */
export function assertLoadable(previous: AppData, next: AppData): void {
  for (const name of COLLECTION_NAMES.filter((key) => next[key] !== previous[key])) {
    const previousRecords = indexById<Identified>(previous[name]);
    if (indexById<Identified>(next[name]).size < next[name].length) {
      throw new Error(`Duplicate id in "${name}"`);
    }
    for (const record of next[name]) {
      if (previousRecords.get(record.id) !== record) {
        assertRoundTrip(name, COLLECTION_SCHEMAS[name], record);
      }
    }
  }
  if (next.settings !== previous.settings) {
    assertRoundTrip('settings', settingsSchema, next.settings);
  }
}
