import type { Page } from '@playwright/test';

import { insertWords, readPassage, startTest } from './support/speedTest';
import { expect, getButton, openApp, openTab, readDocument, test } from './support/test';

async function openRun(page: Page, query?: string): Promise<string> {
  await page.clock.install();
  await openApp(page, query);
  return startTest(page);
}

const getField = (page: Page) => page.getByTestId('typing-input');

test('acceptance check 9: 250 correct characters in 60 s are 50.0 WPM, 100% and "Quick fingers"', async ({
  page,
}) => {
  const passage = await openRun(page);

  await page.keyboard.type(passage.slice(0, 250));
  await page.clock.fastForward(60_000);

  await expect(page.getByText('50.0', { exact: true })).toBeVisible();
  await expect(page.getByLabel('Accuracy: 100%')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Quick fingers', exact: true })).toBeVisible();
});

test('acceptance check 10: leaving a running test adds no result to History', async ({ page }) => {
  const passage = await openRun(page);
  await page.keyboard.type(passage.slice(0, 20));

  await getButton(page, 'Close').click();
  await page.clock.fastForward(61_000);

  await openTab(page, 'History');
  await expect(getButton(page, 'Take your first test')).toBeVisible();
});

test('finishing the passage ends the test early', async ({ page }) => {
  const passage = await openRun(page);

  await insertWords(page, passage);

  await expect(page.getByRole('heading', { name: 'Result' })).toBeVisible();
  const [result] = (await readDocument(page, 'results')).results;
  expect(result.correctChars).toBe(passage.length);
  expect(result.elapsedSec).toBeLessThan(60);
});

test('a failed save keeps the result and succeeds on retry', async ({ page }) => {
  await openRun(page, 'scenario=empty&failWrites=1');
  await page.keyboard.type('T');
  await page.clock.fastForward(60_000);
  await expect(page.getByText("Couldn't save, try again")).toBeVisible();

  await getButton(page, 'Retry').click();

  await expect.poll(async () => (await readDocument(page, 'results')).results.length).toBe(1);
});

test('Return types a space and keeps the focus', async ({ page }) => {
  await openRun(page);

  await page.keyboard.type('One\ntwo');

  await expect(getField(page)).toHaveValue('One two');
});

test('the caret stays at the end', async ({ page }) => {
  await openRun(page);
  await page.keyboard.type('One');

  await page.keyboard.press('Home');
  await expect(getField(page)).toHaveJSProperty('selectionStart', 3);
  await page.keyboard.type('s');

  await expect(getField(page)).toHaveValue('Ones');
});

test('a paste leaves the field empty', async ({ page }) => {
  const passage = await openRun(page);

  await page.keyboard.insertText(passage.slice(0, 100));

  await expect(page.getByText("Pasting doesn't count")).toBeVisible();
  await expect(getField(page)).toHaveValue('');
});

test('tapping the passage focuses the field again', async ({ page }) => {
  await openRun(page);
  await getField(page).blur();

  await page.getByTestId('typing-passage').tap();

  await expect(getField(page)).toBeFocused();
});

test('Restart shows another passage and keeps the focus', async ({ page }) => {
  const passage = await openRun(page);

  await getButton(page, 'Restart').click();

  await expect(getField(page)).toBeFocused();
  expect(await readPassage(page)).not.toBe(passage);
});

test('the caret stays visible above the keyboard of a small phone', async ({ page }) => {
  const passage = await openRun(page);
  await page.setViewportSize({ width: 320, height: 300 });

  await insertWords(page, passage.slice(0, 300));

  await expect(page.getByTestId('typing-caret')).toBeInViewport({ ratio: 1 });
});
