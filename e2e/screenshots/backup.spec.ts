import { expect, test, type Page } from '@playwright/test';
import {
  buildSampleData,
  captureScreen,
  chooseFiles,
  openPreview,
  type PreviewSource,
} from '../harness';
import { press } from '../harness/actions';

const BACKUP_PATH = 'test/fixtures/version1/backup.zip';

async function openSettings(page: Page, source: PreviewSource) {
  await openPreview(page, source);
  await press(page, 'Settings', 'tab');
  await page.getByRole('button', { name: /^Restore/ }).scrollIntoViewIfNeeded();
}

function chooseBackup(page: Page, filePath: string) {
  return chooseFiles(page.getByRole('button', { name: /^Restore/ }), [filePath]);
}

test('reminder and backup', async ({ page }) => {
  const data = buildSampleData();
  await openPreview(page, {
    data: { ...data, settings: { ...data.settings, lastBackupAt: null } },
  });
  await captureScreen(page, 'backup-reminder');
  await press(page, 'Back up now');
  await expect(page.getByText('Backup saved')).toBeVisible();
  await captureScreen(page, 'backup-saved');
  await press(page, 'OK');
  await press(page, 'Settings', 'tab');
  await page.getByRole('button', { name: /^Restore/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'backup-settings');
});

test('progress', async ({ page }) => {
  await openSettings(page, 'sample');
  // Reading the saved file back never ends, so the dialog stays.
  await page.evaluate(() => {
    Blob.prototype.arrayBuffer = () => new Promise(() => {});
  });
  await press(page, 'Back up');
  await expect(page.getByText('Reading the file back')).toBeVisible();
  await captureScreen(page, 'backup-progress');
});

test('missing photos', async ({ page }, testInfo) => {
  const data = buildSampleData();
  const items = data.items.map((item, index) =>
    index < 5 ? { ...item, photoUri: `photos/missing-${index}.jpg` } : item,
  );
  await openSettings(page, { data: { ...data, items } });
  const download = page.waitForEvent('download');
  await press(page, 'Back up');
  await (await download).saveAs(testInfo.outputPath('backup.zip'));
  await expect(page.getByText('Backup saved')).toBeVisible();
  await captureScreen(page, 'backup-missing-photos');
  await press(page, 'OK');
  await chooseBackup(page, testInfo.outputPath('backup.zip'));
  await expect(page.getByText('Restore this backup?')).toBeVisible();
  await captureScreen(page, 'backup-restore-missing-photos');
});

test('restore over a wardrobe', async ({ page }) => {
  await openSettings(page, 'disk-full');
  await chooseBackup(page, 'package.json');
  await expect(page.getByText("Couldn't restore")).toBeVisible();
  await captureScreen(page, 'backup-refused');
  await press(page, 'OK');
  await chooseBackup(page, BACKUP_PATH);
  await expect(page.getByText('Restore this backup?')).toBeVisible();
  await captureScreen(page, 'backup-restore-replace');
  await press(page, 'Replace my wardrobe');
  await expect(page.getByText("Couldn't restore")).toBeVisible();
  await captureScreen(page, 'backup-restore-failed');
});

test('restore on a new phone', async ({ page }) => {
  await openPreview(page);
  await chooseBackup(page, BACKUP_PATH);
  await expect(page.getByText('Restore this backup?')).toBeVisible();
  await captureScreen(page, 'backup-restore-empty');
});
