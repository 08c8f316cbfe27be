import { fireEvent, screen, within } from '@testing-library/react-native';

import { createDocuments, createThemes } from '../../../test/factories';
import { InMemoryStorage } from '../../../test/InMemoryStorage';
import { pressButton, renderApp } from '../../../test/renderApp';

function listCustomCardLabels() {
  return screen
    .queryAllByRole('button', { name: /^Theme \d/ })
    .map(card => card.props.accessibilityLabel);
}

it('shows the check badge on the active theme only', async () => {
  await renderApp({ settings: { activeThemeId: 'sakura' } });

  const activeCard = await screen.findByRole('button', { name: 'Sakura, Quicksand, active' });

  expect(screen.getAllByTestId('active-badge')).toEqual([
    within(activeCard).getByTestId('active-badge'),
  ]);
});

it('lists the newest custom theme first', async () => {
  await renderApp({ themes: createThemes(3) });

  expect(listCustomCardLabels()).toEqual([
    'Theme 3, Poppins',
    'Theme 2, Poppins',
    'Theme 1, Poppins',
  ]);
});

it('mounts as many cards for 1,000 themes as for 25', async () => {
  await renderApp({ themes: createThemes(25) });
  const expectedCardCount = listCustomCardLabels().length;
  await screen.unmount();

  await renderApp({ themes: createThemes(1000) });

  expect(listCustomCardLabels()).toHaveLength(expectedCardCount);
});

it('has no search field for 11 themes', async () => {
  await renderApp({ themes: createThemes(11) });

  expect(screen.queryByLabelText('Search my themes')).toBeNull();
});

it('filters 12 themes by name', async () => {
  await renderApp({ themes: createThemes(12) });

  await fireEvent.changeText(screen.getByLabelText('Search my themes'), 'theme 7 ');

  expect(listCustomCardLabels()).toEqual(['Theme 7, Poppins']);
});

it('says when no theme matches the search', async () => {
  await renderApp({ themes: createThemes(12) });

  await fireEvent.changeText(screen.getByLabelText('Search my themes'), 'ocean');

  expect(screen.getByText('None of your themes is called “ocean”.')).toBeOnTheScreen();
});

it('explains recovered data until the notice is acknowledged', async () => {
  await renderApp({
    storage: new InMemoryStorage({ ...createDocuments(), themes: '{"version":1,' }),
  });
  expect(screen.getByText('Some of your themes were damaged')).toBeOnTheScreen();

  await pressButton('OK');

  expect(screen.queryByText('Some of your themes were damaged')).toBeNull();
});

it('stacks the empty state at the 200% font scale that Jest reports', async () => {
  await renderApp();

  const title = await screen.findByText('No custom themes yet');

  expect(title.parent).not.toHaveStyle({ flexDirection: 'row' });
});
