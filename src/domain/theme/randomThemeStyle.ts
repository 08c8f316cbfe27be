import { BUILT_IN_THEMES } from '../../data/builtInThemes';
import { formatHsl } from './hueColors';
import { findReadableTextColor } from './readability';
import type { KeyStyle, ThemeStyle } from './theme';

/** A hue offset in degrees, a saturation and a lightness. Offsets are relative to a random hue. */
type Tone = readonly [hueOffset: number, saturation: number, lightness: number];

interface Palette {
  key: Tone;
  text: Tone;
  background: Tone;
  backgroundEnd: Tone | null;
  accent: Tone;
  keyStyles: readonly KeyStyle[];
}

/** Each palette is analogous: its hues lie within MAX_HUE_OFFSET of each other. */
const PALETTES: Record<string, Palette> = {
  pastel: {
    key: [0, 100, 98],
    text: [20, 55, 26],
    background: [0, 85, 87],
    backgroundEnd: [45, 80, 80],
    accent: [45, 55, 42],
    keyStyles: ['raised', 'flat'],
  },
  vivid: {
    key: [0, 100, 97],
    text: [40, 65, 22],
    background: [0, 80, 64],
    backgroundEnd: [45, 70, 50],
    accent: [55, 65, 20],
    keyStyles: ['raised', 'flat'],
  },
  muted: {
    key: [0, 40, 96],
    text: [0, 35, 20],
    background: [0, 26, 76],
    backgroundEnd: null,
    accent: [0, 42, 34],
    keyStyles: ['raised', 'flat'],
  },
  deep: {
    key: [0, 42, 27],
    text: [0, 70, 94],
    background: [0, 55, 16],
    backgroundEnd: [25, 60, 8],
    accent: [45, 80, 70],
    keyStyles: ['raised', 'flat'],
  },
  luminous: {
    key: [0, 50, 7],
    text: [0, 100, 78],
    background: [40, 60, 11],
    backgroundEnd: [0, 60, 3],
    accent: [60, 100, 64],
    keyStyles: ['glow', 'outline'],
  },
  bold: {
    key: [20, 45, 13],
    text: [0, 90, 90],
    background: [0, 72, 62],
    backgroundEnd: [35, 66, 52],
    accent: [0, 100, 94],
    keyStyles: ['flat'],
  },
};

const MAX_HUE_OFFSET = 60;
/** From green through blue and red to amber. The yellow-greens look acid when light, muddy when dark. */
const HUE_RANGE = { min: 145, max: 405 };
const CORNER_RADII = [4, 6, 8, 10, 12, 14, 20];

/** `getRandom` returns numbers from 0 up to but excluding 1, as `Math.random` does. */
export function createRandomThemeStyle(getRandom: () => number): ThemeStyle {
  function pickItem<Item>(items: readonly Item[]): Item {
    return items[Math.floor(getRandom() * items.length)] as Item;
  }

  const palette = pickItem(Object.values(PALETTES));
  const lowestHue = HUE_RANGE.min + getRandom() * (HUE_RANGE.max - HUE_RANGE.min - MAX_HUE_OFFSET);
  const hueDirection = pickItem([-1, 1]);
  const hue = hueDirection === 1 ? lowestHue : lowestHue + MAX_HUE_OFFSET;
  const formatTone = ([hueOffset, saturation, lightness]: Tone): string =>
    formatHsl(hue + hueDirection * hueOffset, saturation, lightness);
  // Fonts differ in apparent size, so each keeps the size that its built-in theme uses.
  const { fontFamily, fontSize } = pickItem(BUILT_IN_THEMES);
  const keyColor = formatTone(palette.key);

  return {
    keyColor,
    keyTextColor: findReadableTextColor({ keyColor, keyTextColor: formatTone(palette.text) }),
    backgroundColor: formatTone(palette.background),
    backgroundEndColor: palette.backgroundEnd && formatTone(palette.backgroundEnd),
    accentColor: formatTone(palette.accent),
    keyStyle: pickItem(palette.keyStyles),
    cornerRadius: pickItem(CORNER_RADII),
    fontFamily,
    fontSize,
  };
}
