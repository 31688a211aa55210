import { expect, test, type Locator, type Page } from '@playwright/test';
import sharp from 'sharp';
import {
  attachPhoto,
  buildSampleData,
  createGarmentPhoto,
  openPreview,
  reloadPreview,
} from '../harness';
import { press } from '../harness/actions';

async function dragBy(page: Page, locator: Locator, offsetX: number, offsetY: number) {
  await locator.hover();
  const box = (await locator.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 + offsetX, box.y + box.height / 2 + offsetY, {
    steps: 20,
  });
  await page.mouse.up();
}

async function openOutfit(page: Page) {
  const { buffer } = await createGarmentPhoto('shirt', 'Blue');
  await openPreview(page, await attachPhoto({ data: buildSampleData() }, 'Oxford shirt', buffer));
  await press(page, 'Outfits', 'tab');
  await press(page, 'Office Monday');
}

test('a dragged category keeps its position after a reload', async ({ page }) => {
  await openPreview(page);
  await press(page, 'Settings', 'tab');
  await press(page, 'Manage categories');

  // The list ignores a drag until it has measured its rows, which the page does not signal.
  await expect(async () => {
    await dragBy(page, page.getByLabel('Reorder Tops'), 0, 140);
    await expect(page.getByLabel(/^Reorder /).nth(2)).toHaveAccessibleName('Reorder Tops', {
      timeout: 3000,
    });
  }).toPass({ timeout: 15_000 });

  await reloadPreview(page);
  await expect(page.getByRole('radio', { name: /^(Tops|Bottoms|Dresses)$/ })).toHaveText([
    'Bottoms',
    'Dresses',
    'Tops',
  ]);
});

test('a piece follows a drag on the canvas', async ({ page }) => {
  await openOutfit(page);
  await press(page, 'Arrange');
  const boots = page.getByRole('radio', { name: 'Chelsea boots' });
  await boots.hover();
  const startX = (await boots.boundingBox())!.x;

  await dragBy(page, boots, 120, 0);

  await expect(page.getByRole('button', { name: 'Undo' })).toBeEnabled();
  expect((await boots.boundingBox())!.x - startX).toBeGreaterThan(100);
});

test('"Save as image" writes a 2,048 px picture of the outfit', async ({ page }) => {
  await openOutfit(page);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(page, 'Save as image'),
  ]);

  const image = sharp(await download.path());
  expect(await image.metadata()).toMatchObject({ format: 'png', width: 2048, height: 2048 });
  expect((await image.stats()).channels[0].stdev).toBeGreaterThan(20);
});

test('dragging a sheet down by its title closes it', async ({ page }) => {
  await openPreview(page, 'sample');
  await press(page, 'Filter and sort');

  await dragBy(page, page.getByRole('heading', { name: 'Filter and sort' }), 0, 250);

  await expect(page.getByRole('dialog')).toHaveCount(0);
});
