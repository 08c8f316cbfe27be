import { screen } from '@testing-library/react-native';

import { createTheme } from '../../../test/factories';
import { pressButton, renderApp } from '../../../test/renderApp';
import { getStoredThemes, typeText } from '../../../test/themeEditor';
import { pickThemeStyle } from '../../domain/theme/theme';
import { createShareMessage } from '../theme-detail/createShareMessage';

const THEME = createTheme();
const MESSAGE = createShareMessage(THEME);

async function pasteText(text: string) {
  const app = await renderApp({ themes: [THEME] });
  await pressButton(/^Import/);
  await typeText('Message or theme code', text);
  return app;
}

it('saves a shared theme with its look, a new id and an unused name', async () => {
  const { storage } = await pasteText(`Look!\n> ${MESSAGE}`);

  await pressButton('Open in editor');
  await pressButton('Save');

  const newThemes = getStoredThemes(storage).filter(theme => theme.id !== THEME.id);
  expect(newThemes).toMatchObject([{ name: 'Peach Fizz 2', ...pickThemeStyle(THEME) }]);
});

it('returns to Themes, not to Import, from the saved theme', async () => {
  await pasteText(MESSAGE);
  await pressButton('Open in editor');
  await pressButton('Save');

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'New theme' })).toBeOnTheScreen();
});

it('names a theme whose name has only control characters', async () => {
  await pasteText(createShareMessage(createTheme({ name: '\u0007' })));

  await pressButton('Open in editor');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Shared theme');
});

it.each([
  ['text without a code', 'Hello', /^No theme code here/],
  ['a truncated code', MESSAGE.slice(0, -3), /^This code is damaged/],
  ['text over the limit', 'a'.repeat(10_001), /^That text is over 10,000 characters/],
])('names the cause for %s', async (_description, text, expectedError) => {
  await pasteText(text);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

it('empties the field for a different theme', async () => {
  await pasteText(MESSAGE);

  await pressButton('Paste a different one');

  expect(screen.getByLabelText('Message or theme code')).toHaveDisplayValue('');
});
