import type { Page } from '@playwright/test';

import { createShareMessage } from '../../src/screens/theme-detail/createShareMessage';
import { createTheme } from '../../test/factories';
import { chooseOption, getField, openNewTheme, pasteIntoImport } from '../support/editor';
import { getButton, openAppWith } from '../support/test';
import type { ScreenState } from './screenState';

const SHARE_MESSAGE = createShareMessage(createTheme());

async function openPeachFizz(page: Page) {
  await openAppWith(page, { themes: [createTheme()] });
  await getButton(page, /^Peach Fizz/).click();
  await getButton(page, 'Edit').click();
  await getButton(page, 'Save').waitFor();
}

/** A tablet has no section control: it lists every section, so it scrolls to `optionName`. */
async function showSection(page: Page, sectionName: string, optionName: string) {
  if (await page.getByRole('radiogroup', { name: 'What to edit' }).isVisible()) {
    await chooseOption(page, sectionName);
  } else {
    await page.getByRole('radio', { name: optionName }).scrollIntoViewIfNeeded();
  }
}

function createEditState(name: string, interact: (page: Page) => Promise<void>): ScreenState {
  return {
    name,
    async open(page) {
      await openPeachFizz(page);
      await interact(page);
    },
  };
}

export const editorStates: ScreenState[] = [
  { name: 'editor-new', open: page => openNewTheme(page) },
  createEditState('editor-colours', page => chooseOption(page, 'Background colour')),
  createEditState('editor-accent', page => chooseOption(page, 'Accent colour')),
  createEditState('editor-wheel', async page => {
    await chooseOption(page, 'Gradient end colour');
    await getButton(page, 'Colour wheel').click();
  }),
  createEditState('editor-keys', page => showSection(page, 'Keys', 'Glow')),
  createEditState('editor-font', page => showSection(page, 'Font', 'Poppins')),
  createEditState('editor-low-contrast', async page => {
    await chooseOption(page, 'Text colour');
    await chooseOption(page, 'Amber');
  }),
  createEditState('editor-invalid-hex', async page => {
    await getField(page, 'Key colour hex').fill('#12');
    await chooseOption(page, 'Text colour');
    await getField(page, 'Text colour hex').fill('#12GG00');
  }),
  createEditState('editor-long-name', page =>
    getField(page, 'Name').fill('Wonderful Warm Watermelon Waves'),
  ),
  createEditState('editor-discard', async page => {
    await chooseOption(page, 'Blush');
    await getButton(page, 'Cancel').click();
  }),
  {
    name: 'editor-save-error',
    async open(page) {
      await openNewTheme(page, {}, 'failWrites=9&failureCode=disk_full');
      await getButton(page, 'Save').click();
      await page.getByText("Couldn't save, try again").waitFor();
    },
  },
  { name: 'import-empty', open: page => pasteIntoImport(page, '') },
  { name: 'import-found', open: page => pasteIntoImport(page, SHARE_MESSAGE) },
  { name: 'import-damaged', open: page => pasteIntoImport(page, SHARE_MESSAGE.slice(0, -5)) },
];
