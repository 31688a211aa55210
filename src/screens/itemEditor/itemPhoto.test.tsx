import { screen } from '@testing-library/react-native';
import {
  createShirtPhoto,
  createSidewaysPhoto,
  createTransparentShirt,
  NOT_AN_IMAGE,
  readImageMetadata,
  readPixel,
} from '../../../test/images';
import {
  addPhoto,
  expectOnlyFiles,
  listShownUris,
  openItemWithPhoto,
  openNewItem,
  pickPhoto,
  STORED_PHOTO,
  submitItem,
} from '../../../test/itemEditor';
import { listPhotoPaths } from '../../domain/itemPhoto';

describe('storing a photo', () => {
  it('shows the photo after the documents directory has moved', async () => {
    const app = await openNewItem();
    await addPhoto(app);
    const item = await submitItem(app);

    app.files.documentsPrefix = 'file:///container-2/Documents/';
    await app.relaunch();

    expect(app.files.readUri(listShownUris()[0])).toBe(
      app.files.contents.get(item.cutout!.thumbnailUri),
    );
  });

  it('stores a sideways JPEG upright and without metadata', async () => {
    const app = await openNewItem();
    await addPhoto(app, createSidewaysPhoto());

    const { photoUri } = await submitItem(app);

    const { width, height, exif } = await readImageMetadata(await app.files.readBytes(photoUri!));
    expect({ width, height, exif }).toEqual({ width: 20, height: 40, exif: undefined });
  });

  it('keeps the corners of a transparent PNG transparent', async () => {
    const app = await openNewItem();
    await addPhoto(app, createTransparentShirt({ colour: 'Black' }));

    const { photoUri, thumbnailUri } = await submitItem(app);

    expect((await readPixel(await app.files.readBytes(photoUri!), 0, 0))[3]).toBe(0);
    expect((await readPixel(await app.files.readBytes(thumbnailUri!), 0, 0))[3]).toBe(0);
  });

  it.each(['Rows', 'Cards', 'Grid'])('shows the whole of a 1:3 photo in %s', async (layout) => {
    const app = await openNewItem();
    await addPhoto(app, createShirtPhoto({ width: 60, height: 180 }));
    await app.press('Original', 'radio');
    await submitItem(app);

    await app.press(`${layout} layout`, 'radio');

    const { width, height } = await readImageMetadata(app.files.readUri(listShownUris()[0]));
    expect(height / width).toBe(3);
    expect(screen.getByTestId('item-photo')).toHaveProp('contentFit', 'contain');
  });

  it('leaves no draft or temporary file after a save', async () => {
    const app = await openNewItem();
    await addPhoto(app);

    await expectOnlyFiles(app, listPhotoPaths(await submitItem(app)));
  });

  it('updates every picture after a replacement', async () => {
    const app = await openItemWithPhoto();
    await addPhoto(app, createShirtPhoto({ colour: 'Red' }));

    const paths = listPhotoPaths(await submitItem(app));

    expect(paths.map(app.files.resolveUri)).toEqual(expect.arrayContaining(listShownUris()));
  });

  it('deletes the old file after a replacement', async () => {
    const app = await openItemWithPhoto();
    await addPhoto(app, createShirtPhoto({ colour: 'Red' }));

    await expectOnlyFiles(app, listPhotoPaths(await submitItem(app)));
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

    expect((await submitItem(app)).photoUri).toBeNull();
    await expectOnlyFiles(app, []);
  });

  async function failToSavePhoto() {
    const app = await openNewItem();
    await addPhoto(app);
    app.storage.rejectWrites();
    await app.press('Save');
    await screen.findByText("Couldn't save — free some space and try again");
    return app;
  }

  it('leaves no copy after a failed write', async () => {
    const app = await failToSavePhoto();

    expect(await app.files.listFiles('photos')).toEqual([]);
  });

  it('saves the photo on the next try after a failed write', async () => {
    const app = await failToSavePhoto();
    app.storage.acceptWrites();

    await expectOnlyFiles(app, listPhotoPaths(await submitItem(app)));
  });

  it('reports a file that is not an image and keeps the current photo', async () => {
    const app = await openItemWithPhoto();

    await addPhoto(app, NOT_AN_IMAGE);

    expect(screen.getByText("That photo couldn't be read. Choose another.")).toBeOnTheScreen();
    expect((await submitItem(app)).photoUri).toBe(STORED_PHOTO);
  });

  it('opens the system settings from the permission message', async () => {
    const app = await openNewItem();
    app.photoPicker.denyPermission();
    await pickPhoto(app);

    await app.press('Open settings');

    expect(app.openSystemSettings).toHaveBeenCalledTimes(1);
  });
});
