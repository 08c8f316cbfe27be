import { test as baseTest, expect, type Locator, type Page } from '@playwright/test';

import { createDocuments, type StoredContent } from '../../test/factories';

/** Playwright's `test`, which also fails on a page error or a console warning or error. */
export const test = baseTest.extend<{ consoleCheck: void }>({
  consoleCheck: [
    async ({ page }, runTest) => {
      const messages: string[] = [];
      page.on('pageerror', error => messages.push(error.message));
      page.on('console', message => {
        if (['warning', 'error'].includes(message.type())) {
          messages.push(message.text());
        }
      });
      await runTest();
      expect(messages).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };

/** Opens the preview without its phone frame. `query` holds the parameters of dev/README.md. */
export async function openApp(page: Page, query = 'scenario=empty'): Promise<void> {
  await page.goto(`/?frame=none&${query}`);
}

/** Opens the preview with `content` in storage and the keyboard enabled. */
export async function openAppWith(page: Page, content: StoredContent, query = ''): Promise<void> {
  await page.addInitScript(documents => {
    for (const [key, text] of Object.entries(documents)) {
      if (localStorage.getItem(`keyhue:${key}`) === null) {
        localStorage.setItem(`keyhue:${key}`, text);
      }
    }
  }, createDocuments(content));
  await openApp(page, `keyboard=on&${query}`);
}

export function readDocument(page: Page, key: string) {
  return page.evaluate(name => JSON.parse(localStorage.getItem(`keyhue:${name}`) ?? 'null'), key);
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}
