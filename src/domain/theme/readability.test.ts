import fc from 'fast-check';

import { colorArbitrary } from '../../../test/themeStyleArbitrary';
import { getContrastRatio } from './color';
import { findReadableTextColor, measureReadability } from './readability';

it.each([
  ['#959595', { level: 'low', ratio: 2.9 }],
  ['#949494', { level: 'medium', ratio: 3 }],
  ['#777777', { level: 'medium', ratio: 4.4 }],
  ['#767676', { level: 'high', ratio: 4.5 }],
])('measures %s on white', (keyTextColor, expected) => {
  expect(measureReadability({ keyColor: '#FFFFFF', keyTextColor })).toEqual(expected);
});

it('fixes light grey on white with the lightest readable grey', () => {
  expect(findReadableTextColor({ keyColor: '#FFFFFF', keyTextColor: '#DDDDDD' })).toBe('#767676');
});

it('fixes any pair of colours to at least 4.5:1', () => {
  fc.assert(
    fc.property(colorArbitrary, colorArbitrary, (keyColor, keyTextColor) => {
      const fixedColor = findReadableTextColor({ keyColor, keyTextColor });

      expect(getContrastRatio(fixedColor, keyColor)).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 4, numRuns: 500 },
  );
});
