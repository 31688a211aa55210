import { configure, screen, waitFor } from '@testing-library/react-native';
import { buildData } from '../../../test/builders';
import { createShirtPhoto, NOT_AN_IMAGE } from '../../../test/images';
import { renderApp, type RenderedApp } from '../../../test/renderApp';
import type { ColourName } from '../../domain/colours';
import type { ClothingItem } from '../../domain/records';

configure({ asyncUtilTimeout: 90_000 });

function createPhotos(...colours: ColourName[]) {
  return Promise.all(colours.map((colour) => createShirtPhoto({ colour, width: 48, height: 48 })));
}

async function openBatchImport() {
  const app = await renderApp({ data: buildData() });
  await app.press('Add several');
  return app;
}

async function pickPhotos(images: Uint8Array[]) {
  const app = await openBatchImport();
  app.photoPicker.queueImages(...images);
  await app.press('Choose from gallery');
  return app;
}

async function waitForProcessing() {
  await screen.findByText('Choose more');
}

async function saveItems(app: RenderedApp): Promise<ClothingItem[]> {
  await waitForProcessing();
  await app.press('Save');
  await screen.findByText(/^Saved \d+ item/);
  return app.readStored('items');
}

it('opens from the Item Editor', async () => {
  const app = await renderApp({ data: buildData() });
  await app.press('Add item');
  await app.press('Add several');
  app.photoPicker.queueImages(...(await createPhotos('Red')));
  await app.press('Choose from gallery');

  expect(await saveItems(app)).toMatchObject([{ name: 'Red top' }]);
});

it('catalogues 30 photos with two taps and no typing', async () => {
  const app = await pickPhotos(await createPhotos(...Array(30).fill('Navy')));

  await app.press('Dresses', 'radio');
  const items = await saveItems(app);

  const expected = {
    name: 'Navy dress',
    colour: 'Navy',
    categoryId: 'dresses',
    cutout: { isSelected: true },
  };
  expect(items).toMatchObject(Array(30).fill(expected));
});

it('adds four and reports one when the third of five files is not an image', async () => {
  const photos: Uint8Array[] = await createPhotos('Red', 'Green', 'Blue', 'Black');
  const app = await pickPhotos(photos.toSpliced(2, 0, NOT_AN_IMAGE));
  await waitForProcessing();

  expect(screen.getByText("1 photo couldn't be read and will be left out.")).toBeOnTheScreen();
  expect((await saveItems(app)).map(({ colour }) => colour)).toEqual([
    'Red',
    'Green',
    'Blue',
    'Black',
  ]);
});

it('changes the category, name and colour of one item only', async () => {
  const app = await pickPhotos(await createPhotos('Red', 'Green'));
  await app.press('Red top');
  await app.press('Shoes', 'radio');
  await app.fill('Name', 'Dancing shoes');
  await app.press('Pink', 'radio');
  await app.press('Done');

  expect(await saveItems(app)).toMatchObject([
    { name: 'Dancing shoes', colour: 'Pink', categoryId: 'shoes' },
    { name: 'Green top', colour: 'Green', categoryId: 'tops' },
  ]);
});

it('sorts a mixed batch with one tap for each item', async () => {
  const app = await pickPhotos(await createPhotos('Red', 'Green'));
  await waitForProcessing();

  await app.press('Sort one by one');
  await app.press('Shoes', 'radio');
  await app.press('Dresses', 'radio');

  expect(await saveItems(app)).toMatchObject([{ name: 'Red shoes' }, { name: 'Green dress' }]);
});

it('reopens an item whose name is too long instead of saving', async () => {
  const app = await pickPhotos(await createPhotos('Red'));
  await app.press('Red top');
  await app.fill('Name', 'n'.repeat(61));
  await app.press('Done');

  await app.press('Save');

  expect(await screen.findByText('Use 60 characters or fewer (now 61)')).toBeOnTheScreen();
  expect(app.readStored('items')).toEqual([]);
});

it('leaves out an item that is removed', async () => {
  const app = await pickPhotos(await createPhotos('Red', 'Green'));
  await app.press('Red top');
  await app.press('Remove');

  expect(await saveItems(app)).toMatchObject([{ name: 'Green top' }]);
});

it('opens the camera again after each shot', async () => {
  const app = await openBatchImport();
  for (const photo of await createPhotos('Red', 'Green', 'Blue')) {
    app.photoPicker.queueImages(photo);
  }

  await app.press('Take photos');

  expect(await saveItems(app)).toHaveLength(3);
});

it('takes the first 50 photos when the picker returns more', async () => {
  const app = await pickPhotos(Array(51).fill(NOT_AN_IMAGE));
  await waitForProcessing();

  expect(screen.getByText(/^You can add up to 50 photos/)).toBeOnTheScreen();
  expect(screen.getByText(/^50 photos couldn't be read/)).toBeOnTheScreen();
  expect(app.readStored('items')).toEqual([]);
});

it('keeps the finished items when processing is stopped', async () => {
  const app = await openBatchImport();
  const { decode } = app.images;
  const secondDecode = Promise.withResolvers<never>();
  app.images.decode = (uri, maxSide) =>
    uri === [...app.files.temporaryFiles.keys()][1] ? secondDecode.promise : decode(uri, maxSide);
  app.photoPicker.queueImages(...(await createPhotos('Red', 'Green', 'Blue')));
  await app.press('Choose from gallery');
  await screen.findByText('Preparing photo 2 of 3');

  await app.press('Stop');
  secondDecode.reject(new Error('Decoding was interrupted'));

  expect(await saveItems(app)).toMatchObject([{ name: 'Red top' }]);
});

it('retries the photos that met a full disk', async () => {
  const app = await openBatchImport();
  app.files.freeBytes = 0;
  app.photoPicker.queueImages(...(await createPhotos('Red', 'Green')));
  await app.press('Choose from gallery');
  await waitForProcessing();
  app.files.freeBytes = Infinity;

  await app.press('Try again');

  expect(await saveItems(app)).toHaveLength(2);
});

it('deletes the temporary files on leaving', async () => {
  const app = await pickPhotos(await createPhotos('Red', 'Green', 'Blue'));
  await screen.findByText('Red top');

  await app.press('Cancel');
  await app.press('Discard');

  await waitFor(() => expect(app.files.temporaryFiles.size).toBe(0));
  expect(await app.files.listFiles('drafts')).toEqual([]);
});

it('resumes after a restart during the second shot', async () => {
  const app = await openBatchImport();
  const [firstShot, secondShot] = await createPhotos('Red', 'Green');
  app.photoPicker.queueImages(firstShot);
  app.photoPicker.queueProcessDeath(secondShot);
  await app.press('Take photos');

  await app.relaunch();

  expect(await saveItems(app)).toMatchObject([{ name: 'Red top' }, { name: 'Green top' }]);
});
