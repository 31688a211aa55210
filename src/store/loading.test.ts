import { buildData, buildItem, buildOutfit, EARLIER } from '../../test/builders';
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
import { DATA_KEYS } from '../db/serialise';
import { updateSettings, type Change } from '../domain/appData';
import { findById } from '../domain/collections';
import { saveItem } from '../domain/items';
import { SCHEMA_VERSION } from '../domain/records';

setUpStoreTests();

const wardrobe = buildFullWardrobe();
const photos = buildPhotoFiles(wardrobe);
const addShirt: Change = (data, context) =>
  saveItem(data, { id: 'shirt', name: 'Shirt', categoryId: 'tops' }, context);

async function createDeviceWithSnapshot() {
  const device = await createDevice(wardrobe, photos);
  await launchStore(device);
  await waitForSnapshot();
  return device;
}

describe('an undamaged load', () => {
  it('seeds the default categories once', async () => {
    const device = await createDevice();
    device.storage.values.set('itemDraft', '{}');

    const first = (await launchStore(device))();
    const second = (await launchStore(device))();

    expect(first.data.categories).toHaveLength(6);
    expect(second.data).toEqual(first.data);
    expect([first.recoveryNotice, second.recoveryNotice]).toEqual([null, null]);
  });

  it('reports no damage after a kill during the first launch', () =>
    forEachFailureIndex(async (index) => {
      const device = await createDevice();
      const endFailure = injectFailure(device, index, 'kill');
      await launchStore(device);
      const hasFailed = endFailure();

      expect((await launchStore(device))()).toMatchObject({
        status: 'ready',
        recoveryNotice: null,
      });
      return hasFailed;
    }));

  it('writes nothing to storage', async () => {
    const device = await createDevice(wardrobe);
    const multiSet = jest.spyOn(device.storage, 'multiSet');

    expect((await launchStore(device))().data).toEqual(wardrobe);
    expect(multiSet).not.toHaveBeenCalled();
  });

  it('accepts data that has only the required keys and fields', async () => {
    const device = await createDevice(buildData());
    const item = { id: 'a', name: 'A', categoryId: 'tops', createdAt: EARLIER, updatedAt: EARLIER };
    device.storage.values.set('items', JSON.stringify([item]));
    await device.storage.multiRemove(['trips', 'wears', 'pairingRules']);

    const { data, recoveryNotice } = (await launchStore(device))();

    expect(data.items).toEqual([buildItem(item)]);
    expect(recoveryNotice).toBeNull();
  });

  it('hides ids that do not resolve', async () => {
    const outfit = buildOutfit({ itemIds: ['tee', 'unknown'], occasionId: 'unknown' });
    const device = await createDevice({ ...wardrobe, outfits: [outfit], trips: [] });

    const { outfits, wears } = (await launchStore(device))().data;

    expect(outfits).toMatchObject([{ itemIds: ['tee'], occasionId: null }]);
    expect(wears).toMatchObject([{ outfitId: null }, { tripId: null }]);
  });
});

describe('damage without a snapshot', () => {
  it('loses only the invalid record, and keeps the raw text', async () => {
    const items = Array.from({ length: 50 }, () => buildItem());
    const text = JSON.stringify([{ ...items[0], name: 7 }, ...items.slice(1)]);
    const device = await createDevice(buildData());
    device.storage.values.set('items', text);

    const { data, recoveryNotice } = (await launchStore(device))();

    expect(data.items).toEqual(items.slice(1));
    expect(device.storage.values.get('items.bak')).toBe(text);
    expect(recoveryNotice).toContain("Some of your items couldn't be read");
  });

  it('files items under "Recovered" when the categories are corrupt', async () => {
    const device = await createDevice(wardrobe, photos);
    device.storage.values.set('categories', '[{"id"');

    const { categories, items } = (await launchStore(device))().data;

    const names = items.map((item) => findById(categories, item.categoryId)?.name);
    expect(names).toEqual(['Recovered', 'Recovered', 'Recovered']);
    expect(readPhotoFiles(device)).toEqual(photos);
  });

  it.each(['', 'null', '{}', '7', '[null]'])('starts with %j under every key', async (text) => {
    const device = await createDevice();
    DATA_KEYS.forEach((key) => device.storage.values.set(key, text));

    const { status, data, recoveryNotice } = (await launchStore(device))();

    expect([status, data.categories.length]).toEqual(['ready', 6]);
    expect(recoveryNotice).not.toBeNull();
  });

  it('shows the notice only once', async () => {
    const device = await createDevice(wardrobe);
    device.storage.values.set('outfits', '[');
    await launchStore(device);

    expect((await launchStore(device))().recoveryNotice).toBeNull();
  });

  it('never overwrites a backup key', async () => {
    const device = await createDevice(buildData());
    device.storage.values.set('items.bak', 'first').set('items', 'second');

    await launchStore(device);

    expect(device.storage.values.get('items.bak')).toBe('first');
    expect(device.storage.values.get('items.bak.2')).toBe('second');
  });

  it('keeps the damaged text under its key until the backup key is written', async () => {
    const device = await createDevice(buildData());
    device.storage.values.set('items', 'damaged');
    device.storage.rejectWrites('items.bak');
    const getState = await launchStore(device);

    await getState().commit(addShirt);
    expect(device.storage.values.get('items')).toBe('damaged');

    device.storage.acceptWrites();
    await getState().commit(addShirt);
    expect(device.storage.values.get('items.bak')).toBe('damaged');
  });

  it.each([
    ['the items are corrupt', (values: Map<string, string>) => values.set('items', '[')],
    ['the items are missing', (values: Map<string, string>) => values.delete('items')],
    ['every key is missing', (values: Map<string, string>) => values.clear()],
  ])('deletes no photo at any later launch when %s', async (_description, damage) => {
    const device = await createDevice(wardrobe, photos);
    damage(device.storage.values);

    await launchStore(device);
    await launchStore(device);

    expect(readPhotoFiles(device)).toEqual(photos);
  });
});

