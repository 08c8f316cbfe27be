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

  it('reduces 5,000 results to at most 54 points', () => {
    const wpms = Array.from({ length: 5000 }, (_, index) => 40 + (index % 17));

    expect(selectPoints(wpms).length).toBeLessThanOrEqual(54);
  });

  it('keeps the first, last, slowest and fastest of 5,000 results', () => {
    const wpms = Object.assign(new Array(5000).fill(50), { 999: 90, 2999: 10 });

    expect(selectPoints(wpms)).toEqual(
      expect.arrayContaining([
        [0, 50],
        [2000, 10],
        [4000, 90],
        [4999, 50],
      ]),
    );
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
