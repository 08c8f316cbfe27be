import { screen } from '@testing-library/react-native';

import { version } from '../../../package.json';
import { openTab, pressButton, renderApp } from '../../../test/renderApp';

beforeEach(async () => {
  await renderApp();
  await openTab('Settings');
  await pressButton('About Keyhue');
});

it("shows the package's version", async () => {
  expect(await screen.findByText(`Version ${version}`)).toBeOnTheScreen();
});

it("shows a font's licence from its first paragraph to its last", async () => {
  await pressButton('Comfortaa');

  expect(await screen.findByText(/^Copyright 2011 The Comfortaa Project/)).toBeOnTheScreen();
  expect(screen.getByText(/OTHER DEALINGS IN THE FONT SOFTWARE\.$/)).toBeOnTheScreen();
});
