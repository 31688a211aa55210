import { buildData, buildItem, buildOutfit } from '../../test/builders';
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
import { updateSettings, type Change } from '../domain/appData';
import { deleteItems, saveItem, type ItemChanges } from '../domain/items';

setUpStoreTests();

const wardrobe = buildFullWardrobe();
const photos = buildPhotoFiles(wardrobe);
const deleteScarf: Change = (data) => deleteItems(data, ['scarf']);

function saveTop(id: string, changes: ItemChanges = {}): Change {
  return (data, context) =>
    saveItem(data, { id, name: id, categoryId: 'tops', ...changes }, context);
}

async function launchWardrobe() {
  const device = await createDevice(wardrobe, photos);
  return { device, getState: await launchStore(device) };
}

describe('commit', () => {
  it('stores a collection as plain JSON under its own key', async () => {
    const { device, getState } = await launchWardrobe();

    await getState().commit(saveTop('shirt'));

    expect(JSON.parse(device.storage.values.get('items')!)).toEqual(getState().data.items);
  });

  it('writes only the key that changed', async () => {
    const { device, getState } = await launchWardrobe();
    const multiSet = jest.spyOn(device.storage, 'multiSet');

    await getState().commit(saveTop('shirt'));

    expect(multiSet.mock.calls).toEqual([[[['items', expect.any(String)]]]]);
  });

  it('keeps both of two overlapping changes', async () => {
    const { device, getState } = await launchWardrobe();

    await Promise.all([getState().commit(saveTop('first')), getState().commit(saveTop('second'))]);

    const { items } = (await launchStore(device))().data;
    expect(items.slice(-2).map(({ id }) => id)).toEqual(['first', 'second']);
  });

  it('creates one record when the same save is sent twice', async () => {
    const { getState } = await launchWardrobe();

    await Promise.all([getState().commit(saveTop('shirt')), getState().commit(saveTop('shirt'))]);

    expect(getState().data.items).toHaveLength(wardrobe.items.length + 1);
  });

  it('loads 800 outfits with 2,000-character notes although reads over 2 MB fail', async () => {
    const device = await createDevice(buildData());
    const outfits = Array.from({ length: 800 }, () => buildOutfit({ notes: '服'.repeat(2000) }));

    await (await launchStore(device))().commit((data) => ({ ...data, outfits }));

    expect((await launchStore(device))().data.outfits).toEqual(outfits);
  });

  it.each<[string, Change]>([
    ['a name over the limit', saveTop('shirt', { name: 'x'.repeat(61) })],
    ['a number that JSON cannot hold', saveTop('shirt', { photoAspectRatio: Infinity })],
    ['a duplicate id', (data) => ({ ...data, items: [...data.items, buildItem({ id: 'tee' })] })],
    ['an invalid setting', (data) => updateSettings(data, { currency: 'euro' })],
  ])('refuses %s, which the next load would reject', async (_description, change) => {
    const { device, getState } = await launchWardrobe();

    expect(await getState().commit(change)).toMatchObject({ ok: false });

    expect((await launchStore(device))().data).toEqual(wardrobe);
  });

  it('runs the next change after one that throws', async () => {
    const { getState } = await launchWardrobe();

    const results = await Promise.all([
      getState().commit(() => JSON.parse('not JSON')),
      getState().commit(saveTop('shirt')),
    ]);

    expect(results.map(({ ok }) => ok)).toEqual([false, true]);
  });
});

describe('a failed write', () => {
  it('leaves memory, storage and photos as they were', async () => {
    const { device, getState } = await launchWardrobe();
    const storedValues = new Map(device.storage.values);
    device.storage.rejectWrites();

    expect(await getState().commit(deleteScarf)).toMatchObject({ ok: false });

    expect(getState().data).toEqual(wardrobe);
    expect(device.storage.values).toEqual(storedValues);
    expect(readPhotoFiles(device)).toEqual(photos);
  });

  it('puts back the keys that a partial write changed', async () => {
    const { device, getState } = await launchWardrobe();
    const storedItems = device.storage.values.get('items');
    device.storage.rejectWrites('outfits');

    await getState().commit(deleteScarf);

    expect(device.storage.values.get('items')).toBe(storedItems);
  });

  it('does not undo a later change when its rollback also failed', async () => {
    const { device, getState } = await launchWardrobe();
    device.storage.rejectWrites('outfits');
    await getState().commit(deleteScarf);
    device.storage.acceptWrites();

    await getState().commit(saveTop('shirt'));

    expect((await launchStore(device))().data).toEqual(getState().data);
  });

  it.each(['once', 'kill'] as const)(
    'changes all keys or none, whichever operation fails (%s)',
    (mode) =>
      forEachFailureIndex(async (index) => {
        const { device, getState } = await launchWardrobe();
        const endFailure = injectFailure(device, index, mode);

        const { ok } = await getState().commit(deleteScarf);

        const hasFailed = endFailure();
        const { data, recoveryNotice } = (await launchStore(device))();
        expect(data).toEqual(ok ? deleteItems(wardrobe, ['scarf']) : wardrobe);
        expect(readPhotoFiles(device)).toEqual(buildPhotoFiles(data));
        expect(recoveryNotice).toBeNull();
        return hasFailed;
      }),
  );
});

