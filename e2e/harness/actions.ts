import type { Locator, Page } from '@playwright/test';
import { matchName } from '../../test/matchName';

type Role = Parameters<Page['getByRole']>[0];

/** Clicks the control with this accessible name. */
export async function press(page: Page, name: string | RegExp, role: Role = 'button') {
  await page.getByRole(role, { name: matchName(name) }).click();
}

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function openOutfitsSegment(page: Page, name: 'Today' | 'Calendar' | 'Trips') {
  await press(page, 'Outfits', 'tab');
  await press(page, name, 'radio');
}

/** Scrolls the heading to the top of its scroll view. */
export async function scrollToHeading(page: Page, name: string) {
  await page.getByRole('heading', { name, exact: true }).evaluate((heading) => {
    heading.style.scrollMarginTop = '28px';
    heading.scrollIntoView();
  });
}
