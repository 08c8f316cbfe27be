import { BUILT_IN_THEMES } from '../../src/data/builtInThemes';
import { PASSAGES } from '../../src/data/passages';
import type { Theme } from '../../src/domain/theme/theme';
import { getFeedback } from '../../src/domain/typing-test/feedback';
import { calculateAccuracy, calculateWpm } from '../../src/domain/typing-test/metrics';
import type { TestResult } from '../../src/domain/typing-test/testResult';

const HOUR_MS = 60 * 60 * 1000;

const SAMPLE_PALETTES = [
  {
    name: 'Peach Fizz',
    keyColor: '#FFF4EA',
    keyTextColor: '#7A2248',
    backgroundColor: '#FFC59E',
    backgroundEndColor: '#FF8FA3',
    accentColor: '#7A2248',
  },
  {
    name: 'Night Shift',
    keyColor: '#1E1B3A',
    keyTextColor: '#FFD9A0',
    backgroundColor: '#2B1F5C',
    backgroundEndColor: '#0D0B1F',
    accentColor: '#FF9F5A',
  },
  {
    name: 'Mint Tea',
    keyColor: '#F4FFF9',
    keyTextColor: '#14573F',
    backgroundColor: '#A9E8CD',
    backgroundEndColor: null,
    accentColor: '#14805A',
  },
];

function pickCyclically<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

/** Returns themes that pair a sample palette with a built-in theme's font and keys, newest first. */
export function createSampleThemes(themeCount: number): Theme[] {
  return Array.from({ length: themeCount }, (_, index) => {
    const palette = pickCyclically(SAMPLE_PALETTES, index);
    const cycle = Math.floor(index / SAMPLE_PALETTES.length);
    const timestamp = new Date(Date.now() - (index + 1) * HOUR_MS).toISOString();
    return {
      ...pickCyclically(BUILT_IN_THEMES, index + 4),
      ...palette,
      id: `sample-${index}`,
      name: palette.name + (cycle === 0 ? '' : ` ${cycle + 1}`),
      builtIn: false,
      createdAt: timestamp,
      updatedAt: timestamp,
    };
  });
}

/** Returns results that improve from about 40 to 55 WPM, newest first. */
export function createSampleResults(resultCount: number): TestResult[] {
  return Array.from({ length: resultCount }, (_, index) => {
    const durationSec = pickCyclically([60, 60, 30, 120, 60] as const, index);
    const trendWpm = 53 - (11 * index) / resultCount + 1.8 * Math.cos(index * 2.3);
    const correctChars = Math.round((trendWpm * durationSec) / 12);
    const typedChars = correctChars + pickCyclically([8, 12, 3, 31, 10, 5], index);
    const wpm = calculateWpm(correctChars, durationSec);
    const accuracy = calculateAccuracy(correctChars, typedChars);
    return {
      id: `sample-${index}`,
      completedAt: new Date(Date.now() - (index * 19.3 + 0.5) * HOUR_MS).toISOString(),
      durationSec,
      elapsedSec: durationSec,
      wpm,
      accuracy,
      correctChars,
      typedChars,
      passageId: pickCyclically(PASSAGES, index).id,
      feedback: getFeedback(wpm, accuracy),
    };
  });
}
