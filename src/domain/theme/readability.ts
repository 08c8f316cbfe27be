import { findNearestShade, getContrastRatio } from './color';
import type { ThemeStyle } from './theme';

const WARNING_RATIO = 3;
const READABLE_RATIO = 4.5;

type KeyColors = Pick<ThemeStyle, 'keyColor' | 'keyTextColor'>;

export interface Readability {
  level: 'low' | 'medium' | 'high';
  /** Rounded down to one decimal, so that a ratio below a threshold never displays as meeting it. */
  ratio: number;
}

export function measureReadability({ keyColor, keyTextColor }: KeyColors): Readability {
  const ratio = Math.floor(getContrastRatio(keyTextColor, keyColor) * 10) / 10;
  if (ratio < WARNING_RATIO) {
    return { level: 'low', ratio };
  }
  return { level: ratio < READABLE_RATIO ? 'medium' : 'high', ratio };
}

/** Returns the nearest shade of `keyTextColor` that has READABLE_RATIO against `keyColor`. */
export function findReadableTextColor({ keyColor, keyTextColor }: KeyColors): string {
  return findNearestShade(keyTextColor, keyColor, READABLE_RATIO);
}
