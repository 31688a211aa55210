import { screen } from '@testing-library/react-native';
import { createBlankPhoto, createShirtPhoto, createTransparentShirt } from '../../../test/images';
import {
  addPhoto,
  expectOnlyFiles,
  listShownUris,
  openItemWithPhoto,
  openNewItem,
  pickPhoto,
  STORED_PHOTO,
  submitItem,
  waitForProcessing,
} from '../../../test/itemEditor';
import { listPhotoPaths } from '../../domain/itemPhoto';

describe('crop and touch-up', () => {
  async function saveRotatedPhoto() {
    const app = await openItemWithPhoto();
    await app.press('Crop');
    await app.press('Rotate');
    await app.press('Done');
    await waitForProcessing();
    return { app, item: await submitItem(app) };
  }

  it('inverts the aspect ratio after a rotation', async () => {
    const { item } = await saveRotatedPhoto();

    expect(item.photoAspectRatio).toBe(80 / 120);
  });

  it('updates every picture after a rotation', async () => {
    const { app, item } = await saveRotatedPhoto();

    expect(listPhotoPaths(item).map(app.files.resolveUri)).toEqual(
      expect.arrayContaining(listShownUris()),
    );
  });

  it('deletes the old file after a rotation', async () => {
    const { app, item } = await saveRotatedPhoto();

    await expectOnlyFiles(app, listPhotoPaths(item));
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

    expect(await submitItem(app)).toMatchObject({
      photoAspectRatio: 120 / 160,
      uncroppedUri: null,
    });
  });

  it('keeps the photo when the crop changes nothing', async () => {
    const app = await openItemWithPhoto();
    await app.press('Crop');
    await app.press('Done');

    expect((await submitItem(app)).photoUri).toBe(STORED_PHOTO);
  });

  it('selects the cut-out that Touch up returns', async () => {
    const app = await openItemWithPhoto();
    await app.press('Touch up');
    await screen.findByRole('button', { name: 'Done', disabled: false });
    await app.press('Done');
    await waitForProcessing();

    expect(await submitItem(app)).toMatchObject({
      photoUri: STORED_PHOTO,
      cutout: { isSelected: true },
    });
  });
});

describe('suggestions', () => {
  it('catalogues a photo without typing', async () => {
    const app = await openNewItem();
    await addPhoto(app);
    await app.press('Dresses', 'radio');

    expect(await submitItem(app)).toMatchObject({ name: 'Navy dress', colour: 'Navy' });
  });

  it('leaves a typed name and colour alone', async () => {
    const app = await openNewItem();
    await app.fill('Name', 'Rugby shirt');
    await app.fill('Colour', 'Stripes');
    await addPhoto(app);

    expect(await submitItem(app)).toMatchObject({ name: 'Rugby shirt', colour: 'Stripes' });
  });

  it('waits for the suggested name when Save follows the photo at once', async () => {
    const app = await openNewItem();
    await pickPhoto(app, createShirtPhoto({ width: 900, height: 1200 }));

    expect(await submitItem(app)).toMatchObject({ name: 'Navy top', photoUri: expect.any(String) });
  });
});

describe('cut-outs', () => {
  it('switches a saved item back to its original and keeps the cut-out', async () => {
    const app = await openNewItem();
    await addPhoto(app);
    const { cutout } = await submitItem(app);
    await app.press('Navy top');
    await app.press('Edit');

    await app.press('Original', 'radio');

    expect((await submitItem(app)).cutout).toEqual({ ...cutout, isSelected: false });
  });

  it('cuts out a saved photo on request', async () => {
    const app = await openItemWithPhoto();

    await app.press('Cut-out', 'radio');
    await waitForProcessing();

    expect(await submitItem(app)).toMatchObject({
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

    const item = await submitItem(app).finally(cutoutWrite.resolve);

    expect(item).toMatchObject({ photoUri: expect.any(String), cutout: null });
  });

  it('uses a pasted cut-out as it is', async () => {
    const app = await openNewItem();
    app.clipboard.copyPng(await createTransparentShirt({ colour: 'Red' }));
    await app.press('Paste');
    await waitForProcessing();

    expect(screen.queryByRole('radio', { name: 'Cut-out' })).toBeNull();
    expect(await submitItem(app)).toMatchObject({ name: 'Red top', cutout: null });
  });

  it('says so when the clipboard holds no image', async () => {
    const app = await openNewItem();

    await app.press('Paste');

    expect(await screen.findByText(/^Nothing to paste/)).toBeOnTheScreen();
  });
});
