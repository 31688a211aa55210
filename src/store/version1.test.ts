/** The fixtures are what version 1 wrote. Every later release must open them: never regenerate them. */
import { unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { restoreFile } from '../../test/backups';
import storedValues from '../../test/fixtures/version1/storage.json';
import { createDevice, launchStore, readPhotoFiles, setUpStoreTests } from '../../test/launchStore';
import { SCHEMA_VERSION } from '../domain/records';

setUpStoreTests();

const backup = new Uint8Array(readFileSync('test/fixtures/version1/backup.zip'));
const expectedData = {
  ...storedValues,
  settings: { ...storedValues.settings, schemaVersion: SCHEMA_VERSION },
};

it('loads every field of the storage keys of version 1', async () => {
  const device = await createDevice();
  for (const [key, value] of Object.entries(storedValues)) {
    device.storage.values.set(key, JSON.stringify(value));
  }

  expect((await launchStore(device))()).toMatchObject({ data: expectedData, recoveryNotice: null });
});

it('restores every field and photo of a backup of version 1', async () => {
  const device = await createDevice();
  const getState = await launchStore(device);

  await restoreFile(device, getState, backup);

  expect(getState().data).toMatchObject(expectedData);
  expect(readPhotoFiles(device)).toEqual(
    unzipSync(backup, { filter: ({ name }) => name.startsWith('photos/') }),
  );
});
