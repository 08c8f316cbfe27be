import { getPaceSamples, recordPace } from './pace';

/** `edits` holds pairs of elapsedSec and correctChars. */
function getSamples(edits, elapsedSec) {
  const log = edits.reduce((currentLog, edit) => recordPace(currentLog, ...edit), []);
  return getPaceSamples(log, elapsedSec).map(({ endSec, wpm }) => [endSec, wpm]);
}

it('gives each 5 s interval its own WPM', () => {
  expect(
    getSamples(
      [
        [0, 1],
        [4.9, 20],
        [5, 21],
        [9, 45],
      ],
      10,
    ),
  ).toEqual([
    [5, 48],
    [10, 60],
  ]);
});

it('gives 0 WPM to intervals without an edit', () => {
  expect(
    getSamples(
      [
        [0, 10],
        [11, 20],
      ],
      20,
    ),
  ).toEqual([
    [5, 24],
    [10, 0],
    [15, 24],
    [20, 0],
  ]);
});

it('gives 0 WPM to an interval that deletes more than it types', () => {
  expect(
    getSamples(
      [
        [0, 10],
        [6, 4],
      ],
      10,
    ),
  ).toEqual([
    [5, 24],
    [10, 0],
  ]);
});

it('joins a short remainder to the last interval', () => {
  expect(
    getSamples(
      [
        [0, 25],
        [11, 55],
      ],
      11,
    ),
  ).toEqual([
    [5, 60],
    [11, 60],
  ]);
});
