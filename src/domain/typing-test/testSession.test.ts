import { applyInput, createReport, createSession, updateClock } from './testSession';

const PASSAGE = { id: 'harbour', text: 'The boat left before dawn.' };
const RESULT_IDENTITY = { id: 'result-1', completedAt: '2027-01-05T09:41:00.000Z' };

/** `edits` holds pairs of fieldText and nowMs. */
function runEdits(...edits) {
  return edits.reduce((session, edit) => applyInput(session, ...edit), createSession(PASSAGE, 30));
}

it('starts the clock at the first character', () => {
  expect(runEdits([' ', 100], ['  T', 700], ['  Th', 900]).startedAtMs).toBe(700);
});

it('does not start the clock for a paste', () => {
  expect(runEdits([PASSAGE.text, 100])).toMatchObject({
    startedAtMs: undefined,
    fieldText: '',
    wasPasteRejected: true,
  });
});

it('clears the paste rejection at the next edit', () => {
  expect(runEdits([PASSAGE.text, 100], ['T', 200]).wasPasteRejected).toBe(false);
});

it.each([
  [2999, undefined],
  [3000, 32],
])('at %i ms has the live WPM %p', (nowMs, expectedWpm) => {
  expect(updateClock(runEdits(['The boat', 0]), nowMs).liveWpm).toBe(expectedWpm);
});

it('counts composed text once', () => {
  const session = runEdits(['Teh', 0], ['The ', 100], ['The bot', 200], ['The boat ', 300]);

  const { result } = createReport(updateClock(session, 30_000), RESULT_IDENTITY);

  expect(result).toMatchObject({ correctChars: 9, typedChars: 9 });
});

it('ends a late test at exactly its duration', () => {
  const session = updateClock(runEdits(['T', 500]), 47_250);

  expect(session).toMatchObject({ isFinished: true, elapsedSec: 30 });
});

it('ignores input from the deadline on, even before the clock is updated', () => {
  const session = runEdits(['T', 0], ['Th', 29_999], ['The', 30_000]);

  expect(session).toMatchObject({ isFinished: true, fieldText: 'Th' });
});

it('reports the time used when the passage is finished', () => {
  const session = runEdits(['The boat left ', 1000], [PASSAGE.text, 7500]);

  expect(createReport(updateClock(session, 9000), RESULT_IDENTITY).result).toEqual({
    ...RESULT_IDENTITY,
    durationSec: 30,
    elapsedSec: 6.5,
    wpm: 48,
    accuracy: 100,
    correctChars: 26,
    typedChars: 26,
    passageId: 'harbour',
    feedback: 'Quick fingers',
  });
});

it('has no report when everything typed was deleted', () => {
  const session = updateClock(runEdits(['T', 0], ['', 100]), 30_000);

  expect(createReport(session, RESULT_IDENTITY)).toBeUndefined();
});
