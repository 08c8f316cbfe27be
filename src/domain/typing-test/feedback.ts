import { strings } from '../../localization/strings';
import { MIN_GOOD_ACCURACY } from './metrics';
import type { TestResult } from './testResult';

const { bands, accuracySuffix, lowAccuracyRemarks } = strings.speedTest.feedback;

/** Fastest first. */
const BANDS = [
  { minWpm: 80, ...bands.legend },
  { minWpm: 60, ...bands.demon },
  { minWpm: 40, ...bands.quick },
  { minWpm: 20, ...bands.steady },
];

function findBand(wpm: number): { title: string; remarks: string[] } {
  return BANDS.find(band => wpm >= band.minWpm) ?? bands.warmingUp;
}

/** Returns the line that is stored with a result. Both parameters are the rounded values. */
export function getFeedback(wpm: number, accuracy: number): string {
  const { title } = findBand(wpm);
  return accuracy < MIN_GOOD_ACCURACY ? `${title} ${accuracySuffix}` : title;
}

/** Returns a light-hearted sentence that varies between results and is stable for each. */
export function getRemark({ wpm, accuracy, typedChars }: TestResult): string {
  const remarks = accuracy < MIN_GOOD_ACCURACY ? lowAccuracyRemarks : findBand(wpm).remarks;
  return remarks[typedChars % remarks.length] as string;
}
