import { test, type Page } from '@playwright/test';
import { captureScreen, openPreview } from '../harness';
import { press } from '../harness/actions';

async function openSettings(page: Page, scenario?: 'sample') {
  await openPreview(page, scenario);
  await press(page, 'Settings', 'tab');
}

test('settings', async ({ page }) => {
  await openSettings(page, 'sample');
  await captureScreen(page, 'settings');
  await press(page, 'Currency');
  await captureScreen(page, 'settings-currency');
  await press(page, 'Close');
  await page.getByText('Your data never leaves').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-scrolled');
  await press(page, 'Erase all data');
  await captureScreen(page, 'settings-erase');
});

test('themes', async ({ page }) => {
  await openSettings(page, 'sample');
  for (const theme of ['Sage', 'Harbour', 'Slate']) {
    await press(page, theme, 'radio');
    await press(page, 'Wardrobe', 'tab');
    await captureScreen(page, `theme-${theme.toLowerCase()}`);
    await press(page, 'Settings', 'tab');
  }
});

test('categories', async ({ page }) => {
  await openSettings(page, 'sample');
  await press(page, 'Manage categories');
  await captureScreen(page, 'categories');
  await press(page, 'Delete Tops');
  await captureScreen(page, 'categories-blocked');
  await press(page, 'OK');
  await press(page, 'New category');
  await page.getByLabel('Category name').fill('tops');
  await press(page, 'Add category');
  await captureScreen(page, 'categories-duplicate');
});

test('occasions and archive', async ({ page }) => {
  await openSettings(page, 'sample');
  await press(page, 'Manage occasions');
  await captureScreen(page, 'occasions');
  await press(page, 'Edit Work');
  await captureScreen(page, 'occasions-rename');
  await press(page, 'Close');
  await press(page, 'Back');
  await press(page, 'Archive');
  await captureScreen(page, 'archive');
});

test('no tags and an empty archive', async ({ page }) => {
  await openSettings(page);
  await press(page, 'Manage tags');
  await captureScreen(page, 'tags-empty');
  await press(page, 'Back');
  await press(page, 'Archive');
  await captureScreen(page, 'archive-empty');
});
