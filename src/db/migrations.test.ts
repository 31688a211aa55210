import { SCHEMA_VERSION } from '../domain/records';
import { migrateData, type Migration } from './migrations';

function appendItem(name: string): Migration {
  return (raw) => ({ ...raw, items: [...(raw.items as string[]), name] });
}

it('applies the migrations after the stored version, in order', () => {
  const migrations = ['to 2', 'to 3', 'to 4'].map(appendItem);

  const migrated = migrateData({ items: [], settings: { schemaVersion: 2 } }, migrations);

  expect(migrated).toEqual({ items: ['to 3', 'to 4'], settings: { schemaVersion: 4 } });
});

it('has a migration for every version before the current one', () => {
  const migrated = migrateData({ settings: { schemaVersion: 1 } });

  expect(migrated.settings).toEqual({ schemaVersion: SCHEMA_VERSION });
});
