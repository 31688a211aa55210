/**
 * Stable sorts that order the distinct keys only. The engine sorts numbers and strings without a
 * comparator, which is many times faster in an interpreter.
 */
import { groupByKey } from './collections';
import { compareNames } from './text';

function sortByKey<Row, Key>(
  records: readonly Row[],
  getKey: (record: Row) => Key,
  sortKeys: (keys: Key[]) => Iterable<Key>,
): Row[] {
  const groups = groupByKey(records, getKey);
  return Array.from(sortKeys([...groups.keys()]), (key) => groups.get(key) ?? []).flat();
}

export function sortByNumber<Row>(records: readonly Row[], getKey: (record: Row) => number): Row[] {
  return sortByKey(records, getKey, (keys) => Float64Array.from(keys).sort());
}

/** `getKey` returns an ISO 8601 date or timestamp. */
export function sortLatestFirst<Row>(
  records: readonly Row[],
  getKey: (record: Row) => string,
): Row[] {
  return sortByKey(records, getKey, (keys) => keys.sort().reverse());
}

/** Code-unit order is close to collation order, so sorting by it first saves collator calls. */
export function sortByName<Row extends { name: string }>(records: readonly Row[]): Row[] {
  return sortByKey(
    records,
    (record) => record.name,
    (keys) => keys.sort().sort(compareNames),
  );
}
