import { expect, test, type Page } from '@playwright/test';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { COLOUR_NAMES } from '../../src/domain/colours';
import { createBlankPhoto } from '../../test/images';
import {
  buildSampleData,
  captureScreen,
  chooseFiles,
  createGarmentPhoto,
  openPreview,
  type PreviewSource,
} from '../harness';
import { getButton, press } from '../harness/actions';
import type { PhotoFile } from '../harness/garmentPhotos';

const TOP_ICONS = ['jumper', 'shirt', 'tshirt'] as const;
const PHOTO_COLOURS = COLOUR_NAMES.filter((name) => name !== 'Grey').toReversed();

function toJpegFile(name: string, buffer: Buffer): PhotoFile {
  return { name, mimeType: 'image/jpeg', buffer };
}

const UNREADABLE_FILE = toJpegFile('notes.jpg', Buffer.from('This is not an image'));

/** Returns photos from PHOTO_DIRECTORY when it is set, otherwise generated ones. */
async function loadPhotos(count: number): Promise<PhotoFile[]> {
  const photoDirectory = process.env.PHOTO_DIRECTORY;
  if (photoDirectory) {
    return readdirSync(photoDirectory)
      .filter((name) => name.endsWith('.jpg'))
      .slice(0, count)
      .map((name) => toJpegFile(name, readFileSync(path.join(photoDirectory, name))));
  }
  return Promise.all(
    PHOTO_COLOURS.slice(0, count).map((colour, index) =>
      createGarmentPhoto(TOP_ICONS[index % TOP_ICONS.length], colour),
    ),
  );
}

async function openEditor(page: Page, source?: PreviewSource) {
  await openPreview(page, source);
  await press(page, 'Add item');
}

async function pickPhoto(page: Page, photos: PhotoFile[]) {
  if (await getButton(page, 'Change').isVisible()) {
    await press(page, 'Change');
  }
  await chooseFiles(page.getByRole('button', { name: 'gallery' }), photos);
}

async function addPhoto(page: Page, photos: PhotoFile[]) {
  await pickPhoto(page, photos);
  await expect(getButton(page, 'Change')).toBeVisible();
  await expect(getButton(page, 'Stop')).toBeHidden();
}

/** Makes the encoding of every later cut-out hang, which holds the progress state on screen. */
async function stallCutouts(page: Page) {
  await page.evaluate(() => {
    const { fetch } = window;
    window.fetch = (url) =>
      String(url).startsWith('data:image/webp') ? new Promise(() => {}) : fetch(url);
  });
}

test('item editor form', async ({ page }) => {
  await openEditor(page, { data: buildSampleData() });
  await captureScreen(page, 'editor-empty');
  await press(page, 'Save');
  await captureScreen(page, 'editor-name-required');
  await press(page, 'New category…');
  await captureScreen(page, 'editor-new-category');
  await press(page, 'Close');
  await page
    .getByLabel('Name', { exact: true })
    .fill('Hand-knitted Fair Isle jumper from the market in Lerwick');
  await press(page, 'More details');
  await page.getByLabel('Price', { exact: true }).fill('-50');
  await page.getByLabel('Tags', { exact: true }).fill('Wool');
  await page.keyboard.press('Enter');
  await press(page, 'Winter', 'checkbox');
  await press(page, 'Save');
  await captureScreen(page, 'editor-more-details');
  await press(page, 'Cancel');
  await captureScreen(page, 'editor-discard');
});

test('item editor photo', async ({ page }) => {
  await openEditor(page);
  await addPhoto(page, await loadPhotos(1));
  await captureScreen(page, 'editor-cutout');
  await press(page, 'Change');
  await captureScreen(page, 'editor-photo-sources');
  await press(page, 'Close');
  await press(page, 'Original', 'radio');
  await captureScreen(page, 'editor-original');
  await pickPhoto(page, [UNREADABLE_FILE]);
  await captureScreen(page, 'editor-unreadable');
  await addPhoto(page, [toJpegFile('wall.jpg', await createBlankPhoto(600, 800))]);
  await captureScreen(page, 'editor-no-garment');
  await addPhoto(page, [await createGarmentPhoto('dress', 'Red', { isTransparent: true })]);
  await captureScreen(page, 'editor-transparent');
  await stallCutouts(page);
  await pickPhoto(page, await loadPhotos(1));
  await expect(page.getByText('Cutting it out…')).toBeVisible();
  await captureScreen(page, 'editor-cutting');
});

test('item editor without permission', async ({ page }) => {
  await openEditor(page, 'permission-denied');
  await press(page, 'Take photo');
  await captureScreen(page, 'editor-permission-denied');
});

test('item editor on a full disk', async ({ page }) => {
  await openEditor(page, 'disk-full');
  await page.getByLabel('Name').fill('Linen shirt');
  await press(page, 'Save');
  await captureScreen(page, 'editor-write-failure');
});

test('batch import', async ({ page }) => {
  const photos = await loadPhotos(12);
  await openPreview(page);
  await press(page, 'Add several');
  await captureScreen(page, 'batch-start');
  await chooseFiles(getButton(page, 'Choose from gallery'), photos.slice(0, 4));
  await expect(getButton(page, 'Save')).toBeEnabled();
  await page.getByTestId('item-tile').first().click();
  await captureScreen(page, 'batch-edit-item');
  await press(page, 'Done');
  await press(page, 'Sort one by one');
  await captureScreen(page, 'batch-sort');
  await press(page, 'Close');
  await chooseFiles(getButton(page, 'Choose more'), [UNREADABLE_FILE, ...photos.slice(4, 8)]);
  await expect(page.getByText('Add 8 items')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeEnabled();
  await captureScreen(page, 'batch-unreadable');
  await press(page, 'Dismiss');
  await captureScreen(page, 'batch-review');
  await stallCutouts(page);
  await chooseFiles(getButton(page, 'Choose more'), photos.slice(8));
  await captureScreen(page, 'batch-progress');
});
