import fc from 'fast-check';

import { themeStyleArbitrary } from '../../../test/themeStyleArbitrary';
import { MINIMAL_THEME } from '../../data/builtInThemes';
import { deriveAccent } from './automaticAccent';
import { getContrastRatio } from './color';

it("gives neutral colours Minimal's blue", () => {
  expect(deriveAccent(MINIMAL_THEME)).toBe('#2563EB');
});

it('uses a colourful text colour as it is', () => {
  expect(deriveAccent({ ...MINIMAL_THEME, keyTextColor: '#7A2248' })).toBe('#7A2248');
});

it("deepens the background's hue when the text is neutral", () => {
  expect(deriveAccent({ ...MINIMAL_THEME, backgroundColor: '#FFD9E6' })).toBe('#EE2B6F');
});

it('stands out from any key colour and background', () => {
  fc.assert(
    fc.property(themeStyleArbitrary, style => {
      const accentColor = deriveAccent(style);
      const bottomColor = style.backgroundEndColor ?? style.backgroundColor;

      expect(getContrastRatio(accentColor, style.keyColor)).toBeGreaterThanOrEqual(2);
      expect(getContrastRatio(accentColor, bottomColor)).toBeGreaterThanOrEqual(1.5);
    }),
    { seed: 4, numRuns: 1000 },
  );
});
