import { colord, type HsvColor } from 'colord';

/** Returns `#RRGGBB` for a hue in degrees, and a saturation and lightness from 0 to 100. */
export function formatHsl(hue: number, saturation: number, lightness: number): string {
  return colord({ h: hue, s: saturation, l: lightness }).toHex().toUpperCase();
}

export function formatHsv(hsv: HsvColor): string {
  return colord(hsv).toHex().toUpperCase();
}

/** Returns the range of the RGB channels, from 0 for a grey to 1 for a pure hue. */
export function getChroma(color: string): number {
  const { r, g, b } = colord(color).toRgb();
  return (Math.max(r, g, b) - Math.min(r, g, b)) / 255;
}

/** Returns a neighbouring hue with a visibly different lightness, to end a new gradient. */
export function deriveGradientEnd(backgroundColor: string): string {
  const { h, s, l } = colord(backgroundColor).toHsl();
  return formatHsl(h + 30, s, l < 25 ? l + 16 : l - 14);
}
