import type { Locator, Page } from '@playwright/test';

import type { StoredContent } from '../../test/factories';
import { getButton, openAppWith } from './test';

export async function openNewTheme(page: Page, content: StoredContent = {}, query = '') {
  await openAppWith(page, content, query);
  await getButton(page, 'New theme').click();
  await getButton(page, 'Save').waitFor();
}

export async function pasteIntoImport(page: Page, text: string) {
  await openAppWith(page, {});
  await getButton(page, /^Import/).click();
  await getField(page, 'Message or theme code').fill(text);
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export async function chooseOption(page: Page, name: string) {
  await page.getByRole('radio', { name, exact: true }).click();
}

/** Presses at the first point and moves through the rest. Points are fractions of `target`'s size. */
export async function dragWithoutRelease(target: Locator, ...points: [number, number][]) {
  const { mouse } = target.page();
  await target.hover();
  const { x, y, width, height } = (await target.boundingBox())!;
  for (const [index, [left, top]] of points.entries()) {
    await mouse.move(x + left * width, y + top * height, { steps: index === 0 ? 1 : 6 });
    if (index === 0) {
      await mouse.down();
    }
  }
}
