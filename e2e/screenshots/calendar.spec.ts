import { expect, test, type Page } from '@playwright/test';
import type { AppData } from '../../src/domain/appData';
import { buildWear } from '../../test/builders';
import { buildSampleData, captureScreen, openPreview, TODAY, type PreviewSource } from '../harness';
import { openOutfitsSegment, press, scrollToHeading } from '../harness/actions';

async function openCalendar(page: Page, source?: PreviewSource) {
  await openPreview(page, source);
  await openOutfitsSegment(page, 'Calendar');
}

/** A wear and a plan for today with the longest texts, and two earlier plans. */
function buildBusyData(): AppData {
  const data = buildSampleData();
  const [outfit, otherOutfit] = data.outfits;
  outfit.name = 'The very long name of an outfit for a cold Monday at the office'.slice(0, 60);
  const plan = { status: 'planned' as const, itemIds: otherOutfit.itemIds };
  data.wears.push(
    buildWear({ itemIds: outfit.itemIds, outfitId: outfit.id, note: 'Lunch in town. '.repeat(6) }),
    buildWear({ ...plan, outfitId: otherOutfit.id }),
    buildWear({ ...plan, date: '2027-01-08' }),
    buildWear({ ...plan, date: '2027-01-06', tripId: data.trips[0].id }),
  );
  return data;
}

test('calendar with no clothes', async ({ page }) => {
  await openCalendar(page);
  await captureScreen(page, 'calendar-empty');
  await press(page, /^Tuesday,? 12 January/);
  await captureScreen(page, 'calendar-day-empty');
  await press(page, 'Plan an outfit');
  await captureScreen(page, 'calendar-editor-no-clothes');
});

test('month and year', async ({ page }) => {
  await openCalendar(page, 'sample');
  await captureScreen(page, 'calendar-month');
  await press(page, 'Previous month');
  await captureScreen(page, 'calendar-month-full');
  await scrollToHeading(page, 'December in figures');
  await captureScreen(page, 'calendar-month-summary');
  await press(page, 'Year', 'radio');
  await captureScreen(page, 'calendar-year');
  await press(page, '2026');
  await captureScreen(page, 'calendar-month-picker');
});

test('a swipe changes the month without opening a day', async ({ page }) => {
  await openCalendar(page, 'sample');
  const cell = page.getByRole('button', { name: /^Saturday,? 2 January/ });
  await cell.hover();
  const { x, y } = (await cell.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x - 120, y + 25, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByRole('button', { name: 'February 2027' })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('entries and plans', async ({ page }) => {
  await openCalendar(page, { data: buildBusyData() });
  await captureScreen(page, 'calendar-due');
  await press(page, /plans to confirm/);
  await captureScreen(page, 'calendar-due-sheet');
  await press(page, 'Close');
  await press(page, /Did you wear this/);
  await captureScreen(page, 'calendar-day');
  await page.getByRole('button', { name: 'More actions' }).last().click();
  await captureScreen(page, 'calendar-entry-menu');
  await press(page, 'Delete');
  await captureScreen(page, 'calendar-entry-deleted');
});

test('wear editor with a note', async ({ page }) => {
  await openCalendar(page, { data: buildBusyData() });
  await press(page, /Did you wear this/);
  await page.getByRole('button', { name: 'More actions' }).first().click();
  await press(page, 'Edit');
  await page.getByLabel('Note').focus();
  await captureScreen(page, 'calendar-editor-note');
});

test('wear editor', async ({ page }) => {
  const data = buildSampleData();
  const outfit = data.outfits.at(-1)!;
  data.wears.push(buildWear({ date: TODAY, itemIds: outfit.itemIds, outfitId: outfit.id }));
  await openCalendar(page, { data });
  await press(page, /^Tuesday,? 12 January/);
  await press(page, 'Plan an outfit');
  await captureScreen(page, 'calendar-editor');
  await press(page, 'Outfits', 'radio');
  await press(page, outfit.name, 'radio');
  await captureScreen(page, 'calendar-editor-outfit');
  await press(page, 'Items', 'radio');
  await page
    .getByRole('button', { name: /^Remove / })
    .last()
    .press('Enter');
  await press(page, 'Save as outfit', 'checkbox');
  await press(page, 'Add note');
  await press(page, 'Save');
  await captureScreen(page, 'calendar-editor-error');
});

test('wear editor with a full disk', async ({ page }) => {
  await openCalendar(page, 'disk-full');
  await press(page, /What are you wearing/);
  await page.getByRole('checkbox').first().click();
  await press(page, 'Save');
  await captureScreen(page, 'calendar-editor-write-failure');
});

test('wear history of an item', async ({ page }) => {
  await openCalendar(page, 'sample');
  await page.getByTestId('item-tile').last().waitFor();
  await page
    .getByTestId('item-tile')
    .filter({ hasText: /\d wears/ })
    .first()
    .click();
  await press(page, 'Wear today');
  await scrollToHeading(page, 'Last six months');
  await captureScreen(page, 'calendar-item-history');
});
