import type { Page } from '@playwright/test';
import type { ScenarioName } from '../../dev/scenarios';
import { TODAY } from './environment';
import { buildPhotoFixture, type Fixture } from './fixtures';
import { simulateFontScale } from './simulateFontScale';
import { variant } from './variants';

export type PreviewSource = ScenarioName | Fixture;

let photoFixture: Promise<Fixture> | undefined;

async function serveFixture(page: Page, { data, files = {} }: Fixture): Promise<void> {
  await page.route('**/fixture.json', (route) =>
    route.fulfill({ json: { data, filePaths: Object.keys(files) } }),
  );
  await page.route('**/fixture/**', (route) =>
    route.fulfill({ body: files[route.request().url().split('/fixture/')[1]] }),
  );
}

async function emulateDevice(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.insets });
  if (variant.fontScale !== 1) {
    await page.addInitScript(simulateFontScale, variant.fontScale);
  }
}

/**
 * Loads the preview and waits until the app hides its splash screen. `source` is a scenario or the
 * data itself. Without it, the app starts empty and keeps its data across reloads.
 */
export async function openPreview(page: Page, source?: PreviewSource): Promise<void> {
  const photoDirectory = process.env.PHOTO_DIRECTORY;
  if (source === 'sample' && photoDirectory) {
    photoFixture ??= buildPhotoFixture(photoDirectory);
    return openPreview(page, await photoFixture);
  }
  const query = new URLSearchParams({ today: TODAY, fontScale: String(variant.fontScale) });
  if (typeof source === 'object') {
    await serveFixture(page, source);
    query.set('scenario', 'fixture');
  } else if (source) {
    query.set('scenario', source);
  }
  await emulateDevice(page);
  await page.goto(`?${query}`);
  await waitForLaunch(page);
}

/** Stands for killing and relaunching the app. */
export async function reloadPreview(page: Page): Promise<void> {
  await page.reload();
  await waitForLaunch(page);
}

async function waitForLaunch(page: Page): Promise<void> {
  await page.locator('body[data-launched]').waitFor({ timeout: 60_000 });
}
