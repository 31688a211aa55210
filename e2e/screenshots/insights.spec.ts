import { test } from '@playwright/test';
import type { AppData } from '../../src/domain/appData';
import { buildSampleData, captureScreen, openPreview } from '../harness';
import { press, scrollToHeading } from '../harness/actions';

function buildSparseData(): AppData {
  const data = buildSampleData();
  const items = data.items
    .slice(0, 3)
    .map((item) => ({ ...item, price: null, brand: null, purchaseDate: null }));
  return { ...data, items, outfits: [], trips: [], pairingRules: [], wears: [] };
}

test('insights with no clothes', async ({ page }) => {
  await openPreview(page);
  await press(page, 'Insights');
  await captureScreen(page, 'insights-empty');
});

test('insights with little data', async ({ page }) => {
  await openPreview(page, { data: buildSparseData() });
  await press(page, 'Insights');
  await captureScreen(page, 'insights-sparse');
  await scrollToHeading(page, 'Most worn');
  await captureScreen(page, 'insights-sparse-rankings');
  await scrollToHeading(page, 'Sales');
  await captureScreen(page, 'insights-sparse-money');
});

test('insights', async ({ page }) => {
  await openPreview(page, 'sample');
  await press(page, 'Insights');
  await captureScreen(page, 'insights-overview');
  await press(page, 'Colour', 'radio');
  for (const heading of ['What you own', 'Cost per wear', 'Waiting to be worn', 'Spending']) {
    await scrollToHeading(page, heading);
    await captureScreen(page, `insights-${heading.toLowerCase().replaceAll(' ', '-')}`);
  }
  await press(page, '30 days', 'radio');
  await scrollToHeading(page, 'Wears');
  await captureScreen(page, 'insights-30-days');
  await press(page, 'Show wears as a list');
  await captureScreen(page, 'insights-list');
});

test('insights over ten years', async ({ page }) => {
  await openPreview(page, 'large');
  await press(page, 'Insights');
  await press(page, 'All time', 'radio');
  await captureScreen(page, 'insights-large');
});
