import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createTheme, createThemes } from '../../../test/factories';
import { pressButton, renderApp } from '../../../test/renderApp';
import {
  chooseOption,
  getStoredThemes,
  openNewTheme,
  openStoredTheme,
  typeText,
} from '../../../test/themeEditor';
import { findBuiltInTheme } from '../../data/builtInThemes';
import { pickThemeStyle } from '../../domain/theme/theme';

const HEX_ERROR = 'Type six of 0–9 or A–F, like #FFC59E';

describe('Save', () => {
  it('acceptance check 4: "#12GG00" is flagged and nothing is saved', async () => {
    const { storage } = await openNewTheme();
    await typeText('Key colour hex', '#12GG00');

    await pressButton('Save');

    expect(screen.getByText(HEX_ERROR)).toBeOnTheScreen();
    expect(getStoredThemes(storage)).toEqual([]);
  });

  it('acceptance check 5: a 26th theme saves and appears in "My themes"', async () => {
    const { storage } = await openNewTheme({ themes: createThemes(25) });
    await typeText('Name', 'Number 26');

    await pressButton('Save');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /^Number 26/ })).toBeOnTheScreen();
    expect(getStoredThemes(storage)).toHaveLength(26);
  });

  it('stores every edited field', async () => {
    const { storage } = await openNewTheme();
    await typeText('Name', '  Dusk ');
    await typeText('Key colour hex', ' fff4ea ');
    await chooseOption('Text colour');
    await chooseOption('Wine');
    await chooseOption('Keys');
    await chooseOption('Glow');
    await chooseOption('Font');
    await chooseOption('Lora');

    await pressButton('Save');

    expect(getStoredThemes(storage)).toMatchObject([
      {
        name: 'Dusk',
        keyColor: '#FFF4EA',
        keyTextColor: '#7A2248',
        accentColor: '#7A2248',
        keyStyle: 'glow',
        fontFamily: 'Lora-SemiBold',
      },
    ]);
  });

  it('says that Apply puts an inactive theme on the keyboard', async () => {
    await openNewTheme();

    await pressButton('Save');

    expect(await screen.findByText('Tap Apply to put it on your keyboard.')).toBeOnTheScreen();
  });

  it('reveals an invalid field in a hidden section', async () => {
    await openNewTheme();
    await chooseOption('Accent colour');
    await typeText('Accent colour hex', '#12');
    await chooseOption('Key colour');
    await chooseOption('Font');

    await pressButton('Save');

    expect(screen.getByLabelText('Accent colour hex')).toHaveDisplayValue('#12');
    expect(screen.getByText(HEX_ERROR)).toBeOnTheScreen();
  });

  it('writes once for a double tap', async () => {
    const { storage } = await openNewTheme();
    const { onClick } = screen.getByRole('button', { name: 'Save' }).props;

    await act(async () => {
      onClick({ nativeEvent: {} });
      onClick({ nativeEvent: {} });
    });

    expect(storage.writtenKeys.filter(key => key === 'themes')).toHaveLength(1);
  });

  it('shows a failed write and keeps the fields', async () => {
    const { storage } = await openNewTheme();
    await typeText('Name', 'Dusk');
    storage.failNextWrite();

    await pressButton('Save');

    expect(await screen.findByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dusk');
  });

  it('succeeds when retried after a failed write', async () => {
    const { storage } = await openNewTheme();
    storage.failNextWrite();
    await pressButton('Save');

    await pressButton('Save');

    expect(getStoredThemes(storage)).toMatchObject([{ name: 'My theme' }]);
  });

  it('replaces an edited theme and keeps its id and creation time', async () => {
    const { id, createdAt } = createTheme();
    const { storage } = await openStoredTheme();
    await chooseOption('Mint');

    await pressButton('Save');

    expect(getStoredThemes(storage)).toMatchObject([{ id, createdAt, keyColor: '#C4F1DC' }]);
  });

  it('gives the keyboards an edit of the active theme', async () => {
    const { storage } = await openStoredTheme({ settings: { activeThemeId: createTheme().id } });
    await chooseOption('Mint');

    await pressButton('Save');

    const { keyPaints } = storage.parseDocument('settings').customAppearance;
    expect(keyPaints.character.idle.fillColor).toBe('#C4F1DC');
  });
});

describe('the name', () => {
  it('is numbered when the default is taken', async () => {
    await openNewTheme({ themes: [createTheme({ name: 'my theme' })] });

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('My theme 2');
  });

  it.each([
    ['PEACH FIZZ', 'Name already used'],
    ['  ', 'Give your theme a name'],
    ['a'.repeat(31), 'Use 30 characters or fewer'],
  ])('%j blocks Save with "%s"', async (name, expectedError) => {
    const { storage } = await openNewTheme({ themes: [createTheme()] });
    await fireEvent(screen.getByLabelText('Name'), 'focus');
    await typeText('Name', name);

    await pressButton('Save');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(getStoredThemes(storage)).toHaveLength(1);
  });
});

it('saves a duplicate as "<name> copy" with the whole look', async () => {
  const { storage } = await renderApp();
  await pressButton(/^Neon/);
  await pressButton('Duplicate & edit');

  await pressButton('Save');

  expect(getStoredThemes(storage)).toMatchObject([
    { name: 'Neon copy', builtIn: false, ...pickThemeStyle(findBuiltInTheme('neon')) },
  ]);
});

describe('Cancel', () => {
  it('leaves at once without changes', async () => {
    await openNewTheme();

    await pressButton('Cancel');

    expect(await screen.findByRole('button', { name: 'New theme' })).toBeOnTheScreen();
  });

  it('keeps the changes after "Keep editing"', async () => {
    await openNewTheme();
    await typeText('Name', 'Dusk');
    await pressButton('Cancel');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dusk');
  });

  it('leaves without saving after "Discard"', async () => {
    const { storage } = await openNewTheme();
    await chooseOption('Peach');
    await pressButton('Cancel');

    await pressButton('Discard');

    expect(await screen.findByRole('button', { name: 'New theme' })).toBeOnTheScreen();
    expect(getStoredThemes(storage)).toEqual([]);
  });

  it('does not leave while a write is pending', async () => {
    const { storage } = await openNewTheme();
    jest.spyOn(storage, 'write').mockReturnValue(new Promise(() => {}));
    await pressButton('Save');

    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });
});

it('asks before Android back discards changes', async () => {
  const listenerSpy = jest.spyOn(BackHandler, 'addEventListener');
  await openNewTheme();
  await chooseOption('Peach');
  const [, handleBackPress] = listenerSpy.mock.calls.at(-1);

  await act(async () => handleBackPress());

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
