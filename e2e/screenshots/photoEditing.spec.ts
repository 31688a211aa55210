import { expect, test, type Page } from '@playwright/test';
import { captureScreen, chooseFiles, createGarmentPhoto, openPreview } from '../harness';
import { getButton } from '../harness/actions';
import { variantName } from '../harness/variants';

type Fractions = [x: number, y: number];

const SLOW_PHONE_THROTTLING_RATE = 20;

async function openTool(page: Page, name: 'Crop' | 'Touch up'): Promise<void> {
  await openPreview(page, 'sample');
  await getButton(page, 'Add item').click();
  await chooseFiles(getButton(page, 'Gallery'), [await createGarmentPhoto('shirt', 'Blue')]);
  await expect(page.getByRole('radio', { name: 'Cut-out' })).toBeChecked({ timeout: 30_000 });
  await getButton(page, name).click();
}

/** Presses the mouse at the first of `points` and moves it through the rest, without releasing. */
async function startDrag(page: Page, targetName: RegExp, points: Fractions[]): Promise<void> {
  const { x, y, width, height } = (await page
    .getByRole('img', { name: targetName })
    .boundingBox())!;
  for (const [index, point] of points.entries()) {
    await page.mouse.move(x + point[0] * width, y + point[1] * height, { steps: 6 });
    if (index === 0) {
      await page.mouse.down();
    }
  }
}

test('crop and rotate', async ({ page }) => {
  await openTool(page, 'Crop');
  await expect(page.getByRole('img', { name: /^Crop area, 0 to 100%/ })).toBeVisible();
  await captureScreen(page, 'photo-editing-crop');

  await startDrag(page, /^Crop area/, [
    [1, 1],
    [0.8, 0.7],
  ]);
  await page.mouse.up();
  await expect(page.getByRole('img', { name: /0 to 80% across, 0 to 70% down/ })).toBeVisible();
  await startDrag(page, /^Crop area/, [
    [0.5, 0.5],
    [0.625, 0.7],
  ]);
  await page.mouse.up();
  await captureScreen(page, 'photo-editing-crop-dragged');

  await getButton(page, 'Rotate').click();
  await captureScreen(page, 'photo-editing-crop-rotated');

  await getButton(page, 'Cancel').click();
  await expect(page.getByText('Discard changes?')).toBeVisible();
  await captureScreen(page, 'photo-editing-discard');
});

test('touch up', async ({ page }) => {
  await openTool(page, 'Touch up');
  await expect(getButton(page, 'Done')).toBeEnabled({ timeout: 30_000 });
  await captureScreen(page, 'photo-editing-touch-up');

  await startDrag(page, /^Photo with/, [
    [0.35, 0.72],
    [0.5, 0.68],
    [0.65, 0.72],
  ]);
  await captureScreen(page, 'photo-editing-touch-up-painting');
  await page.mouse.up();
  await expect(getButton(page, 'Undo')).toBeEnabled();
  await expect(getButton(page, 'Done')).toBeEnabled({ timeout: 30_000 });
  await captureScreen(page, 'photo-editing-touch-up-painted');
});

test('touch up with nothing kept', async ({ page }) => {
  await openTool(page, 'Touch up');
  await getButton(page, 'Medium brush').click();
  const rows = Array.from({ length: 12 }, (_, row) => 0.06 + row * 0.08);
  await startDrag(
    page,
    /^Photo with/,
    rows.flatMap((y): Fractions[] => [
      [0.02, y],
      [0.98, y],
    ]),
  );
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: SLOW_PHONE_THROTTLING_RATE });
  await page.mouse.up();
  await expect(page.getByText('Finding the edges…')).toBeVisible();
  // captureScreen waits for transitions, by which time the segmentation may have finished.
  await page.screenshot({ path: `screenshots/${variantName}/photo-editing-touch-up-working.png` });

  await session.send('Emulation.setCPUThrottlingRate', { rate: 1 });
  await expect(page.getByText(/^Nothing is kept/)).toBeVisible({ timeout: 30_000 });
  await captureScreen(page, 'photo-editing-touch-up-empty');
});
