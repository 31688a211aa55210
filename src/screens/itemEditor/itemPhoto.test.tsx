import { configure, screen, waitFor } from '@testing-library/react-native';
import { buildData, buildItem, buildOutfit } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import {
  createBlankPhoto,
  createShirtPhoto,
  createSidewaysPhoto,
  createTransparentShirt,
  NOT_AN_IMAGE,
  readImageMetadata,
  readPixel,
} from '../../../test/images';
import { renderApp } from '../../../test/renderApp';
import { listPhotoPaths } from '../../domain/itemPhoto';
import type { ClothingItem } from '../../domain/records';

configure({ asyncUtilTimeout: 30_000 });

type App = Awaited<ReturnType<typeof renderApp>>;

const STORED_PHOTO = 'photos/tee.jpg';

async function openNewItem() {
  const app = await renderApp({ data: buildData() });
  await app.press('Add item');
  return app;
}

/** The item has a 120x80 photo without a cut-out, and is part of an outfit. */
async function openItemWithPhoto(fields: Partial<ClothingItem> = {}) {
  const services = createFakeServices();
  await services.files.writeBytes(STORED_PHOTO, await createShirtPhoto({ width: 120, height: 80 }));
  const items = [
    buildItem({ photoUri: STORED_PHOTO, photoAspectRatio: 1.5, ...fields }),
    buildItem({ name: 'Jeans' }),
  ];
  const outfits = [buildOutfit({ itemIds: items.map(({ id }) => id) })];
  const app = await renderApp({ services, data: buildData({ items, outfits }) });
  await app.press('White tee');
  await app.press('Edit');
  return app;
}

async function waitForProcessing() {
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Stop' })).toBeNull());
}

async function pickPhoto(app: App, image: Uint8Array | Promise<Uint8Array> = createShirtPhoto()) {
  app.photoPicker.queueImages(await image);
  await app.press(/^(Add photo|Change)$/);
  await app.press('Choose from gallery');
}

async function addPhoto(app: App, image?: Uint8Array | Promise<Uint8Array>) {
  await pickPhoto(app, image);
  await waitForProcessing();
}

async function saveItem(app: App): Promise<ClothingItem> {
  await app.press('Save');
  await waitFor(() => expect(screen.queryByLabelText('Name')).toBeNull());
  return app.readStored('items')[0];
}

function listShownUris(): string[] {
  const images = screen.getAllByTestId('item-photo', { includeHiddenElements: true });
  return images.map(({ props }) => props.source[0].uri);
}

/** Waits until the only photo files, stored or temporary, are `expectedPaths`. */
async function expectOnlyFiles({ files }: App, expectedPaths: string[]) {
  await waitFor(async () => {
    const paths = [...(await files.listFiles('photos')), ...(await files.listFiles('drafts'))];
    expect([...paths, ...files.temporaryFiles.keys()].sort()).toEqual([...expectedPaths].sort());
  });
}

