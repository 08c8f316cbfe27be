import type { Page } from '@playwright/test';

import { createResult, createTheme } from '../../test/factories';
import {
  BACKUP_FIXTURE_PATH,
  createJsonFile,
  openSettings,
  restoreFile,
} from '../support/settings';
import { getButton, openApp, openAppWith, openTab } from '../support/test';
import type { ScreenState } from './screenState';

async function openSetup(page: Page, query: string, expectedText: string): Promise<void> {
  await openApp(page, query);
  await page.getByText(expectedText).waitFor();
}

async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page.getByRole('heading', { name, exact: true }).evaluate(heading => {
    heading.style.scrollMarginTop = '12px';
    heading.scrollIntoView();
  });
}

async function openAbout(page: Page): Promise<void> {
  await openSettings(page);
  await getButton(page, 'About Keyhue').click();
  await page.getByText(/^Version/).waitFor();
}

export const settingsStates: ScreenState[] = [
  { name: 'setup-ios', open: page => openSetup(page, '', 'Three steps') },
  { name: 'setup-ios-enabled', open: page => openSetup(page, 'keyboard=on', 'Keyhue is on') },
  { name: 'setup-android', open: page => openSetup(page, 'platform=android', 'Two steps') },
  {
    name: 'setup-android-enabled',
    open: page => openSetup(page, 'platform=android&keyboard=unselected', 'Keyhue is on'),
  },
  {
    name: 'setup-android-complete',
    open: page => openSetup(page, 'platform=android&keyboard=on', "You're all set"),
  },
  {
    name: 'setup-typing',
    async open(page) {
      await openSetup(page, 'keyboard=on', 'Keyhue is on');
      await page.getByRole('textbox', { name: 'Test it here' }).fill('Hello there');
    },
  },
  {
    name: 'setup-above-keyboard',
    async open(page) {
      await openSetup(page, '', 'Three steps');
      await page.getByRole('textbox', { name: 'Test it here' }).click();
      await page.setViewportSize({ width: 320, height: 300 });
    },
  },
  {
    name: 'setup-banner',
    async open(page) {
      await openApp(page, '');
      await getButton(page, 'Done').click();
      await getButton(page, 'Set up').waitFor();
    },
  },
  { name: 'settings-ios', open: page => openSettings(page, 'scenario=empty') },
  {
    name: 'settings-full-access',
    open: page => openSettings(page, 'scenario=sample&fullAccess=on'),
  },
  {
    name: 'settings-android',
    open: page => openSettings(page, 'scenario=sample&platform=android'),
  },
  {
    name: 'settings-keyboard',
    async open(page) {
      await openAppWith(page, {
        settings: {
          activeThemeId: 'neon',
          layoutId: 'azerty',
          numberRowEnabled: true,
          keyboardHeight: 'tall',
        },
      });
      await openTab(page, 'Settings');
      await scrollToHeading(page, 'Keyboard');
    },
  },
  {
    name: 'settings-data',
    async open(page) {
      await openSettings(page, 'scenario=sample&platform=android&keyboard=unselected');
      await scrollToHeading(page, 'Privacy');
    },
  },
  {
    name: 'settings-save-error',
    async open(page) {
      await openSettings(page, 'scenario=empty&failWrites=1&failureCode=disk_full');
      await page.getByRole('switch', { name: 'Key sounds' }).click();
      await page.getByText("Couldn't save, try again").waitFor();
    },
  },
  {
    name: 'settings-layout',
    async open(page) {
      await openSettings(page);
      await getButton(page, /^Layout/).click();
      await page.getByRole('radio', { name: 'Dvorak' }).click();
    },
  },
  {
    name: 'settings-reset',
    async open(page) {
      await openSettings(page);
      await getButton(page, /^Reset custom themes/).click();
      await getButton(page, 'Delete 3 themes').waitFor();
    },
  },
  {
    name: 'settings-restored',
    async open(page) {
      await openAppWith(page, {
        themes: [
          createTheme({ updatedAt: '2027-01-10T09:00:00.000Z' }),
          createTheme({ id: 'other', name: 'Crème brûlée 🍮' }),
        ],
        results: [createResult()],
        settings: { layoutId: 'dvorak' },
      });
      await openTab(page, 'Settings');
      await restoreFile(page, BACKUP_FIXTURE_PATH);
      await page.getByText('Backup restored').waitFor();
    },
  },
  {
    name: 'settings-restore-error',
    async open(page) {
      await openSettings(page, 'scenario=empty');
      await restoreFile(page, createJsonFile('{}'));
      await page.getByText("That file isn't a Keyhue backup").waitFor();
    },
  },
  { name: 'about', open: openAbout },
  {
    name: 'about-fonts',
    async open(page) {
      await openAbout(page);
      await scrollToHeading(page, 'Fonts');
    },
  },
  {
    name: 'about-data-license',
    async open(page) {
      await openAbout(page);
      await getButton(page, /^Unicode and Emojibase/).click();
      await page.getByRole('heading', { name: 'Unicode and Emojibase' }).waitFor();
    },
  },
  {
    name: 'about-license',
    async open(page) {
      await openAbout(page);
      await getButton(page, 'Comfortaa').click();
      await page.getByText('PREAMBLE').waitFor();
    },
  },
];
