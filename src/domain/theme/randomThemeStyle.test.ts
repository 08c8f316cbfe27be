import fc from 'fast-check';

import { getContrastRatio } from './color';
import { createRandomThemeStyle } from './randomThemeStyle';
import { pickThemeStyle } from './theme';

const PARAMETERS = { seed: 4, numRuns: 1000 };

const randomStyleArbitrary = fc
  .infiniteStream(fc.nat(9999))
  .map(integers => createRandomThemeStyle(() => integers.next().value / 10_000));

it('always generates text of at least 4.5:1', () => {
  fc.assert(
    fc.property(randomStyleArbitrary, ({ keyTextColor, keyColor }) => {
      expect(getContrastRatio(keyTextColor, keyColor)).toBeGreaterThanOrEqual(4.5);
    }),
    PARAMETERS,
  );
});

it('always generates a style that the schema accepts unchanged', () => {
  fc.assert(
    fc.property(randomStyleArbitrary, style => {
      expect(pickThemeStyle(style)).toEqual(style);
    }),
    PARAMETERS,
  );
});
