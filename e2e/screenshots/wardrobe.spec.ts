import { test, type Page } from '@playwright/test';
import { buildData, buildItem } from '../../test/builders';
import {
  attachPhoto,
  buildSampleData,
  captureScreen,
  createGarmentPhoto,
  openPreview,
} from '../harness';
import { press } from '../harness/actions';

async function openItem(page: Page, name: string) {
  await page.getByLabel('Search items').fill(name);
  await press(page, name);
}

test('wardrobe layouts and search', async ({ page }) => {
  await openPreview(page, 'sample');
  await captureScreen(page, 'wardrobe-grid');
  await press(page, 'Cards layout', 'radio');
  await captureScreen(page, 'wardrobe-cards');
  await press(page, 'Rows layout', 'radio');
  await captureScreen(page, 'wardrobe-rows');
  await page.getByLabel('Search items').fill('zebra');
  await captureScreen(page, 'wardrobe-no-results');
});

test('empty wardrobe', async ({ page }) => {
  await openPreview(page);
  await captureScreen(page, 'wardrobe-empty');
  await press(page, 'Tops', 'radio');
  await captureScreen(page, 'wardrobe-empty-category');
});

test('filters', async ({ page }) => {
  await openPreview(page, 'sample');
  await press(page, 'Filter and sort');
  await press(page, 'Cost per wear', 'radio');
  await press(page, 'Blue', 'checkbox');
  await press(page, 'Navy', 'checkbox');
  await captureScreen(page, 'wardrobe-filter-sheet');
  await press(page, /^Show \d+ items$/);
  await captureScreen(page, 'wardrobe-filtered');
});

test('bulk actions', async ({ page }) => {
  await openPreview(page, 'sample');
  await page.getByTestId('item-tile').nth(0).click({ delay: 800 });
  await page.getByTestId('item-tile').nth(1).click();
  await captureScreen(page, 'wardrobe-selection');
  await press(page, 'Edit');
  await captureScreen(page, 'wardrobe-bulk-menu');
  await press(page, 'Add a tag');
  await press(page, 'Save');
  await captureScreen(page, 'wardrobe-bulk-tag');
  await press(page, 'Close');
  await press(page, 'Edit');
  await press(page, 'Change category');
  await captureScreen(page, 'wardrobe-bulk-category');
  await press(page, 'Close');
  await press(page, 'Edit');
  await press(page, 'Set seasons');
  await captureScreen(page, 'wardrobe-bulk-seasons');
});

test('item detail', async ({ page }) => {
  await openPreview(page, 'sample');
  await openItem(page, 'Oxford shirt');
  await captureScreen(page, 'item-detail');
  await page.getByText('Added', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'item-detail-scrolled');
  await press(page, 'More actions');
  await captureScreen(page, 'item-menu');
  await press(page, 'Delete');
  await captureScreen(page, 'item-delete');
  await press(page, 'Archive instead');
  await press(page, 'Sold', 'radio');
  await page.getByLabel('Sold for').fill('-50');
  await press(page, 'Archive');
  await captureScreen(page, 'item-archive-sheet');
  await page.getByLabel('Sold for').fill('20');
  await press(page, 'Archive');
  await captureScreen(page, 'item-archived');
});

test('photo viewer', async ({ page }) => {
  const { buffer } = await createGarmentPhoto('shirt', 'Blue');
  await openPreview(page, await attachPhoto({ data: buildSampleData() }, 'Oxford shirt', buffer));
  await openItem(page, 'Oxford shirt');
  await press(page, 'View photo');
  await press(page, 'Zoom in');
  await captureScreen(page, 'item-photo-viewer');
});

test('longest text and a missing photo', async ({ page }) => {
  const name = 'Hand-knitted Shetland jumper with the patched left elbow too';
  const item = buildItem({
    name,
    colour: 'Moss green with a rust stripe!',
    photoUri: 'photos/missing.jpg',
    brand: 'The Northern Isles Knitwear Cooperative',
    notes: 'Wash cold and dry flat. '.repeat(20),
    tags: ['Handmade and handed down to me'],
    isFavourite: true,
    isInLaundry: true,
  });
  await openPreview(page, { data: buildData({ items: [item] }) });
  await press(page, 'Rows layout', 'radio');
  await captureScreen(page, 'wardrobe-longest-text');
  await press(page, name);
  await captureScreen(page, 'item-longest-text');
});

test('write failure', async ({ page }) => {
  await openPreview(page, 'disk-full');
  await press(page, 'Rows layout', 'radio');
  await captureScreen(page, 'wardrobe-write-failure');
});

for (const scenario of ['corrupt-data', 'read-failure', 'newer-version'] as const) {
  test(`startup with ${scenario}`, async ({ page }) => {
    await openPreview(page, scenario);
    await captureScreen(page, `startup-${scenario}`);
  });
}
