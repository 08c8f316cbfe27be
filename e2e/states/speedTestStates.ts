import type { Page } from '@playwright/test';

import { createResult } from '../../test/factories';
import { dragRowLeft, insertWords, startTest, swipeRowAway } from '../support/speedTest';
import { expect, getButton, openApp, openAppWith, openTab } from '../support/test';
import type { ScreenState } from './screenState';

/** Characters typed in each 5 s of a 60 s test. */
const PACE = [18, 22, 24, 23, 25, 26, 24, 23, 26, 25, 24, 26];

/** Returns `text` with a wrong letter, an extra letter and a missed letter. */
function addSlips(text: string): string {
  return `${text.slice(0, 26)}q${text.slice(27, 36)}z${text.slice(36, 44)}${text.slice(45)}`;
}

async function openRun(page: Page, query = 'scenario=sample'): Promise<string> {
  await page.clock.install();
  await openApp(page, query);
  return startTest(page);
}

async function openRunWithSlips(page: Page): Promise<void> {
  const passage = await openRun(page);
  await insertWords(page, addSlips(passage).slice(0, 58));
  await page.clock.fastForward(14_000);
}

async function openResult(page: Page, query: string, editText = addSlips): Promise<void> {
  const text = editText(await openRun(page, query));
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  let startIndex = 0;
  for (const charCount of PACE) {
    await insertWords(page, text.slice(startIndex, startIndex + charCount));
    startIndex += charCount;
    await page.clock.fastForward(5000);
  }
  await page.clock.resume();
  await expect(getButton(page, 'Try again')).toBeEnabled();
}

async function openHistory(page: Page, query = 'scenario=sample'): Promise<void> {
  await openApp(page, query);
  await openTab(page, 'History');
}

async function openHistoryWith(page: Page, wpms: number[]): Promise<void> {
  const results = wpms.map((wpm, index) => createResult({ id: `result-${index}`, wpm }));
  await openAppWith(page, { results });
  await openTab(page, 'History');
}

function createTabState(name: string, query: string): ScreenState {
  return {
    name,
    async open(page) {
      await openApp(page, query);
      await openTab(page, 'Speed test');
    },
  };
}

export const speedTestStates: ScreenState[] = [
  createTabState('speed-start', 'scenario=sample'),
  createTabState('speed-start-first-time', 'scenario=empty'),
  createTabState('speed-start-read-error', 'scenario=sample&failRead=results'),
  {
    name: 'speed-run-ready',
    async open(page) {
      await openRun(page);
    },
  },
  { name: 'speed-run-typing', open: openRunWithSlips },
  {
    name: 'speed-run-keyboard-open',
    async open(page) {
      // Leaves the height that a keyboard leaves: 300 of 568, or 190 in landscape.
      const { width, height } = page.viewportSize()!;
      await openRunWithSlips(page);
      await page.setViewportSize({ width, height: Math.max(190, height - 268) });
    },
  },
  {
    name: 'speed-run-paste',
    async open(page) {
      await page.keyboard.insertText((await openRun(page)).slice(0, 100));
    },
  },
  {
    name: 'speed-run-unfocused',
    async open(page) {
      await openRunWithSlips(page);
      await page.getByTestId('typing-input').blur();
    },
  },
  { name: 'speed-result-best', open: page => openResult(page, 'scenario=sample') },
  {
    name: 'speed-result-inaccurate',
    open: page =>
      openResult(page, 'scenario=sample', text => text.replace(/[eo]/g, 'x').replace(/a/g, 'z')),
  },
  {
    name: 'speed-result-save-error',
    open: page => openResult(page, 'scenario=empty&failWrites=9&failureCode=disk_full'),
  },
  { name: 'history-results', open: page => openHistory(page) },
  { name: 'history-empty', open: page => openHistory(page, 'scenario=empty') },
  {
    name: 'history-read-error',
    open: page => openHistory(page, 'scenario=sample&failRead=results'),
  },
  { name: 'history-notice', open: page => openHistory(page, 'scenario=damaged') },
  { name: 'history-many-results', open: page => openHistory(page, 'scenario=many-results') },
  { name: 'history-one-result', open: page => openHistoryWith(page, [50]) },
  { name: 'history-two-results', open: page => openHistoryWith(page, [112.4, 8]) },
  { name: 'history-equal-results', open: page => openHistoryWith(page, [50, 50, 50]) },
  {
    name: 'history-no-match',
    async open(page) {
      await openHistoryWith(page, [50]);
      await page.getByRole('radio', { name: '120 s' }).click();
    },
  },
  {
    name: 'history-selected-point',
    async open(page) {
      await openHistory(page);
      await page.getByTestId('wpm-chart').click();
    },
  },
  {
    name: 'history-swipe',
    async open(page) {
      await openHistory(page);
      await dragRowLeft(page, page.getByTestId('history-row').nth(1), 90);
    },
  },
  {
    name: 'history-undo',
    async open(page) {
      await openHistory(page);
      await swipeRowAway(page, page.getByTestId('history-row').nth(1));
      await expect(getButton(page, 'Undo')).toBeVisible();
    },
  },
  {
    name: 'history-clear-all',
    async open(page) {
      await openHistory(page);
      await getButton(page, 'Clear all').click();
    },
  },
];