describe('photo files', () => {
  it('deletes every file of a deleted item', async () => {
    const { device, getState } = await launchWardrobe();

    await getState().commit(deleteScarf);

    expect(Object.keys(readPhotoFiles(device))).toEqual(['photos/tee.jpg']);
  });

  it('deletes a replaced photo', async () => {
    const { device, getState } = await launchWardrobe();

    await getState().commit(saveTop('tee', { photoUri: 'photos/new.jpg' }));

    expect(device.files.hasFile('photos/tee.jpg')).toBe(false);
  });

  it('keeps a file that another item references', async () => {
    const { device, getState } = await launchWardrobe();
    await getState().commit(saveTop('copy', { photoUri: 'photos/tee.jpg' }));

    await getState().commit((data) => deleteItems(data, ['tee']));

    expect(device.files.hasFile('photos/tee.jpg')).toBe(true);
  });

  it('deletes an unreferenced photo at launch, but not a draft', async () => {
    const bytes = Uint8Array.of(1);
    const device = await createDevice(buildData(), {
      'photos/a.jpg': bytes,
      'drafts/b.jpg': bytes,
    });

    await launchStore(device);

    expect([...device.files.contents.keys()]).toEqual(['drafts/b.jpg']);
  });
});

describe('eraseAll', () => {
  async function eraseUsedDevice() {
    const { device, getState } = await launchWardrobe();
    await waitForSnapshot();
    device.storage.values.set('items.bak', '[').set('itemDraft', '{}').set('items.chunk.1.0', '[');
    device.files.contents.set('drafts/a.jpg', Uint8Array.of(1));
    device.files.addTemporaryFile(Uint8Array.of(1));
    expect(await getState().eraseAll()).toEqual({ ok: true });
    return { device, data: getState().data };
  }

  it('leaves only the default categories and settings', async () => {
    const { data } = await eraseUsedDevice();

    expect(data).toEqual(
      buildData({ categories: Array(6).fill(expect.objectContaining({ isDefault: true })) }),
    );
  });

  it('removes the backup, draft and chunk keys', async () => {
    const { device } = await eraseUsedDevice();

    expect([...device.storage.values.keys()].sort()).toEqual(Object.keys(wardrobe).sort());
  });

  it('deletes every stored and temporary file', async () => {
    const { device } = await eraseUsedDevice();

    expect(device.files.contents.size + device.files.temporaryFiles.size).toBe(0);
  });

  it('clears the image cache', async () => {
    const { device } = await eraseUsedDevice();

    expect(device.images.clearCache).toHaveBeenCalled();
  });

  it('does not let a scheduled snapshot bring the records back', async () => {
    const { device, getState } = await launchWardrobe();
    await getState().commit(saveTop('shirt'));

    await getState().eraseAll();
    await waitForSnapshot();
    device.storage.values.clear();

    expect((await launchStore(device))().data.items).toEqual([]);
  });

  it('erases everything or nothing when the app is killed at any operation', () =>
    forEachFailureIndex(async (index) => {
      const { device, getState } = await launchWardrobe();
      await waitForSnapshot();
      const endFailure = injectFailure(device, index, 'kill');

      const { ok } = await getState().eraseAll();

      const hasFailed = endFailure();
      const hasStarted = ok || getState().status === 'readFailed';
      const { data, recoveryNotice } = (await launchStore(device))();
      expect(data.items).toEqual(hasStarted ? [] : wardrobe.items);
      expect(readPhotoFiles(device)).toEqual(hasStarted ? {} : photos);
      expect(recoveryNotice).toBeNull();
      return hasFailed;
    }));

  it('finishes an interrupted erase on "Try again"', async () => {
    const { device, getState } = await launchWardrobe();
    device.storage.rejectWrites('items');
    await getState().eraseAll();
    device.storage.acceptWrites();

    await getState().load();

    expect(getState()).toMatchObject({ status: 'ready', data: { items: [] } });
  });
});
