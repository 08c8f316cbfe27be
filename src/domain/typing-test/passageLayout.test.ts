import fc from 'fast-check';

import { PASSAGES } from '../../data/passages';
import { breakLines, findFirstVisibleLineIndex, findLineIndex } from './passageLayout';

it('breaks lines between words', () => {
  expect(breakLines('The boat left before dawn', 12).map(line => line.text)).toEqual([
    'The boat ',
    'left before ',
    'dawn',
  ]);
});

it('fits every line of every passage in 16 or more columns', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...PASSAGES),
      fc.integer({ min: 16, max: 60 }),
      ({ text }, columnCount) =>
        breakLines(text, columnCount).every(line => line.text.length <= columnCount),
    ),
    { seed: 5 },
  );
});

it.each([
  [8, 0],
  [9, 1],
  [13, 1],
])('finds passage index %i on line %i', (passageIndex, expectedIndex) => {
  expect(findLineIndex(breakLines('The boat left', 12), passageIndex)).toBe(expectedIndex);
});

it('gives each word its passage index', () => {
  expect(breakLines('The boat left before', 12)[1].words).toEqual([
    { startIndex: 9, text: 'left ' },
    { startIndex: 14, text: 'before' },
  ]);
});

it.each([
  [0, 5, 0],
  [1, 5, 0],
  [2, 5, 1],
  [2, 2, 2],
])(
  'with the caret on line %i and %i visible lines, starts at line %i',
  (lineIndex, lineCount, expectedIndex) => {
    expect(findFirstVisibleLineIndex(lineIndex, lineCount)).toBe(expectedIndex);
  },
);