describe('storing a photo', () => {
  it('shows the photo after the documents directory has moved', async () => {
    const app = await openNewItem();
    await addPhoto(app);
    const item = await saveItem(app);

    app.files.documentsPrefix = 'file:///container-2/Documents/';
    await app.relaunch();

    expect(app.files.readUri(listShownUris()[0])).toBe(
      app.files.contents.get(item.cutout!.thumbnailUri),
    );
  });

  it('stores a sideways JPEG upright and without metadata', async () => {
    const app = await openNewItem();
    await addPhoto(app, createSidewaysPhoto());

    const { photoUri } = await saveItem(app);

    const { width, height, exif } = await readImageMetadata(await app.files.readBytes(photoUri!));
    expect({ width, height, exif }).toEqual({ width: 20, height: 40, exif: undefined });
  });

  it('keeps the corners of a transparent PNG transparent', async () => {
    const app = await openNewItem();
    await addPhoto(app, createTransparentShirt({ colour: 'Black' }));

    const { photoUri, thumbnailUri } = await saveItem(app);

    expect((await readPixel(await app.files.readBytes(photoUri!), 0, 0))[3]).toBe(0);
    expect((await readPixel(await app.files.readBytes(thumbnailUri!), 0, 0))[3]).toBe(0);
  });

  it.each(['Rows', 'Cards', 'Grid'])('shows the whole of a 1:3 photo in %s', async (layout) => {
    const app = await openNewItem();
    await addPhoto(app, createShirtPhoto({ width: 60, height: 180 }));
    await app.press('Original', 'radio');
    await saveItem(app);

    await app.press(`${layout} layout`, 'radio');

    const { width, height } = await readImageMetadata(app.files.readUri(listShownUris()[0]));
    expect(height / width).toBe(3);
    expect(screen.getByTestId('item-photo')).toHaveProp('contentFit', 'contain');
  });

  it('leaves no draft or temporary file after a save', async () => {
    const app = await openNewItem();
    await addPhoto(app);

    await expectOnlyFiles(app, listPhotoPaths(await saveItem(app)));
  });

  it('updates every picture and deletes the old file after a replacement', async () => {
    const app = await openItemWithPhoto();
    await addPhoto(app, createShirtPhoto({ colour: 'Red' }));

    const paths = listPhotoPaths(await saveItem(app));

    expect(paths.map(app.files.resolveUri)).toEqual(expect.arrayContaining(listShownUris()));
    await expectOnlyFiles(app, paths);
  });

  it('keeps the old photo and deletes the new one after a discard', async () => {
    const app = await openItemWithPhoto();
    await addPhoto(app);

    await app.press('Cancel');
    await app.press('Discard');

    await expectOnlyFiles(app, [STORED_PHOTO]);
    expect(app.readStored('items')[0].photoUri).toBe(STORED_PHOTO);
  });

  it('deletes the files of a photo that is removed', async () => {
    const app = await openItemWithPhoto();
    await app.press('Change');
    await app.press('Remove photo');

    expect((await saveItem(app)).photoUri).toBeNull();
    await expectOnlyFiles(app, []);
  });

  it('leaves no copy after a failed write, and saves on the next try', async () => {
    const app = await openNewItem();
    await addPhoto(app);
    app.storage.rejectWrites();
    jest.spyOn(console, 'warn').mockImplementation(() => {});

    await app.press('Save');

    await screen.findByText("Couldn't save — free some space and try again");
    expect(await app.files.listFiles('photos')).toEqual([]);
    app.storage.acceptWrites();
    await expectOnlyFiles(app, listPhotoPaths(await saveItem(app)));
  });

  it('reports a file that is not an image and keeps the current photo', async () => {
    const app = await openItemWithPhoto();

    await addPhoto(app, NOT_AN_IMAGE);

    expect(screen.getByText("That photo couldn't be read. Choose another.")).toBeOnTheScreen();
    expect((await saveItem(app)).photoUri).toBe(STORED_PHOTO);
  });

  it('opens the system settings from the permission message', async () => {
    const app = await openNewItem();
    app.photoPicker.denyPermission();
    await pickPhoto(app);

    await app.press('Open settings');

    expect(app.openSystemSettings).toHaveBeenCalledTimes(1);
  });
});

describe('crop and touch-up', () => {
  it('updates every picture and deletes the old file after a rotation', async () => {
    const app = await openItemWithPhoto();
    await app.press('Crop');
    await app.press('Rotate');
    await app.press('Done');
    await waitForProcessing();

    const item = await saveItem(app);

    const paths = listPhotoPaths(item);
    expect(item.photoAspectRatio).toBe(80 / 120);
    expect(paths.map(app.files.resolveUri)).toEqual(expect.arrayContaining(listShownUris()));
    await expectOnlyFiles(app, paths);
  });

  it('starts a later crop from the uncropped photo', async () => {
    const app = await openItemWithPhoto({ uncroppedUri: 'photos/uncropped.jpg' });
    await app.files.writeBytes(
      'photos/uncropped.jpg',
      await createShirtPhoto({ width: 120, height: 160 }),
    );
    await app.press('Crop');
    await app.press('Done');
    await waitForProcessing();

    expect(await saveItem(app)).toMatchObject({ photoAspectRatio: 120 / 160, uncroppedUri: null });
  });

  it('keeps the photo when the crop changes nothing', async () => {
    const app = await openItemWithPhoto();
    await app.press('Crop');
    await app.press('Done');

    expect((await saveItem(app)).photoUri).toBe(STORED_PHOTO);
  });

  it('selects the cut-out that Touch up returns', async () => {
    const app = await openItemWithPhoto();
    await app.press('Touch up');
    await screen.findByRole('button', { name: 'Done', disabled: false });
    await app.press('Done');
    await waitForProcessing();

    expect(await saveItem(app)).toMatchObject({
      photoUri: STORED_PHOTO,
      cutout: { isSelected: true },
    });
  });
});

