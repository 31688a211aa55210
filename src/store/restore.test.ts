import { zipSync } from 'fflate';
import {
  createBackupFile,
  decodeText,
  encodeJson,
  repackArchive,
  restoreFile,
  type ZipEntries,
} from '../../test/backups';
import { buildData, buildItem, NOW } from '../../test/builders';
import { buildFullWardrobe, buildPhotoFiles } from '../../test/fullWardrobe';
import {
  createDevice,
  forEachFailureIndex,
  injectFailure,
  launchStore,
  readPhotoFiles,
  setUpStoreTests,
  waitForSnapshot,
} from '../../test/launchStore';
import type { BackupFailure } from '../db/backup/BackupError';
import { updateSettings } from '../domain/appData';

setUpStoreTests();

const wardrobe = updateSettings(buildFullWardrobe(), { lastBackupAt: NOW });
const photos = buildPhotoFiles(wardrobe);
const currentData = buildData({
  items: [buildItem({ name: 'Coat', photoUri: 'photos/coat.jpg' })],
});
const currentPhotos = buildPhotoFiles(currentData);

const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';
const UNCOMPRESSED_SIZE_OFFSET = 24;

let backup: Uint8Array;
beforeEach(async () => (backup = await createBackupFile(wardrobe)));

async function launchCurrent(data = currentData, photoFiles = currentPhotos) {
  const device = await createDevice(data, photoFiles);
  const getState = await launchStore(device);
  await waitForSnapshot();
  return { device, getState };
}

function replaceEntries(replacements: Record<string, Uint8Array | null>): Uint8Array {
  return repackArchive(backup, (entries) => ({ ...entries, ...replacements }));
}

function editManifest(fields: object, extraEntries: ZipEntries = {}): Uint8Array {
  return repackArchive(backup, (entries) => {
    const manifest = { ...JSON.parse(decodeText(entries['manifest.json'])), ...fields };
    return { ...entries, ...extraEntries, 'manifest.json': encodeJson(manifest) };
  });
}

function renameEntries(rename: (name: string) => string, extraEntries: ZipEntries = {}) {
  return repackArchive(backup, (entries) => ({
    ...extraEntries,
    ...Object.fromEntries(Object.entries(entries).map(([name, bytes]) => [rename(name), bytes])),
  }));
}

function flipByte(offset: number): Uint8Array {
  return backup.map((byte, index) => (index === offset ? byte ^ 0x10 : byte));
}

function declareFirstEntrySize(file: Uint8Array, size: number): Uint8Array {
  const copy = Buffer.from(file);
  copy.writeUInt32LE(size, copy.indexOf(CENTRAL_HEADER_SIGNATURE) + UNCOMPRESSED_SIZE_OFFSET);
  return copy;
}

describe('an accepted file', () => {
  const systemFileBytes = Uint8Array.of(0);
  const macEntries = {
    '__MACOSX/Été/._manifest.json': systemFileBytes,
    'Été/photos/.DS_Store': systemFileBytes,
  };

  it.each<[string, () => Uint8Array]>([
    ['as it was saved', () => backup],
    ['packed again on macOS', () => renameEntries((name) => `Été/${name}`, macEntries)],
    ['packed again with backslashes', () => renameEntries((name) => name.replace('/', '\\'))],
    ['packed again with a "./" prefix', () => renameEntries((name) => `./${name}`)],
    ['without its spreadsheet', () => replaceEntries({ 'items.csv': null })],
  ])('replaces the records and photos when it is %s', async (_description, createFile) => {
    const { device, getState } = await launchCurrent();

    await restoreFile(device, getState, createFile());

    expect(getState().data).toEqual(wardrobe);
    expect(readPhotoFiles(device)).toEqual(photos);
  });

  it('restores a backup that was made without one photo', async () => {
    const file = await createBackupFile(currentData, {});
    const { device, getState } = await launchCurrent(wardrobe, photos);

    const result = await restoreFile(device, getState, file);

    expect(result).toMatchObject({ contents: { itemsMissingPhotos: currentData.items } });
    expect(getState().data.items).toEqual(currentData.items);
  });

  it('writes no photo that the device already has', async () => {
    const { device, getState } = await launchCurrent(wardrobe, photos);
    const writeBytes = jest.spyOn(device.files, 'writeBytes');

    await restoreFile(device, getState, backup);

    expect(writeBytes.mock.calls.filter(([path]) => path.includes('photos/'))).toEqual([]);
    expect(readPhotoFiles(device)).toEqual(photos);
  });

  it('renames a photo whose path holds other bytes on the device', async () => {
    const otherPhotos = { ...photos, 'photos/tee.jpg': Uint8Array.of(9) };
    const { device, getState } = await launchCurrent(wardrobe, otherPhotos);

    await restoreFile(device, getState, backup);

    const { photoUri } = getState().data.items[1];
    expect(device.files.contents.get(photoUri!)).toEqual(photos['photos/tee.jpg']);
    expect(device.files.hasFile('photos/tee.jpg')).toBe(false);
  });

  it('removes the editor draft', async () => {
    const { device, getState } = await launchCurrent(currentData, {
      'drafts/a.jpg': systemFileBytes,
    });
    device.storage.values.set('itemDraft', '{}');

    await restoreFile(device, getState, backup);

    expect(device.storage.values.has('itemDraft')).toBe(false);
    expect(device.files.hasFile('drafts/a.jpg')).toBe(false);
  });

  it('replaces the snapshot before it reports success', async () => {
    const { device, getState } = await launchCurrent();

    await restoreFile(device, getState, backup);
    device.storage.values.clear();

    expect((await launchStore(device))().data).toEqual(wardrobe);
  });
});

