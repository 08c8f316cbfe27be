import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createFakeKeyboardStatus } from '../../../test/fakeServices';
import { InMemoryStorage } from '../../../test/InMemoryStorage';
import { openTab, pressButton, renderApp } from '../../../test/renderApp';

async function renderFreshInstall(platform = 'ios', initialStatus = { isEnabled: false }) {
  const keyboardStatus = createFakeKeyboardStatus(initialStatus);
  const storage = new InMemoryStorage();
  await renderApp({ storage, services: { platform, keyboardStatus } });
  await screen.findByRole('button', { name: 'Done' });
  return { storage, keyboardStatus };
}

async function returnToForeground() {
  await act(async () => {
    for (const [eventName, listener] of AppState.addEventListener.mock.calls) {
      if (eventName === 'change') {
        listener('active');
      }
    }
  });
}

function countCompleteSteps() {
  return screen.queryAllByLabelText(/^Step \d, done/).length;
}

beforeEach(() => AppState.addEventListener.mockClear());

it('acceptance check 1: a fresh install shows Setup, then 20 built-in themes and no custom ones', async () => {
  await renderFreshInstall();
  expect(screen.getByText('Welcome to Keyhue')).toBeOnTheScreen();

  await pressButton('Done');

  expect(await screen.findByText('No custom themes yet')).toBeOnTheScreen();
  expect(screen.getByText('Built-in').parent).toHaveTextContent('Built-in20');
});

describe('on iOS', () => {
  it('explains full access', async () => {
    await renderFreshInstall();

    expect(screen.getByText('Full access is optional')).toBeOnTheScreen();
  });

  it('opens system settings', async () => {
    const { keyboardStatus } = await renderFreshInstall();

    await pressButton('Open Settings');

    expect(keyboardStatus.openSettings).toHaveBeenCalledTimes(1);
  });

  it('reports a failure to open system settings', async () => {
    const { keyboardStatus } = await renderFreshInstall();
    keyboardStatus.openSettings.mockRejectedValue(new Error('Simulated failure'));

    await pressButton('Open Settings');

    expect(await screen.findByText("Couldn't open Settings")).toBeOnTheScreen();
  });

  it('completes two steps on return to the foreground with the keyboard enabled', async () => {
    const { keyboardStatus } = await renderFreshInstall();
    expect(countCompleteSteps()).toBe(0);

    keyboardStatus.status.isEnabled = true;
    await returnToForeground();

    expect(countCompleteSteps()).toBe(2);
  });
});

describe('on Android', () => {
  const UNSELECTED = { isEnabled: true, isSelected: false };

  it('explains the system warning instead of full access', async () => {
    await renderFreshInstall('android');

    expect(screen.getByText("About Android's warning")).toBeOnTheScreen();
    expect(screen.queryByText(/full access/i)).toBeNull();
  });

  it('opens the keyboard picker once the keyboard is enabled', async () => {
    const { keyboardStatus } = await renderFreshInstall('android', UNSELECTED);

    await pressButton('Choose keyboard');

    expect(keyboardStatus.showKeyboardPicker).toHaveBeenCalledTimes(1);
  });

  it('offers both actions while the status is unknown', async () => {
    await renderFreshInstall('android', { isEnabled: null });

    expect(screen.getAllByRole('button', { name: /Open Settings|Choose keyboard/ })).toHaveLength(
      2,
    );
  });

  it('detects the selection without a return to the foreground', async () => {
    const { keyboardStatus } = await renderFreshInstall('android', UNSELECTED);

    keyboardStatus.status.isSelected = true;
    await act(() => jest.advanceTimersByTimeAsync(500));

    expect(countCompleteSteps()).toBe(2);
  });

  it('stops polling after Done', async () => {
    const { keyboardStatus } = await renderFreshInstall('android', UNSELECTED);
    await pressButton('Done');
    await act(() => jest.advanceTimersByTimeAsync(1000));
    keyboardStatus.isKeyboardSelected.mockClear();

    await act(() => jest.advanceTimersByTimeAsync(2000));

    expect(keyboardStatus.isKeyboardSelected).not.toHaveBeenCalled();
  });
});

describe('Done', () => {
  it('stores that setup is completed', async () => {
    const { storage } = await renderFreshInstall();

    await pressButton('Done');

    expect(storage.parseDocument('settings').settings.setupCompleted).toBe(true);
  });

  it('never stores the text of the test field', async () => {
    const { storage } = await renderFreshInstall();
    await fireEvent.changeText(screen.getByLabelText('Test it here'), 'private words');

    await pressButton('Done');

    expect([...storage.documents.values()].join()).not.toContain('private words');
  });

  it('opens Themes and reports the error when its write fails', async () => {
    const { storage } = await renderFreshInstall();
    storage.failNextWrite();

    await pressButton('Done');

    expect(await screen.findByRole('tab', { name: 'Themes' })).toBeSelected();
    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  });

  it('returns to Settings when the guide was opened there', async () => {
    await renderApp();
    await openTab('Settings');
    await pressButton('Setup guide');

    await pressButton('Done');

    expect(await screen.findByRole('tab', { name: 'Settings' })).toBeSelected();
  });
});

describe('the banner on Themes', () => {
  it('opens the guide while the keyboard is off', async () => {
    await renderFreshInstall();
    await pressButton('Done');

    await pressButton('Set up');

    expect(await screen.findByText('Welcome to Keyhue')).toBeOnTheScreen();
  });

  it('disappears on return to the foreground with the keyboard enabled', async () => {
    const { keyboardStatus } = await renderFreshInstall();
    await pressButton('Done');
    await screen.findByText('Keyhue is off');

    keyboardStatus.status.isEnabled = true;
    await returnToForeground();

    expect(screen.queryByText('Keyhue is off')).toBeNull();
  });

  it('is absent when the status query fails', async () => {
    const keyboardStatus = createFakeKeyboardStatus();
    keyboardStatus.isKeyboardEnabled.mockRejectedValue(new Error('Simulated failure'));

    await renderApp({ services: { keyboardStatus } });

    await screen.findByText('No custom themes yet');
    expect(screen.queryByText('Keyhue is off')).toBeNull();
  });
});
