import { fireEvent, screen } from '@testing-library/react-native';

import { createDocuments, createResult } from '../../../test/factories';
import { InMemoryStorage } from '../../../test/InMemoryStorage';
import { openTab, pressButton, renderApp } from '../../../test/renderApp';
import { advanceTime } from '../../../test/typingTest';

const RESULTS = [
  createResult({ id: 'c', wpm: 60, completedAt: '2027-01-03T09:00:00.000Z' }),
  createResult({ id: 'b', wpm: 45, completedAt: '2027-01-02T09:00:00.000Z', durationSec: 30 }),
  createResult({ id: 'a', wpm: 30, completedAt: '2027-01-01T09:00:00.000Z' }),
];

async function openHistory(options = { results: RESULTS }) {
  const app = await renderApp(options);
  await openTab('History');
  return app;
}

function getRows() {
  return screen.queryAllByTestId('history-row');
}

function getRowWpms() {
  return getRows().map(row => parseFloat(row.props['aria-label']));
}

/** Jest has no layout to drag across, so this sends the event that ends a swipe. */
async function swipeRowAway(rowIndex) {
  await fireEvent(getRows()[rowIndex], 'swipeableOpen', 'left');
}

async function chooseFilter(name) {
  await fireEvent.press(screen.getByRole('radio', { name }));
}

it('acceptance check 11: a swipe leaves 2 of 3 results, and Clear all leaves none', async () => {
  await openHistory();

  await swipeRowAway(1);
  expect(getRowWpms()).toEqual([60, 30]);

  await pressButton('Clear all');
  await pressButton('Delete all');
  expect(getRowWpms()).toEqual([]);
  expect(screen.getByText('Take your first test')).toBeOnTheScreen();
});

it('restores a deleted result to its position with Undo', async () => {
  await openHistory();
  await swipeRowAway(1);

  await pressButton('Undo');

  expect(getRowWpms()).toEqual([60, 45, 30]);
});

it('offers Undo again when restoring fails', async () => {
  const { storage } = await openHistory();
  await swipeRowAway(1);
  storage.failNextWrite();
  await pressButton('Undo');

  await pressButton('Undo');

  expect(getRowWpms()).toEqual([60, 45, 30]);
});

it('names a full disk when restoring fails', async () => {
  const { storage } = await openHistory();
  await swipeRowAway(1);
  storage.failNextWrite({ code: 'disk_full' });

  await pressButton('Undo');

  expect(await screen.findByText(/out of space/)).toBeOnTheScreen();
});

it("does not let the toast's swipe gesture cancel a press on Undo", async () => {
  await openHistory();
  await swipeRowAway(1);

  const { onResponderTerminationRequest } = screen.getByRole('button', { name: 'Undo' }).props;

  expect(onResponderTerminationRequest()).toBe(false);
});

it('withdraws Undo after Clear all', async () => {
  await openHistory();
  await swipeRowAway(1);

  await pressButton('Clear all');
  await pressButton('Delete all');

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

it('deletes a result through its screen-reader action', async () => {
  await openHistory();

  await fireEvent(getRows()[0], 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });

  expect(getRowWpms()).toEqual([45, 30]);
});

it('keeps a result whose deletion cannot be saved', async () => {
  const { storage } = await openHistory();
  storage.failNextWrite();

  await swipeRowAway(0);

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(getRowWpms()).toEqual([60, 45, 30]);
});

it('keeps the results when Clear all cannot be saved', async () => {
  const { storage } = await openHistory();
  storage.failNextWrite();

  await pressButton('Clear all');
  await pressButton('Delete all');

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(getRows()).toHaveLength(3);
});

it('keeps the results when Clear all is cancelled', async () => {
  await openHistory();

  await pressButton('Clear all');
  await pressButton('Cancel');

  expect(getRows()).toHaveLength(3);
});

it('confirms Clear all with the total, whatever the filter', async () => {
  await openHistory();
  await chooseFilter('30 s');

  await pressButton('Clear all');

  expect(screen.getByText('Delete all 3 results?')).toBeOnTheScreen();
});

it.each([
  ['All', ['Best: 60.0', 'Average: 45.0', 'Tests: 3']],
  ['30 s', ['Best: 45.0', 'Average: 45.0', 'Test: 1']],
  ['120 s', ['Best: –', 'Average: –', 'Tests: 0']],
])('summarizes the results of the filter %s', async (filter, expectedLabels) => {
  await openHistory();

  await chooseFilter(filter);

  const stats = screen.getAllByLabelText(/^(Best|Average|Tests?):/);
  expect(stats.map(stat => stat.props['aria-label'])).toEqual(expectedLabels);
});

it('lists only the results of the filter', async () => {
  await openHistory();

  await chooseFilter('60 s');

  expect(getRowWpms()).toEqual([60, 30]);
});

it('opens the speed test from the empty state', async () => {
  await openHistory({ results: [] });

  await pressButton('Take your first test');

  expect(screen.getByRole('tab', { name: 'Speed test' })).toBeSelected();
});

it('offers a retry when results cannot be read', async () => {
  const storage = new InMemoryStorage(createDocuments({ results: RESULTS }));
  storage.failNextRead('results');
  await openHistory({ storage });
  expect(screen.getByText("Couldn't open your results")).toBeOnTheScreen();

  await pressButton('Try again');

  expect(getRows()).toHaveLength(3);
});

it('says that damaged results were recovered', async () => {
  const documents = createDocuments({ results: RESULTS });
  const storage = new InMemoryStorage({ ...documents, results: documents.results.slice(0, -20) });

  await openHistory({ storage });

  expect(screen.getByText('Some of your results were damaged')).toBeOnTheScreen();
});

it.each([1, 2, 5000])(
  'draws the chart of %i equal results with finite coordinates',
  async count => {
    const results = Array.from({ length: count }, (_, index) => createResult({ id: `${index}` }));
    await openHistory({ results });

    await fireEvent(screen.getByTestId('wpm-chart'), 'layout', {
      nativeEvent: { layout: { width: 340 } },
    });
    await advanceTime(100);

    const paths = screen.getByLabelText(/^Chart/).queryAll(node => node.props.d !== undefined);
    expect(paths.map(path => path.props.d).join()).toMatch(/^M[\d\s.,A-MO-Z-]+$/);
  },
);
