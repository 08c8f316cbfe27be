import { fireEvent, screen } from '@testing-library/react-native';

import { createThemes } from '../../../test/factories';
import { createFakeKeyboardStatus } from '../../../test/fakeServices';
import { openTab, pressButton, renderApp } from '../../../test/renderApp';

async function renderSettings(options) {
  const rendered = await renderApp(options);
  await openTab('Settings');
  return rendered;
}

function getSwitch(title) {
  return screen.getByRole('switch', { name: new RegExp(`^${title}`) });
}

describe('full access', () => {
  it('acceptance check 8: sounds are saved without full access, and marked "Needs full access"', async () => {
    const { storage } = await renderSettings();

    await fireEvent.press(getSwitch('Key sounds'));

    expect(screen.getByRole('switch', { name: 'Key sounds, Needs full access' })).toBeChecked();
    expect(storage.parseDocument('settings').settings.soundsEnabled).toBe(true);
  });

  it.each([
    [true, 'Detected', 0],
    [false, 'Not detected', 2],
    [null, 'Not detected', 2],
  ])('shows the status %s as "%s"', async (hasFullAccess, expectedText, expectedMarkCount) => {
    await renderSettings({
      services: { keyboardStatus: createFakeKeyboardStatus({ hasFullAccess }) },
    });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryAllByText('Needs full access')).toHaveLength(expectedMarkCount);
  });

  it('links to system settings', async () => {
    const { services } = await renderSettings();

    await pressButton('Open Settings');

    expect(services.keyboardStatus.openSettings).toHaveBeenCalledTimes(1);
  });

  it('is not mentioned on Android', async () => {
    await renderSettings({ services: { platform: 'android' } });

    expect(screen.queryByText(/full access/i)).toBeNull();
  });
});

describe('preferences', () => {
  it.each([
    ['Haptics', 'hapticsEnabled', true],
    ['Number row', 'numberRowEnabled', true],
    ['Smart key targets', 'adaptiveHitTestingEnabled', false],
    ['Key popups', 'keyPopupsEnabled', false],
    ['Automatic capitals', 'autoCapitalizationEnabled', false],
    ['Quick full stop', 'doubleSpacePeriodEnabled', false],
  ])('saves "%s" as %s', async (title, name, expectedValue) => {
    const { storage } = await renderSettings();

    await fireEvent.press(getSwitch(title));

    expect(storage.parseDocument('settings').settings[name]).toBe(expectedValue);
  });

  it('saves the height', async () => {
    const { storage } = await renderSettings();

    await fireEvent.press(screen.getByRole('radio', { name: 'Tall' }));

    expect(storage.parseDocument('settings').settings.keyboardHeight).toBe('tall');
  });

  it('saves the layout', async () => {
    const { storage } = await renderSettings();
    await pressButton('Layout, QWERTY');

    await fireEvent.press(await screen.findByRole('radio', { name: /^Dvorak/ }));

    expect(storage.parseDocument('settings').settings.layoutId).toBe('dvorak');
  });

  it('says that smart key targets do not apply to AZERTY', async () => {
    await renderSettings({ settings: { layoutId: 'azerty' } });

    expect(screen.getByText('Only on English layouts')).toBeOnTheScreen();
  });

  it('shows a change before its write completes', async () => {
    const { storage } = await renderSettings();
    jest.spyOn(storage, 'write').mockReturnValue(new Promise(() => {}));

    await fireEvent.press(getSwitch('Haptics'));

    expect(getSwitch('Haptics')).toBeChecked();
  });

  it('reverts a switch and reports the error when its write fails', async () => {
    const { storage } = await renderSettings();
    storage.failNextWrite();

    await fireEvent.press(getSwitch('Haptics'));

    expect(await screen.findByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(getSwitch('Haptics')).not.toBeChecked();
  });
});

describe('Reset custom themes', () => {
  async function openResetDialog(settings) {
    const rendered = await renderSettings({ themes: createThemes(3), settings });
    await pressButton(/^Reset custom themes/);
    return rendered;
  }

  it('gives the count', async () => {
    await openResetDialog();

    expect(
      screen.getByText("This deletes your 3 custom themes and can't be undone."),
    ).toBeOnTheScreen();
  });

  it('warns when the active theme is one of them', async () => {
    await openResetDialog({ activeThemeId: 'theme-1' });

    expect(screen.getByText(/Your keyboard goes back to Minimal/)).toBeOnTheScreen();
  });

  it('deletes the themes after confirmation', async () => {
    const { storage } = await openResetDialog();

    await pressButton('Delete 3 themes');

    expect(storage.parseDocument('themes').themes).toEqual([]);
  });

  it('keeps the themes after Cancel', async () => {
    const { storage } = await openResetDialog();

    await pressButton('Cancel');

    expect(storage.parseDocument('themes').themes).toHaveLength(3);
  });

  it('reports a failed write', async () => {
    const { storage } = await openResetDialog();
    storage.failNextWrite();

    await pressButton('Delete 3 themes');

    expect(await screen.findByText("Couldn't save, try again")).toBeOnTheScreen();
  });

  it('is disabled without custom themes', async () => {
    await renderSettings();

    expect(screen.getByRole('button', { name: /^Reset custom themes/ })).toBeDisabled();
  });
});
