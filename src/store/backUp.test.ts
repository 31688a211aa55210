import * as fc from 'fast-check';
import { unzipSync } from 'fflate';
import { buildJobOptions, createBackupFile, getSavedFile, restoreFile } from '../../test/backups';
import { buildData, buildItem, NOW, PROPERTY_OPTIONS } from '../../test/builders';
import { buildFullWardrobe, buildPhotoFiles } from '../../test/fullWardrobe';
import {
  createDevice,
  forEachFailureIndex,
  injectFailure,
  launchStore,
  readPhotoFiles,
  setUpStoreTests,
  type PhotoFiles,
} from '../../test/launchStore';
import { createWardrobeArbitrary } from '../../test/wardrobeModel';
import { DATA_KEYS } from '../db/serialise';
import { updateSettings, type AppData } from '../domain/appData';
import { indexById } from '../domain/collections';

setUpStoreTests();

const wardrobe = buildFullWardrobe();
const photos = buildPhotoFiles(wardrobe);

async function launchWardrobe(photoFiles = photos) {
  const device = await createDevice(wardrobe, photoFiles);
  return { device, getState: await launchStore(device) };
}

async function expectRoundTrip(data: AppData, photoFiles: PhotoFiles) {
  const device = await createDevice(data, photoFiles);
  const getState = await launchStore(device);

  await getState().backUp(buildJobOptions());
  await getState().eraseAll();
  await restoreFile(device, getState, getSavedFile(device));

  expect((await launchStore(device))().data).toEqual(updateSettings(data, { lastBackupAt: NOW }));
  expect(readPhotoFiles(device)).toEqual(photoFiles);
}

describe('back up, erase, restore and relaunch', () => {
  it('keeps every record of every collection and every photo byte', () =>
    expectRoundTrip(wardrobe, photos));

  it('keeps one item with no photo', () =>
    expectRoundTrip(buildData({ items: [buildItem()] }), {}));

  it('keeps a photo that is itself a ZIP file', async () =>
    expectRoundTrip(wardrobe, { ...photos, 'photos/tee.jpg': await createBackupFile(wardrobe) }));

  it('keeps any wardrobe, with any text and any photo bytes', () => {
    const detailsArbitrary = fc.record({
      name: fc.string({ unit: 'binary', minLength: 1, maxLength: 30 }),
      notes: fc.option(fc.string({ unit: 'binary', maxLength: 250, size: 'max' })),
      bytes: fc.option(fc.uint8Array({ maxLength: 2000, size: 'max' })),
    });
    return fc.assert(
      fc.asyncProperty(
        createWardrobeArbitrary(6, 8),
        fc.array(detailsArbitrary, { minLength: 8, maxLength: 8 }),
        (data, details) => {
          const photoFiles: PhotoFiles = {};
          const items = data.items.map((item, index) => {
            const { bytes, ...fields } = details[index];
            const photoUri = bytes && `photos/${item.id}.jpg`;
            Object.assign(photoFiles, photoUri && { [photoUri]: bytes });
            return { ...item, ...fields, photoUri };
          });
          const pairingRules = [...indexById(data.pairingRules).values()];
          return expectRoundTrip({ ...data, items, pairingRules }, photoFiles);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('backUp', () => {
  it('writes a manifest, each key, the spreadsheet and each photo', async () => {
    const entryNames = Object.keys(unzipSync(await createBackupFile(wardrobe)));

    expect(entryNames).toEqual([
      ...DATA_KEYS.map((key) => `data/${key}.json`),
      'items.csv',
      ...Object.keys(photos),
      'manifest.json',
    ]);
  });

  it('reports a missing photo and saves the rest', async () => {
    const { 'photos/tee.jpg': _missing, ...otherPhotos } = photos;
    const { getState } = await launchWardrobe(otherPhotos);

    expect(await getState().backUp(buildJobOptions())).toMatchObject({
      status: 'done',
      contents: { itemsMissingPhotos: [{ id: 'tee' }] },
    });
  });

  it('fails, and deletes the file, when it reads back with a different byte', async () => {
    const { device, getState } = await launchWardrobe();
    device.documents.onOperation = (operation) => {
      if (operation === 'open') {
        const file = getSavedFile(device);
        file[Buffer.from(file).indexOf('Pixels')] ^= 1;
      }
    };

    const result = await getState().backUp(buildJobOptions());

    expect(result).toMatchObject({ error: { failure: 'verificationFailed' } });
    expect(device.documents.savedFiles.size).toBe(0);
    expect(getState().data.settings.lastBackupAt).toBeNull();
  });

  it('leaves a file only when it succeeds, whichever operation fails', () =>
    forEachFailureIndex(async (index) => {
      const { device, getState } = await launchWardrobe();
      const endFailure = injectFailure(device, index, 'once');

      const { status } = await getState().backUp(buildJobOptions());

      expect(device.documents.savedFiles.size).toBe(status === 'done' ? 1 : 0);
      expect(device.documents.openReaderCount).toBe(0);
      return endFailure();
    }));

  it.each(['write', 'read'])('leaves no file when it is cancelled at a %s', async (trigger) => {
    const { device, getState } = await launchWardrobe();
    const controller = new AbortController();
    device.documents.onOperation = (operation) => operation === trigger && controller.abort();

    const result = await getState().backUp(buildJobOptions({ signal: controller.signal }));

    expect(result).toEqual({ status: 'cancelled' });
    expect(device.documents.savedFiles.size).toBe(0);
  });

  it('writes each photo before it reads the next', async () => {
    const { device, getState } = await launchWardrobe();
    const operations: string[] = [];
    device.files.onOperation = (operation) => operations.push(`${operation} file`);
    device.documents.onOperation = (operation) => operations.push(`${operation} document`);

    await getState().backUp(buildJobOptions());

    expect(operations).toContain('read file');
    expect(operations.join()).not.toContain('read file,read file');
  });
});
