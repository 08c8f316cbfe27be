import fc from 'fast-check';

import { PASSAGES } from '../../data/passages';
import { breakLines, findCaretPosition, findFirstVisibleLineIndex } from './passageLayout';

function joinWords(line) {
  return line.words.map(word => word.text).join('');
}

it('breaks lines between words', () => {
  expect(breakLines('The boat left before dawn', 12).map(joinWords)).toEqual([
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
        breakLines(text, columnCount).every(line => line.length <= columnCount),
    ),
    { seed: 5 },
  );
});

it.each([
  [8, { lineIndex: 0, column: 8, word: { text: 'boat ', column: 4 } }],
  [9, { lineIndex: 1, column: 0, word: { text: 'left', column: 0 } }],
  [13, { lineIndex: 1, column: 4, word: { text: 'left', column: 0 } }],
])('finds the caret at passage index %i', (passageIndex, expectedPosition) => {
  expect(findCaretPosition(breakLines('The boat left', 12), passageIndex)).toEqual(
    expectedPosition,
  );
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
