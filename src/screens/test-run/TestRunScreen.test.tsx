import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter } from 'react-native';

import { openTab, pressButton, renderApp } from '../../../test/renderApp';
import {
  advanceTime,
  finishTest,
  readPassage,
  setFieldText,
  startTest,
  typeText,
} from '../../../test/typingTest';

async function openRun() {
  const { storage } = await renderApp();
  return { storage, passage: await startTest() };
}

async function setAppState(appState) {
  const { calls, results } = AppState.addEventListener.mock;
  const listeners = calls
    .filter(([type], index) => type === 'change' && !results[index].value.remove.mock.calls.length)
    .map(([, listener]) => listener);
  await act(() => listeners.forEach(listener => listener(appState)));
}

const getField = () => screen.getByTestId('typing-input');

it('acceptance check 9: 250 correct characters in 60 s are 50.0 WPM, 100% and "Quick fingers"', async () => {
  await openRun();

  await finishTest(250);

  expect(screen.getByText('50.0')).toBeOnTheScreen();
  expect(screen.getByLabelText('Accuracy: 100%')).toBeOnTheScreen();
  expect(screen.getByText('Quick fingers')).toBeOnTheScreen();
});

it('acceptance check 10: leaving a running test adds no result to History', async () => {
  const { passage } = await openRun();
  await typeText(passage.slice(0, 30));

  await pressButton('Close');
  await advanceTime(61_000);

  await openTab('History');
  expect(await screen.findByText('Take your first test')).toBeOnTheScreen();
});

it('saves nothing when the clock expires during the closing transition', async () => {
  const { storage, passage } = await openRun();
  await typeText(passage.slice(0, 10));
  await advanceTime(59_990);

  await pressButton('Close');
  await advanceTime(2000);

  expect(storage.writtenKeys).not.toContain('results');
});

it('cancels the test when the app goes to the background', async () => {
  const { storage, passage } = await openRun();
  await typeText(passage.slice(0, 10));

  await setAppState('background');

  await advanceTime(61_000);
  expect(storage.writtenKeys).not.toContain('results');
});

it('explains the cancellation when the app returns to the foreground', async () => {
  const { passage } = await openRun();
  await typeText(passage.slice(0, 10));
  await setAppState('background');
  await advanceTime(10_000);

  await setAppState('active');

  expect(screen.getByText('Test cancelled')).toBeOnTheScreen();
});

describe('on Android, where Back hides the keyboard and keeps the focus', () => {
  async function hideKeyboard() {
    await renderApp({ services: { platform: 'android' } });
    await startTest();
    await emitKeyboardEvent('keyboardDidHide');
  }

  async function emitKeyboardEvent(eventName) {
    const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 344 };
    await act(() => DeviceEventEmitter.emit(eventName, { endCoordinates }));
  }

  it('says how to bring the keyboard back', async () => {
    await hideKeyboard();

    expect(screen.getByText('Tap here to type')).toBeOnTheScreen();
  });

  it('removes that notice when the keyboard is back', async () => {
    await hideKeyboard();

    await emitKeyboardEvent('keyboardDidShow');

    expect(screen.queryByText('Tap here to type')).toBeNull();
  });
});

it('keeps running while a system panel makes the app inactive', async () => {
  await openRun();

  await setAppState('inactive');
  await advanceTime(1000);

  expect(getField()).toBeOnTheScreen();
});

it('writes no typed text to storage', async () => {
  const { storage } = await openRun();

  await typeText('zebra quokka');
  await advanceTime(60_000);

  expect(storage.parseDocument('results').results).toHaveLength(1);
  expect([...storage.documents.values()].join()).not.toMatch(/zebra|quokka/);
});

it('saves nothing when the test ends with nothing typed', async () => {
  const { storage } = await openRun();
  await setFieldText('T');
  await setFieldText('');

  await advanceTime(60_000);

  expect(screen.getByText('Nothing typed, so nothing saved')).toBeOnTheScreen();
  expect(storage.writtenKeys).not.toContain('results');
});

it('starts the countdown at the first keystroke', async () => {
  await openRun();
  await advanceTime(10_000);

  await setFieldText('T');
  await advanceTime(2000);

  expect(screen.getByRole('timer')).toHaveTextContent('0:58');
});

it('shows live WPM from the third second', async () => {
  const { passage } = await openRun();
  await typeText(passage.slice(0, 10));
  await advanceTime(2000);
  expect(screen.getByLabelText('WPM: –')).toBeOnTheScreen();

  await advanceTime(1000);

  expect(screen.getByLabelText('WPM: 40')).toBeOnTheScreen();
});

it('shows live accuracy', async () => {
  const { passage } = await openRun();

  await typeText(`${passage.slice(0, 9)}#`);

  expect(screen.getByLabelText('Accuracy: 90%')).toBeOnTheScreen();
});

it('rejects a paste with a message', async () => {
  const { passage } = await openRun();

  await setFieldText(passage.slice(0, 100));

  expect(screen.getByText("Pasting doesn't count")).toBeOnTheScreen();
  expect(getField()).toHaveDisplayValue('');
});

it('types a space for Return', async () => {
  await openRun();
  await setFieldText('The');

  await fireEvent(getField(), 'submitEditing');

  expect(getField().props.value).toBe('The ');
});

it('moves the caret back to the end', async () => {
  await openRun();
  await setFieldText('The');

  await fireEvent(getField(), 'selectionChange', {
    nativeEvent: { selection: { start: 1, end: 1 } },
  });

  expect(getField()).toHaveProp('selection', { start: 3, end: 3 });
});

it('asks for sentence capitals without autocorrect', async () => {
  await openRun();

  expect(getField().props).toMatchObject({ autoCapitalize: 'sentences', autoCorrect: false });
});

it('restarts with an empty field and a stopped clock', async () => {
  await openRun();
  await setFieldText('T');
  await advanceTime(5000);

  await pressButton('Restart');
  await advanceTime(5000);

  expect(getField()).toHaveDisplayValue('');
  expect(screen.getByRole('timer')).toHaveTextContent('1:00');
});

describe('with a random value that would repeat the passage', () => {
  let randomSpy;
  beforeEach(() => {
    randomSpy = jest.spyOn(Math, 'random').mockReturnValue(0.01);
  });
  afterEach(() => randomSpy.mockRestore());

  it('restarts with another passage', async () => {
    const { passage } = await openRun();

    await pressButton('Restart');

    expect(readPassage()).not.toBe(passage);
  });

  it('follows a cancelled test with another passage', async () => {
    const { passage } = await openRun();
    await pressButton('Close');
    await advanceTime(1000);

    expect(await startTest()).not.toBe(passage);
  });
});
