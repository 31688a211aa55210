import { expect, test, type Page } from '@playwright/test';
import { chooseFiles, createGarmentPhoto, openPreview, reloadPreview } from '../harness';
import { press } from '../harness/actions';
import type { PhotoFile } from '../harness/garmentPhotos';

function chooseFromGallery(page: Page, photos: PhotoFile[]) {
  return chooseFiles(page.getByRole('button', { name: 'gallery' }), photos);
}

async function addOneItem(page: Page) {
  await press(page, 'Add your first item');
  await chooseFromGallery(page, [await createGarmentPhoto('trousers', 'Navy')]);
  await press(page, 'Bottoms', 'radio');
  await expect(page.getByRole('radio', { name: 'Cut-out' })).toBeChecked();
  await press(page, 'Save');
}

async function addSeveralItems(page: Page) {
  await press(page, 'Add item');
  await press(page, 'Add several');
  await chooseFromGallery(page, [
    await createGarmentPhoto('shirt', 'Red'),
    await createGarmentPhoto('jumper', 'Green'),
  ]);
  await press(page, 'Save');
}

async function buildOutfit(page: Page) {
  await press(page, 'Outfits', 'tab');
  await press(page, 'Add outfit');
  await press(page, 'Red top', 'checkbox');
  await press(page, 'Bottoms', 'radio');
  await press(page, 'Navy bottoms', 'checkbox');
  await page.getByLabel('Name', { exact: true }).fill('Office Monday');
  await press(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Office Monday' })).toBeVisible();
}

/** Counts the visible images that were decoded from a stored file. */
function countLoadedPhotos(page: Page): Promise<number> {
  return page
    .locator('img[src^="blob:"]:visible')
    .evaluateAll(
      (images: HTMLImageElement[]) => images.filter((image) => image.naturalWidth > 0).length,
    );
}

test('keeps photographed items and an outfit across a reload, with no outside request', async ({
  page,
  context,
}) => {
  const requestOrigins = new Set<string>();
  context.on('request', (request) => requestOrigins.add(new URL(request.url()).origin));
  await openPreview(page);
  await addOneItem(page);
  await addSeveralItems(page);
  await buildOutfit(page);

  await reloadPreview(page);

  const tiles = page.getByTestId('item-tile');
  await expect(tiles).toHaveCount(3);
  for (const name of ['Navy bottoms', 'Red top', 'Green top']) {
    await expect(tiles.filter({ hasText: name })).toBeVisible();
  }
  await expect.poll(() => countLoadedPhotos(page)).toBe(3);
  await press(page, 'Outfits', 'tab');
  await press(page, 'Office Monday');
  await expect(page.getByRole('button', { name: 'Navy bottoms' })).toBeVisible();
  expect([...requestOrigins]).toEqual([new URL(page.url()).origin]);
});
