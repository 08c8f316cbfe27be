import type { Page } from '@playwright/test';

import { createResult } from '../test/factories';
import { dragRowLeft, swipeRowAway } from './support/speedTest';
import { expect, getButton, openApp, openAppWith, openTab, test } from './support/test';

const SETTLE_DELAY_MS = 1000;

const RESULTS = [60, 45, 30].map((wpm, index) =>
  createResult({ id: `result-${index}`, wpm, completedAt: `2027-01-0${3 - index}T09:00:00.000Z` }),
);

async function openHistory(page: Page, query?: string) {
  await openAppWith(page, { results: RESULTS }, query);
  await openTab(page, 'History');
  return page.getByTestId('history-row');
}

test('acceptance check 11: a swipe leaves 2 of 3 results, and Clear all leaves none', async ({
  page,
}) => {
  const rows = await openHistory(page);

  await swipeRowAway(page, rows.nth(1));
  await expect(rows).toHaveText([/60\.0/, /30\.0/]);

  await getButton(page, 'Clear all').click();
  await getButton(page, 'Delete all').click();
  await expect(rows).toHaveCount(0);
  await expect(getButton(page, 'Take your first test')).toBeVisible();
});

test('Undo restores a swiped result', async ({ page }) => {
  const rows = await openHistory(page);
  await swipeRowAway(page, rows.nth(1));

  await getButton(page, 'Undo').click();

  await expect(rows).toHaveText([/60\.0/, /45\.0/, /30\.0/]);
});

test('a short, slow drag deletes nothing', async ({ page }) => {
  const rows = await openHistory(page);

  await dragRowLeft(page, rows.first(), 40);
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.mouse.up();
  await page.waitForTimeout(SETTLE_DELAY_MS);

  await expect(rows).toHaveCount(3);
});

test('a row slides back when its deletion cannot be saved', async ({ page }) => {
  const rows = await openHistory(page, 'failWrites=1');

  await swipeRowAway(page, rows.first());

  await expect(page.getByText("Couldn't save, try again")).toBeVisible();
  await expect(rows.first()).toBeInViewport({ ratio: 0.99 });
});

test('a tap on a point shows its result', async ({ page }) => {
  await openHistory(page);

  await page.getByTestId('wpm-chart').tap();

  await expect(page.getByTestId('chart-selection')).toContainText('45.0 WPM');
});

test('5,000 results mount fewer than 50 rows', async ({ page }) => {
  await openApp(page, 'scenario=many-results');

  await openTab(page, 'History');
  await expect(page.getByLabel('Tests: 5,000')).toBeVisible();
  await page.waitForTimeout(SETTLE_DELAY_MS);

  expect(await page.getByTestId('history-row').count()).toBeLessThan(50);
});
