import { colord, type RgbColor } from 'colord';

export const BLACK = '#000000';
export const WHITE = '#FFFFFF';

/** Number of bisection steps that resolves a mix amount to less than one 8-bit level. */
const BISECTION_STEP_COUNT = 9;

function formatColor(color: RgbColor): string {
  return colord(color).toHex().toUpperCase();
}

function linearizeChannel(channel: number): number {
  const value = channel / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

/** Returns the WCAG relative luminance, from 0 to 1. colord's own is rounded to two decimals. */
export function getLuminance(color: string): number {
  const { r, g, b } = colord(color).toRgb();
  return 0.2126 * linearizeChannel(r) + 0.7152 * linearizeChannel(g) + 0.0722 * linearizeChannel(b);
}

/** Returns the unrounded WCAG contrast ratio, from 1 to 21. */
export function getContrastRatio(firstColor: string, secondColor: string): number {
  const first = getLuminance(firstColor) + 0.05;
  const second = getLuminance(secondColor) + 0.05;
  return Math.max(first, second) / Math.min(first, second);
}

/** Interpolates in sRGB: an `amount` of 0 gives `color`, and 1 gives `targetColor`. */
export function mixColors(color: string, targetColor: string, amount: number): string {
  const start = colord(color).toRgb();
  const end = colord(targetColor).toRgb();
  return formatColor({
    r: start.r + (end.r - start.r) * amount,
    g: start.g + (end.g - start.g) * amount,
    b: start.b + (end.b - start.b) * amount,
  });
}

/** Returns black or white, whichever has more contrast with `backgroundColor`. */
export function pickBlackOrWhite(backgroundColor: string): string {
  return getContrastRatio(BLACK, backgroundColor) >= getContrastRatio(WHITE, backgroundColor)
    ? BLACK
    : WHITE;
}

/**
 * Returns `color` mixed with the least black or white that gives `minRatio` against
 * `backgroundColor`. Any `minRatio` up to 4.5 is reachable; for an unreachable one the result is
 * black or white, whichever has more contrast.
 */
export function findNearestShade(color: string, backgroundColor: string, minRatio: number): string {
  const hasContrast = (shade: string): boolean =>
    getContrastRatio(shade, backgroundColor) >= minRatio;
  if (hasContrast(color)) {
    return formatColor(colord(color).toRgb());
  }

  let nearest = { shade: pickBlackOrWhite(backgroundColor), amount: 1 };
  for (const extreme of [BLACK, WHITE].filter(hasContrast)) {
    let failingAmount = 0;
    let passingAmount = 1;
    for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
      const amount = (failingAmount + passingAmount) / 2;
      if (hasContrast(mixColors(color, extreme, amount))) {
        passingAmount = amount;
      } else {
        failingAmount = amount;
      }
    }
    if (passingAmount < nearest.amount) {
      nearest = { shade: mixColors(color, extreme, passingAmount), amount: passingAmount };
    }
  }
  return nearest.shade;
}
