import { test, type Page } from '@playwright/test';
import { buildData, buildItem, buildTrip } from '../../test/builders';
import { buildSampleData, captureScreen, openPreview, type PreviewSource } from '../harness';
import { openOutfitsSegment, press } from '../harness/actions';

const LONG_NAME = 'Walking the whole of the West Highland Way with the cousins';

async function openTrips(page: Page, source: PreviewSource): Promise<void> {
  await openPreview(page, source);
  await openOutfitsSegment(page, 'Trips');
}

async function chooseLastDay(page: Page, date: string): Promise<void> {
  await press(page, 'Last day');
  await page.getByLabel('Chosen date').fill(date);
  await press(page, 'OK');
}

test('new trip', async ({ page }) => {
  await openTrips(page, 'sample');
  await press(page, 'Add trip');
  await chooseLastDay(page, '2027-04-01');
  await press(page, 'Save');
  await captureScreen(page, 'trips-editor-errors');
  await page.getByLabel('Name', { exact: true }).fill('Copenhagen');
  await chooseLastDay(page, '2027-01-17');
  await press(page, 'Work', 'checkbox');
  await press(page, 'Weekend', 'checkbox');
  await captureScreen(page, 'trips-editor');
  await press(page, 'Save');
  await captureScreen(page, 'trips-days-empty');
  await press(page, 'More variety', 'radio');
  await press(page, 'Pack for me');
  await captureScreen(page, 'trips-days-packed');
  await press(page, 'Edit');
  await chooseLastDay(page, '2027-01-14');
  await press(page, 'Save');
  await captureScreen(page, 'trips-shorten');
});

test('checklist', async ({ page }) => {
  const data = buildSampleData();
  const [laundryId] = data.wears.findLast(({ tripId }) => tripId)!.itemIds;
  const items = data.items.map((item) => ({ ...item, isInLaundry: item.id === laundryId }));
  const trips = [
    ...data.trips,
    buildTrip({ name: LONG_NAME, startDate: '2026-12-27', endDate: '2027-01-03' }),
  ];
  await openTrips(page, { data: { ...data, items, trips } });
  await captureScreen(page, 'trips-list');
  await press(page, 'Lisbon');
  await captureScreen(page, 'trips-days');
  await press(page, 'Checklist', 'radio');
  await captureScreen(page, 'trips-checklist');
  await press(page, 'By location', 'radio');
  await press(page, 'Add an extra');
  await press(page, 'Add');
  await captureScreen(page, 'trips-extra-error');
  await press(page, 'Close');
  await captureScreen(page, 'trips-checklist-extras');
  await press(page, 'Add from your wardrobe');
  await captureScreen(page, 'trips-items');
  await press(page, 'Done');
  await press(page, 'More actions');
  await captureScreen(page, 'trips-menu');
  await press(page, 'Delete');
  await captureScreen(page, 'trips-delete');
});

test('no trips', async ({ page }) => {
  await openTrips(page, { data: buildData() });
  await captureScreen(page, 'trips-empty');
});

test('too few items', async ({ page }) => {
  await openTrips(page, {
    data: buildData({ items: [buildItem()], trips: [buildTrip({ name: LONG_NAME })] }),
  });
  await press(page, LONG_NAME);
  await press(page, 'Pack for me');
  await captureScreen(page, 'trips-too-few-items');
  await press(page, 'Checklist', 'radio');
  await captureScreen(page, 'trips-checklist-empty');
});

test('write failure', async ({ page }) => {
  await openTrips(page, 'disk-full');
  await press(page, 'Add trip');
  await page.getByLabel('Name', { exact: true }).fill('Copenhagen');
  await press(page, 'Save');
  await captureScreen(page, 'trips-write-failure');
});
