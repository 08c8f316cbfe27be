import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { createTheme } from '../../../test/factories';
import { pressButton, renderApp } from '../../../test/renderApp';

const customTheme = createTheme();

async function openNeon(options = {}) {
  const app = await renderApp(options);
  await pressButton(/^Neon/);
  return app;
}

async function openActiveCustomTheme() {
  const app = await renderApp({
    themes: [customTheme],
    settings: { activeThemeId: customTheme.id },
  });
  await pressButton(/^Peach Fizz/);
  return app;
}

async function pressKeys(...keyIds) {
  for (const keyId of keyIds) {
    await fireEvent.press(screen.getByTestId(`key-${keyId}`));
  }
}

async function pressDialogButton(name) {
  await fireEvent.press(within(screen.getByTestId('dialog')).getByRole('button', { name }));
}

describe('Apply', () => {
  it('stores the active theme', async () => {
    const { storage } = await openNeon();

    await pressButton('Apply');

    expect(storage.parseDocument('settings').settings.activeThemeId).toBe('neon');
  });

  it('becomes "Applied"', async () => {
    await openNeon();

    await pressButton('Apply');

    expect(await screen.findByText('Applied')).toBeOnTheScreen();
  });

  it('withdraws the save error on a retry', async () => {
    const { storage } = await openNeon();
    storage.failNextWrite();
    await pressButton('Apply');

    await pressButton('Apply');

    expect(screen.queryByText("Couldn't save, try again")).toBeNull();
  });

  it('names a full disk under the save error', async () => {
    const { storage } = await openNeon();
    storage.failNextWrite({ code: 'disk_full' });

    await pressButton('Apply');

    expect(await screen.findByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByText(/out of space/)).toBeOnTheScreen();
  });
});

describe('the preview keyboard', () => {
  it.each([
    ['letters and spaces', ['h', 'i', 'space', 'u'], 'hi u'],
    ['one capital after shift', ['shift', 'a', 'b'], 'Ab'],
    ['capitals after a double tap on shift', ['shift', 'shift', 'a', 'b'], 'AB'],
    ['from the number and symbol layers', ['numbers', '1', 'symbols', '#', 'letters', 'a'], '1#a'],
    ['and deletes', ['a', 'b', 'delete'], 'a'],
  ])('types %s', async (_description, keyIds, expectedText) => {
    await openNeon();

    await pressKeys(...keyIds);

    expect(screen.getByTestId('test-field')).toHaveTextContent(expectedText);
  });

  it('turns shift off on a slow second tap', async () => {
    await openNeon();
    await pressKeys('shift');
    await act(() => jest.advanceTimersByTime(301));

    await pressKeys('shift', 'a');

    expect(screen.getByTestId('test-field')).toHaveTextContent('a');
  });

  it('acceptance check 7: inserts a flag from the Flags grid', async () => {
    await openNeon();
    await pressKeys('emoji', 'flags');

    await pressButton('flag: Andorra');

    expect(screen.getByTestId('test-field')).toHaveTextContent('🇦🇩');
  });

  it('deletes a flag as one character', async () => {
    await openNeon();
    await pressKeys('a', 'emoji', 'flags');
    await pressButton('flag: Andorra');

    await pressKeys('delete');

    expect(screen.getByTestId('test-field')).toHaveTextContent('a');
  });

  it('follows the stored layout and number row', async () => {
    await openNeon({ settings: { layoutId: 'azerty', numberRowEnabled: true } });

    const keyIds = screen.getAllByTestId(/^key-/).map(key => key.props.testID.slice('key-'.length));

    expect(keyIds.slice(0, 16).join('')).toBe('1234567890azerty');
  });

  it('asks for the medium weight, which selects Inter-Medium among the Inter faces on iOS', async () => {
    await renderApp();
    await pressButton(/^Minimal/);

    const labels = screen
      .getByTestId('keyboard-keys', { includeHiddenElements: true })
      .queryAll(node => node.props.font?.fontFamily === 'Inter-Medium');

    expect(new Set(labels.map(label => label.props.font.fontWeight))).toEqual(new Set(['500']));
  });

  it('keeps its padding and keys outside the gradient, which iOS would inset', async () => {
    const LinearGradient = jest.fn(() => null);

    await openNeon({ services: { LinearGradient } });

    expect(LinearGradient.mock.lastCall[0]).toEqual({
      colors: expect.any(Array),
      style: StyleSheet.absoluteFill,
    });
  });

  it('writes nothing to storage', async () => {
    const { storage } = await openNeon();

    await pressKeys('h', 'i');

    expect(storage.writtenKeys).toEqual([]);
  });
});

it('keeps a whole line of the test field visible at the 200% font scale that Jest reports', async () => {
  await openNeon();

  const scrollView = screen.getByTestId('test-field').parent.parent;

  expect(scrollView).toHaveStyle({ minHeight: 52 });
});

describe('a built-in theme', () => {
  it('has no Edit or Share, and only the delete key', async () => {
    await openNeon();

    const buttons = screen.getAllByRole('button', { name: /^(Edit|Share|Delete)$/ });

    expect(buttons).toEqual([screen.getByTestId('key-delete')]);
  });
});

describe('a custom theme', () => {
  it('acceptance check 6: Minimal becomes active when the active theme is deleted', async () => {
    await openActiveCustomTheme();
    await pressButton('Delete theme');

    await pressDialogButton('Delete');

    expect(await screen.findByRole('button', { name: 'Minimal, Inter, active' })).toBeOnTheScreen();
  });

  it('is kept when the confirmation is cancelled', async () => {
    const { storage } = await openActiveCustomTheme();
    await pressButton('Delete theme');

    await pressDialogButton('Cancel');

    expect(storage.parseDocument('themes').themes).toEqual([customTheme]);
  });

  it('stays open when the delete fails', async () => {
    const { storage } = await openActiveCustomTheme();
    storage.failNextWrite();
    await pressButton('Delete theme');

    await pressDialogButton('Delete');

    expect(await screen.findByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  });

  it('closes on return from a screen that was opened during its deletion', async () => {
    const { storage } = await openActiveCustomTheme();
    const releaseWrites = storage.holdWrites();
    await pressButton('Delete theme');
    await pressDialogButton('Delete');
    await pressButton('Edit');
    await act(async () => releaseWrites());

    await pressButton('Cancel');

    expect(await screen.findByText('No custom themes yet')).toBeOnTheScreen();
  });

  it('is shared as a message that names it', async () => {
    const { services } = await openActiveCustomTheme();

    await pressButton('Share');

    expect(services.shareText).toHaveBeenCalledWith(expect.stringContaining('Peach Fizz'));
  });
});