describe('a restart while the camera is open', () => {
  async function restartInCamera(app: App, ...images: Uint8Array[]) {
    app.photoPicker.queueProcessDeath(...images);
    await app.press(/^(Add photo|Change)$/);
    await app.press('Take photo');
    await app.relaunch();
    await screen.findByLabelText('Name');
    await waitForProcessing();
  }

  it('restores the typed name and the photo that was taken', async () => {
    const app = await openNewItem();
    await app.fill('Name', 'Rugby shirt');

    await restartInCamera(app, await createShirtPhoto());

    expect(await saveItem(app)).toMatchObject({
      name: 'Rugby shirt',
      photoUri: expect.any(String),
    });
  });

  it('keeps the unsaved photo when the camera returns nothing', async () => {
    const app = await openNewItem();
    await addPhoto(app);

    await restartInCamera(app);

    const paths = listPhotoPaths(await saveItem(app));
    expect(paths.filter(app.files.hasFile)).toHaveLength(4);
  });

  it('continues to edit the same item', async () => {
    const app = await openItemWithPhoto();
    await app.fill('Name', 'Old tee');

    await restartInCamera(app);

    await saveItem(app);
    expect(app.readStored('items')).toMatchObject([{ name: 'Old tee' }, { name: 'Jeans' }]);
  });

  it('deletes draft files that no draft references at launch', async () => {
    const services = createFakeServices();
    await services.files.writeBytes('drafts/abandoned.jpg', NOT_AN_IMAGE);

    await expectOnlyFiles(await renderApp({ services }), []);
  });
});

describe('suggestions', () => {
  it('catalogues a photo without typing', async () => {
    const app = await openNewItem();
    await addPhoto(app);
    await app.press('Dresses', 'radio');

    expect(await saveItem(app)).toMatchObject({ name: 'Navy dress', colour: 'Navy' });
  });

  it('leaves a typed name and colour alone', async () => {
    const app = await openNewItem();
    await app.fill('Name', 'Rugby shirt');
    await app.fill('Colour', 'Stripes');
    await addPhoto(app);

    expect(await saveItem(app)).toMatchObject({ name: 'Rugby shirt', colour: 'Stripes' });
  });

  it('waits for the suggested name when Save follows the photo at once', async () => {
    const app = await openNewItem();
    await pickPhoto(app, createShirtPhoto({ width: 900, height: 1200 }));

    expect(await saveItem(app)).toMatchObject({ name: 'Navy top', photoUri: expect.any(String) });
  });
});

describe('cut-outs', () => {
  it('switches a saved item back to its original and keeps the cut-out', async () => {
    const app = await openNewItem();
    await addPhoto(app);
    const { cutout } = await saveItem(app);
    await app.press('Navy top');
    await app.press('Edit');

    await app.press('Original', 'radio');

    expect((await saveItem(app)).cutout).toEqual({ ...cutout, isSelected: false });
  });

  it('cuts out a saved photo on request', async () => {
    const app = await openItemWithPhoto();

    await app.press('Cut-out', 'radio');
    await waitForProcessing();

    expect(await saveItem(app)).toMatchObject({
      photoUri: STORED_PHOTO,
      cutout: { isSelected: true },
    });
  });

  it('leaves the original selected when no garment stands out', async () => {
    const app = await openNewItem();

    await addPhoto(app, createBlankPhoto());

    expect(screen.getByRole('radio', { name: 'Original' })).toBeChecked();
  });

  it('saves the original while the cut-out is unfinished', async () => {
    const app = await openNewItem();
    const { writeBytes } = app.files;
    const cutoutWrite = Promise.withResolvers<void>();
    app.files.writeBytes = (path, bytes) =>
      path.endsWith('.png') ? cutoutWrite.promise : writeBytes(path, bytes);
    await pickPhoto(app);
    await screen.findByText('Cutting it out…');

    const item = await saveItem(app).finally(cutoutWrite.resolve);

    expect(item).toMatchObject({ photoUri: expect.any(String), cutout: null });
  });

  it('uses a pasted cut-out as it is', async () => {
    const app = await openNewItem();
    app.clipboard.copyPng(await createTransparentShirt({ colour: 'Red' }));
    await app.press('Add photo');
    await app.press('Paste');
    await waitForProcessing();

    expect(screen.queryByRole('radio', { name: 'Cut-out' })).toBeNull();
    expect(await saveItem(app)).toMatchObject({ name: 'Red top', cutout: null });
  });

  it('says so when the clipboard holds no image', async () => {
    const app = await openNewItem();
    await app.press('Add photo');

    await app.press('Paste');

    expect(await screen.findByText(/^Nothing to paste/)).toBeOnTheScreen();
  });
});
