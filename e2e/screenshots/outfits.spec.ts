import { test, type Page } from '@playwright/test';
import { buildData, buildItem, buildOutfit } from '../../test/builders';
import { buildSampleData, captureScreen, openPreview, type PreviewSource } from '../harness';
import { press } from '../harness/actions';

const LAYOUT_CATEGORIES = [
  'Tops',
  'Bottoms',
  'Shoes',
  'Outerwear',
  'Accessories',
  'Accessories',
  'Tops',
  'Shoes',
];

async function openOutfits(page: Page, source?: PreviewSource) {
  await openPreview(page, source);
  await press(page, 'Outfits', 'tab');
}

async function openOutfit(page: Page, name: string) {
  await page.getByLabel('Search outfits').fill(name);
  await press(page, name);
}

test('outfit lists', async ({ page }) => {
  await openOutfits(page, 'sample');
  await captureScreen(page, 'outfits-cards');
  await press(page, 'Grid layout', 'radio');
  await captureScreen(page, 'outfits-grid');
  await press(page, 'Rows layout', 'radio');
  await captureScreen(page, 'outfits-rows');
  await press(page, 'Sort outfits');
  await captureScreen(page, 'outfits-sort');
  await press(page, 'Name A–Z', 'radio');
  await page.getByLabel('Search outfits').fill('zebra');
  await captureScreen(page, 'outfits-no-results');
});

test('no outfits', async ({ page }) => {
  await openOutfits(page);
  await captureScreen(page, 'outfits-empty');
  await press(page, 'Add outfit');
  await captureScreen(page, 'builder-no-items');
});

test('incomplete outfit with the longest name', async ({ page }) => {
  const item = buildItem({ colour: 'White', isInLaundry: true });
  const name = 'Something for the long weekend at the coast in late October';
  const outfits = [buildOutfit({ name, itemIds: [item.id] })];
  await openOutfits(page, { data: buildData({ items: [item], outfits }) });
  await captureScreen(page, 'outfits-incomplete');
  await press(page, name);
  await captureScreen(page, 'outfit-incomplete');
});

test('outfit detail', async ({ page }) => {
  await openOutfits(page, 'sample');
  await openOutfit(page, 'Office Monday');
  await captureScreen(page, 'outfit-detail');
  await page.getByText('Updated', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'outfit-detail-scrolled');
  await press(page, 'More actions');
  await captureScreen(page, 'outfit-menu');
  await press(page, 'Delete');
  await captureScreen(page, 'outfit-delete');
});

test('builder', async ({ page }) => {
  await openOutfits(page, 'sample');
  await openOutfit(page, 'Office Monday');
  await press(page, 'Edit');
  await page.getByLabel('Name', { exact: true }).focus();
  await captureScreen(page, 'builder');
  await page.getByLabel('Name', { exact: true }).fill('');
  await press(page, 'New occasion');
  await press(page, 'Save');
  await captureScreen(page, 'builder-error');
  await press(page, 'Cancel');
  await captureScreen(page, 'builder-discard');
});

test('builder on an empty category', async ({ page }) => {
  await openOutfits(page, { data: buildData({ items: [buildItem(), buildItem()] }) });
  await press(page, 'Add outfit');
  await press(page, 'Bottoms', 'radio');
  await captureScreen(page, 'builder-empty-category');
});

test('canvas', async ({ page }) => {
  await openOutfits(page, 'sample');
  await openOutfit(page, 'Office Monday');
  await press(page, 'Arrange');
  await captureScreen(page, 'canvas');
  await press(page, 'Select Oxford shirt');
  await press(page, 'Rotate right');
  await captureScreen(page, 'canvas-selection');
});

for (const itemCount of [2, 3, 5, 8, 20]) {
  test(`flat lay of ${itemCount} items`, async ({ page }) => {
    const data = buildSampleData();
    const itemIds: string[] = [];
    for (let index = 0; index < itemCount; index += 1) {
      const categoryName = LAYOUT_CATEGORIES[index % LAYOUT_CATEGORIES.length];
      const category = data.categories.find(({ name }) => name === categoryName);
      const unusedItems = data.items.filter(({ id }) => !itemIds.includes(id));
      itemIds.push(
        (unusedItems.find((item) => item.categoryId === category?.id) ?? unusedItems[0]).id,
      );
    }
    const outfits = [...data.outfits, buildOutfit({ name: 'Flat lay', itemIds })];
    await openOutfits(page, { data: { ...data, outfits } });
    await openOutfit(page, 'Flat lay');
    await captureScreen(page, `flat-lay-${itemCount}`);
  });
}
