import type { Page } from '@playwright/test';

import { getButton, openApp, openAppWith } from '../support/test';
import { createThemes } from '../../test/factories';
import type { ScreenState } from './screenState';

async function openThemes(page: Page, query: string): Promise<void> {
  await openApp(page, query);
  await getButton(page, 'New theme').waitFor();
}

async function openDetail(page: Page, query: string, cardName: RegExp): Promise<void> {
  await openThemes(page, query);
  await getButton(page, cardName).click();
  await page.getByTestId('key-q').waitFor();
}

async function pressKeys(page: Page, keyIds: string[]): Promise<void> {
  for (const keyId of keyIds) {
    await page.getByTestId(`key-${keyId}`).click();
  }
}

export const themeStates: ScreenState[] = [
  { name: 'themes-empty', open: page => openThemes(page, 'scenario=empty') },
  { name: 'themes-custom', open: page => openThemes(page, 'scenario=sample') },
  { name: 'themes-long-names', open: page => openThemes(page, 'scenario=long-names') },
  { name: 'themes-many', open: page => openThemes(page, 'scenario=many-themes') },
  { name: 'themes-recovered', open: page => openThemes(page, 'scenario=damaged') },
  { name: 'themes-newer-version', open: page => openThemes(page, 'scenario=newer') },
  {
    name: 'themes-no-matches',
    async open(page) {
      await openAppWith(page, { themes: createThemes(12) });
      await page.getByLabel('Search my themes').fill('ocean');
    },
  },
  {
    name: 'themes-read-error',
    async open(page) {
      await openApp(page, 'scenario=sample&failRead=themes');
      await getButton(page, 'Try again').waitFor();
    },
  },
  {
    name: 'detail-typing',
    async open(page) {
      await openDetail(page, 'scenario=empty', /^Neon/);
      await pressKeys(page, ['shift', ...'see', 'space', ...'you', 'space', ...'roo']);
      await page.getByTestId('key-f').hover();
      await page.mouse.down();
    },
  },
  {
    name: 'detail-emoji',
    async open(page) {
      await openDetail(page, 'scenario=empty', /^Sakura/);
      await pressKeys(page, ['emoji', 'food']);
      await getButton(page, 'grapes').click();
    },
  },
  { name: 'detail-custom', open: page => openDetail(page, 'scenario=sample', /^Peach Fizz/) },
  { name: 'detail-long-name', open: page => openDetail(page, 'scenario=long-names', /^WWW/) },
  {
    name: 'detail-delete',
    async open(page) {
      await openDetail(page, 'scenario=long-names', /^Wonderful/);
      await getButton(page, 'Delete theme').click();
    },
  },
  {
    name: 'detail-save-error',
    async open(page) {
      await openDetail(page, 'scenario=empty&failWrites=1&failureCode=disk_full', /^Cyberpunk/);
      await getButton(page, 'Apply').click();
      await page.getByText("Couldn't save, try again").waitFor();
    },
  },
];
