import fc from 'fast-check';

import { themeStyleArbitrary } from '../../../test/themeStyleArbitrary';
import { BUILT_IN_THEMES, MINIMAL_THEME } from '../../data/builtInThemes';
import { getContrastRatio } from './color';
import { resolveAppearance } from './resolveAppearance';

const SINGLE_COLOR_STYLE = {
  ...MINIMAL_THEME,
  keyColor: '#808080',
  keyTextColor: '#808080',
  accentColor: '#808080',
};

function assertForAnyStyle(assertion) {
  fc.assert(fc.property(themeStyleArbitrary, assertion), {
    seed: 1,
    numRuns: 1000,
    examples: [...BUILT_IN_THEMES, SINGLE_COLOR_STYLE].map(style => [style]),
  });
}

describe('resolveAppearance', () => {
  it("keeps the theme's own colours on idle character keys", () => {
    assertForAnyStyle(style => {
      expect(resolveAppearance(style).keyPaints.character.idle).toMatchObject({
        fillColor: style.keyColor,
        labelColor: style.keyTextColor,
      });
    });
  });

  it("keeps every label at 4.5:1, or at the key's own ratio if that is lower", () => {
    assertForAnyStyle(style => {
      const minRatio = Math.min(4.5, getContrastRatio(style.keyTextColor, style.keyColor));
      const paints = Object.values(resolveAppearance(style).keyPaints).flatMap(Object.values);

      for (const { labelColor, fillColor } of paints) {
        expect(getContrastRatio(labelColor, fillColor)).toBeGreaterThanOrEqual(minRatio);
      }
    });
  });

  it('separates every pressed key from its idle state by 1.3:1', () => {
    assertForAnyStyle(style => {
      for (const { idle, pressed } of Object.values(resolveAppearance(style).keyPaints)) {
        expect(getContrastRatio(idle.fillColor, pressed.fillColor)).toBeGreaterThanOrEqual(1.3);
      }
    });
  });

  it('keeps the text colour on the pressed keys of a mid-tone theme', () => {
    const ocean = BUILT_IN_THEMES.find(theme => theme.id === 'ocean');

    expect(resolveAppearance(ocean).keyPaints.character.pressed.labelColor).toBe('#F0FBFF');
  });

  it('ends a solid background in its start colour', () => {
    expect(resolveAppearance(MINIMAL_THEME).backgroundEndColor).toBe('#CFD4DD');
  });

  it.each([
    ['flat', 0, 0],
    ['raised', 1, 0],
    ['outline', 0, 1],
    ['glow', 3, 1],
  ])('draws the %s style with %i underlays and %i borders', (keyStyle, ...expectedCounts) => {
    const { underlays, borders } = resolveAppearance({ ...MINIMAL_THEME, keyStyle });

    expect([underlays.length, borders.length]).toEqual(expectedCounts);
  });

  it.each([
    ['#000000', '#FFFFFF', 5],
    ['#FFFFFF', '#000000', 0],
  ])('on a glowing %s key gives a %s label a glow of %i', (keyColor, keyTextColor, radius) => {
    const style = { ...MINIMAL_THEME, keyStyle: 'glow', keyColor, keyTextColor };

    expect(resolveAppearance(style).keyPaints.character.idle.labelGlowRadius).toBe(radius);
  });
});
