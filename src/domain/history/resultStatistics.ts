import type { TestDurationSec } from '../settings/settings';
import { calculateMean, MIN_GOOD_ACCURACY, roundToTenth } from '../typing-test/metrics';
import type { TestResult } from '../typing-test/testResult';

export type DurationFilter = TestDurationSec | 'all';

export function filterByDuration(
  results: readonly TestResult[],
  filter: DurationFilter,
): readonly TestResult[] {
  return filter === 'all' ? results : results.filter(result => result.durationSec === filter);
}

/** Returns the fastest result with good accuracy. `results` is newest first; the oldest wins a tie. */
export function findBestResult(results: readonly TestResult[]): TestResult | undefined {
  let bestResult: TestResult | undefined;
  for (const result of results) {
    if (result.accuracy >= MIN_GOOD_ACCURACY && result.wpm >= (bestResult?.wpm ?? 0)) {
      bestResult = result;
    }
  }
  return bestResult;
}

export function calculateAverageWpm(results: readonly TestResult[]): number | undefined {
  return results.length === 0
    ? undefined
    : roundToTenth(calculateMean(results.map(result => result.wpm)));
}

/** Returns whether the latest result beats an earlier one and is now the best of its duration. */
export function isPersonalBest(latestResult: TestResult, results: readonly TestResult[]): boolean {
  const earlierResults = filterByDuration(results, latestResult.durationSec).filter(
    result => result.id !== latestResult.id,
  );
  return (
    earlierResults.some(result => result.wpm < latestResult.wpm) &&
    findBestResult([latestResult, ...earlierResults]) === latestResult
  );
}
