import { test, type Page } from '@playwright/test';
import type { AppData } from '../../src/domain/appData';
import { deleteItems } from '../../src/domain/items';
import { buildData, buildItem, buildWear } from '../../test/builders';
import { buildSampleData, captureScreen, openPreview, TODAY, type PreviewSource } from '../harness';
import { openOutfitsSegment, press } from '../harness/actions';

const LONG_NAME = 'Hand-knitted Fair Isle jumper from the market in Lerwick XXL';

async function openToday(page: Page, source: PreviewSource): Promise<void> {
  await openPreview(page, source);
  await openOutfitsSegment(page, 'Today');
}

function findItemId(data: AppData, name: string): string {
  return data.items.find((item) => item.name === name)!.id;
}

test('idea', async ({ page }) => {
  await openToday(page, 'sample');
  await captureScreen(page, 'today-idea');
  await press(page, 'Cold', 'radio');
  await page
    .getByRole('checkbox', { name: /^Lock / })
    .first()
    .click();
  await press(page, 'Any occasion');
  await captureScreen(page, 'today-occasions');
  await press(page, 'Work', 'radio');
  await captureScreen(page, 'today-locked');
  await page
    .getByRole('button', { name: /^Swap / })
    .last()
    .click();
  await captureScreen(page, 'today-swap');
  await press(page, 'Close');
  await press(page, "Don't pair these");
  await captureScreen(page, 'today-pairs');
  await page.getByRole('dialog').getByRole('button', { name: / and / }).first().click();
  await press(page, 'Warm', 'radio');
  await page
    .getByRole('button', { name: /^Yesterday|days ago/ })
    .first()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'today-recent-wears');
  await press(page, 'Wear this');
  await page.getByTestId('wear-entry').scrollIntoViewIfNeeded();
  await captureScreen(page, 'today-worn');
  await press(page, 'Settings', 'tab');
  await press(page, 'Pairing rules');
  await captureScreen(page, 'today-pairing-rules');
});

test('plan', async ({ page }) => {
  const data = buildSampleData();
  const [{ id: outfitId, itemIds }] = data.outfits;
  const plan = buildWear({ date: TODAY, status: 'planned', outfitId, itemIds });
  await openToday(page, { data: { ...data, wears: [...data.wears, plan] } });
  await captureScreen(page, 'today-plan');
});

test('empty wardrobe', async ({ page }) => {
  await openToday(page, { data: buildData() });
  await press(page, 'Cold', 'radio');
  await captureScreen(page, 'today-empty');
  await press(page, 'Settings', 'tab');
  await press(page, 'Pairing rules');
  await captureScreen(page, 'today-pairing-rules-empty');
});

test('two items, one with the longest name and a missing photo', async ({ page }) => {
  const items = [
    buildItem({ name: LONG_NAME, colour: 'Teal', photoUri: 'photos/missing.jpg' }),
    buildItem({ name: 'Jeans', categoryId: 'bottoms', colour: 'Navy' }),
  ];
  await openToday(page, { data: buildData({ items }) });
  await captureScreen(page, 'today-two-items');
  await press(page, `Swap ${LONG_NAME}`);
  await captureScreen(page, 'today-swap-empty');
  await press(page, 'Close');
  await press(page, "Don't pair these");
  await press(page, `${LONG_NAME} and Jeans`);
  await captureScreen(page, 'today-no-combination');
});

test('write failure', async ({ page }) => {
  await openToday(page, 'disk-full');
  await press(page, 'Wear this');
  await captureScreen(page, 'today-write-failure');
});

test('style this', async ({ page }) => {
  const data = buildSampleData();
  const items = data.items.map((item) => ({ ...item, isInLaundry: item.name === 'Wool scarf' }));
  await openPreview(page, {
    data: { ...data, items, settings: { ...data.settings, weather: 'cold' } },
  });
  await page.getByLabel('Search items').fill('Wool scarf');
  await press(page, 'Wool scarf');
  await press(page, 'Style this');
  await captureScreen(page, 'today-style-laundry');
  await press(page, 'Mark as clean');
  await captureScreen(page, 'today-style-item');
});

test('replacements', async ({ page }) => {
  const sample = buildSampleData();
  const deletedIds = ['Trench coat', 'Straight jeans', 'Chelsea boots'].map((name) =>
    findItemId(sample, name),
  );
  const data = deleteItems(sample, deletedIds);
  const items = data.items.map((item) => ({ ...item, isInLaundry: item.name === 'Oxford shirt' }));
  const outfits = data.outfits.filter(({ name }) => name === 'Office Monday');
  await openPreview(page, { data: { ...data, items, outfits } });
  await press(page, 'Outfits', 'tab');
  await press(page, 'Office Monday');
  await page.getByText('Best match').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'today-replacements');
});
