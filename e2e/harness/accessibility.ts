import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { MIN_TOUCH_SIZE } from '../../src/theme/tokens';

const BLOCKING_IMPACTS = ['serious', 'critical'];
const CONTROL_SELECTOR = ':is(button, input, textarea, [role]):not([tabindex="-1"])';
const CONTROL_ROLES = ['button', 'radio', 'checkbox', 'tab', 'slider', 'searchbox', null];

/** Returns the serious and critical findings of axe. */
export async function listAxeFindings(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact ?? ''))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html.slice(0, 200)}`),
    );
}

/** Describes each control that is laid out narrower or shorter than `MIN_TOUCH_SIZE`. */
export async function listSmallControls(page: Page): Promise<string[]> {
  const controls = await page.locator(CONTROL_SELECTOR).evaluateAll((elements: HTMLElement[]) =>
    elements
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
      .map(({ role, ariaLabel, textContent, offsetWidth, offsetHeight }) => ({
        role,
        name: ariaLabel ?? textContent,
        width: offsetWidth,
        height: offsetHeight,
      })),
  );
  return controls
    .filter(({ role }) => CONTROL_ROLES.includes(role))
    .filter(({ width, height }) => Math.min(width, height) < MIN_TOUCH_SIZE)
    .map(({ name, width, height }) => `"${name}" is ${width}x${height}`);
}
