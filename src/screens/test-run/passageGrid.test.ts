import { chooseFontSize, countVisibleLines, createPassageGrid } from './passageGrid';

it.each([
  [330, 300, 1, 21],
  [330, 300, 1.3, 27],
  [260, 300, 2, 27],
  [580, 300, 1, 24],
  [580, 80, 1, 21],
  [580, 0, 1, 15],
])('in %i by %i at font scale %d uses font size %i', (width, height, fontScale, expectedSize) => {
  expect(chooseFontSize(width, height, fontScale)).toBe(expectedSize);
});

it.each([
  [50, 2],
  [159, 3],
  [600, 5],
])('fits a height of %i with %i whole lines', (height, expectedLineCount) => {
  expect(countVisibleLines(height, createPassageGrid(21))).toBe(expectedLineCount);
});
