import { expect, type Page } from '@playwright/test';
import path from 'node:path';
import { listAxeFindings, listSmallControls } from './accessibility';
import { variantName } from './variants';

/** Longer than any transition. They run in JavaScript, so Playwright cannot fast-forward them. */
const TRANSITION_TIMEOUT_MS = 450;

/** Runs in the page. A lazy image outside the viewport never loads. */
function areVisibleImagesLoaded(): boolean {
  return [...document.images].every((image) => {
    const { top, left, bottom, right } = image.getBoundingClientRect();
    const isInViewport = bottom > 0 && right > 0 && top < innerHeight && left < innerWidth;
    return image.complete || !isInViewport;
  });
}

/**
 * Writes screenshots/<variant>/<name>.png. A serious or critical axe finding, a control under 44
 * points, or an uncaught error in the page fails the test without stopping it.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
  await page.waitForFunction(areVisibleImagesLoaded);
  await page.screenshot({ path: path.join('screenshots', variantName, `${name}.png`) });
  expect.soft(await listAxeFindings(page), `axe findings in ${name}`).toEqual([]);
  expect.soft(await listSmallControls(page), `small controls in ${name}`).toEqual([]);
  expect.soft((await page.pageErrors()).map(String), `page errors before ${name}`).toEqual([]);
}
