import { screen } from '@testing-library/react-native';

import { createDocuments } from '../test/factories';
import { InMemoryStorage } from '../test/InMemoryStorage';
import { pressButton, renderApp } from '../test/renderApp';

it('offers a retry after a storage read error', async () => {
  const storage = new InMemoryStorage(createDocuments());
  storage.failNextRead('themes');
  await renderApp({ storage });
  expect(await screen.findByText("Couldn't open your data")).toBeOnTheScreen();

  await pressButton('Try again');

  expect(await screen.findByRole('tab', { name: 'Themes' })).toBeSelected();
});
