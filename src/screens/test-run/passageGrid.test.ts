import { countVisibleLines, createPassageGrid } from './passageGrid';

it.each([
  [330, 1, 21],
  [330, 1.3, 27],
  [260, 2, 27],
  [580, 1, 24],
])('at width %i and font scale %d uses font size %i', (width, fontScale, expectedFontSize) => {
  expect(createPassageGrid(width, fontScale).fontSize).toBe(expectedFontSize);
});

it.each([
  [50, 2],
  [159, 3],
  [600, 5],
])('fits a height of %i with %i whole lines', (height, expectedLineCount) => {
  expect(countVisibleLines(height, createPassageGrid(330, 1))).toBe(expectedLineCount);
});
