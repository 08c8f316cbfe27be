import { colord } from 'colord';

import { MINIMAL_THEME } from '../../data/builtInThemes';
import { getContrastRatio } from './color';
import { formatHsl, getChroma } from './hueColors';
import type { ThemeStyle } from './theme';

/** A colour with less chroma reads as white, grey or black, and has no hue to follow. */
const MIN_CHROMA = 0.12;
const MIN_SATURATION = 55;
const MAX_SATURATION = 85;
/** In order of preference: mid tones are the most vivid. */
const LIGHTNESSES = [55, 50, 60, 45, 65, 40, 70, 35, 75, 30, 80, 25, 85, 20, 90, 15, 95, 10, 5];

const MIN_ACCENT_KEY_CONTRAST = 2;
const MIN_ACCENT_BACKGROUND_CONTRAST = 1.5;

type BaseColors = Pick<
  ThemeStyle,
  'keyColor' | 'keyTextColor' | 'backgroundColor' | 'backgroundEndColor'
>;

/** Returns a shade of the theme's own hue that stands out from the keys and the background. */
export function deriveAccent(colors: BaseColors): string {
  const { keyColor, keyTextColor, backgroundColor } = colors;
  // The return key is in the bottom row, where a gradient has its end colour.
  const bottomColor = colors.backgroundEndColor ?? backgroundColor;
  const isDistinct = (color: string): boolean =>
    getContrastRatio(color, keyColor) >= MIN_ACCENT_KEY_CONTRAST &&
    getContrastRatio(color, bottomColor) >= MIN_ACCENT_BACKGROUND_CONTRAST;

  const sourceColor =
    [keyTextColor, backgroundColor, bottomColor, keyColor].find(
      color => getChroma(color) >= MIN_CHROMA,
    ) ?? MINIMAL_THEME.accentColor;
  if (isDistinct(sourceColor)) {
    return sourceColor;
  }
  const { h, s } = colord(sourceColor).toHsl();
  const saturation = Math.min(Math.max(s, MIN_SATURATION), MAX_SATURATION);
  const shades = LIGHTNESSES.map(lightness => formatHsl(h, saturation, lightness));
  return shades.find(isDistinct) ?? keyTextColor;
}
