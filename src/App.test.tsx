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

it('offers a way back after a render error', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function LinearGradient() {
    if (shouldThrow) {
      throw new Error('Simulated render error');
    }
    return null;
  }
  await renderApp({ services: { LinearGradient } });
  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  shouldThrow = false;

  await pressButton('Back to Themes');

  expect(await screen.findByRole('tab', { name: 'Themes' })).toBeSelected();
});

it('shows no screen before storage is read', async () => {
  const storage = new InMemoryStorage();
  storage.read = () => new Promise(() => {});

  await renderApp({ storage });

  expect(screen.queryByRole('heading')).toBeNull();
});
