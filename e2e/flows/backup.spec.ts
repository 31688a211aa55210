import { expect, test, type Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { chooseFiles, openPreview, reloadPreview } from '../harness';
import { press } from '../harness/actions';

async function restoreFromEmptyWardrobe(page: Page, filePath: string): Promise<void> {
  await chooseFiles(page.getByRole('button', { name: 'Restore a backup' }), [filePath]);
  await page.getByRole('dialog').getByRole('button', { name: 'Restore', exact: true }).click();
  await expect(page.getByText('Wardrobe restored')).toBeVisible();
}

/** Returns the decoded width of each photo on screen, which is 0 for a broken image. */
function getPhotoWidths(page: Page): Promise<number[]> {
  return page
    .locator('img[src^="blob:"]')
    .evaluateAll((images: HTMLImageElement[]) => images.map((image) => image.naturalWidth));
}

/** Restores the version 1 fixture, then saves a new backup of it to `backupPath`. */
async function createBackup(page: Page, backupPath: string): Promise<void> {
  await openPreview(page);
  await restoreFromEmptyWardrobe(page, 'test/fixtures/version1/backup.zip');

  await press(page, 'Settings', 'tab');
  const download = page.waitForEvent('download');
  await press(page, 'Back up');
  await (await download).saveAs(backupPath);
  await expect(page.getByText('holds 3 items and 1 outfit')).toBeVisible();
  await press(page, 'OK');
}

test('unzip accepts a backup', async ({ page }, testInfo) => {
  const backupPath = testInfo.outputPath('backup.zip');

  await createBackup(page, backupPath);

  expect(execFileSync('unzip', ['-t', backupPath], { encoding: 'utf8' })).toContain('No errors');
});

test('a wardrobe survives back up, erase, restore and reload', async ({ page }, testInfo) => {
  const backupPath = testInfo.outputPath('backup.zip');
  await createBackup(page, backupPath);

  await press(page, 'Erase all data');
  await page.getByLabel('Type ERASE to confirm').fill('ERASE');
  await press(page, 'Erase');
  await expect(page.getByText('No backup yet')).toBeVisible();
  await reloadPreview(page);
  await expect(page.getByText('No clothes yet')).toBeVisible();

  await restoreFromEmptyWardrobe(page, backupPath);
  await reloadPreview(page);

  await expect(page.getByText('Office Monday')).toBeVisible();
  await press(page, 'Wardrobe', 'tab');
  await expect(page.getByRole('button', { name: /^Écharpe/ })).toBeVisible();
  await expect.poll(async () => [...new Set(await getPhotoWidths(page))]).toEqual([6]);
});
