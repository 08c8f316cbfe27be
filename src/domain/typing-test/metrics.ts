const CHARS_PER_WORD = 5;

/** Below this accuracy a result gets the feedback suffix, and cannot be a personal best. */
export const MIN_GOOD_ACCURACY = 85;

export function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

export function calculateMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns words per minute to one decimal, or 0 if `elapsedSec` is 0. */
export function calculateWpm(correctChars: number, elapsedSec: number): number {
  return elapsedSec === 0 ? 0 : roundToTenth(correctChars / CHARS_PER_WORD / (elapsedSec / 60));
}

/** Returns a percentage to one decimal, or 0 if `typedChars` is 0. */
export function calculateAccuracy(correctChars: number, typedChars: number): number {
  return typedChars === 0 ? 0 : roundToTenth((correctChars / typedChars) * 100);
}

/** Returns 100 × (1 − the coefficient of variation), as an integer from 0 to 100. */
export function calculateConsistency(intervalWpms: readonly number[]): number {
  const mean = calculateMean(intervalWpms);
  if (mean === 0) {
    return 0;
  }
  const standardDeviation = Math.sqrt(calculateMean(intervalWpms.map(wpm => (wpm - mean) ** 2)));
  return Math.max(0, Math.round(100 * (1 - standardDeviation / mean)));
}
