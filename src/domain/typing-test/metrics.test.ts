import fc from 'fast-check';

import { calculateAccuracy, calculateConsistency, calculateWpm } from './metrics';

it.each([
  [250, 60, 50],
  [101, 120, 10.1],
  [100, 7, 171.4],
])('scores %i correct characters in %i s as %d WPM', (correctChars, elapsedSec, expectedWpm) => {
  expect(calculateWpm(correctChars, elapsedSec)).toBe(expectedWpm);
});

it('keeps WPM finite', () => {
  fc.assert(
    fc.property(fc.nat(2000), fc.nat(120_000), (correctChars, elapsedMs) =>
      Number.isFinite(calculateWpm(correctChars, elapsedMs / 1000)),
    ),
    { seed: 5, examples: [[1, 0]] },
  );
});

it.each([
  [2, 3, 66.7],
  [0, 0, 0],
])('scores %i of %i characters as %d%', (correctChars, typedChars, expectedAccuracy) => {
  expect(calculateAccuracy(correctChars, typedChars)).toBe(expectedAccuracy);
});

it.each([
  [[50, 50, 50], 100],
  [[40, 60], 80],
  [[120, 0, 0, 0], 0],
  [[0, 0], 0],
])('scores the consistency of %j as %i', (intervalWpms, expectedConsistency) => {
  expect(calculateConsistency(intervalWpms)).toBe(expectedConsistency);
});
