import { fireEvent, screen } from '@testing-library/react-native';

import { createDocuments, createResult } from '../../../test/factories';
import { InMemoryStorage } from '../../../test/InMemoryStorage';
import { openTab, pressButton, renderApp } from '../../../test/renderApp';
import { advanceTime, finishTest, startTest } from '../../../test/typingTest';

const GUARD_DURATION_MS = 1000;

async function openStartView(options?) {
  const app = await renderApp(options);
  await openTab('Speed test');
  return app;
}

async function chooseDuration(name) {
  await fireEvent.press(screen.getByRole('radio', { name }));
}

describe('start view', () => {
  it('explains the test the first time', async () => {
    await openStartView();

    expect(await screen.findByText('How it works')).toBeOnTheScreen();
  });

  it('runs the remembered duration', async () => {
    await openStartView({ settings: { lastTestDurationSec: 120 } });

    await pressButton('Start');

    expect(screen.getByRole('timer')).toHaveTextContent('2:00');
  });

  it('stores the chosen duration', async () => {
    const { storage } = await openStartView();

    await chooseDuration('30 s');

    expect(storage.parseDocument('settings').settings.lastTestDurationSec).toBe(30);
  });

  it('keeps a chosen duration that could not be saved', async () => {
    const { storage } = await openStartView();
    storage.failNextWrite();

    await chooseDuration('30 s');

    expect(await screen.findByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '30 s' })).toBeChecked();
  });

  it('shows the best of the chosen duration', async () => {
    await openStartView({
      results: [
        createResult({ id: 'a', wpm: 70 }),
        createResult({ id: 'b', wpm: 44, durationSec: 30 }),
      ],
    });

    await chooseDuration('30 s');

    expect(screen.getByText('Your best at 30 s: 44.0 WPM')).toBeOnTheScreen();
  });

  it('lists the last three results', async () => {
    const results = [1, 2, 3, 4].map(day =>
      createResult({ id: `day-${day}`, wpm: day, completedAt: `2027-01-0${day}T09:00:00.000Z` }),
    );

    await openStartView({ results });

    const rows = await screen.findAllByLabelText(/^\d\.0 WPM/);
    expect(rows.map(row => row.props['aria-label'].slice(0, 3))).toEqual(['4.0', '3.0', '2.0']);
  });

  it('offers a retry when results cannot be read', async () => {
    const storage = new InMemoryStorage(createDocuments({ results: [createResult()] }));
    storage.failNextRead('results');
    await openStartView({ storage });

    await pressButton('Try again');

    expect(await screen.findByText('Last test')).toBeOnTheScreen();
  });
});

describe('result view', () => {
  async function openResultView(options?) {
    const app = await renderApp(options);
    await startTest();
    await finishTest(50);
    return app;
  }

  async function openUnsavedResult() {
    const { storage } = await renderApp();
    await startTest();
    storage.failNextWrite({ code: 'disk_full' });
    await finishTest(50);
    await advanceTime(GUARD_DURATION_MS);
    return { storage };
  }

  it('stores the result without its light-hearted sentence', async () => {
    const { storage } = await openResultView();

    expect(screen.getByText('You took the scenic route.')).toBeOnTheScreen();
    expect(storage.parseDocument('results').results).toEqual([
      {
        id: expect.any(String),
        completedAt: expect.any(String),
        passageId: expect.any(String),
        durationSec: 60,
        elapsedSec: 60,
        wpm: 10,
        accuracy: 100,
        correctChars: 50,
        typedChars: 50,
        feedback: 'Warming up',
      },
    ]);
  });

  it('celebrates a personal best', async () => {
    await openResultView({ results: [createResult({ wpm: 9.9 })] });

    expect(screen.getByText('New personal best')).toBeOnTheScreen();
  });

  it('does not celebrate a first result', async () => {
    await openResultView();

    expect(screen.queryByText('New personal best')).toBeNull();
  });

  it('ignores taps that arrive at the deadline', async () => {
    await openResultView();

    await pressButton('Try again');
    await openTab('Settings');

    expect(screen.getByRole('heading', { name: 'Result' })).toBeOnTheScreen();
  });

  it('starts another test with Try again', async () => {
    await openResultView();
    await advanceTime(GUARD_DURATION_MS);

    await pressButton('Try again');

    expect(screen.getByRole('timer')).toHaveTextContent('1:00');
  });

  it('opens History with the new result', async () => {
    await openResultView();
    await advanceTime(GUARD_DURATION_MS);

    await pressButton('History');

    expect(await screen.findByTestId('history-row')).toHaveTextContent(/10\.0 WPM/);
  });

  it('returns to the start view with Done', async () => {
    await openResultView();
    await advanceTime(GUARD_DURATION_MS);

    await pressButton('Done');

    expect(await screen.findByText('Last test')).toBeOnTheScreen();
  });

  it('returns to the start view after a visit to another tab', async () => {
    await openResultView();
    await advanceTime(GUARD_DURATION_MS);

    await openTab('History');
    await openTab('Speed test');

    expect(await screen.findByText('Last test')).toBeOnTheScreen();
  });

  it('keeps the result and names the cause when saving fails', async () => {
    await openUnsavedResult();

    expect(screen.getByText('10.0')).toBeOnTheScreen();
    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByText(/out of space/)).toBeOnTheScreen();
  });

  it('cannot be closed before its save succeeds or fails', async () => {
    const { storage } = await renderApp();
    await startTest();
    storage.holdWrites();
    await finishTest(50);

    await advanceTime(GUARD_DURATION_MS);

    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  it('saves the result on retry', async () => {
    const { storage } = await openUnsavedResult();

    await pressButton('Retry');

    expect(storage.parseDocument('results').results).toHaveLength(1);
    expect(screen.queryByText("Couldn't save, try again")).toBeNull();
  });

  it('keeps an unsaved result after a visit to another tab', async () => {
    await openUnsavedResult();

    await openTab('History');
    await openTab('Speed test');

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});