describe('recovery from the snapshot', () => {
  it('restores everything after the storage has reset itself', async () => {
    const device = await createDeviceWithSnapshot();
    device.storage.values.clear();

    const { data, recoveryNotice } = (await launchStore(device))();

    expect(data).toEqual(wardrobe);
    expect(recoveryNotice).toContain('Cedar recovered your wardrobe');
  });

  it.each(DATA_KEYS)('restores a corrupt "%s" key', async (key) => {
    const device = await createDeviceWithSnapshot();
    device.storage.values.set(key, '[{');

    expect((await launchStore(device))().data).toEqual(wardrobe);
  });

  it('prefers a valid live record to its older copy', async () => {
    const device = await createDeviceWithSnapshot();
    const [scarf, tee, jeans] = wardrobe.items;
    const renamedTee = { ...tee, name: 'Newer' };
    device.storage.values.set('items', JSON.stringify([{ ...scarf, name: 7 }, renamedTee, jeans]));

    expect((await launchStore(device))().data.items).toEqual([renamedTee, jeans, scarf]);
  });

  it('writes the snapshot after a save has resolved', async () => {
    const device = await createDeviceWithSnapshot();
    const getState = await launchStore(device);
    const writeBytes = jest.spyOn(device.files, 'writeBytes');

    await getState().commit(addShirt);
    expect(writeBytes).not.toHaveBeenCalled();

    await waitForSnapshot();
    device.storage.values.clear();
    expect((await launchStore(device))().data).toEqual(getState().data);
  });

  it('keeps a whole snapshot when the app is killed while replacing it', () =>
    forEachFailureIndex(async (index) => {
      const device = await createDeviceWithSnapshot();
      const getState = await launchStore(device);
      await getState().commit(addShirt);
      const endFailure = injectFailure(device, index, 'kill');
      await waitForSnapshot();
      const hasFailed = endFailure();
      device.storage.values.clear();

      expect([wardrobe, getState().data]).toContainEqual((await launchStore(device))().data);
      return hasFailed;
    }));
});

describe('data that must not be written to', () => {
  it('writes nothing after a failed read', async () => {
    const device = await createDevice(wardrobe, photos);
    const storedValues = new Map(device.storage.values);
    device.storage.rejectReads();
    const getState = await launchStore(device);

    await getState().commit(addShirt);
    await waitForSnapshot();

    expect(getState().status).toBe('readFailed');
    expect(device.storage.values).toEqual(storedValues);
    expect(Object.fromEntries(device.files.contents)).toEqual(photos);
  });

  it('loads on a retry', async () => {
    const device = await createDevice(wardrobe);
    device.storage.rejectReads();
    const getState = await launchStore(device);
    device.storage.acceptReads();

    await getState().load();

    expect(getState()).toMatchObject({ status: 'ready', data: wardrobe });
  });

  it('does not treat a key that iOS drops after a failed read as empty', async () => {
    const device = await createDevice(wardrobe);
    jest.spyOn(device.storage, 'getItem').mockRejectedValueOnce(new Error('Failed to read'));
    const getState = await launchStore(device);
    device.storage.values.delete('items');

    await getState().load();

    expect(getState().status).toBe('readFailed');
  });

  it('leaves data from a newer version untouched', async () => {
    const newer = updateSettings(wardrobe, { schemaVersion: SCHEMA_VERSION + 1 });
    const device = await createDevice(newer);
    device.storage.values.set('items', '{"shape":"unknown"}');
    const storedValues = new Map(device.storage.values);
    const getState = await launchStore(device);

    await getState().commit(addShirt);

    expect(getState().status).toBe('newerVersion');
    expect(device.storage.values).toEqual(storedValues);
  });
});
