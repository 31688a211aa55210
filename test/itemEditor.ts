/** The user's actions in the Item Editor. */
import { configure, screen, waitFor } from '@testing-library/react-native';
import type { ClothingItem } from '../src/domain/records';
import { sortLatestFirst } from '../src/domain/sorting';
import { buildData, buildItem, buildOutfit } from './builders';
import { createFakeServices } from './fakes/createFakeServices';
import { createShirtPhoto } from './images';
import { renderApp, type RenderedApp } from './renderApp';

// Importing and cutting out a photo take seconds on a slow machine.
configure({ asyncUtilTimeout: 30_000 });

export const STORED_PHOTO = 'photos/tee.jpg';

export async function openNewItem() {
  const app = await renderApp({ data: buildData() });
  await app.press('Add item');
  return app;
}

/** The item has a 120x80 photo without a cut-out, and is part of an outfit. */
export async function openItemWithPhoto(fields: Partial<ClothingItem> = {}) {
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

export async function waitForProcessing() {
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Stop' })).toBeNull());
}

/** Once the item has a photo, the sources are behind "Change". */
export async function pressPhotoSource(app: RenderedApp, name: string | RegExp) {
  if (screen.queryByRole('button', { name: 'Change' })) {
    await app.press('Change');
  }
  await app.press(name);
}

export async function pickPhoto(
  app: RenderedApp,
  image: Uint8Array | Promise<Uint8Array> = createShirtPhoto(),
) {
  app.photoPicker.queueImages(await image);
  await pressPhotoSource(app, /gallery$/i);
}

export async function addPhoto(app: RenderedApp, image?: Uint8Array | Promise<Uint8Array>) {
  await pickPhoto(app, image);
  await waitForProcessing();
}

/** Saves, waits for the editor to close, and returns the most recently updated item. */
export async function submitItem(app: RenderedApp): Promise<ClothingItem> {
  await app.press('Save');
  await waitFor(() => expect(screen.queryByLabelText('Name')).toBeNull());
  return sortLatestFirst<ClothingItem>(app.readStored('items'), (item) => item.updatedAt)[0];
}

export function listShownUris(): string[] {
  const images = screen.getAllByTestId('item-photo', { includeHiddenElements: true });
  return images.map(({ props }) => props.source[0].uri);
}

/** Waits until the only photo files, stored or temporary, are `expectedPaths`. */
export async function expectOnlyFiles({ files }: RenderedApp, expectedPaths: string[]) {
  await waitFor(async () => {
    const paths = [...(await files.listFiles('photos')), ...(await files.listFiles('drafts'))];
    expect([...paths, ...files.temporaryFiles.keys()].sort()).toEqual([...expectedPaths].sort());
  });
}
