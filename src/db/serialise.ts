import { COLLECTION_NAMES, type AppData } from '../domain/appData';

export type DataKey = keyof AppData;

/** The storage keys of the wardrobe. */
export const DATA_KEYS: DataKey[] = [...COLLECTION_NAMES, 'settings'];

/** Parsed JSON by key, not yet validated. */
export type RawData = Partial<Record<DataKey, unknown>>;

/** Returns the storage entries of `keys`. */
export function serialiseData(data: AppData, keys = DATA_KEYS): [string, string][] {
  return keys.map((key) => [key, JSON.stringify(data[key])]);
}

/** Returns the JSON text of one object, from `entries` whose values are JSON texts. */
export function joinEntries(entries: Iterable<[string, string]>): string {
  return `{${Array.from(entries, ([key, text]) => `"${key}":${text}`).join(',')}}`;
}

/** Returns undefined when `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Returns null when `text` is not a JSON object. */
export function parseRawData(text: string): RawData | null {
  const value = parseJson(text);
  return typeof value === 'object' && !Array.isArray(value) ? (value ?? null) : null;
}
