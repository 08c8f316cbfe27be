import fc from 'fast-check';

import { createResult } from '../../../test/factories';
import {
  AXIS_INTERVAL_COUNT,
  createWpmAxis,
  findNearestPointIndex,
  selectResultPoints,
} from './chartData';

function selectPoints(newestFirstWpms) {
  const results = newestFirstWpms.map(wpm => createResult({ wpm }));
  return selectResultPoints(results).map(({ x, wpm }) => [x, wpm]);
}

describe('selectResultPoints', () => {
  it('plots a short history in full, oldest first', () => {
    expect(selectPoints([52, 48])).toEqual([
      [0, 48],
      [1, 52],
    ]);
  });

  it('has no point without results', () => {
    expect(selectPoints([])).toEqual([]);
  });

  it.each([61, 5000])('reduces %i results to 60 evenly spaced points', resultCount => {
    const wpms = Array.from({ length: resultCount }, (_, index) => 40 + (index % 17));

    expect(selectPoints(wpms).map(([x]) => x)).toEqual([...Array(60).keys()]);
  });

  it('follows the trend of a long history', () => {
    const wpms = Array.from({ length: 180 }, (_, index) => 200 - index);

    expect(selectPoints(wpms).slice(0, 3)).toEqual([
      [0, 22],
      [1, 25],
      [2, 28],
    ]);
  });

  it('has no spike for single outliers among 5,000 results', () => {
    const wpms = Object.assign(new Array(5000).fill(50), { 0: 90, 2999: 10, 4999: 5 });

    expect(selectPoints(wpms).map(([, wpm]) => wpm)).toEqual(new Array(60).fill(50));
  });
});

describe('createWpmAxis', () => {
  it.each([
    [[37, 54.2], { minWpm: 30, stepWpm: 10 }],
    [[50, 50], { minWpm: 40, stepWpm: 5 }],
    [[0], { minWpm: 0, stepWpm: 5 }],
  ])('chooses round values for %j', (wpms, expectedAxis) => {
    expect(createWpmAxis(wpms)).toEqual(expectedAxis);
  });

  it('contains every value', () => {
    const wpmArbitrary = fc.nat(3000).map(tenths => tenths / 10);
    fc.assert(
      fc.property(fc.array(wpmArbitrary, { minLength: 1 }), wpms => {
        const { minWpm, stepWpm } = createWpmAxis(wpms);
        return wpms.every(wpm => wpm >= minWpm && wpm <= minWpm + AXIS_INTERVAL_COUNT * stepWpm);
      }),
      { seed: 5 },
    );
  });
});

it.each([
  [-0.1, 0],
  [0.2, 1],
  [0.6, 2],
  [1.1, 2],
])('finds the point nearest to fraction %d at index %i', (fraction, expectedIndex) => {
  expect(findNearestPointIndex([{ x: 0 }, { x: 1 }, { x: 10 }], fraction)).toBe(expectedIndex);
});
