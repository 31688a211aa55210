import type { Page } from '@playwright/test';
import { matchName } from '../../test/matchName';

type Role = Parameters<Page['getByRole']>[0];

/** Clicks the control with this accessible name. */
export async function press(page: Page, name: string | RegExp, role: Role = 'button') {
  await page.getByRole(role, { name: matchName(name) }).click();
}
