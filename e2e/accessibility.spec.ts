import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { SCREEN_STATES } from './states';
import { expect, test } from './support/test';

const MIN_TARGET_SIZE = 44;
const SETTLE_DELAY_MS = 400;

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 200)}`));
}

/** Returns the labels of the controls outside a keyboard that are smaller than a thumb. */
function findSmallTargets(page: Page): Promise<string[]> {
  const roles = ['button', 'radio', 'switch', 'tab', 'slider', 'link'];
  return page
    .locator([...roles.map(role => `[role="${role}"]`), 'input', 'textarea'].join(','))
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(control => !control.closest('[aria-hidden="true"], [data-testid="keyboard"]'))
          .filter(control => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .filter(control => control.checkVisibility({ opacityProperty: true }))
          .map(control => control.ariaLabel ?? control.outerHTML),
      MIN_TARGET_SIZE,
    );
}

for (const state of SCREEN_STATES) {
  test(`${state.name} has no serious accessibility violation`, async ({ page }) => {
    await state.open(page);

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_DELAY_MS);
      expect(await findSeriousViolations(page)).toEqual([]);
    }
  });

  test(`${state.name} has 44-point targets at width 320`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });

    await state.open(page);

    expect(await findSmallTargets(page)).toEqual([]);
  });
}
