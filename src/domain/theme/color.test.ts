import fc from 'fast-check';

import { colorArbitrary } from '../../../test/themeStyleArbitrary';
import { findNearestShade, getContrastRatio, mixColors, pickBlackOrWhite } from './color';

describe('getContrastRatio', () => {
  it('is 21 for black on white', () => {
    expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
  });

  it('does not round a ratio just below 4.5', () => {
    expect(getContrastRatio('#777777', '#FFFFFF')).toBeCloseTo(4.478, 3);
  });
});

describe('mixColors', () => {
  it('interpolates each channel and returns uppercase hex', () => {
    expect(mixColors('#ffffff', '#2563eb', 0.18)).toBe('#D8E3FB');
  });
});

describe('pickBlackOrWhite', () => {
  it.each([
    ['#FFD23F', '#000000'],
    ['#2563EB', '#FFFFFF'],
  ])('on %s picks %s', (backgroundColor, expectedColor) => {
    expect(pickBlackOrWhite(backgroundColor)).toBe(expectedColor);
  });
});

describe('findNearestShade', () => {
  it('keeps a colour that already reaches the ratio', () => {
    expect(findNearestShade('#2563eb', '#FFFFFF', 4.5)).toBe('#2563EB');
  });

  it('darkens no further than the ratio needs', () => {
    expect(findNearestShade('#AAAAAA', '#FFFFFF', 4.5)).toBe('#767676');
  });

  it('lightens a colour on a dark background', () => {
    expect(findNearestShade('#222222', '#000000', 4.5)).toBe('#757575');
  });

  it('returns black or white for an unreachable ratio', () => {
    expect(findNearestShade('#FF0000', '#808080', 10)).toBe('#000000');
  });

  it('reaches 4.5 for any pair of colours', () => {
    fc.assert(
      fc.property(colorArbitrary, colorArbitrary, (color, backgroundColor) => {
        const shade = findNearestShade(color, backgroundColor, 4.5);

        expect(getContrastRatio(shade, backgroundColor)).toBeGreaterThanOrEqual(4.5);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
