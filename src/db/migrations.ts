import * as v from 'valibot';
import { SCHEMA_VERSION } from '../domain/records';
import type { RawData } from './serialise';

/** Converts data to the next schema version. It must pass damaged values through unchanged. */
export type Migration = (raw: RawData) => RawData;

/** The migration at index 0 converts version 1 to version 2, and so on. */
const MIGRATIONS: Migration[] = [];

const versionSchema = v.looseObject({
  schemaVersion: v.pipe(v.number(), v.integer(), v.minValue(1)),
});

export class NewerVersionError extends Error {
  constructor(version: number) {
    super(`schemaVersion ${version} is newer than the supported version ${SCHEMA_VERSION}`);
  }
}

/** Returns `raw` itself when it is current, or when its version is unreadable. */
export function migrateData(raw: RawData, migrations = MIGRATIONS): RawData {
  const currentVersion = migrations.length + 1;
  if (!v.is(versionSchema, raw.settings) || raw.settings.schemaVersion === currentVersion) {
    return raw;
  }
  const { schemaVersion } = raw.settings;
  if (schemaVersion > currentVersion) {
    throw new NewerVersionError(schemaVersion);
  }
  const migrated = migrations.slice(schemaVersion - 1).reduce((data, step) => step(data), raw);
  const settings = { ...v.parse(versionSchema, migrated.settings), schemaVersion: currentVersion };
  return { ...migrated, settings };
}