describe('a refused file', () => {
  const bytes = Uint8Array.of(1);
  const escapingItem = buildItem({ photoUri: 'photos/../snapshots/1.json' });

  it.each<[string, BackupFailure, () => Uint8Array]>([
    ['an empty file', 'notZip', () => new Uint8Array()],
    ['a JSON file', 'notZip', () => encodeJson(wardrobe)],
    ['another ZIP file', 'notBackup', () => zipSync({ 'notes.txt': bytes })],
    ["another app's manifest", 'notBackup', () => zipSync({ 'manifest.json': encodeJson({}) })],
    ['a truncated file', 'truncated', () => backup.slice(0, -100)],
    ['a flipped photo byte', 'badChecksum', () => flipByte(Buffer.from(backup).indexOf('Pixels'))],
    ['a newer format', 'newerFormat', () => editManifest({ formatVersion: 2 })],
    [
      'a newer schema',
      'newerFormat',
      () => replaceEntries({ 'data/settings.json': encodeJson({ schemaVersion: 2 }) }),
    ],
    [
      'an unknown collection',
      'newerFormat',
      () => editManifest({ keys: ['wishes'] }, { 'data/wishes.json': encodeJson([]) }),
    ],
    ['an impossible date', 'invalidData', () => editManifest({ createdAt: '2027-13-45T99:00' })],
    [
      'JSON of the wrong shape',
      'invalidData',
      () => replaceEntries({ 'data/wears.json': encodeJson({}) }),
    ],
    [
      'an invalid record',
      'invalidData',
      () => replaceEntries({ 'data/items.json': encodeJson([{ id: 'a' }]) }),
    ],
    [
      'a photo path outside the photo directory',
      'invalidData',
      () => replaceEntries({ 'data/items.json': encodeJson([escapingItem]) }),
    ],
    [
      'text that is not UTF-8',
      'invalidData',
      () =>
        replaceEntries({
          'data/items.json': Buffer.from(JSON.stringify([buildItem({ name: 'Été' })]), 'latin1'),
        }),
    ],
    ['an absent collection', 'missingEntry', () => replaceEntries({ 'data/wears.json': null })],
    ['an absent photo', 'missingEntry', () => replaceEntries({ 'photos/tee.jpg': null })],
    ['a parent path', 'unexpectedEntry', () => replaceEntries({ 'photos/../../a.jpg': bytes })],
    ['absolute paths', 'unexpectedEntry', () => renameEntries((name) => `/${name}`)],
    ['another directory', 'unexpectedEntry', () => replaceEntries({ 'snapshots/1.json': bytes })],
    ['a size over the limit', 'tooLarge', () => declareFirstEntrySize(backup, 2 ** 30)],
    [
      'more bytes than declared',
      'damagedArchive',
      () => declareFirstEntrySize(replaceEntries({}), 9),
    ],
  ])('refuses %s as "%s" and changes nothing', async (_description, failure, createFile) => {
    const { device, getState } = await launchCurrent();
    const before = [new Map(device.storage.values), new Map(device.files.contents)];
    const confirm = jest.fn();

    const result = await restoreFile(device, getState, createFile(), { confirm });

    expect(result).toMatchObject({ status: 'failed', error: { failure } });
    expect(confirm).not.toHaveBeenCalled();
    expect([device.storage.values, device.files.contents]).toEqual(before);
  });

  it.each([
    ['a local copy of the file', 100],
    ['the photos and records', 1024 ** 2],
  ])('refuses when there is no space for %s', async (_description, freeBytes) => {
    const { device, getState } = await launchCurrent();
    device.files.freeBytes = freeBytes;

    const result = await restoreFile(device, getState, backup);

    expect(result).toMatchObject({ error: { failure: 'notEnoughSpace' } });
  });

  it('restores exactly or refuses, wherever a byte is flipped', async () => {
    for (let offset = 0; offset < backup.length; offset += 23) {
      const { device, getState } = await launchCurrent();

      const { status } = await restoreFile(device, getState, flipByte(offset));

      const expected = status === 'done' ? [wardrobe, photos] : [currentData, currentPhotos];
      expect([getState().data, readPhotoFiles(device)]).toEqual(expected);
    }
  });
});

describe('an interrupted restore', () => {
  it('changes nothing when the user declines', async () => {
    const { device, getState } = await launchCurrent();
    const files = new Map(device.files.contents);

    const result = await restoreFile(device, getState, backup, { confirm: async () => false });

    expect(result).toEqual({ status: 'cancelled' });
    expect([getState().data, device.files.contents]).toEqual([currentData, files]);
  });

  it.each(['write', 'move'])('changes nothing when it is cancelled at a %s', async (trigger) => {
    const { device, getState } = await launchCurrent();
    const files = new Map(device.files.contents);
    const controller = new AbortController();
    device.files.onOperation = (operation) => operation === trigger && controller.abort();

    const result = await restoreFile(device, getState, backup, { signal: controller.signal });

    expect(result).toEqual({ status: 'cancelled' });
    expect([getState().data, device.files.contents]).toEqual([currentData, files]);
  });

  it.each(['once', 'kill'] as const)(
    'leaves the old wardrobe or the new one, whichever operation fails (%s)',
    (mode) =>
      forEachFailureIndex(async (index) => {
        const { device, getState } = await launchCurrent();
        const endFailure = injectFailure(device, index, mode);

        const { status } = await restoreFile(device, getState, backup);

        const hasFailed = endFailure();
        const { data, recoveryNotice } = (await launchStore(device))();
        const expected = status === 'done' ? [wardrobe, photos] : [currentData, currentPhotos];
        expect([data, readPhotoFiles(device)]).toEqual(expected);
        expect(await device.files.listFiles('restore')).toEqual([]);
        expect(recoveryNotice).toBeNull();
        return hasFailed;
      }),
  );
});
