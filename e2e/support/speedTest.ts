import type { Locator, Page } from '@playwright/test';

import { expect, getButton, openTab } from './test';

/** Starts a test from any tab, and returns its passage. */
export async function startTest(page: Page): Promise<string> {
  await openTab(page, 'Speed test');
  await getButton(page, 'Start').click();
  await expect(page.getByTestId('typing-input')).toBeFocused();
  return readPassage(page);
}

export async function readPassage(page: Page): Promise<string> {
  return (await page.getByTestId('typing-passage').textContent()) ?? '';
}

/** Inserts `text` one word at a time, as glide typing does. */
export async function insertWords(page: Page, text: string): Promise<void> {
  for (const word of text.split(/(?<= )/)) {
    await page.keyboard.insertText(word);
  }
}

/** Drags `row` to the left by `distance`, and keeps the pointer down. */
export async function dragRowLeft(page: Page, row: Locator, distance: number): Promise<void> {
  await row.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await row.boundingBox())!;
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 20 - distance, y + height / 2, { steps: 10 });
}

export async function swipeRowAway(page: Page, row: Locator): Promise<void> {
  await dragRowLeft(page, row, 200);
  await page.mouse.up();
}
