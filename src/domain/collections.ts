/** Operations on immutable arrays. An unchanged array keeps its identity, so it is not rewritten. */

export interface Identified {
  id: string;
}

/** Caches the result of `compute` for as long as its argument is reachable. */
export function memoiseByIdentity<Input extends object, Output>(
  compute: (input: Input) => Output,
): (input: Input) => Output {
  const cache = new WeakMap<Input, Output>();
  return (input) => {
    let output = cache.get(input);
    if (output === undefined) {
      output = compute(input);
      cache.set(input, output);
    }
    return output;
  };
}

const getIdIndex = memoiseByIdentity((records: readonly Identified[]) => {
  const index = new Map<string, Identified>();
  for (const record of records) {
    index.set(record.id, record);
  }
  return index;
});

export function indexById<Row extends Identified>(
  records: readonly Row[],
): ReadonlyMap<string, Row> {
  return getIdIndex(records) as Map<string, Row>;
}

export function findById<Row extends Identified>(
  records: readonly Row[],
  id: string | null | undefined,
): Row | undefined {
  return id ? indexById(records).get(id) : undefined;
}

/** Returns the records with the given `ids`, in that order, and omits unknown ids. */
export function resolveIds<Row extends Identified>(
  records: readonly Row[],
  ids: readonly string[],
): Row[] {
  const index = indexById(records);
  return ids.map((id) => index.get(id)).filter((record) => record !== undefined);
}

/** Replaces the record that has the id of `record`, or appends `record`. */
export function upsertRecord<Row extends Identified>(records: Row[], record: Row): Row[] {
  return indexById(records).has(record.id)
    ? records.map((existing) => (existing.id === record.id ? record : existing))
    : [...records, record];
}

export function updateWhere<Row>(
  records: Row[],
  predicate: (record: Row) => boolean,
  update: (record: Row) => Row,
): Row[] {
  return records.some(predicate)
    ? records.map((record) => (predicate(record) ? update(record) : record))
    : records;
}

export function removeWhere<Row>(records: Row[], predicate: (record: Row) => boolean): Row[] {
  return records.some(predicate) ? records.filter((record) => !predicate(record)) : records;
}

function addToGroup<Row, Key>(groups: Map<Key, Row[]>, key: Key, record: Row): void {
  const group = groups.get(key);
  if (group) {
    group.push(record);
  } else {
    groups.set(key, [record]);
  }
}

export function groupByKey<Row, Key>(
  records: readonly Row[],
  getKey: (record: Row) => Key,
): Map<Key, Row[]> {
  const groups = new Map<Key, Row[]>();
  // `forEach` is faster than `for…of` in an interpreter, where each step allocates a result.
  records.forEach((record) => addToGroup(groups, getKey(record), record));
  return groups;
}

/** Groups `records` under every key that `getKeys` returns for them. */
export function groupByKeys<Row, Key>(
  records: readonly Row[],
  getKeys: (record: Row) => readonly Key[],
): Map<Key, Row[]> {
  const groups = new Map<Key, Row[]>();
  records.forEach((record) => getKeys(record).forEach((key) => addToGroup(groups, key, record)));
  return groups;
}

/** Removes `value` if `values` contains it, and appends it otherwise. */
export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

/** Compares lists of distinct ids, ignoring order. */
export function hasSameIds(first: readonly string[], second: readonly string[]): boolean {
  return first.length === second.length && first.every((id) => second.includes(id));
}

export function listPairs<Value>(values: readonly Value[]): [Value, Value][] {
  return values.flatMap((first, index) =>
    values.slice(index + 1).map((second): [Value, Value] => [first, second]),
  );
}
